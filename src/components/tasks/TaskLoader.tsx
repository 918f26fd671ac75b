import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastStore } from '../../context/ToastContext';
import { useTask } from '../../hooks/useTask';
import { useAppNavigation, type AppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { Screen } from '../ui';
import { TaskDetailSkeleton } from './TaskSkeletons';
import { UnreachableMessage } from './UnreachableMessage';

interface TaskLoaderProps {
  taskId: string;
  /** The header's title until the task is ready. */
  title?: string;
  /** Renders the whole screen, including its `Screen` frame. */
  children: (task: TaskView) => ReactElement;
}

/** Removes the routes of `taskId`, except an open problem report, which can still be sent. */
function closeTaskScreens(navigation: AppNavigation, taskId: string): void {
  navigation.dispatch(state => {
    const isReportOpen = state.routes.some(
      ({ name }) => name === 'ReportProblem',
    );
    const keptNames = isReportOpen ? ['ReportProblem', 'PhotoViewer'] : [];
    const routes = state.routes.filter(({ name, params }) => {
      const isOfTask = params && 'taskId' in params && params.taskId === taskId;
      return !isOfTask || keptNames.includes(name);
    });
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

export function TaskLoader({
  taskId,
  title,
  children,
}: TaskLoaderProps): ReactElement {
  const { t } = useTranslation('tasks');
  const toastStore = useToastStore();
  const navigation = useAppNavigation();
  const result = useTask(taskId);
  const isRemoved = result.status === 'removed';
  const removalMessage =
    isRemoved && !result.hasNotice ? t(`removal.${result.reason}`) : null;

  useEffect(() => {
    const { toasts, showToast } = toastStore.getState();
    if (
      removalMessage !== null &&
      !toasts.some(({ message }) => message === removalMessage)
    ) {
      showToast({ message: removalMessage, icon: 'calendar-remove' });
    }
    if (isRemoved) {
      closeTaskScreens(navigation, taskId);
    }
  }, [isRemoved, navigation, removalMessage, taskId, toastStore]);

  if (result.status === 'ready') {
    return children(result.task);
  }
  return (
    <Screen title={title}>
      {result.status === 'loading' && <TaskDetailSkeleton />}
      {result.status === 'unavailable' && (
        <UnreachableMessage
          title={t('unreachable.task')}
          onRetry={result.retry}
        />
      )}
    </Screen>
  );
}
