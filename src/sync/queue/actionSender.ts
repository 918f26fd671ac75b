import { createStore } from 'zustand/vanilla';
import { type ApiError, isPermanentRefusal } from '../../api/errors';
import type { WorkerApi } from '../../api/workerApi';
import {
  hasReachedStatus,
  isActiveStatus,
  TRANSITIONS,
} from '../../domain/transitions';
import type { PhotoFileService } from '../../services/PhotoFileService';
import { getPhotoFileName } from '../photos/photoFileNames';
import type { ReadonlyStore } from '../storage/recordStorage';
import type { TaskCache, TaskUpdate } from '../tasks/taskCache';
import { removePhoto, sendActionRequest } from './actionRequests';
import {
  isContent,
  isTransition,
  isUpload,
  type PendingAction,
} from './pendingAction';
import type { PendingQueue } from './pendingQueue';

/** The sent fraction of each running upload, by photo id. */
export type UploadProgress = Record<string, number | undefined>;

export interface ActionSender {
  uploadProgress: ReadonlyStore<UploadProgress>;
  /** Sends `action` and applies the answer. Rejects when the action must be retried. */
  sendAction(action: PendingAction): Promise<void>;
}

interface ActionSenderOptions {
  api: WorkerApi;
  cache: TaskCache;
  queue: PendingQueue;
  photoFiles: PhotoFileService;
  workerId: string;
}

export function createActionSender({
  api,
  cache,
  queue,
  photoFiles,
  workerId,
}: ActionSenderOptions): ActionSender {
  const uploadProgress = createStore<UploadProgress>(() => ({}));

  // The cache changes before the queue, so the screen never steps back in between.
  async function confirmAction(
    action: PendingAction,
    update: TaskUpdate,
  ): Promise<void> {
    if (isTransition(action) && !cache.findTask(action.taskId)) {
      // The task returned to this worker. Its photos are unblocked once it is in the list.
      await cache.refreshList();
    }
    await cache.applyConfirmation(action.taskId, update);
    await queue.removeAction(action.id);
  }

  async function handleRemovedTask(action: PendingAction): Promise<void> {
    // Only the list tells a cancellation from a reassignment.
    await cache.refreshList();
    if (cache.findTask(action.taskId)) {
      // The task was reassigned and returned in the meantime; the next attempt settles it.
      return;
    }
    if (!isContent(action)) {
      await queue.dropRefusedAction(
        action,
        cache.getRemovalReason(action.taskId),
      );
    }
  }

  async function handleRefusal(
    action: PendingAction,
    { code, task }: ApiError,
  ): Promise<void> {
    if (action.action === 'delete_photo' && code === 'photo_not_found') {
      return confirmAction(action, current =>
        removePhoto(current, action.photoId),
      );
    }
    if (code === 'task_not_found' && action.action !== 'report') {
      return handleRemovedTask(action);
    }
    if (task) {
      if (
        isTransition(action) &&
        hasReachedStatus(task.status, TRANSITIONS[action.action].to)
      ) {
        return confirmAction(action, () => task);
      }
      await cache.applyConfirmation(task.id, () => task);
      if (action.action === 'upload_photo' && !isActiveStatus(task.status)) {
        // The task's status now blocks the photo, until that status changes.
        return;
      }
    }
    return isContent(action)
      ? queue.markFailed(action.id, code)
      : queue.dropRefusedAction(action, code);
  }

  return {
    uploadProgress,

    async sendAction(action) {
      if (
        isUpload(action) &&
        !(await photoFiles.findFileUri(getPhotoFileName(workerId, action.id)))
      ) {
        return queue.markFailed(action.id, 'file_missing');
      }
      try {
        const update = await sendActionRequest(action, {
          api,
          workerId,
          onProgress: fraction =>
            uploadProgress.setState({ [action.id]: fraction }),
        });
        await confirmAction(action, update);
      } catch (error) {
        if (!isPermanentRefusal(error)) {
          throw error;
        }
        await handleRefusal(action, error);
      } finally {
        if (action.id in uploadProgress.getState()) {
          const others = Object.entries(uploadProgress.getState()).filter(
            ([id]) => id !== action.id,
          );
          uploadProgress.setState(Object.fromEntries(others), true);
        }
      }
    },
  };
}
