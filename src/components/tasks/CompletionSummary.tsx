import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChecklistProgress } from '../../domain/checklist';
import { getCompletionOutcome } from '../../domain/completionOutcome';
import { getTimeSpentMs } from '../../domain/taskTimes';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasReportDraft } from '../../hooks/useHasReportDraft';
import type { TaskView } from '../../sync/tasks/taskView';
import { Banner, ListGroup, ListRow } from '../ui';
import { FailedItemsBanner } from './FailedItemsBanner';
import { ReportProblemRow } from './ReportProblemRow';

function SendStatusBanner({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('tasks');
  const hasReportDraft = useHasReportDraft(task.id);
  switch (getCompletionOutcome(task)) {
    case 'sent':
      return (
        <Banner
          icon="cloud-check-outline"
          tone="success"
          message={hasReportDraft ? t('status.completed') : t('completed.sent')}
        />
      );
    case 'unsent':
      return (
        <Banner
          icon="timer-sand"
          tone="primary"
          message={t('completed.unsent')}
        />
      );
    case 'unsent_photos':
      return (
        <Banner
          icon="cloud-upload-outline"
          tone="primary"
          message={t('completed.unsentPhotos', {
            count: task.pendingPhotoCount,
          })}
        />
      );
    default:
      return <FailedItemsBanner count={task.failedCount} />;
  }
}

/** What the worker did, and how much of it has reached the server. */
export function CompletionSummary({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation(['tasks', 'checklist', 'common']);
  const { formatDuration } = useFormatter();
  const timeSpentMs = useClockValue(now => getTimeSpentMs(task, now));
  const hasReportDraft = useHasReportDraft(task.id);
  const progress = getChecklistProgress(task.checklist);

  return (
    <>
      <SendStatusBanner task={task} />
      <ListGroup>
        {timeSpentMs !== null && (
          <ListRow
            icon="timer-outline"
            label={t('timeSpent')}
            value={formatDuration(timeSpentMs)}
            valueColor="text"
          />
        )}
        <ListRow
          icon="camera-outline"
          label={t('completed.photos')}
          value={String(task.photos.length)}
          valueColor="text"
        />
        {progress.total > 0 && (
          <ListRow
            icon="format-list-checks"
            label={t('checklist:title')}
            value={t('common:countOfTotal', { ...progress })}
            valueColor="text"
          />
        )}
        {hasReportDraft && <ReportProblemRow taskId={task.id} />}
      </ListGroup>
    </>
  );
}
