import { createDevice } from '../../dev/standIns/device';
import { createDeviceStandIns } from '../../dev/standIns/deviceStandIns';
import type { DeviceState } from '../../dev/standIns/deviceState';
import { createI18n } from '../../src/i18n';
import { createServiceTextSource } from '../../src/sync/push/foregroundServiceText';
import { createSocketPushService } from '../../src/sync/push/socketPushService';

const RealWebSocket = globalThis.WebSocket;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  globalThis.WebSocket = RealWebSocket;
});

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A registered push service whose sockets are driven by the test. */
export async function createSocketFixture(deviceState?: Partial<DeviceState>) {
  const sockets: FakeSocket[] = [];

  class FakeSocket {
    sentMessages: unknown[] = [];
    isClosed = false;
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;

    constructor(readonly url: string) {
      sockets.push(this);
    }

    send(text: string) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.isClosed = true;
    }

    emitOpen() {
      this.onopen?.();
      return advanceTime();
    }

    emitMessage(message: object | string) {
      const data =
        typeof message === 'string' ? message : JSON.stringify(message);
      this.onmessage?.({ data });
      return advanceTime();
    }

    emitHeartbeat() {
      return this.emitMessage({ type: 'heartbeat' });
    }

    emitClose(code = 1006) {
      this.onclose?.({ code });
      return advanceTime();
    }

    async confirmSubscription() {
      await this.emitOpen();
      await this.emitHeartbeat();
    }
  }
  globalThis.WebSocket = FakeSocket as never;

  const device = createDevice(deviceState);
  const i18n = createI18n('en');
  const push = createSocketPushService({
    ...createDeviceStandIns(device),
    config: { apiUrl: 'https://api.test/v1', version: '1.0.0' },
  });
  const registration = {
    getToken: jest.fn(async () => 'token'),
    recordDevice: jest.fn(async () => {}),
    synchronize: jest.fn(async () => {}),
    ...createServiceTextSource(i18n),
  };
  const payloads: unknown[] = [];
  push.onMessage(payload => payloads.push(payload));
  await push.register(registration);
  return { device, i18n, payloads, push, registration, sockets };
}
