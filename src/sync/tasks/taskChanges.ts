import type { Task } from '../../api/generated';
import type { TaskList } from './taskList';

export type RemovalReason = 'cancelled' | 'reassigned';

/** A change that the back office made. For a removal, `task` is the last known state. */
export interface TaskChange {
  type: 'assigned' | 'rescheduled' | 'updated' | RemovalReason;
  task: Task;
}

export type TaskRemoval = TaskChange & { type: RemovalReason };

export function isRemovalReason(value: string): value is RemovalReason {
  return value === 'cancelled' || value === 'reassigned';
}

export function isRemoval(change: TaskChange): change is TaskRemoval {
  return isRemovalReason(change.type);
}

function isSameTime(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

function serializeDetails({
  notes,
  nextArrivalAt,
  guestCount,
  property,
}: Task): string {
  return JSON.stringify([
    notes,
    nextArrivalAt && Date.parse(nextArrivalAt),
    guestCount,
    property,
  ]);
}

function getChangeType(
  previous: Task | undefined,
  task: Task,
): TaskChange['type'] | null {
  if (task.status === 'completed') {
    return null;
  }
  if (!previous || !isSameTime(previous.assignedAt, task.assignedAt)) {
    return 'assigned';
  }
  if (
    !isSameTime(previous.windowStart, task.windowStart) ||
    !isSameTime(previous.windowEnd, task.windowEnd)
  ) {
    return 'rescheduled';
  }
  return serializeDetails(previous) === serializeDetails(task)
    ? null
    : 'updated';
}

/** Compares two lists. The worker's own progress, photos and reports are not changes. */
export function getTaskChanges(
  previous: TaskList,
  next: TaskList,
): TaskChange[] {
  const previousById = new Map(previous.tasks.map(task => [task.id, task]));
  const nextIds = new Set(next.tasks.map(task => task.id));

  const edits = next.tasks.flatMap(task => {
    const type = getChangeType(previousById.get(task.id), task);
    return type ? [{ type, task }] : [];
  });
  const removals = previous.tasks
    .filter(task => task.status !== 'completed' && !nextIds.has(task.id))
    .map((task): TaskChange => ({
      type: next.cancelledTaskIds.includes(task.id)
        ? 'cancelled'
        : 'reassigned',
      task,
    }));
  return [...edits, ...removals];
}
