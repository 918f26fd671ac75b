import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { selectTabTasks } from '../../domain/taskTabs';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/hooks';
import { ListGroup, ListRow, SectionHeading } from '../ui';

/** Today's first unfinished task. Back from it leads to the list. */
export function NextTaskLink(): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { formatWindowWithDay } = useFormatter();
  const navigation = useAppNavigation();
  const dayStart = useDayStart();
  const task = useStore(
    useSession().tasks,
    state => selectTabTasks(state.tasks, 'today', dayStart)[0],
  );
  if (!task) {
    return null;
  }

  function openTask(taskId: string): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'TaskDetail', params: { taskId } }],
    });
  }

  return (
    <>
      <SectionHeading title={t('completed.nextTask')} />
      <ListGroup>
        <ListRow
          isEmphasized
          icon="home-outline"
          iconColor="primary"
          label={task.property.name}
          description={formatWindowWithDay(
            task.windowStart,
            task.windowEnd,
            dayStart,
          )}
          onPress={() => openTask(task.id)}
        />
      </ListGroup>
    </>
  );
}
