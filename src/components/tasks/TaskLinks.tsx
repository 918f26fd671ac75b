import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChecklistProgress } from '../../domain/checklist';
import { isActiveStatus } from '../../domain/transitions';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { ListGroup, ListRow } from '../ui';

/** The rows that open the checklist and the problem report. */
export function TaskLinks({ task }: { task: TaskView }): ReactElement | null {
  const { t } = useTranslation(['tasks', 'checklist', 'common']);
  const navigation = useAppNavigation();
  const hasChecklist = task.checklist.length > 0;
  const canReport = isActiveStatus(task.status);
  if (!hasChecklist && !canReport) {
    return null;
  }

  return (
    <ListGroup>
      {hasChecklist && (
        <ListRow
          isEmphasized
          icon="format-list-checks"
          iconColor="primary"
          label={t('checklist:title')}
          value={t('common:countOfTotal', {
            ...getChecklistProgress(task.checklist),
          })}
          onPress={() => navigation.navigate('Checklist', { taskId: task.id })}
        />
      )}
      {canReport && (
        <ListRow
          isEmphasized
          icon="alert-outline"
          iconColor="primary"
          label={t('detail.reportProblem')}
          onPress={() =>
            navigation.navigate('ReportProblem', { taskId: task.id })
          }
        />
      )}
    </ListGroup>
  );
}
