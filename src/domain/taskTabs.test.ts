import {
  countAssignedTasks,
  getDayProgress,
  getTaskTab,
  selectTabTasks,
} from './taskTabs';

const NOW = new Date('2027-08-14T11:24').getTime();

// Times without an offset are in the local zone, like the phone's.
function createTask(id, status, windowStart, completedAt = null) {
  return { id, status, windowStart, completedAt };
}

function getIds(tasks, tab) {
  return selectTabTasks(tasks, tab, NOW).map(task => task.id);
}

it.each([
  ['assigned', '2027-08-12T10:00', 'today'],
  ['accepted', '2027-08-14T23:59', 'today'],
  ['accepted', '2027-08-15T00:00', 'upcoming'],
  ['in_progress', '2027-08-15T00:30', 'today'],
  ['completed', '2027-08-14T10:00', 'done'],
])(
  'puts a task that is %s and starts at %s in %s',
  (status, windowStart, expectedTab) => {
    expect(getTaskTab(createTask('a', status, windowStart), NOW)).toBe(
      expectedTab,
    );
  },
);

it('sorts Today by start, with tasks in progress first', () => {
  const tasks = [
    createTask('late', 'assigned', '2027-08-14T17:00'),
    createTask('early', 'accepted', '2027-08-14T09:00'),
    createTask('started', 'in_progress', '2027-08-14T12:00'),
  ];

  expect(getIds(tasks, 'today')).toEqual(['started', 'early', 'late']);
});

it('sorts Done by completion time, newest first', () => {
  const tasks = [
    createTask('older', 'completed', '2027-08-14T09:00', '2027-08-14T10:00'),
    createTask('newer', 'completed', '2027-08-13T09:00', '2027-08-14T11:00'),
  ];

  expect(getIds(tasks, 'done')).toEqual(['newer', 'older']);
});

it('sorts tasks with the same start independently of the input order', () => {
  const tasks = ['b', 'a'].map(id =>
    createTask(id, 'assigned', '2027-08-16T10:00'),
  );

  expect(getIds(tasks, 'upcoming')).toEqual(
    getIds([...tasks].reverse(), 'upcoming'),
  );
});

it("leaves other days out of the day's progress", () => {
  const tasks = [
    createTask('a', 'completed', '2027-08-13T09:00', '2027-08-13T23:59'),
    createTask('b', 'completed', '2027-08-13T22:00', '2027-08-14T00:10'),
    createTask('c', 'accepted', '2027-08-14T15:00'),
    createTask('d', 'accepted', '2027-08-15T15:00'),
  ];

  expect(getDayProgress(tasks, NOW)).toEqual({ current: 1, total: 2 });
});

it('counts the assigned tasks of each tab', () => {
  const tasks = [
    createTask('a', 'accepted', '2027-08-14T15:00'),
    createTask('b', 'assigned', '2027-08-14T15:00'),
    createTask('c', 'assigned', '2027-08-15T15:00'),
    createTask('d', 'assigned', '2027-08-16T15:00'),
  ];

  expect(countAssignedTasks(tasks, NOW)).toEqual({
    today: 1,
    upcoming: 2,
    done: 0,
  });
});
