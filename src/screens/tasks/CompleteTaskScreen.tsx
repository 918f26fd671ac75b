import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompletionChecks } from '../../components/tasks/CompletionChecks';
import { FailedItemsBanner } from '../../components/tasks/FailedItemsBanner';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { Button, IconLabel, Screen, StateMessage } from '../../components/ui';
import {
  getMissingPhotoKinds,
  getUncheckedRequiredItems,
} from '../../domain/completion';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useTaskTransition } from '../../hooks/useTaskTransition';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';

/** The status also changes through another phone or a refused Start. */
function useLeaveUnlessInProgress({ id, status }: TaskView): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (status === 'completed') {
        navigation.replace('TaskCompleted', { taskId: id });
      } else if (status !== 'in_progress') {
        navigation.goBack();
      }
    }, [id, navigation, status]),
  );
}

function CompleteTask({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatTimestamp } = useFormatter();
  const dayStart = useDayStart();
  const styles = useStyles();
  const { busyAction, runTransition } = useTaskTransition(task.id);
  // Confirm appears where Complete was, and cannot be undone.
  const { isGuarded } = useTapGuard({ isGuardedOnMount: true });
  useLeaveUnlessInProgress(task);

  const { name } = task.property;
  const missingCount =
    getMissingPhotoKinds(task.photos).length +
    getUncheckedRequiredItems(task.checklist).length;
  const isReady = missingCount === 0;

  return (
    <Screen
      title={t('confirm.title')}
      footer={
        <Button
          label={t('confirm.submit')}
          isDisabled={!isReady || isGuarded}
          isBusy={busyAction !== null}
          onPress={() => runTransition('complete')}
        />
      }
    >
      <StateMessage
        icon={isReady ? 'clipboard-check-outline' : 'clipboard-alert-outline'}
        tone={isReady ? 'success' : 'warning'}
        title={
          isReady
            ? t('confirm.ready')
            : t('confirm.missing', { count: missingCount })
        }
        titleVariant="title"
        message={
          task.startedAt === null
            ? name
            : t('confirm.started', {
                name,
                time: formatTimestamp(task.startedAt, dayStart),
              })
        }
        style={styles.message}
      />
      <FailedItemsBanner count={task.failedCount} />
      <CompletionChecks task={task} />
      <View style={styles.notes}>
        <IconLabel icon="image-lock-outline" label={t('confirm.photosNote')} />
        <IconLabel icon="key-outline" label={t('confirm.accessNote')} />
      </View>
    </Screen>
  );
}

export function CompleteTaskScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const { taskId } = useRouteParams<'CompleteTask'>();
  return (
    <TaskLoader taskId={taskId} title={t('confirm.title')}>
      {task => <CompleteTask task={task} />}
    </TaskLoader>
  );
}

const useStyles = createStyleHook(({ spacing, isCompact }) => ({
  message: {
    paddingTop: isCompact ? spacing.sm : spacing.xl,
    paddingBottom: spacing.sm,
  },
  notes: { gap: spacing.sm, padding: spacing.xs },
}));
