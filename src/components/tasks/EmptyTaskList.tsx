import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { getDayProgress, type TaskTab } from '../../domain/taskTabs';
import { useDayStart } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/hooks';
import { Button, StateMessage } from '../ui';

export function EmptyTaskList({ tab }: { tab: TaskTab }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const dayStart = useDayStart();
  const tasks = useStore(useSession().tasks, state => state.tasks);
  const isDayCompleted = getDayProgress(tasks, dayStart).current > 0;
  const hasUpcomingTasks = tasks.some(task => task.status !== 'completed');

  if (tab === 'done') {
    return (
      <StateMessage
        isFullHeight
        icon="check-circle-outline"
        title={t('list.emptyDone')}
      />
    );
  }
  if (tab === 'upcoming' || !(isDayCompleted || hasUpcomingTasks)) {
    return (
      <StateMessage
        isFullHeight
        icon="bell-ring-outline"
        title={t('list.empty')}
      />
    );
  }
  return (
    <StateMessage
      isFullHeight
      icon={isDayCompleted ? 'check-all' : 'coffee-outline'}
      tone={isDayCompleted ? 'success' : 'primary'}
      title={t(isDayCompleted ? 'list.allDone' : 'list.emptyToday')}
    >
      {hasUpcomingTasks && (
        <Button
          variant="tonal"
          label={t('list.showUpcoming')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Upcoming' })}
        />
      )}
    </StateMessage>
  );
}
