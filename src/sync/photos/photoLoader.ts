import type { QueryClient } from '@tanstack/query-core';
import type { ChecklistItem, PhotoSize, Task } from '../../api/generated';
import type { WorkerApi } from '../../api/workerApi';
import type { Services } from '../../services/Services';
import { getPhotoFileName, getThumbnailFileName } from './photoFileNames';

export const PHOTO_QUERY_KEY = 'photo';

/** Query options that resolve a local file's URI, after a download if needed. */
export interface PhotoQuery {
  queryKey: [typeof PHOTO_QUERY_KEY, string, PhotoSize];
  queryFn: () => Promise<string>;
  staleTime: number;
}

export interface PhotoLoader {
  /** For a task photo or a report photo. */
  getPhotoQuery(photoId: string, size: PhotoSize): PhotoQuery;
  /** Null when the item has no reference photo. */
  getReferencePhotoQuery(item: ChecklistItem): PhotoQuery | null;
  /** Downloads the reference photos of unfinished tasks, for use offline. */
  prefetchReferencePhotos(tasks: Iterable<Task>): Promise<void>;
}

interface PhotoLoaderOptions {
  services: Pick<Services, 'config' | 'photoFiles'>;
  api: WorkerApi;
  queryClient: QueryClient;
  workerId: string;
  isStopped: () => boolean;
}

export function createPhotoLoader({
  services,
  api,
  queryClient,
  workerId,
  isStopped,
}: PhotoLoaderOptions): PhotoLoader {
  const { config, photoFiles } = services;

  async function loadFile(
    path: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<string> {
    const fullName = getPhotoFileName(workerId, photoId);
    const fileName =
      size === 'full' ? fullName : getThumbnailFileName(workerId, photoId);
    const localUri =
      (await photoFiles.findFileUri(fileName)) ??
      (await photoFiles.findFileUri(fullName));
    if (localUri) {
      return localUri;
    }
    await photoFiles.downloadFile(
      `${config.apiUrl}${path}?size=${size}`,
      await api.getHeaders(),
      fileName,
    );
    const uri = await photoFiles.findFileUri(fileName);
    if (!uri) {
      throw new Error(`fileName=${fileName} does not exist after its download`);
    }
    return uri;
  }

  function createQuery(
    path: string,
    photoId: string,
    size: PhotoSize,
  ): PhotoQuery {
    return {
      queryKey: [PHOTO_QUERY_KEY, photoId, size],
      queryFn: () => loadFile(path, photoId, size),
      staleTime: Infinity,
    };
  }

  // The digest stands in for a photo id, so a replaced picture gets a new file.
  function getReferencePhotoQuery({
    id,
    referencePhotoDigest,
  }: ChecklistItem): PhotoQuery | null {
    return referencePhotoDigest === null
      ? null
      : createQuery(
          `/checklist-items/${id}/photo`,
          referencePhotoDigest,
          'full',
        );
  }

  return {
    getPhotoQuery: (photoId, size) =>
      createQuery(`/photos/${photoId}`, photoId, size),
    getReferencePhotoQuery,

    async prefetchReferencePhotos(tasks) {
      const items = [...tasks]
        .filter(task => task.status !== 'completed')
        .flatMap(task => task.checklist);
      const queries = items
        .map(getReferencePhotoQuery)
        .filter(query => query !== null);
      const queriesByDigest = new Map(
        queries.map(query => [query.queryKey[1], query]),
      );
      for (const query of queriesByDigest.values()) {
        if (isStopped()) {
          return;
        }
        await queryClient.prefetchQuery(query);
      }
    },
  };
}
