import { createStore } from 'zustand/vanilla';
import { createBackoff } from './backoff';
import type { ReadonlyStore } from './storage/recordStorage';

export interface ConnectionState {
  /** Follows the latest evidence, from a request or from the OS. */
  isOffline: boolean;
}

/** Refreshes the list, and keeps trying while offline, since the OS does not announce every recovery. */
export interface ListRefresher {
  connection: ReadonlyStore<ConnectionState>;
  /** Never rejects. */
  refresh(): Promise<void>;
  setReachable(isReachable: boolean): void;
  stop(): void;
}

interface ListRefresherOptions {
  refreshList: () => Promise<void>;
  /** `isRecovery` is true when the previous refresh had failed. */
  onSuccess: (isRecovery: boolean) => void;
  onError: (error: unknown) => void;
}

export function createListRefresher({
  refreshList,
  onSuccess,
  onError,
}: ListRefresherOptions): ListRefresher {
  const connection = createStore<ConnectionState>(() => ({ isOffline: false }));
  const backoff = createBackoff();
  let hasFailed = false;
  let offlineSignalCount = 0;
  let isStopped = false;

  function setReachable(isReachable: boolean): void {
    if (isStopped) {
      return;
    }
    if (connection.getState().isOffline === isReachable) {
      connection.setState({ isOffline: !isReachable });
    }
    if (!isReachable) {
      offlineSignalCount += 1;
      backoff.scheduleRetry(() => void refresh());
    }
  }

  async function refresh(): Promise<void> {
    const initialSignalCount = offlineSignalCount;
    try {
      await refreshList();
    } catch (error) {
      hasFailed = true;
      setReachable(false);
      onError(error);
      return;
    }
    const isRecovery = hasFailed;
    hasFailed = false;
    // A response can arrive just after the network was lost, so a later signal keeps its retry.
    if (offlineSignalCount === initialSignalCount) {
      backoff.reset();
    }
    if (!isStopped) {
      onSuccess(isRecovery);
    }
  }

  return {
    connection,
    refresh,
    setReachable,

    stop() {
      isStopped = true;
      backoff.reset();
    },
  };
}
