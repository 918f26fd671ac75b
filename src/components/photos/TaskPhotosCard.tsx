import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zPhotoKind } from '../../api/generated/zod.gen';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AppText, Button, Card, CardHeader } from '../ui';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoStrip } from './PhotoStrip';

export function TaskPhotosCard({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const hasContent = task.canAddPhotos || task.photos.length > 0;

  function openPhotoCapture(): void {
    navigation.navigate('PhotoCapture', { taskId: task.id });
  }

  return (
    <Card>
      <CardHeader
        icon="camera-outline"
        title={t('title')}
        action={
          hasContent && (
            <Button
              variant="text"
              label={task.canAddPhotos ? t('common:add') : t('viewAll')}
              aria-label={task.canAddPhotos ? t('addPhotos') : undefined}
              onPress={openPhotoCapture}
            />
          )
        }
      />
      {!hasContent && (
        <AppText variant="small" color="textMuted">
          {task.status === 'assigned' ? t('acceptFirst') : t('noPhotos')}
        </AppText>
      )}
      {hasContent &&
        zPhotoKind.options.map(kind => {
          const photos = task.photos.filter(photo => photo.kind === kind);
          return (
            <View key={kind} style={styles.section}>
              <AppText variant="smallStrong" color="textMuted">
                {`${t(`kind.${kind}`)} · ${photos.length}`}
              </AppText>
              {photos.length > 0 && (
                <PhotoStrip taskId={task.id} kind={kind} photos={photos} />
              )}
              {photos.length === 0 && task.canAddPhotos && (
                <AddPhotoButton
                  label={t(`addFirst.${kind}`)}
                  onPress={openPhotoCapture}
                />
              )}
            </View>
          );
        })}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
