import type { WorkerApi } from '../../api/workerApi';
import type { FileUpload } from '../../api/httpClient';
import type { Task } from '../../api/generated';
import { getPhotoFileName } from '../photos/photoFileNames';
import type { TaskUpdate } from '../tasks/taskCache';
import type { PendingAction, PendingUpload } from './pendingAction';

interface RequestContext {
  api: WorkerApi;
  workerId: string;
  onProgress: (fraction: number) => void;
}

function appendUnique<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id) ? items : [...items, item];
}

export function removePhoto(task: Task, photoId: string): Task {
  return { ...task, photos: task.photos.filter(({ id }) => id !== photoId) };
}

/** A delayed response must not replace a later state that the list already holds. */
export function createReplacement(task: Task): TaskUpdate {
  return current =>
    Date.parse(current.updatedAt) > Date.parse(task.updatedAt) ? current : task;
}

function createUpload(
  action: PendingUpload,
  { workerId, onProgress }: RequestContext,
): FileUpload {
  return {
    fileName: getPhotoFileName(workerId, action.id),
    fields: {
      id: action.id,
      takenAt: action.at,
      ...(action.action === 'upload_photo' && { kind: action.kind }),
    },
    onProgress,
  };
}

/** Sends `action`, and resolves the change that the server confirmed. Every request is idempotent. */
export async function sendActionRequest(
  action: PendingAction,
  context: RequestContext,
): Promise<TaskUpdate> {
  const { api } = context;
  const { id, taskId, at } = action;

  switch (action.action) {
    case 'accept':
    case 'start':
    case 'complete': {
      const task = await api.sendTransition(taskId, {
        action: action.action,
        at,
        requiredItemIds: action.requiredItemIds,
      });
      return createReplacement(task);
    }
    case 'tick': {
      const task = await api.sendTick(taskId, action.itemId, {
        checked: action.checked,
        at,
      });
      return createReplacement(task);
    }
    case 'upload_photo': {
      const photo = await api.uploadTaskPhoto(
        taskId,
        createUpload(action, context),
      );
      return task => ({ ...task, photos: appendUnique(task.photos, photo) });
    }
    case 'delete_photo': {
      await api.deletePhoto(action.photoId);
      return task => removePhoto(task, action.photoId);
    }
    case 'report': {
      const { category, description, urgent, photoCount } = action;
      const report = await api.sendReport(taskId, {
        id,
        category,
        description,
        urgent,
        photoCount,
        reportedAt: at,
      });
      return task => ({ ...task, reports: appendUnique(task.reports, report) });
    }
    case 'upload_report_photo': {
      const photo = await api.uploadReportPhoto(
        action.reportId,
        createUpload(action, context),
      );
      return task => ({
        ...task,
        reports: task.reports.map(report =>
          report.id === photo.reportId
            ? { ...report, photos: appendUnique(report.photos, photo) }
            : report,
        ),
      });
    }
  }
}
