import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeSpentMs, isOverdue } from '../../domain/taskTimes';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { TaskView } from '../../sync/tasks/taskView';
import { IconLabel } from '../ui';

interface MarkProps {
  task: TaskView;
}

export function OverdueMark({ task }: MarkProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const isTaskOverdue = useClockValue(now => isOverdue(task, now));
  return isTaskOverdue ? (
    <IconLabel
      icon="clock-alert-outline"
      label={t('overdue')}
      variant="smallStrong"
      color="error"
    />
  ) : null;
}

export function TimeSpentMark({
  task,
  isLabeled = false,
}: MarkProps & { isLabeled?: boolean }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { formatDuration } = useFormatter();
  const timeSpentMs = useClockValue(now => getTimeSpentMs(task, now));
  if (timeSpentMs === null) {
    return null;
  }
  const duration = formatDuration(timeSpentMs);
  return (
    <IconLabel
      icon="timer-outline"
      label={isLabeled ? t('timeSpentValue', { duration }) : duration}
    />
  );
}

/** Shown until the server has confirmed every change and photo of the task. */
export function UnsentMark({ task }: MarkProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const isOffline = useIsOffline();
  const count = task.pendingPhotoCount;

  if (count > 0) {
    return isOffline ? (
      <IconLabel icon="timer-sand" label={t('send.photosWaiting', { count })} />
    ) : (
      <IconLabel
        icon="cloud-upload-outline"
        label={t('send.photosUploading', { count })}
      />
    );
  }
  if (task.pendingChangeCount === 0) {
    return null;
  }
  // While something has failed, Complete may be held back, so "Sending" would be untrue.
  if (!isOffline && task.failedCount > 0) {
    return <IconLabel icon="timer-sand" label={t('send.heldBack')} />;
  }
  return (
    <IconLabel
      icon="timer-sand"
      label={t(isOffline ? 'send.waiting' : 'send.sending')}
    />
  );
}
