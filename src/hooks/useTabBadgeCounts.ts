import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/SessionContext';
import { countAssignedTasks, type TaskTab } from '../domain/taskTabs';
import { useDayStart } from './useClock';

/** The number of tasks that wait to be accepted, per tab. */
export function useTabBadgeCounts(): Record<TaskTab, number> {
  const dayStart = useDayStart();
  return useStore(
    useSession().tasks,
    useShallow(state => countAssignedTasks(state.tasks, dayStart)),
  );
}
