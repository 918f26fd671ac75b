import { createStore } from 'zustand/vanilla';
import { type ApiError, isPermanentRefusal } from '../../api/errors';
import type { Task } from '../../api/generated';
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
import {
  createReplacement,
  removePhoto,
  sendActionRequest,
} from './actionRequests';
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
  /** Sends `action` and applies the response. Rejects when the action must be retried. */
  sendAction(action: PendingAction): Promise<void>;
  /** Whether the server confirmed `action`, which is queued only because a write failed. */
  isConfirmed(action: PendingAction): boolean;
}

interface ActionSenderOptions {
  api: WorkerApi;
  cache: TaskCache;
  queue: PendingQueue;
  photoFiles: PhotoFileService;
  workerId: string;
  onSaveError: (error: unknown) => void;
}

/** Whether the server's `task` already shows the effect of `action`. */
function isApplied(action: PendingAction, task: Task): boolean {
  if (isTransition(action)) {
    return hasReachedStatus(task.status, TRANSITIONS[action.action].to);
  }
  if (action.action === 'tick') {
    const item = task.checklist.find(({ id }) => id === action.itemId);
    return (
      task.status === 'completed' && Boolean(item?.checkedAt) === action.checked
    );
  }
  return task.photos.some(({ id }) => id === action.id);
}

export function createActionSender({
  api,
  cache,
  queue,
  photoFiles,
  workerId,
  onSaveError,
}: ActionSenderOptions): ActionSender {
  const uploadProgress = createStore<UploadProgress>(() => ({}));
  const confirmedIds = new Set<string>();

  // The list is stored before the queue changes, so a restart in between shows no earlier state.
  async function saveConfirmations(): Promise<void> {
    const actionIds = [...confirmedIds];
    await cache.saveList();
    await queue.removeActions(actionIds);
    actionIds.forEach(id => confirmedIds.delete(id));
  }

  async function confirmAction(
    action: PendingAction,
    update: TaskUpdate,
  ): Promise<void> {
    if (
      isTransition(action) &&
      cache.getState().isLoaded &&
      !cache.findTask(action.taskId)
    ) {
      // The task returned to this worker. Its photos are unblocked once it is in the list.
      await cache.refreshList();
    }
    cache.applyConfirmation(action.taskId, update);
    confirmedIds.add(action.id);
    // A full disk must not keep the task's later actions from being sent.
    await saveConfirmations().catch(onSaveError);
  }

  async function handleRemovedTask(action: PendingAction): Promise<void> {
    // Only the list tells a cancellation from a reassignment.
    await cache.refreshList();
    if (cache.findTask(action.taskId)) {
      // The task was reassigned and returned in the meantime; the next attempt resolves it.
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
      if (isApplied(action, task)) {
        return confirmAction(action, createReplacement(task));
      }
      cache.applyConfirmation(task.id, createReplacement(task));
      await cache.saveList();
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
    isConfirmed: action => confirmedIds.has(action.id),

    async sendAction(action) {
      if (confirmedIds.has(action.id)) {
        return saveConfirmations();
      }
      const task = cache.findTask(action.taskId);
      if (action.action === 'upload_photo' && task && isApplied(action, task)) {
        // The response to the upload was lost, and the list shows the photo.
        return confirmAction(action, current => current);
      }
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
