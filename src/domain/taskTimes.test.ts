import {
  getSameDayArrival,
  getTimeSpentMs,
  isOverdue,
  MINUTE_MS,
} from './taskTimes';

// Times without an offset are in the local zone, like the phone's.
const TASK = {
  status: 'accepted',
  windowStart: '2027-08-14T11:00',
  windowEnd: '2027-08-14T14:00',
  startedAt: null,
  completedAt: null,
  nextArrivalAt: null,
};

it.each([
  ['accepted', '2027-08-14T14:00:00', false],
  ['accepted', '2027-08-14T14:00:01', true],
  ['in_progress', '2027-08-14T14:00:01', true],
  ['completed', '2027-08-14T14:00:01', false],
])('isOverdue for status=%s at %s is %s', (status, now, expected) => {
  expect(isOverdue({ ...TASK, status }, Date.parse(now))).toBe(expected);
});

it.each([
  ['an arrival that evening', { nextArrivalAt: '2027-08-14T23:59' }, true],
  ['an arrival after midnight', { nextArrivalAt: '2027-08-15T00:00' }, false],
  [
    'an arrival on the day before',
    { nextArrivalAt: '2027-08-13T15:00' },
    false,
  ],
  [
    'an arrival on the day that the window ends',
    { windowEnd: '2027-08-15T02:00', nextArrivalAt: '2027-08-15T09:00' },
    true,
  ],
  [
    'a completed task',
    { status: 'completed', nextArrivalAt: '2027-08-14T15:00' },
    false,
  ],
  ['no arrival', {}, false],
])('getSameDayArrival with %s', (_name, changes, isSameDay) => {
  const task = { ...TASK, ...changes };

  expect(getSameDayArrival(task)).toBe(isSameDay ? task.nextArrivalAt : null);
});

it.each([
  ['is null before Start', {}, null],
  [
    'counts whole minutes since Start',
    { startedAt: '2027-08-14T11:06:10' },
    53 * MINUTE_MS,
  ],
  [
    'stops at completion',
    { startedAt: '2027-08-14T11:00', completedAt: '2027-08-14T11:45' },
    45 * MINUTE_MS,
  ],
  [
    'is 0 while the clock is behind startedAt',
    { startedAt: '2027-08-14T12:02' },
    0,
  ],
])('the time spent %s', (_name, changes, expectedMs) => {
  expect(
    getTimeSpentMs({ ...TASK, ...changes }, Date.parse('2027-08-14T12:00')),
  ).toBe(expectedMs);
});
