import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompletionBadge } from '../../components/tasks/CompletionBadge';
import { CompletionSummary } from '../../components/tasks/CompletionSummary';
import { NextTaskLink } from '../../components/tasks/NextTaskLink';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { AppText, Button, Screen, StateMessage } from '../../components/ui';
import { getCompletionOutcome } from '../../domain/completionOutcome';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';

interface CompletionProblemProps {
  taskId: string;
  outcome: 'blocked' | 'refused';
}

function CompletionProblem({
  taskId,
  outcome,
}: CompletionProblemProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();

  function openNextStep(): void {
    if (outcome === 'blocked') {
      navigation.navigate('PhotoCapture', { taskId });
    } else {
      navigation.popTo('TaskDetail', { taskId });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t(`completed.${outcome}.action`)}
          onPress={openNextStep}
        />
      }
    >
      <StateMessage
        isFullHeight
        icon={
          outcome === 'blocked'
            ? 'image-off-outline'
            : 'clipboard-alert-outline'
        }
        tone="error"
        title={t(`completed.${outcome}.title`)}
        message={t(`completed.${outcome}.message`)}
      />
    </Screen>
  );
}

function CompletionSuccess({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const styles = useStyles();
  // The button appears where Confirm was.
  const { isGuarded } = useTapGuard({ isGuardedOnMount: true });

  return (
    <Screen
      header={null}
      scrollViewProps={{ contentContainerStyle: styles.content }}
      footer={
        <Button
          label={t('completed.showTasks')}
          isDisabled={isGuarded}
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      }
    >
      <CompletionBadge />
      <View style={styles.titles}>
        <AppText role="heading" variant="display" isCentered>
          {t('completed.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {task.property.name}
        </AppText>
      </View>
      <CompletionSummary task={task} />
      <NextTaskLink />
    </Screen>
  );
}

function renderOutcome(task: TaskView): ReactElement {
  const outcome = getCompletionOutcome(task);
  return outcome === 'blocked' || outcome === 'refused' ? (
    <CompletionProblem taskId={task.id} outcome={outcome} />
  ) : (
    <CompletionSuccess task={task} />
  );
}

export function TaskCompletedScreen(): ReactElement {
  const { taskId } = useRouteParams<'TaskCompleted'>();
  return <TaskLoader taskId={taskId}>{renderOutcome}</TaskLoader>;
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { justifyContent: 'center', paddingTop: spacing.lg },
  titles: { gap: spacing.xs, marginVertical: spacing.sm },
}));
