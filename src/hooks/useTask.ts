import { type InfiniteData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Task, TaskHistoryPage } from '../api/generated';
import { useSession } from '../context/SessionContext';
import type { RemovalReason } from '../sync/tasks/taskChanges';
import { findTaskOnServer } from '../sync/tasks/taskList';
import { createTaskView, type TaskView } from '../sync/tasks/taskView';
import { HISTORY_QUERY_KEY } from './useTaskHistory';

export type TaskResult =
  | { status: 'ready'; task: TaskView }
  | { status: 'loading' }
  /** The task is not on the phone and the server is unreachable. */
  | { status: 'unavailable'; retry: () => void }
  /** `hasNotice` is true when the task left the list after mount, which shows its own toast. */
  | { status: 'removed'; reason: RemovalReason; hasNotice: boolean };

/** Finds a task in the list, then in the loaded history, then on the server. */
export function useTask(taskId: string): TaskResult {
  const { api, cache, queryClient, tasks } = useSession();
  const listedTask = useStore(tasks, state => state.tasksById.get(taskId));
  const hasLeftList = useStore(cache, state =>
    state.removedTaskIds.has(taskId),
  );

  // A removal from before the mount may be outdated, and its toast long gone.
  const [isRemovalOld, setIsRemovalOld] = useState(hasLeftList);
  if (isRemovalOld && !hasLeftList) {
    setIsRemovalOld(false);
  }
  const hasNotice = hasLeftList && !isRemovalOld;

  const query = useQuery<Task | null>({
    queryKey: ['task', taskId],
    enabled: !listedTask && !hasNotice,
    gcTime: 0,
    staleTime: Infinity,
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<TaskHistoryPage>>(HISTORY_QUERY_KEY)
        ?.pages.flatMap(page => page.tasks)
        .find(task => task.id === taskId),
    async queryFn() {
      await cache.refreshList();
      return cache.findTask(taskId) ?? findTaskOnServer(api, taskId);
    },
  });
  const fetchedTask = useMemo(
    () => query.data && createTaskView(query.data, []),
    [query.data],
  );

  if (listedTask) {
    return { status: 'ready', task: listedTask };
  }
  if (hasNotice || fetchedTask === null || (hasLeftList && query.isError)) {
    return {
      status: 'removed',
      reason: cache.getRemovalReason(taskId),
      hasNotice,
    };
  }
  if (fetchedTask) {
    return { status: 'ready', task: fetchedTask };
  }
  return query.isError && !query.isFetching
    ? { status: 'unavailable', retry: () => void query.refetch() }
    : { status: 'loading' };
}
