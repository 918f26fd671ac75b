import { useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoKind } from '../../api/generated';
import { useSession } from '../../context/SessionContext';
import { useTask } from '../../hooks/useTask';
import { getBlockReason } from '../../sync/queue/actionOrder';
import { isUpload, type PendingAction } from '../../sync/queue/pendingAction';
import type { CapturedPhoto } from '../../sync/photos/photoCapture';
import type { PhotoView, TaskView } from '../../sync/tasks/taskView';
import type { WorkerSession } from '../../sync/workerSession';

/** A draft's photo has no `uploadState`. */
export interface ViewerPhoto
  extends
    CapturedPhoto,
    Partial<Pick<PhotoView, 'uploadState' | 'blockReason'>> {
  kind: PhotoKind | 'report';
  /** The id of the task, report or draft that owns the photo. */
  ownerId: string;
  /** Absent when the photo is read-only. */
  deletePhoto?: () => Promise<void>;
}

const KIND_ORDER: ViewerPhoto['kind'][] = ['before', 'after', 'report'];

function listTaskPhotos(
  { commands }: WorkerSession,
  task: TaskView,
): ViewerPhoto[] {
  return [
    ...task.photos.map(photo => ({
      ...photo,
      ownerId: task.id,
      deletePhoto: photo.isDeletable
        ? () => commands.deletePhoto(task.id, photo.id)
        : undefined,
    })),
    ...task.reports.flatMap(report =>
      report.photos.map(photo => ({
        ...photo,
        kind: 'report' as const,
        ownerId: report.id,
        deletePhoto:
          photo.uploadState === 'failed'
            ? () => commands.discardAction(photo.id)
            : undefined,
      })),
    ),
  ];
}

/** The queued photos of a task that is no longer in the list. */
function listUnsentPhotos(
  { commands }: WorkerSession,
  actions: PendingAction[],
): ViewerPhoto[] {
  return actions.filter(isUpload).map(upload => {
    const blockReason = getBlockReason(upload, undefined, actions);
    const isTaskPhoto = upload.action === 'upload_photo';
    return {
      ...upload,
      takenAt: upload.at,
      kind: isTaskPhoto ? upload.kind : 'report',
      ownerId: isTaskPhoto ? upload.taskId : upload.reportId,
      uploadState: blockReason ? 'failed' : 'pending',
      blockReason,
      deletePhoto: blockReason
        ? () => commands.discardAction(upload.id)
        : undefined,
    };
  });
}

/** The photos that have the same owner as `photoId`, in display order. */
export function useViewerPhotos(
  taskId: string,
  photoId: string,
): ViewerPhoto[] {
  const session = useSession();
  const result = useTask(taskId);
  const draft = useStore(session.drafts, drafts => drafts[taskId]);
  const actions = useStore(session.queue, state => state.actions);

  const photos = [
    ...(result.status === 'ready'
      ? listTaskPhotos(session, result.task)
      : listUnsentPhotos(
          session,
          actions.filter(action => action.taskId === taskId),
        )),
    ...(draft?.photos.map<ViewerPhoto>(photo => ({
      ...photo,
      kind: 'report',
      ownerId: draft.id,
      deletePhoto: () => session.drafts.removePhoto(taskId, photo.id),
    })) ?? []),
  ];
  // Kept in state, because the photo that opened the viewer may be deleted.
  const [ownerId] = useState(photos.find(({ id }) => id === photoId)?.ownerId);

  return KIND_ORDER.flatMap(kind =>
    photos.filter(photo => photo.ownerId === ownerId && photo.kind === kind),
  );
}
