import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';
import { selectTabTasks, type TaskTab } from '../domain/taskTabs';
import type { TaskView } from '../sync/tasks/taskView';
import { useDayStart } from './useClock';
import { useTaskHistory } from './useTaskHistory';

export type TaskHistory = ReturnType<typeof useTaskHistory>;

interface TabTasks {
  isLoaded: boolean;
  tasks: TaskView[];
  /** Null except on the Done tab. */
  history: TaskHistory | null;
}

/** The tasks of `tab` in display order. Done continues with the loaded history pages. */
export function useTabTasks(tab: TaskTab): TabTasks {
  const dayStart = useDayStart();
  const { isLoaded, tasks, tasksById } = useStore(useSession().tasks);
  const hasHistory = tab === 'done' && isLoaded;
  const history = useTaskHistory({ enabled: hasHistory });
  const olderTasks = hasHistory ? history.data : undefined;

  const listedTasks = useMemo(
    () => selectTabTasks(tasks, tab, dayStart),
    [dayStart, tab, tasks],
  );
  const allTasks = useMemo(
    () => [
      ...listedTasks,
      ...(olderTasks ?? []).filter(task => !tasksById.has(task.id)),
    ],
    [listedTasks, olderTasks, tasksById],
  );

  // A task that ages out of the list moves to the first history page.
  const { refetch } = history;
  const oldestTaskId = listedTasks.at(-1)?.id;
  useEffect(() => {
    if (hasHistory) {
      void refetch({ cancelRefetch: false });
    }
  }, [hasHistory, oldestTaskId, refetch]);

  return { isLoaded, tasks: allTasks, history: hasHistory ? history : null };
}
