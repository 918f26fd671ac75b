import type { TaskStatus } from './transitions';

export const MINUTE_MS = 60_000;

export interface TaskTimes {
  status: TaskStatus;
  windowStart: string;
  windowEnd: string;
  startedAt: string | null;
  completedAt: string | null;
  nextArrivalAt: string | null;
}

/** The start of the calendar day of `time`, in the phone's time zone. */
export function getDayStart(time: number | string): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

export function isOverdue(task: TaskTimes, now: number): boolean {
  return task.status !== 'completed' && now > Date.parse(task.windowEnd);
}

/** The next arrival, when it falls on a day of the task's window and the task is unfinished. */
export function getSameDayArrival(task: TaskTimes): string | null {
  if (task.nextArrivalAt === null || task.status === 'completed') {
    return null;
  }
  const arrivalDay = getDayStart(task.nextArrivalAt);
  const isInWindowDays =
    arrivalDay >= getDayStart(task.windowStart) &&
    arrivalDay <= getDayStart(task.windowEnd);
  return isInWindowDays ? task.nextArrivalAt : null;
}

/** Rounded down to whole minutes. Null before Start. */
export function getTimeSpentMs(task: TaskTimes, now: number): number | null {
  if (task.startedAt === null) {
    return null;
  }
  const end = task.completedAt === null ? now : Date.parse(task.completedAt);
  const durationMs = Math.max(0, end - Date.parse(task.startedAt));
  return durationMs - (durationMs % MINUTE_MS);
}
