import { listScheduledTasks } from './schedule';

const HOUR_MS = 3_600_000;
const TIMES_OF_DAY = [
  [0, 0],
  [0, 29],
  [6, 30],
  [12, 59],
  [22, 15],
  [23, 59],
];

describe.each(TIMES_OF_DAY)('the seed schedule at %i:%i', (hour, minute) => {
  const now = new Date(2027, 2, 10, hour, minute);
  const tasks = listScheduledTasks(now)
    .filter(({ worker }) => worker === 'ines')
    .map(({ columns }) => columns);

  it('has each unfinished status on the Today tab', () => {
    const statuses = tasks
      .filter(({ status }) => status !== 'completed')
      .filter(({ windowStart }) => windowStart < new Date(2027, 2, 11))
      .map(({ status }) => status);

    expect(statuses).toEqual(['in_progress', 'accepted', 'assigned']);
  });

  it('has an accepted task that can be started now', () => {
    const { windowStart } = tasks.find(({ status }) => status === 'accepted');

    expect(windowStart - now).toBeLessThanOrEqual(HOUR_MS);
  });

  it('has no overdue task and no reached status in the future', () => {
    for (const task of tasks) {
      const reachedAt = {
        assigned: task.assignedAt,
        accepted: task.acceptedAt,
        in_progress: task.startedAt,
        completed: task.completedAt,
      }[task.status];

      expect(reachedAt <= now).toBe(true);
      expect(task.windowEnd > now).toBe(task.status !== 'completed');
    }
  });
});
