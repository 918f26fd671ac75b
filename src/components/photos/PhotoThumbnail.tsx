import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/hooks';
import type { UploadState } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';
import { UploadIndicator } from './UploadIndicator';

interface PhotoThumbnailProps {
  taskId: string;
  photoId: string;
  /** Read by screen readers, before the upload state. */
  label: string;
  /** Omitted for a draft's photo, which is not queued yet. */
  uploadState?: UploadState;
  isSmall?: boolean;
  /** When set, a tap retries the failed upload instead of opening the viewer. */
  onRetry?: () => void;
}

/** Subscribes to its own upload's progress, so that no other thumbnail re-renders for it. */
export const PhotoThumbnail = memo(function PhotoThumbnailContent({
  taskId,
  photoId,
  label,
  uploadState,
  isSmall = false,
  onRetry,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation(['photos', 'sync']);
  const { photoLoader, uploadProgress } = useSession();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const progress = useStore(uploadProgress, state => state[photoId]);

  function getStateLabel(state: UploadState): string {
    if (onRetry) {
      return t('failedRetry');
    }
    return state === 'pending' && progress !== undefined
      ? t('sync:sending')
      : t(`sync:sendState.${state}`);
  }

  return (
    <Touchable
      aria-label={
        uploadState ? `${label}, ${getStateLabel(uploadState)}` : label
      }
      onPress={
        onRetry ??
        (() => navigation.navigate('PhotoViewer', { taskId, photoId }))
      }
      style={styles.thumbnail}
    >
      <PhotoImage query={photoLoader.getPhotoQuery(photoId, 'thumbnail')} />
      {uploadState && (
        <UploadIndicator
          uploadState={uploadState}
          progress={progress}
          isSmall={isSmall}
          canRetry={onRetry !== undefined}
        />
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ radii }) => ({
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
}));
