import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AddPhotoButton } from '../../components/photos/AddPhotoButton';
import { CaptureFailureBanner } from '../../components/photos/CaptureFailureBanner';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { IconLabel } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { MAX_REPORT_PHOTOS } from '../../domain/limits';
import type { PhotoCaptureState } from '../../hooks/usePhotoCapture';

interface DraftPhotosProps {
  taskId: string;
  capture: PhotoCaptureState;
}

export function DraftPhotos({
  taskId,
  capture,
}: DraftPhotosProps): ReactElement {
  const { t } = useTranslation('photos');
  const { drafts } = useSession();
  const photos = useStore(drafts, state => state[taskId]?.photos) ?? [];
  const isFull = photos.length >= MAX_REPORT_PHOTOS;
  return (
    <>
      <PhotoGrid columnCount={4}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            taskId={taskId}
            photoId={photo.id}
            label={t('photoLabel.report', { number: index + 1 })}
          />
        ))}
        {!isFull &&
          (['camera', 'gallery'] as const).map(source => (
            <AddPhotoButton
              key={source}
              isSquare
              icon={source === 'gallery' ? 'image-multiple-outline' : undefined}
              label={t(`source.${source}`)}
              isBusy={capture.activeSource === source}
              onPress={() => capture.startCapture(source)}
            />
          ))}
      </PhotoGrid>
      {capture.failure && (
        <CaptureFailureBanner
          failure={capture.failure}
          onDismiss={capture.clearFailure}
        />
      )}
      {isFull && (
        <IconLabel
          icon="information-outline"
          label={t('limitReached', { limit: MAX_REPORT_PHOTOS })}
        />
      )}
    </>
  );
}
