import { createStore } from 'zustand/vanilla';
import type { AccessDetails } from '../../api/generated';
import type { AppStatus } from '../../services/AppStateService';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { SessionCore } from '../sessionCore';
import type { ReadonlyStore } from '../storage/recordStorage';
import { type AccessRefusal, getStatusRefusal } from './accessCheck';
import type { AccessGrants } from './accessGrants';
import { getWifiNetwork, type WifiConnector } from './wifiConnector';

/** After a longer pause the phone may have moved, so its last fix is stale. */
export const MAX_PROMPT_DURATION_MS = 60_000;

export type AccessView =
  | { status: 'checking' }
  | { status: 'hidden' }
  | { status: 'refused'; refusal: AccessRefusal }
  | { status: 'granted'; details: AccessDetails };

export type JoinStatus = 'idle' | 'joining' | 'joined' | 'failed';

export interface AccessPanelState {
  /** Holds secrets only while the app is active. */
  view: AccessView;
  joinStatus: JoinStatus;
}

/** The state of the access panel, from opening to closing. */
export interface AccessPanel extends ReadonlyStore<AccessPanelState> {
  /** Starts the first check, and returns the function that closes the panel. */
  open(): Unsubscribe;
  /** Repeats the proximity check. Never rejects. */
  runCheck(): Promise<void>;
  joinWifi(): Promise<void>;
}

interface AccessPanelOptions {
  core: SessionCore;
  taskId: string;
  grants: AccessGrants;
  wifi: WifiConnector;
  checkAccess: () => Promise<AccessRefusal | null>;
  onJoinFailure: () => void;
}

export function createAccessPanel({
  core: { clock, preferences, services, tasks },
  taskId,
  grants,
  wifi,
  checkAccess,
  onJoinFailure,
}: AccessPanelOptions): AccessPanel {
  const store = createStore<AccessPanelState>(() => ({
    view: { status: 'checking' },
    joinStatus: 'idle',
  }));
  let latestCheckId = 0;
  // The panel's state when the app left the active state; null while it is active.
  let pause: {
    startedAt: number;
    viewStatus: AccessView['status'];
    joinStatus: JoinStatus;
  } | null = null;

  function getViewStatus(): AccessView['status'] {
    return store.getState().view.status;
  }

  function showRefusal(refusal: AccessRefusal): void {
    store.setState({ view: { status: 'refused', refusal } });
  }

  function showErasureReason(): void {
    const task = tasks.getState().tasksById.get(taskId);
    showRefusal(getStatusRefusal(task?.status) ?? { reason: 'expired' });
  }

  function showSecrets(): void {
    const details = grants.findDetails(taskId);
    if (!details) {
      showErasureReason();
    } else if (services.appState.getStatus() === 'active') {
      store.setState({ view: { status: 'granted', details } });
    } else {
      store.setState({ view: { status: 'hidden' } });
    }
  }

  async function joinWifi(): Promise<void> {
    const { view, joinStatus } = store.getState();
    const network = view.status === 'granted' && getWifiNetwork(view.details);
    if (!network || joinStatus === 'joining') {
      return;
    }
    store.setState({ joinStatus: 'joining' });
    const isJoined = await wifi.joinNetwork(taskId, network);
    store.setState({ joinStatus: isJoined ? 'joined' : 'failed' });
    if (!isJoined && grants.findDetails(taskId)) {
      onJoinFailure();
    }
  }

  async function runCheck(): Promise<void> {
    const checkId = ++latestCheckId;
    store.setState({ view: { status: 'checking' } });
    const refusal = await checkAccess();
    if (checkId !== latestCheckId) {
      return;
    }
    if (refusal) {
      return showRefusal(refusal);
    }
    showSecrets();
    // One automatic attempt, so that "Show again" does not repeat a declined prompt.
    if (
      preferences.getState().isWifiAutomatic &&
      store.getState().joinStatus === 'idle'
    ) {
      await joinWifi();
    }
  }

  function handlePause(): void {
    pause ??= {
      startedAt: clock.getTime(),
      viewStatus: getViewStatus(),
      joinStatus: store.getState().joinStatus,
    };
    if (getViewStatus() === 'granted') {
      store.setState({ view: { status: 'hidden' } });
    }
  }

  // Android reports an OS prompt as "background", so only the panel's state at
  // the start of the pause tells a prompt from a switch to another app.
  function handleResume(): void {
    if (!pause) {
      return;
    }
    const { startedAt, viewStatus, joinStatus } = pause;
    pause = null;
    const isFixStale = clock.getTime() - startedAt > MAX_PROMPT_DURATION_MS;
    const wasWifiPrompt = viewStatus === 'granted' && joinStatus === 'joining';
    const isChecking = getViewStatus() === 'checking';
    if (
      viewStatus === 'refused' ||
      (isFixStale && (wasWifiPrompt || isChecking))
    ) {
      void runCheck();
    } else if (wasWifiPrompt) {
      showSecrets();
    }
  }

  function handleAppStatus(status: AppStatus): void {
    return status === 'active' ? handleResume() : handlePause();
  }

  function handleErasure(erasedTaskId: string): void {
    if (erasedTaskId === taskId && getViewStatus() === 'granted') {
      showErasureReason();
    }
  }

  return {
    ...store,
    runCheck,
    joinWifi,

    open() {
      const subscriptions = [
        services.appState.onChange(handleAppStatus),
        grants.onErase(handleErasure),
      ];
      void runCheck();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        latestCheckId++;
        store.setState({ view: { status: 'hidden' } });
      };
    },
  };
}
