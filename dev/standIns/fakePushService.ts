import type {
  PushPayload,
  PushRegistration,
  PushService,
} from '../../src/services/PushService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type PayloadHandler = (payload: PushPayload) => void;

export interface FakePushService extends PushService {
  getRegistration(): PushRegistration | null;
  /** Dropped unless a worker is registered, as with the real transport. */
  emitMessage(payload: PushPayload): void;
  /** A tap that precedes the first handler is delivered when it subscribes. */
  emitOpen(payload: PushPayload): void;
}

function addHandler(
  handlers: Set<PayloadHandler>,
  handler: PayloadHandler,
): Unsubscribe {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function createFakePushService(): FakePushService {
  const messageHandlers = new Set<PayloadHandler>();
  const openHandlers = new Set<PayloadHandler>();
  const undeliveredOpens: PushPayload[] = [];
  let registration: PushRegistration | null = null;

  return {
    register(newRegistration) {
      registration = newRegistration;
      return Promise.resolve();
    },
    unregister() {
      registration = null;
      return Promise.resolve();
    },
    onMessage: handler => addHandler(messageHandlers, handler),
    onOpen(handler) {
      undeliveredOpens.splice(0).forEach(payload => handler(payload));
      return addHandler(openHandlers, handler);
    },
    getRegistration: () => registration,
    emitMessage(payload) {
      if (registration) {
        messageHandlers.forEach(handler => handler(payload));
      }
    },
    emitOpen(payload) {
      if (openHandlers.size === 0) {
        undeliveredOpens.push(payload);
      }
      openHandlers.forEach(handler => handler(payload));
    },
  };
}
