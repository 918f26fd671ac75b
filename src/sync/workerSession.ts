import { v4 as createUuid } from 'uuid';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createErrorHandler } from './errorReporting';
import { prunePhotoFiles } from './photos/photoPruning';
import { createServiceTextSource } from './push/foregroundServiceText';
import { createTaskNotifier, type TaskNotifier } from './push/taskNotifier';
import {
  loadSessionCore,
  type SessionCore,
  type SessionEndReason,
  type SessionOptions,
} from './sessionCore';
import { createSite, type Site } from './site/site';
import { TASK_LIST_FORMAT } from './tasks/storedTaskList';

/** Everything that runs while one worker is signed in. */
export interface WorkerSession extends SessionCore {
  site: Site;
  notifier: TaskNotifier;
  /** Starts the first sync, the queue and push. */
  start(): void;
  /** Keeps unsent work for the worker's return. Never rejects. */
  stop(reason: SessionEndReason): Promise<void>;
}

function pruneOldPhotos(core: SessionCore): void {
  // Without the list, no photo would count as recent.
  if (core.cache.getState().isLoaded) {
    prunePhotoFiles(core, { keepsRecentPhotos: true }).catch(
      createErrorHandler(core.services.crashReports, 'prune_photos'),
    );
  }
}

function subscribeToSyncTriggers(core: SessionCore): Unsubscribe[] {
  const { services, refresher, i18n } = core;
  const handleLanguageChange = (): void => void core.synchronizeAccount();
  i18n.on('languageChanged', handleLanguageChange);
  let isInitialReport = true;

  function handleConnectivityChange(isConnected: boolean): void {
    if (!isConnected) {
      refresher.setReachable(false);
    } else if (!isInitialReport) {
      core.resendRequests();
      void core.synchronize();
    }
    isInitialReport = false;
  }

  return [
    () => i18n.off('languageChanged', handleLanguageChange),
    services.push.onMessage(() => void refresher.refresh()),
    services.connectivity.onChange(handleConnectivityChange),
    services.appState.onChange(status => {
      if (status === 'active') {
        void core.synchronize();
      } else if (status === 'background') {
        pruneOldPhotos(core);
      }
    }),
  ];
}

async function recordDevice({ account, api }: SessionCore): Promise<void> {
  const deviceId = account.getState().deviceId ?? createUuid();
  await account.update(current =>
    current.deviceId === deviceId ? current : { ...current, deviceId },
  );
  await api.addDevice(deviceId);
}

async function revokeSession({
  account,
  api,
  services,
}: SessionCore): Promise<void> {
  const { deviceId } = account.getState();
  if (deviceId !== null) {
    await api
      .removeDevice(deviceId)
      .catch(createErrorHandler(services.crashReports, 'remove_device'));
  }
  await api.revokeSession();
}

async function clearCachedData(core: SessionCore): Promise<void> {
  await core.records.getRecord(TASK_LIST_FORMAT, core.worker.id).clear();
  await prunePhotoFiles(core, { keepsRecentPhotos: false });
}

export async function loadWorkerSession(
  options: SessionOptions,
): Promise<WorkerSession> {
  const core = await loadSessionCore(options);
  const { push, crashReports } = core.services;
  await core.drafts
    .discardObsoleteDrafts()
    .catch(createErrorHandler(crashReports, 'discard_drafts'));
  const site = await createSite(core);
  const notifier = createTaskNotifier(core);
  let subscriptions: Unsubscribe[] = [];

  // The OS suspends the process when a background fetch ends, and no later fetch repeats a change.
  async function synchronize(): Promise<void> {
    await core.synchronize();
    await notifier.waitUntilIdle();
  }

  return {
    ...core,
    site,
    notifier,
    synchronize,

    start() {
      core.replay.start();
      void core.synchronize();
      subscriptions = subscribeToSyncTriggers(core);
      push
        .register({
          getToken: options.token.getToken,
          recordDevice: () => recordDevice(core),
          synchronize,
          ...createServiceTextSource(core.i18n),
        })
        .catch(createErrorHandler(crashReports, 'register_push'));
      pruneOldPhotos(core);
    },

    async stop(reason) {
      subscriptions.forEach(unsubscribe => unsubscribe());
      core.stopSync();
      const cleanups = [push.unregister(), notifier.stop(), site.stop(reason)];
      if (reason === 'sign_out') {
        // Not awaited, so that sign-out works offline. The token leaves the phone either way.
        revokeSession(core).catch(
          createErrorHandler(crashReports, 'revoke_session'),
        );
        cleanups.push(clearCachedData(core));
      }
      await Promise.all(
        cleanups.map(cleanup =>
          cleanup.catch(createErrorHandler(crashReports, 'stop_session')),
        ),
      );
    },
  };
}
