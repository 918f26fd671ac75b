import type { TaskRow } from '../backend/rows';
import { addMinutes } from '../backend/time';
import type { PropertyKey } from './properties';
import type { WorkerKey } from './workers';

const MINUTES_PER_DAY = 24 * 60;
const HISTORY_DAY_COUNT = 45;
const HISTORY_PROPERTIES: PropertyKey[] = [
  'chiado',
  'graca',
  'estoril',
  'alfama',
  'ribeira',
  'bairroAlto',
];
const COLLEAGUE_PROPERTIES: [WorkerKey, PropertyKey][] = [
  ['camille', 'marais'],
  ['jonas', 'kreuzberg'],
  ['lucia', 'triana'],
  ['marco', 'trastevere'],
  ['tiago', 'ribeira'],
];

export interface ScheduledTask {
  worker: WorkerKey;
  property: PropertyKey;
  columns: Partial<TaskRow> &
    Pick<TaskRow, 'status' | 'windowStart' | 'windowEnd'>;
}

function getLocalTime(now: Date, dayOffset: number, hour: number): Date {
  const day = now.getDate() + dayOffset;
  return new Date(now.getFullYear(), now.getMonth(), day, 0, hour * 60);
}

function getEarliest(...times: Date[]): Date {
  return new Date(Math.min(...times.map(Number)));
}

/** The tasks of the weeks around `now`, in the local time zone. */
export function listScheduledTasks(now: Date): ScheduledTask[] {
  const tasks: ScheduledTask[] = [];

  function addTask(
    property: PropertyKey,
    status: TaskRow['status'],
    windowStart: Date,
    windowMinutes: number,
    details: Partial<TaskRow> = {},
    worker: WorkerKey = 'ines',
  ): void {
    const windowEnd = addMinutes(windowStart, windowMinutes);
    const assignedAt = addMinutes(
      getEarliest(now, windowStart),
      status === 'assigned' ? -12 : -MINUTES_PER_DAY + 137,
    );
    // A trigger clears the times of the states that `status` has not reached.
    const times = {
      assignedAt,
      acceptedAt: addMinutes(assignedAt, 3),
      startedAt: addMinutes(windowStart, 6),
      completedAt: addMinutes(windowEnd, -9 - (tasks.length % 5) * 4),
    };
    const columns = { status, windowStart, windowEnd, ...times, ...details };
    tasks.push({ worker, property, columns });
  }

  const halfHour = new Date(now);
  halfHour.setMinutes(now.getMinutes() < 30 ? 0 : 30, 0, 0);
  // Late in the evening, these tasks still have to start today.
  const getTimeToday = (minutes: number): Date =>
    getEarliest(addMinutes(halfHour, minutes), getLocalTime(now, 0, 23.75));

  addTask('chiado', 'completed', getTimeToday(-180), 120);
  addTask('alfama', 'in_progress', getTimeToday(-30), 90, {
    notes: 'Set up the cot in the main bedroom.',
    nextArrivalAt: addMinutes(halfHour, 150),
    guestCount: 3,
  });
  addTask('graca', 'accepted', getTimeToday(60), 90, { guestCount: 2 });
  addTask('ribeira', 'assigned', getTimeToday(210), 120, {
    notes: 'The last guests had a dog. Please vacuum the sofa.',
  });

  addTask('chiado', 'accepted', getLocalTime(now, 1, 10), 180, {
    nextArrivalAt: getLocalTime(now, 1, 15),
    guestCount: 2,
  });
  addTask('estoril', 'assigned', getLocalTime(now, 2, 11), 240, {
    notes:
      'Deep clean before a family of six. The gardener comes at the same time.',
    nextArrivalAt: getLocalTime(now, 3, 16),
    guestCount: 6,
  });
  addTask('bairroAlto', 'accepted', getLocalTime(now, 2, 16), 120);
  addTask('alfama', 'accepted', getLocalTime(now, 4, 11), 150);

  for (let dayCount = 1; dayCount <= HISTORY_DAY_COUNT; dayCount += 1) {
    const property = HISTORY_PROPERTIES[dayCount % HISTORY_PROPERTIES.length]!;
    const windowStart = getLocalTime(now, -dayCount, 10 + (dayCount % 4));
    addTask(property, 'completed', windowStart, 150);
  }

  for (const [worker, property] of COLLEAGUE_PROPERTIES) {
    addTask(property, 'completed', getLocalTime(now, -3, 11), 120, {}, worker);
    addTask(property, 'accepted', getTimeToday(30), 120, {}, worker);
    addTask(property, 'assigned', getLocalTime(now, 3, 11), 120, {}, worker);
  }
  return tasks;
}
