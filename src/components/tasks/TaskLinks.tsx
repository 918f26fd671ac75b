import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChecklistProgress } from '../../domain/checklist';
import { isActiveStatus } from '../../domain/transitions';
import { useHasReportDraft } from '../../hooks/useHasReportDraft';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { ListGroup, ListRow } from '../ui';
import { ReportProblemRow } from './ReportProblemRow';

/** The rows that open the checklist and the problem report. */
export function TaskLinks({ task }: { task: TaskView }): ReactElement | null {
  const { t } = useTranslation(['checklist', 'common']);
  const navigation = useAppNavigation();
  const hasChecklist = task.checklist.length > 0;
  const hasDraft = useHasReportDraft(task.id);
  const canReport = isActiveStatus(task.status) || hasDraft;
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
          label={t('title')}
          value={t('common:countOfTotal', {
            ...getChecklistProgress(task.checklist),
          })}
          onPress={() => navigation.navigate('Checklist', { taskId: task.id })}
        />
      )}
      {canReport && <ReportProblemRow taskId={task.id} />}
    </ListGroup>
  );
}
