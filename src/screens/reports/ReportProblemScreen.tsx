import { useState, type ReactElement } from 'react';
import { useRouteParams } from '../../navigation/hooks';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportFormView } from './ReportFormView';

/** Does not load the task, because a report can be sent after its task was cancelled. */
export function ReportProblemScreen(): ReactElement {
  const { taskId } = useRouteParams<'ReportProblem'>();
  const [queued, setQueued] = useState<{
    reportId: string;
    isUrgent: boolean;
  } | null>(null);

  return queued ? (
    <ReportConfirmation {...queued} />
  ) : (
    <ReportFormView
      key={taskId}
      taskId={taskId}
      onQueued={(reportId, isUrgent) => setQueued({ reportId, isUrgent })}
    />
  );
}
