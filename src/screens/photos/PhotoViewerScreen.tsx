import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoPager, type PhotoPage } from '../../components/photos/PhotoPager';
import { ViewerFrame } from '../../components/photos/ViewerFrame';
import { ConfirmDialog, IconButton, ToastOutlet } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { useViewerPhotos, type ViewerPhoto } from './useViewerPhotos';
import { ViewerControls } from './ViewerControls';

const NO_BREAK_SPACE = '\u00a0';

export function PhotoViewerScreen(): ReactElement | null {
  const { t } = useTranslation(['photos', 'sync', 'common']);
  const { formatTimestamp } = useFormatter();
  const handleSaveError = useSaveErrorHandler('delete_photo');
  const { clock, photoLoader } = useSession();
  const { taskId, photoId } = useRouteParams<'PhotoViewer'>();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const photos = useViewerPhotos(taskId, photoId);
  const [selection, setSelection] = useState({ id: photoId, index: 0 });
  const [photoToDelete, setPhotoToDelete] = useState<ViewerPhoto | null>(null);

  // When the selected photo is deleted, its successor takes its index.
  const foundIndex = photos.findIndex(({ id }) => id === selection.id);
  const index =
    foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isEmpty, isFocused, navigation]);

  if (!photo) {
    return null;
  }

  function selectIndex(nextIndex: number): void {
    setSelection({ id: photos[nextIndex]?.id ?? photoId, index: nextIndex });
  }

  function getNumberInKind(target: ViewerPhoto): number {
    return (
      photos.filter(({ kind }) => kind === target.kind).indexOf(target) + 1
    );
  }

  function createPage(target: ViewerPhoto): PhotoPage {
    return {
      id: target.id,
      query: photoLoader.getPhotoQuery(target.id, 'full'),
      label: t(`photoLabel.${target.kind}`, {
        number: getNumberInKind(target),
      }),
      size: target,
      // An unsent photo cannot be downloaded later.
      errorMessage:
        target.uploadState === 'uploaded' ? undefined : t('notLoaded'),
    };
  }

  function confirmDeletion(): void {
    setPhotoToDelete(null);
    selectIndex(index);
    photoToDelete?.deletePhoto?.().catch(handleSaveError);
  }

  const position = t('common:countOfTotal', {
    current: getNumberInKind(photo),
    total: photos.filter(({ kind }) => kind === photo.kind).length,
  }).replaceAll(' ', NO_BREAK_SPACE);

  return (
    <ViewerFrame
      title={`${t(`kind.${photo.kind}`)} · ${position}`}
      subtitle={formatTimestamp(photo.takenAt, clock.getTime())}
      onClose={() => navigation.goBack()}
      trailing={
        photo.deletePhoto && (
          <IconButton
            icon="trash-can-outline"
            color="onPhoto"
            label={t('deletePhoto')}
            onPress={() => setPhotoToDelete(photo)}
          />
        )
      }
    >
      <View style={styles.body}>
        <PhotoPager
          pages={photos.map(createPage)}
          index={index}
          onIndexChange={selectIndex}
        />
        {isFocused && <ToastOutlet />}
      </View>
      <ViewerControls
        photo={photo}
        index={index}
        photoCount={photos.length}
        onIndexChange={selectIndex}
      />
      <ConfirmDialog
        isVisible={photoToDelete !== null}
        title={t('sync:deletePhotosTitle', { count: 1 })}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setPhotoToDelete(null)}
      />
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
