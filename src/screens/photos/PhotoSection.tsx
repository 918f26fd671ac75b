import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoKind } from '../../api/generated';
import { CaptureButtons } from '../../components/photos/CaptureButtons';
import { CaptureFailureBanner } from '../../components/photos/CaptureFailureBanner';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { PhotoFailureNotes } from '../../components/sync/PhotoFailureNotes';
import { isRetryable } from '../../components/sync/sendState';
import { AppText, Card, CardHeader, IconLabel } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { MAX_PHOTOS_PER_KIND } from '../../domain/limits';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useQueueCommands } from '../../hooks/useQueueCommands';
import { addTaskPhotos } from '../../sync/photos/taskPhotos';
import type { TaskView } from '../../sync/tasks/taskView';
import { useTheme } from '../../theme';

/** Beyond this font scale, a thumbnail's state does not fit a third of the width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface PhotoSectionProps {
  task: TaskView;
  kind: PhotoKind;
}

/** The Before or After card: its thumbnails, their failures, and the buttons that add more. */
export function PhotoSection({ task, kind }: PhotoSectionProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { fontScale } = useTheme();
  const session = useSession();
  const { retryActions } = useQueueCommands();
  const capture = usePhotoCapture(source =>
    addTaskPhotos(session, task, kind, source),
  );
  const photos = task.photos.filter(photo => photo.kind === kind);
  const isFull = photos.length >= MAX_PHOTOS_PER_KIND;

  return (
    <Card testID={`photos-${kind}`}>
      <CardHeader
        title={t(`kind.${kind}`)}
        value={t('common:countOfTotal', {
          current: photos.length,
          total: MAX_PHOTOS_PER_KIND,
        })}
      />
      {photos.length === 0 ? (
        <AppText variant="small" color="textMuted">
          {task.canAddPhotos ? t(`hint.${kind}`) : t('noPhotos')}
        </AppText>
      ) : (
        <PhotoGrid
          columnCount={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3}
        >
          {photos.map(({ id, uploadState, blockReason }, index) => (
            <PhotoThumbnail
              key={id}
              taskId={task.id}
              photoId={id}
              label={t(`photoLabel.${kind}`, { number: index + 1 })}
              uploadState={uploadState}
              onRetry={
                blockReason !== null && isRetryable(blockReason)
                  ? () => retryActions([id])
                  : undefined
              }
            />
          ))}
        </PhotoGrid>
      )}
      <PhotoFailureNotes photos={photos} />
      {capture.failure && (
        <CaptureFailureBanner
          failure={capture.failure}
          onDismiss={capture.clearFailure}
        />
      )}
      {task.canAddPhotos && isFull && (
        <IconLabel
          icon="information-outline"
          label={t('limitReached', { limit: MAX_PHOTOS_PER_KIND })}
        />
      )}
      {task.canAddPhotos && (
        <CaptureButtons capture={capture} isDisabled={isFull} />
      )}
    </Card>
  );
}
