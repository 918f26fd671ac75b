import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSameDayArrival } from '../../domain/taskTimes';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskView } from '../../sync/tasks/taskView';
import { ListGroup, ListRow } from '../ui';

export function GuestsCard({ task }: { task: TaskView }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { formatRelativeDay, formatTime } = useFormatter();
  const dayStart = useDayStart();
  const { nextArrivalAt, guestCount } = task;
  if (nextArrivalAt === null && guestCount === null) {
    return null;
  }
  const isSameDay = getSameDayArrival(task) !== null;

  return (
    <ListGroup>
      {nextArrivalAt !== null && (
        <ListRow
          icon="bag-suitcase-outline"
          iconColor={isSameDay ? 'warning' : 'primary'}
          label={t('detail.nextArrival')}
          value={`${formatRelativeDay(nextArrivalAt, dayStart)}, ${formatTime(nextArrivalAt)}`}
          valueColor={isSameDay ? 'warning' : 'textSecondary'}
        />
      )}
      {guestCount !== null && (
        <ListRow
          icon="account-multiple-outline"
          iconColor="primary"
          label={t('detail.guestCount')}
          value={String(guestCount)}
          valueColor="textSecondary"
        />
      )}
    </ListGroup>
  );
}
