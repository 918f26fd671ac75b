import type { QueryClient } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import type { Task } from '../../api/generated';
import type { WorkerApi } from '../../api/workerApi';
import type { CrashReportService } from '../../services/CrashReportService';
import { coalesceCalls } from '../concurrency';
import type { ServerClock } from '../serverClock';
import type { ReadonlyStore, StoredRecord } from '../storage/recordStorage';
import { createStoredTaskList, type StoredTaskList } from './storedTaskList';
import {
  getTaskChanges,
  isRemoval,
  type RemovalReason,
  type TaskChange,
  type TaskRemoval,
} from './taskChanges';
import { fetchTaskList, type TaskList } from './taskList';

const LIST_QUERY_KEY = ['taskList'];
// An unchanged list is rewritten only to keep the stored `syncedAt` this precise.
const SYNCED_AT_PRECISION_MS = 60_000;

/** Must give the same result when the task already contains the change. */
export type TaskUpdate = (task: Task) => Task;

export interface TaskCacheState {
  isLoaded: boolean;
  tasksById: ReadonlyMap<string, Task>;
  /** Tasks that left the list while the app was running. */
  removedTaskIds: ReadonlySet<string>;
  /** The server time of the last successful fetch. */
  syncedAt: number | null;
}

/** The worker's tasks as the server last confirmed them. */
export interface TaskCache extends ReadonlyStore<TaskCacheState> {
  findTask(taskId: string): Task | undefined;
  /** For a task that is not in the list. */
  getRemovalReason(taskId: string): RemovalReason;
  /** Resolves after a fetch that started after this call. */
  refreshList(): Promise<void>;
  /** Applies the response to an action in memory, until a later fetch includes it. */
  applyConfirmation(taskId: string, update: TaskUpdate): void;
  /** Stores the list with its confirmations. Rejects when the write fails. */
  saveList(): Promise<void>;
  /** Ignores the fetches and confirmations that are still running. */
  stop(): void;
}

interface TaskCacheOptions {
  api: WorkerApi;
  queryClient: QueryClient;
  /** Already loaded. */
  record: StoredRecord<StoredTaskList>;
  clock: ServerClock;
  crashReports: CrashReportService;
  onSaveError: (error: unknown) => void;
  /** True when the worker has just entered a code, rather than reopened the app. */
  isNewSignIn: boolean;
  /** Not called for the first fetch after a sign-in. */
  onChanges: (changes: TaskChange[]) => void;
  /** Called again after the next fetch when it rejects. */
  saveRemoval: (removal: TaskRemoval) => Promise<void>;
}

export function createTaskCache({
  api,
  queryClient,
  record,
  clock,
  crashReports,
  isNewSignIn,
  onChanges,
  saveRemoval,
  onSaveError,
}: TaskCacheOptions): TaskCache {
  const stored = record.getState();
  let list: TaskList | undefined = stored.list ?? undefined;
  let omittedTaskIds = stored.omittedTaskIds;
  // Confirmations that arrived after the fetch of `list` started. That fetch may predate them.
  let confirmations: { taskId: string; update: TaskUpdate }[] = [];
  let unsavedRemovals: TaskRemoval[] = [];
  let isFirstFetchAfterSignIn = isNewSignIn;
  let isStopped = false;

  function getConfirmedTasks(): Map<string, Task> {
    const tasksById = new Map(list?.tasks.map(task => [task.id, task]));
    for (const { taskId, update } of confirmations) {
      const task = tasksById.get(taskId);
      if (task) {
        tasksById.set(taskId, update(task));
      }
    }
    return tasksById;
  }

  const store = createStore<TaskCacheState>(() => ({
    isLoaded: list !== undefined,
    tasksById: getConfirmedTasks(),
    removedTaskIds: new Set(),
    syncedAt: stored.syncedAt,
  }));

  const saveList = coalesceCalls(() =>
    record.update(current => {
      if (isStopped) {
        throw new Error('the task list was not saved, because isStopped=true');
      }
      if (!list) {
        return current;
      }
      const { tasksById, syncedAt } = store.getState();
      const cursor = confirmations.length === 0 ? list.cursor : null;
      return createStoredTaskList(
        { ...list, cursor, tasks: [...tasksById.values()] },
        syncedAt,
      );
    }),
  );

  // Removals come first: once the list is stored, no later fetch finds them again.
  async function saveFetchResult({ cursor }: TaskList): Promise<void> {
    for (const removal of [...unsavedRemovals]) {
      await saveRemoval(removal);
      unsavedRemovals.shift();
    }
    const saved = record.getState();
    const ageMs = Math.abs(clock.getTime() - (saved.syncedAt ?? 0));
    if (
      cursor === null ||
      cursor !== saved.list?.cursor ||
      ageMs > SYNCED_AT_PRECISION_MS
    ) {
      await saveList();
    }
  }

  async function fetchList(): Promise<void> {
    const previous = list;
    const includedCount = confirmations.length;
    // Without this, the query counts as fresh after the phone's clock was set back.
    await queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    const fetched = await queryClient.fetchQuery({
      queryKey: LIST_QUERY_KEY,
      queryFn: () => fetchTaskList(api, crashReports, previous),
      structuralSharing: false,
    });
    if (isStopped) {
      return;
    }
    list = fetched;
    confirmations = confirmations.slice(includedCount);
    const changes = (previous ? getTaskChanges(previous, list) : []).filter(
      ({ task }) => !omittedTaskIds.includes(task.id),
    );
    omittedTaskIds = [];

    const tasksById = getConfirmedTasks();
    const candidateIds = [
      ...store.getState().removedTaskIds,
      ...changes.map(({ task }) => task.id),
    ];
    store.setState({
      isLoaded: true,
      tasksById,
      removedTaskIds: new Set(
        candidateIds.filter(taskId => !tasksById.has(taskId)),
      ),
      syncedAt: clock.getTime(),
    });
    if (changes.length > 0 && !isFirstFetchAfterSignIn) {
      onChanges(changes);
    }
    isFirstFetchAfterSignIn = false;
    unsavedRemovals = [...unsavedRemovals, ...changes.filter(isRemoval)].filter(
      ({ task }) => !tasksById.has(task.id),
    );
    // The fetched list is usable even when it cannot be stored.
    await saveFetchResult(list).catch(onSaveError);
  }

  return {
    ...store,
    findTask: taskId => store.getState().tasksById.get(taskId),
    getRemovalReason: taskId =>
      list?.cancelledTaskIds.includes(taskId) ? 'cancelled' : 'reassigned',
    refreshList: coalesceCalls(async () =>
      isStopped ? undefined : fetchList(),
    ),

    saveList,

    applyConfirmation(taskId, update) {
      confirmations.push({ taskId, update });
      store.setState({ tasksById: getConfirmedTasks() });
    },

    stop() {
      isStopped = true;
    },
  };
}
