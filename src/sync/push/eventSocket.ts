import * as z from 'zod';
import type { PushPayload } from '../../services/PushService';
import { createBackoff } from '../backoff';

export const SUBSCRIBE_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 60 s. */
export const HEARTBEAT_TIMEOUT_MS = 75_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const zMessage = z.union([
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.enum(['task_assigned', 'task_updated', 'task_cancelled']),
    taskId: z.string(),
  }),
]);

interface EventSocketOptions {
  url: string;
  getToken: () => Promise<string>;
  /** The server delivers events from now on; earlier ones were missed. */
  onSubscribe: () => void;
  onHeartbeat: () => void;
  onPayload: (payload: PushPayload) => void;
  onUnauthorized: () => void;
  onError: (error: unknown) => void;
}

/** A WebSocket subscription that reconnects until it is closed. */
export interface EventSocket {
  /** Replaces the connection without waiting for the backoff. */
  reconnect(): void;
  /** Reconnects unless subscribed. Call it after a suspension, in which timers do not run. */
  ensureConnected(): void;
  close(): void;
}

/** Returns null for an invalid message, or a type that a later server added. */
function parseMessage(data: unknown): z.infer<typeof zMessage> | null {
  try {
    return zMessage.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export function openEventSocket(options: EventSocketOptions): EventSocket {
  const backoff = createBackoff();
  let socket: WebSocket | null = null;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  /** Null until the server confirms the subscription. */
  let lastMessageTime: number | null = null;

  function disconnect(): void {
    clearTimeout(timeoutTimer);
    lastMessageTime = null;
    if (socket) {
      // A half-open socket may report its closure much later, or never.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection(): void {
    disconnect();
    backoff.scheduleRetry(connect);
  }

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(scheduleReconnection, timeoutMs);
  }

  function handleMessage(data: unknown): void {
    const message = parseMessage(data);
    if (!message) {
      return;
    }
    const isFirstMessage = lastMessageTime === null;
    lastMessageTime = Date.now();
    restartTimeout(HEARTBEAT_TIMEOUT_MS);
    if (isFirstMessage) {
      backoff.reset();
      options.onSubscribe();
    }
    if (message.type === 'heartbeat') {
      options.onHeartbeat();
    } else {
      options.onPayload(message);
    }
  }

  async function sendToken(openedSocket: WebSocket): Promise<void> {
    const token = await options.getToken();
    if (openedSocket === socket) {
      openedSocket.send(JSON.stringify({ token }));
    }
  }

  function connect(): void {
    restartTimeout(SUBSCRIBE_TIMEOUT_MS);
    const newSocket = new WebSocket(options.url);
    // After a failure to send, the subscription times out and is retried.
    newSocket.onopen = () => void sendToken(newSocket).catch(options.onError);
    newSocket.onmessage = event => handleMessage(event.data);
    newSocket.onclose = event => {
      scheduleReconnection();
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        options.onUnauthorized();
      }
    };
    socket = newSocket;
  }

  function close(): void {
    disconnect();
    backoff.reset();
  }

  function reconnect(): void {
    close();
    connect();
  }

  connect();
  return {
    reconnect,
    close,
    ensureConnected() {
      if (
        lastMessageTime === null ||
        Date.now() - lastMessageTime >= HEARTBEAT_TIMEOUT_MS
      ) {
        reconnect();
      }
    },
  };
}
