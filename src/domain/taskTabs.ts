import { getDayStart, type TaskTimes } from './taskTimes';

export type TaskTab = 'today' | 'upcoming' | 'done';

export interface Progress {
  current: number;
  total: number;
}

type ListedTask = TaskTimes & { id: string };

export function getTaskTab(task: TaskTimes, now: number): TaskTab {
  if (task.status === 'completed') {
    return 'done';
  }
  return task.status === 'in_progress' || getDayStart(task.windowStart) <= now
    ? 'today'
    : 'upcoming';
}

/** The time by which a task is sorted and grouped. */
export function getListTime(task: TaskTimes): number {
  return Date.parse(task.completedAt ?? task.windowStart);
}

function compareUnfinishedTasks(first: ListedTask, second: ListedTask): number {
  return (
    Number(second.status === 'in_progress') -
      Number(first.status === 'in_progress') ||
    getListTime(first) - getListTime(second)
  );
}

function compareCompletedTasks(first: ListedTask, second: ListedTask): number {
  return getListTime(second) - getListTime(first);
}

/** The tasks of `tab` in display order. Ties go by id, so that a refresh never swaps two rows. */
export function selectTabTasks<Task extends ListedTask>(
  tasks: readonly Task[],
  tab: TaskTab,
  now: number,
): Task[] {
  const compareTasks =
    tab === 'done' ? compareCompletedTasks : compareUnfinishedTasks;
  return tasks
    .filter(task => getTaskTab(task, now) === tab)
    .sort(
      (first, second) =>
        compareTasks(first, second) || (first.id < second.id ? -1 : 1),
    );
}

/** The tasks completed today, out of those and the tasks of the Today tab. */
export function getDayProgress(
  tasks: readonly TaskTimes[],
  now: number,
): Progress {
  const completedCount = tasks.filter(
    ({ completedAt }) =>
      completedAt !== null && getDayStart(completedAt) === getDayStart(now),
  ).length;
  const remainingCount = tasks.filter(
    task => getTaskTab(task, now) === 'today',
  ).length;
  return { current: completedCount, total: completedCount + remainingCount };
}

export function countAssignedTasks(
  tasks: readonly TaskTimes[],
  now: number,
): Record<TaskTab, number> {
  const counts = { today: 0, upcoming: 0, done: 0 };
  for (const task of tasks.filter(({ status }) => status === 'assigned')) {
    counts[getTaskTab(task, now)] += 1;
  }
  return counts;
}
