import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChecklistSection } from '../../components/checklist/ChecklistSection';
import { ProgressSummary } from '../../components/tasks/ProgressSummary';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { UnsentMark } from '../../components/tasks/TaskMarks';
import {
  Banner,
  Screen,
  ScreenHeader,
  StateMessage,
} from '../../components/ui';
import {
  getChecklistProgress,
  groupItemsBySection,
} from '../../domain/checklist';
import { useRouteParams } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';

function Checklist({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('checklist');
  const styles = useStyles();
  const isEditable = task.status === 'in_progress';

  if (task.checklist.length === 0) {
    return (
      <Screen title={t('title')}>
        <StateMessage
          isFullHeight
          icon="format-list-checks"
          title={t('empty')}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <ScreenHeader title={t('title')} />
      <View style={styles.progress}>
        <ProgressSummary {...getChecklistProgress(task.checklist)} />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {!isEditable && (
        <Banner
          icon="lock-outline"
          tone="primary"
          message={t(task.status === 'completed' ? 'readOnly' : 'notStarted')}
        />
      )}
      {groupItemsBySection(task.checklist).map(group => (
        <ChecklistSection
          key={group.section}
          taskId={task.id}
          isEditable={isEditable}
          {...group}
        />
      ))}
      {/* Below the rows, so that it never moves them between two taps. */}
      <View style={styles.unsentMark}>
        <UnsentMark task={task} />
      </View>
    </Screen>
  );
}

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation('checklist');
  const { taskId } = useRouteParams<'Checklist'>();
  return (
    <TaskLoader taskId={taskId} title={t('title')}>
      {task => <Checklist task={task} />}
    </TaskLoader>
  );
}

const useStyles = createStyleHook(({ spacing, fontScale }) => ({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  unsentMark: { alignItems: 'center', minHeight: spacing.xl * fontScale },
}));
