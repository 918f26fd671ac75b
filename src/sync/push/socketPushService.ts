import type {
  PushPayload,
  PushRegistration,
  PushService,
} from '../../services/PushService';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { coalesceCalls } from '../concurrency';
import { createEmitter } from '../emitter';
import { createErrorHandler } from '../errorReporting';
import { openEventSocket } from './eventSocket';

type PushDependencies = Pick<
  Services,
  | 'appState'
  | 'background'
  | 'config'
  | 'connectivity'
  | 'crashReports'
  | 'notifications'
>;

/** Push without a vendor: a WebSocket that a foreground service keeps open, and background fetch. */
export function createSocketPushService({
  appState,
  background,
  config,
  connectivity,
  crashReports,
  notifications,
}: PushDependencies): PushService {
  const messages = createEmitter<PushPayload>();
  let subscriptions: Unsubscribe[] = [];

  function stopDelivery(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  async function register(registration: PushRegistration): Promise<void> {
    stopDelivery();
    let isRegistered = true;
    let isDeviceRecorded = false;
    let hasInitialNetworkState = false;

    const recordDevice = coalesceCalls(async () => {
      if (isRegistered && !isDeviceRecorded) {
        await registration.recordDevice();
        isDeviceRecorded = true;
      }
    });

    const socket = openEventSocket({
      url: `${config.apiUrl.replace(/^http/, 'ws')}/events`,
      getToken: () => registration.getToken(),
      onSubscribe: () => void registration.synchronize(),
      onHeartbeat: () =>
        void recordDevice().catch(
          createErrorHandler(crashReports, 'record_device'),
        ),
      onPayload: messages.emit,
      // Only an HTTP 401 ends the session; the token may have been renewed meanwhile.
      onUnauthorized: () => void registration.synchronize(),
      onError: createErrorHandler(crashReports, 'subscribe_to_events'),
    });

    function startForegroundService(): Promise<void> {
      return background
        .startForegroundService(registration.getForegroundServiceText())
        .catch(createErrorHandler(crashReports, 'start_foreground_service'));
    }

    // The OS may have stopped the service or suspended the process.
    async function resumeDelivery(): Promise<void> {
      if (isRegistered) {
        socket.ensureConnected();
        await startForegroundService();
      }
    }

    subscriptions = [
      () => {
        isRegistered = false;
        socket.close();
      },
      registration.onLanguageChange(() => void startForegroundService()),
      appState.onChange(status => {
        if (status === 'active') {
          void resumeDelivery();
        }
      }),
      connectivity.onChange(isConnected => {
        // A socket of the previous network looks open but receives nothing.
        if (isConnected && hasInitialNetworkState) {
          socket.reconnect();
        }
        hasInitialNetworkState = true;
      }),
    ];

    await Promise.all([
      startForegroundService(),
      background.startBackgroundFetch(async () => {
        await Promise.all([resumeDelivery(), registration.synchronize()]);
      }),
    ]);
  }

  return {
    register,

    async unregister() {
      stopDelivery();
      await Promise.all([
        background.stopForegroundService(),
        background.stopBackgroundFetch(),
      ]);
    },

    onMessage: messages.subscribe,
    onOpen: handler => notifications.onPress(handler),
  };
}
