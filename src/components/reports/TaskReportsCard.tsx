import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskView } from '../../sync/tasks/taskView';
import { Card, CardHeader, Divider } from '../ui';
import { ReportSummary } from './ReportSummary';

export function TaskReportsCard({
  task,
}: {
  task: TaskView;
}): ReactElement | null {
  const { t } = useTranslation('reports');
  if (task.reports.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader icon="alert-outline" title={t('cardTitle')} />
      {task.reports.map((report, index) => (
        <Fragment key={report.id}>
          {index > 0 && <Divider />}
          <ReportSummary report={report} />
        </Fragment>
      ))}
    </Card>
  );
}
