import type { Task } from '../../api/generated';
import { getMissingPhotoKinds } from '../../domain/completion';
import {
  type ActionFailure,
  isContent,
  isTransition,
  isUpload,
  type PendingAction,
} from './pendingAction';

/** Why an action will not be sent until the worker or the back office acts. */
export type BlockReason =
  | ActionFailure
  | 'task_removed'
  | 'task_not_accepted'
  | 'task_completed'
  | 'report_failed';

/**
 * `task` is the server's state, undefined when the task is not in the list.
 * `actions` are the pending actions of that task.
 */
export function getBlockReason(
  action: PendingAction,
  task: Task | undefined,
  actions: readonly PendingAction[],
): BlockReason | null {
  if (action.action === 'upload_photo') {
    if (!task) {
      return 'task_removed';
    }
    // When the server holds the photo, the response was lost and the sender confirms it.
    const isOnServer = task.photos.some(({ id }) => id === action.id);
    if (task.status === 'completed' && !isOnServer) {
      return 'task_completed';
    }
    if (
      task.status === 'assigned' &&
      !actions.some(other => other.action === 'accept')
    ) {
      return 'task_not_accepted';
    }
  }
  if (
    action.action === 'upload_report_photo' &&
    actions.some(
      other =>
        other.id === action.reportId &&
        isContent(other) &&
        other.failure !== null,
    )
  ) {
    return 'report_failed';
  }
  return isContent(action) ? action.failure : null;
}

/** Whether the server would refuse Complete until a failed photo is retried or replaced. */
export function isCompletionBlocked(
  task: Task | undefined,
  actions: readonly PendingAction[],
): boolean {
  if (task?.status !== 'in_progress') {
    return false;
  }
  const missingKinds = getMissingPhotoKinds(task.photos);
  return actions.some(
    action =>
      action.action === 'upload_photo' &&
      action.failure !== null &&
      missingKinds.includes(action.kind),
  );
}

/**
 * Selects the next request of one task: Accept and Start; then ticks, reports
 * and deletions, which are small; then uploads; and Complete last.
 */
export function selectNextAction(
  task: Task | undefined,
  actions: readonly PendingAction[],
): PendingAction | undefined {
  const transition = actions.find(isTransition);
  if (transition && transition.action !== 'complete') {
    return transition;
  }
  // An Accept behind Complete means that the task was reset. The uploads need
  // that Accept, so Complete goes first and is refused.
  if (actions.some(({ action }) => action === 'accept')) {
    return transition;
  }
  const others = actions.filter(
    action =>
      !isTransition(action) && getBlockReason(action, task, actions) === null,
  );
  const other = others.find(action => !isUpload(action)) ?? others[0];
  return other ?? (isCompletionBlocked(task, actions) ? undefined : transition);
}
