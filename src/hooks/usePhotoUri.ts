import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import type { PhotoQuery } from '../sync/photos/photoLoader';

interface PhotoUri {
  uri: string | undefined;
  isError: boolean;
}

/** Resolves a photo's local file. A failed download is repeated after the next successful sync. */
export function usePhotoUri(query: PhotoQuery): PhotoUri {
  const { cache } = useSession();
  const { data: uri, isError, refetch } = useQuery(query);

  useEffect(() => {
    if (!isError) {
      return undefined;
    }
    return cache.subscribe((state, previous) => {
      if (state.syncedAt !== previous.syncedAt) {
        void refetch();
      }
    });
  }, [cache, isError, refetch]);

  return { uri, isError };
}
