import { getMissingPhotoKinds, type PHOTO_KINDS } from './completion';
import type { TaskStatus } from './transitions';

/**
 * - refused: the server did not accept Complete, so the task is open again.
 * - blocked: Complete is held back until a failed photo is retried or replaced.
 * - failed: Complete goes through, but a photo or report does not.
 */
export type CompletionOutcome =
  'refused' | 'blocked' | 'failed' | 'unsent_photos' | 'unsent' | 'sent';

interface SendState {
  status: TaskStatus;
  confirmedStatus: TaskStatus;
  photos: readonly {
    kind: (typeof PHOTO_KINDS)[number];
    uploadState: string;
  }[];
  pendingChangeCount: number;
  pendingPhotoCount: number;
  failedCount: number;
}

/** What became of a Complete that the worker confirmed. */
export function getCompletionOutcome(task: SendState): CompletionOutcome {
  if (task.status !== 'completed') {
    return 'refused';
  }
  if (task.failedCount > 0) {
    const usablePhotos = task.photos.filter(
      photo => photo.uploadState !== 'failed',
    );
    const isBlocked =
      task.confirmedStatus !== 'completed' &&
      getMissingPhotoKinds(usablePhotos).length > 0;
    return isBlocked ? 'blocked' : 'failed';
  }
  if (task.pendingPhotoCount > 0) {
    return 'unsent_photos';
  }
  return task.pendingChangeCount > 0 ? 'unsent' : 'sent';
}
