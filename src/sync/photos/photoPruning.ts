import type { Task } from '../../api/generated';
import { QUEUE_FORMAT } from '../queue/pendingQueue';
import { DRAFTS_FORMAT } from '../reports/reportDrafts';
import type { SessionCore } from '../sessionCore';
import { parsePhotoId } from './photoFileNames';
import { PHOTO_QUERY_KEY } from './photoLoader';

const COMPLETED_RETENTION_MS = 24 * 60 * 60_000;

function getPhotoIds(task: Task): (string | null)[] {
  return [
    ...task.photos.map(photo => photo.id),
    ...task.reports.flatMap(report => report.photos.map(photo => photo.id)),
    ...task.checklist.map(item => item.referencePhotoDigest),
  ];
}

function getUnsentPhotoIds({ queue, drafts }: SessionCore): string[] {
  const draftPhotos = Object.values(drafts.getState()).flatMap(
    draft => draft.photos,
  );
  return [...queue.getState().actions, ...draftPhotos].map(({ id }) => id);
}

function getRecentPhotoIds({ cache, clock }: SessionCore): (string | null)[] {
  const cutoffTime = clock.getTime() - COMPLETED_RETENTION_MS;
  return [...cache.getState().tasksById.values()]
    .filter(
      task =>
        task.completedAt === null || Date.parse(task.completedAt) > cutoffTime,
    )
    .flatMap(getPhotoIds);
}

/**
 * Deletes the worker's photo files that are not needed on the phone. Unsent
 * photos always stay; with `keepsRecentPhotos`, so do those on screen and those
 * of tasks that are unfinished or were completed in the last 24 hours.
 */
export async function prunePhotoFiles(
  core: SessionCore,
  { keepsRecentPhotos }: { keepsRecentPhotos: boolean },
): Promise<void> {
  const { services, records, queryClient, worker } = core;
  const fileNames = await services.photoFiles.listFileNames();
  const quarantinedText = [
    ...(await records
      .getRecord(QUEUE_FORMAT, worker.id)
      .readQuarantinedValues()),
    ...(await records
      .getRecord(DRAFTS_FORMAT, worker.id)
      .readQuarantinedValues()),
  ].join();
  if (core.capture.isCapturing()) {
    return;
  }
  const retainedIds = new Set([
    ...getUnsentPhotoIds(core),
    ...(keepsRecentPhotos ? getRecentPhotoIds(core) : []),
  ]);

  for (const fileName of fileNames) {
    const photoId = parsePhotoId(worker.id, fileName);
    if (
      photoId === null ||
      retainedIds.has(photoId) ||
      quarantinedText.includes(photoId)
    ) {
      continue;
    }
    const queryKey = [PHOTO_QUERY_KEY, photoId];
    if (
      !keepsRecentPhotos ||
      !queryClient
        .getQueryCache()
        .find({ queryKey, exact: false, type: 'active' })
    ) {
      queryClient.removeQueries({ queryKey });
      await services.photoFiles.deleteFile(fileName);
    }
  }
}
