import { QueryClient } from '@tanstack/query-core';
import type { Worker } from '../api/generated';
import { createHttpClient } from '../api/httpClient';
import { createWorkerApi, type WorkerApi } from '../api/workerApi';
import { createAccountSync } from './account/accountSync';
import type { SessionToken } from './account/sessionToken';
import type { DeviceContext } from './deviceContext';
import { createEmitter, type Emitter } from './emitter';
import { createErrorHandler } from './errorReporting';
import {
  type ConnectionState,
  createListRefresher,
  type ListRefresher,
} from './listRefresher';
import {
  CAPTURE_FORMAT,
  createPhotoCapture,
  type PhotoCapture,
} from './photos/photoCapture';
import { createPhotoLoader, type PhotoLoader } from './photos/photoLoader';
import { createActionSender, type UploadProgress } from './queue/actionSender';
import {
  createPendingQueue,
  type PendingQueue,
  QUEUE_FORMAT,
} from './queue/pendingQueue';
import { createQueueReplay, type QueueReplay } from './queue/queueReplay';
import { createTaskCommands, type TaskCommands } from './queue/taskCommands';
import {
  createReportDrafts,
  DRAFTS_FORMAT,
  type ReportDrafts,
} from './reports/reportDrafts';
import type { ReadonlyStore } from './storage/recordStorage';
import { TASK_LIST_FORMAT } from './tasks/storedTaskList';
import { createTaskCache, type TaskCache } from './tasks/taskCache';
import type { TaskChange } from './tasks/taskChanges';
import { createTaskViewStore, type TaskViewStore } from './tasks/taskViewStore';

export type SessionEndReason = 'sign_out' | 'expired';

/** One worker's tasks and unsent work, and the modules that keep them in sync. */
export interface SessionCore extends DeviceContext {
  worker: Worker;
  api: WorkerApi;
  queryClient: QueryClient;
  /** The server's state. Screens read `tasks`. */
  cache: TaskCache;
  queue: PendingQueue;
  replay: QueueReplay;
  refresher: ListRefresher;
  /** The server's state with the queue applied. */
  tasks: TaskViewStore;
  /** The back office's changes, one event for each fetch that found any. */
  changes: Emitter<TaskChange[]>;
  commands: TaskCommands;
  connection: ReadonlyStore<ConnectionState>;
  uploadProgress: ReadonlyStore<UploadProgress>;
  capture: PhotoCapture;
  photoLoader: PhotoLoader;
  drafts: ReportDrafts;
  /** Renews the token and sends the language when due. Never rejects. */
  synchronizeAccount: () => Promise<void>;
  /** Fetches the list and sends queued work without waiting for a backoff. Never rejects. */
  synchronize: () => Promise<void>;
  /** Sends the running requests again, over the current network. */
  resendRequests: () => void;
  stopSync(): void;
}

export interface SessionOptions {
  device: DeviceContext;
  worker: Worker;
  token: SessionToken;
  isNewSignIn: boolean;
  onUnauthorized: () => void;
}

/** Loads the worker's stored data and sends no request. Rejects when unsent work cannot be read. */
export async function loadSessionCore({
  device,
  worker,
  token,
  isNewSignIn,
  onUnauthorized,
}: SessionOptions): Promise<SessionCore> {
  const { services, records, clock } = device;
  const { crashReports, photoFiles } = services;
  const workerId = worker.id;
  let isStopped = false;

  const queueRecord = records.getRecord(QUEUE_FORMAT, workerId);
  const draftsRecord = records.getRecord(DRAFTS_FORMAT, workerId);
  const captureRecord = records.getRecord(CAPTURE_FORMAT, workerId);
  const listRecord = records.getRecord(TASK_LIST_FORMAT, workerId);
  await Promise.all([
    queueRecord.load(),
    draftsRecord.load(),
    captureRecord.load(),
    // The server can send the list again, so an unreadable one is dropped.
    listRecord.load().catch((error: unknown) => {
      crashReports.reportError(error, 'load_task_list');
      return listRecord.clear();
    }),
  ]);

  function handleSyncError(error: unknown): void {
    // Stopping rejects the running queries and writes, which is no fault.
    if (!isStopped) {
      createErrorHandler(crashReports, 'synchronize')(error);
    }
  }

  const http = createHttpClient({
    apiUrl: services.config.apiUrl,
    uploads: services.uploads,
    getToken: token.getToken,
    onClockSample: clock.recordSample,
    onReachability: isReachable => refresher.setReachable(isReachable),
    onUnauthorized,
  });
  const api = createWorkerApi(http);
  // The OS's network state is only a hint, so queries never pause for it.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  const queue = createPendingQueue(queueRecord);
  const changes = createEmitter<TaskChange[]>();

  const cache = createTaskCache({
    api,
    queryClient,
    record: listRecord,
    clock,
    crashReports,
    isNewSignIn,
    onChanges: changes.emit,
    saveRemoval: ({ type, task }) =>
      queue.dropRemovedTask({
        taskId: task.id,
        propertyName: task.property.name,
        reason: type,
      }),
    onSaveError: handleSyncError,
  });
  const tasks = createTaskViewStore(cache, queue);
  const sender = createActionSender({
    api,
    cache,
    queue,
    photoFiles,
    workerId,
    onSaveError: handleSyncError,
  });
  const replay = createQueueReplay({
    queue,
    cache,
    sender,
    onError: handleSyncError,
    onDrained: () => void refresher.refresh(),
  });
  const capture = createPhotoCapture({
    services,
    record: captureRecord,
    clock,
    workerId,
  });
  const photoLoader = createPhotoLoader({
    services,
    api,
    queryClient,
    workerId,
    isStopped: () => isStopped,
  });
  const runAccountSync = createAccountSync({
    device,
    api,
    token,
    isStopped: () => isStopped,
  });

  function synchronizeAccount(): Promise<void> {
    return runAccountSync().catch(handleSyncError);
  }

  const refresher: ListRefresher = createListRefresher({
    refreshList: () => cache.refreshList(),
    onError: handleSyncError,
    onSuccess(isRecovery) {
      if (isRecovery) {
        replay.retryActions();
      }
      void synchronizeAccount();
      void photoLoader.prefetchReferencePhotos(
        cache.getState().tasksById.values(),
      );
    },
  });

  return {
    ...device,
    worker,
    api,
    queryClient,
    cache,
    queue,
    replay,
    refresher,
    tasks,
    changes,
    commands: createTaskCommands(queue, cache, clock),
    connection: refresher.connection,
    uploadProgress: sender.uploadProgress,
    capture,
    photoLoader,
    drafts: createReportDrafts({
      record: draftsRecord,
      queue,
      capture,
      cache,
      clock,
      onSaveError: handleSyncError,
    }),
    synchronizeAccount,
    resendRequests: http.resendRequests,

    async synchronize() {
      replay.retryActions();
      await refresher.refresh();
      await replay.waitUntilIdle();
    },

    stopSync() {
      isStopped = true;
      replay.stop();
      refresher.stop();
      cache.stop();
      tasks.stop();
      queryClient.clear();
    },
  };
}
