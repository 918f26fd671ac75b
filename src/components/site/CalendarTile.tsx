import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { useCalendarToast } from '../../hooks/useCalendarToast';
import type { TaskView } from '../../sync/tasks/taskView';
import { ActionTile } from './ActionTile';

export function CalendarTile({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('site');
  const { calendar } = useSession().site;
  const showCalendarToast = useCalendarToast();
  const isAdded = useStore(calendar.links, links => task.id in links);
  const [isBusy, setIsBusy] = useState(false);

  async function addTask(): Promise<void> {
    setIsBusy(true);
    showCalendarToast(await calendar.addTask(task));
    setIsBusy(false);
  }

  return (
    <ActionTile
      icon={isAdded ? 'calendar-check' : 'calendar-plus'}
      label={t(isAdded ? 'calendar.isAdded' : 'calendar.add')}
      tone={isAdded ? 'success' : 'primary'}
      isBusy={isBusy}
      onPress={() => void addTask()}
    />
  );
}
