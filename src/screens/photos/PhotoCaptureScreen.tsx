import {
  useEffect,
  useRef,
  type ReactElement,
  type RefAttributes,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { zPhotoKind } from '../../api/generated/zod.gen';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { Banner, Screen } from '../../components/ui';
import { countPhotos } from '../../domain/completion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRouteParams } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { PhotoSection } from './PhotoSection';

/** Whether the worker most likely came for the After section, which many photos push off screen. */
function isAfterSectionNext({ status, photos }: TaskView): boolean {
  const beforePhotos = photos.filter(photo => photo.kind === 'before');
  return (
    status === 'in_progress' &&
    beforePhotos.length > 0 &&
    beforePhotos.every(photo => photo.uploadState !== 'failed')
  );
}

function TaskPhotos({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('photos');
  const isOffline = useIsOffline();
  const scrollView = useRef<ScrollView>(null);
  const isScrollPending = useRef(isAfterSectionNext(task));
  const scrollViewProps: ScrollViewProps & RefAttributes<ScrollView> = {
    ref: scrollView,
    onContentSizeChange() {
      if (isScrollPending.current) {
        isScrollPending.current = false;
        scrollView.current?.scrollToEnd({ animated: false });
      }
    },
  };

  // A new row of thumbnails would push the After section's buttons off screen.
  const afterCount = countPhotos(task.photos, 'after');
  const previousAfterCount = useRef(afterCount);
  useEffect(() => {
    if (afterCount > previousAfterCount.current) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
    previousAfterCount.current = afterCount;
  }, [afterCount]);

  return (
    <Screen title={t('title')} scrollViewProps={scrollViewProps}>
      {!task.canAddPhotos && (
        <Banner
          tone="primary"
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
  );
}

export function PhotoCaptureScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { taskId } = useRouteParams<'PhotoCapture'>();
  return (
    <TaskLoader key={taskId} taskId={taskId} title={t('title')}>
      {task => <TaskPhotos task={task} />}
    </TaskLoader>
  );
}
