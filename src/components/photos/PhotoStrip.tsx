import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoKind } from '../../api/generated';
import { useAppNavigation } from '../../navigation/hooks';
import type { PhotoView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AppText, Touchable } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { PhotoThumbnail } from './PhotoThumbnail';

const COLUMN_COUNT = 4;

interface PhotoStripProps {
  taskId: string;
  kind: PhotoKind | 'report';
  photos: readonly Pick<PhotoView, 'id' | 'uploadState'>[];
}

/** One row of thumbnails. When they do not fit, the last cell counts the rest and opens them. */
export function PhotoStrip({
  taskId,
  kind,
  photos,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const visibleCount =
    photos.length > COLUMN_COUNT ? COLUMN_COUNT - 1 : photos.length;
  const hiddenCount = photos.length - visibleCount;
  const firstHiddenPhoto = photos[visibleCount];
  return (
    <PhotoGrid columnCount={COLUMN_COUNT}>
      {photos.slice(0, visibleCount).map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          taskId={taskId}
          photoId={photo.id}
          label={t(`photoLabel.${kind}`, { number: index + 1 })}
          uploadState={photo.uploadState}
          isSmall
        />
      ))}
      {firstHiddenPhoto && (
        <Touchable
          aria-label={t('morePhotos', { total: hiddenCount })}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              taskId,
              photoId: firstHiddenPhoto.id,
            })
          }
          style={styles.overflow}
        >
          <AppText variant="bodyStrong" color="textSecondary">
            +{hiddenCount}
          </AppText>
        </Touchable>
      )}
    </PhotoGrid>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  overflow: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
