/** In lifecycle order. */
export const TASK_STATUSES = [
  'assigned',
  'accepted',
  'in_progress',
  'completed',
] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TRANSITIONS = {
  accept: { from: 'assigned', to: 'accepted', timeField: 'acceptedAt' },
  start: { from: 'accepted', to: 'in_progress', timeField: 'startedAt' },
  complete: { from: 'in_progress', to: 'completed', timeField: 'completedAt' },
} as const;

export type TransitionAction = keyof typeof TRANSITIONS;

const START_LEAD_MS = 60 * 60_000;

/** Returns null when `action` is not allowed from `status`. */
export function getNextStatus(
  status: TaskStatus,
  action: TransitionAction,
): TaskStatus | null {
  const { from, to } = TRANSITIONS[action];
  return status === from ? to : null;
}

export function hasReachedStatus(
  status: TaskStatus,
  target: TaskStatus,
): boolean {
  return TASK_STATUSES.indexOf(status) >= TASK_STATUSES.indexOf(target);
}

/** The statuses that allow photos, problem reports and access. */
export function isActiveStatus(status: TaskStatus): boolean {
  return status === 'accepted' || status === 'in_progress';
}

export function getEarliestStartTime(windowStart: string): number {
  return Date.parse(windowStart) - START_LEAD_MS;
}

export function isStartAllowed(windowStart: string, time: number): boolean {
  return time >= getEarliestStartTime(windowStart);
}
