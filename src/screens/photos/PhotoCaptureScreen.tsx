import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zPhotoKind } from '../../api/generated/zod.gen';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { Banner, Screen } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRouteParams } from '../../navigation/hooks';
import { PhotoSection } from './PhotoSection';

export function PhotoCaptureScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { taskId } = useRouteParams<'PhotoCapture'>();
  const isOffline = useIsOffline();
  return (
    <TaskLoader taskId={taskId} title={t('title')}>
      {task => (
        <Screen title={t('title')}>
          {!task.canAddPhotos && (
            <Banner
              tone="neutral"
              icon="lock-outline"
              message={
                task.status === 'assigned' ? t('acceptFirst') : t('readOnly')
              }
            />
          )}
          {isOffline && (task.canAddPhotos || task.pendingPhotoCount > 0) && (
            <Banner icon="cloud-off-outline" message={t('offline')} />
          )}
          {zPhotoKind.options.map(kind => (
            <PhotoSection key={kind} task={task} kind={kind} />
          ))}
        </Screen>
      )}
    </TaskLoader>
  );
}
