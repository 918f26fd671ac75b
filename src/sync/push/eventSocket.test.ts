import {
  advanceTime,
  createSocketFixture,
} from '../../../tests/push/socketFixture';
import { HEARTBEAT_TIMEOUT_MS, SUBSCRIBE_TIMEOUT_MS } from './eventSocket';

const PAYLOAD = { type: 'task_assigned', taskId: 'task-1' };
const FIRST_RETRY_MS = 1_000;

afterEach(() => jest.restoreAllMocks());

describe('subscription', () => {
  it('connects to /events over wss for an https API', async () => {
    const { sockets } = await createSocketFixture();

    expect(sockets.map(({ url }) => url)).toEqual(['wss://api.test/v1/events']);
  });

  it('sends the token as its first message', async () => {
    const { sockets } = await createSocketFixture();

    await sockets[0].emitOpen();

    expect(sockets[0].sentMessages).toEqual([{ token: 'token' }]);
  });

  it('synchronizes on the first heartbeat only', async () => {
    const { registration, sockets } = await createSocketFixture();

    await sockets[0].confirmSubscription();
    await sockets[0].emitHeartbeat();

    expect(registration.synchronize).toHaveBeenCalledTimes(1);
  });

  it('synchronizes again after a reconnection', async () => {
    const { registration, sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    await sockets[0].emitClose();
    await advanceTime(FIRST_RETRY_MS);
    await sockets[1].confirmSubscription();

    expect(registration.synchronize).toHaveBeenCalledTimes(2);
  });

  it('synchronizes on close code 4401', async () => {
    const { registration, sockets } = await createSocketFixture();

    await sockets[0].emitClose(4401);

    expect(registration.synchronize).toHaveBeenCalledTimes(1);
  });

  it('subscribes on the next attempt after a keychain error', async () => {
    const { registration, sockets } = await createSocketFixture();
    registration.getToken.mockRejectedValueOnce(
      new Error('keychain is locked'),
    );

    await sockets[0].emitOpen();
    await advanceTime(SUBSCRIBE_TIMEOUT_MS + FIRST_RETRY_MS);
    await sockets[1].emitOpen();

    expect(sockets.map(socket => socket.sentMessages)).toEqual([
      [],
      [{ token: 'token' }],
    ]);
  });
});

describe('messages', () => {
  it('delivers a task event', async () => {
    const { payloads, sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    await sockets[0].emitMessage(PAYLOAD);

    expect(payloads).toEqual([PAYLOAD]);
  });

  it.each([
    '<html>',
    'null',
    { type: 'task_assigned' },
    { type: 'task_archived', taskId: 'task-1' },
  ])('skips the invalid message %j', async message => {
    const { payloads, sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    await sockets[0].emitMessage(message);
    await sockets[0].emitMessage(PAYLOAD);

    expect(payloads).toEqual([PAYLOAD]);
  });
});

describe('reconnection', () => {
  it('replaces a socket that never opens', async () => {
    const { sockets } = await createSocketFixture();

    await advanceTime(SUBSCRIBE_TIMEOUT_MS + FIRST_RETRY_MS);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('replaces a socket whose heartbeats stop', async () => {
    const { sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    await advanceTime(HEARTBEAT_TIMEOUT_MS + FIRST_RETRY_MS);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('keeps a socket that receives heartbeats', async () => {
    const { sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    for (let minute = 0; minute < 10; minute += 1) {
      await advanceTime(60_000);
      await sockets[0].emitHeartbeat();
    }

    expect(sockets).toHaveLength(1);
  });

  it('ignores the late closure of a replaced socket', async () => {
    const { sockets } = await createSocketFixture();
    await advanceTime(SUBSCRIBE_TIMEOUT_MS + FIRST_RETRY_MS);
    await sockets[1].confirmSubscription();

    await sockets[0].emitClose();

    expect(sockets[1].isClosed).toBe(false);
  });

  it.each([
    [0, 2],
    [0.9, 1],
  ])(
    'with jitter %d has opened %d sockets 600 ms after a closure',
    async (jitter, expectedCount) => {
      jest.spyOn(Math, 'random').mockReturnValue(jitter);
      const { sockets } = await createSocketFixture();

      await sockets[0].emitClose();
      await advanceTime(600);

      expect(sockets).toHaveLength(expectedCount);
    },
  );

  it('still retries after a day of failures', async () => {
    const { sockets } = await createSocketFixture();
    jest.advanceTimersByTime(24 * 3_600_000);
    const socketCount = sockets.length;

    await advanceTime(SUBSCRIBE_TIMEOUT_MS + 60_000);

    expect(sockets.length).toBeGreaterThan(socketCount);
  });

  it('reconnects at once on foreground', async () => {
    const { device, sockets } = await createSocketFixture({
      appStatus: 'background',
    });
    await sockets[0].emitClose();

    device.setState({ appStatus: 'active' });

    expect(sockets).toHaveLength(2);
  });

  it('keeps a live socket on foreground', async () => {
    const { device, sockets } = await createSocketFixture({
      appStatus: 'background',
    });
    await sockets[0].confirmSubscription();

    device.setState({ appStatus: 'active' });

    expect(sockets).toHaveLength(1);
  });

  it('replaces the socket after a suspension in which no timer ran', async () => {
    const { device, sockets } = await createSocketFixture({
      appStatus: 'background',
    });
    await sockets[0].confirmSubscription();

    jest.setSystemTime(Date.now() + HEARTBEAT_TIMEOUT_MS);
    device.setState({ appStatus: 'active' });

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('replaces the socket at once when connectivity returns', async () => {
    const { device, sockets } = await createSocketFixture();
    await sockets[0].confirmSubscription();

    device.setState({ network: 'airplane' });
    device.setState({ network: 'online' });

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });
});
