import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { TaskHistoryPage } from '../api/generated';
import { isValidTask } from '../api/workerApi';
import { useSession } from '../context/SessionContext';
import { createTaskView, type TaskView } from '../sync/tasks/taskView';

export const HISTORY_QUERY_KEY = ['taskHistory'];

function selectTaskViews({ pages }: InfiniteData<TaskHistoryPage>): TaskView[] {
  return pages
    .flatMap(page => page.tasks)
    .map(task => createTaskView(task, []));
}

/** Tasks completed over 7 days ago, newest first. They are not stored on the phone. */
export function useTaskHistory({
  enabled,
}: {
  enabled: boolean;
}): UseInfiniteQueryResult<TaskView[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    enabled,
    initialPageParam: null as string | null,
    async queryFn({ pageParam }): Promise<TaskHistoryPage> {
      const page = await api.getHistoryPage(pageParam);
      return { ...page, tasks: page.tasks.filter(isValidTask) };
    },
    getNextPageParam: page => page.nextCursor,
    select: selectTaskViews,
  });
}
