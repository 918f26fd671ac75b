import {
  advanceTime,
  createSocketFixture,
} from '../../../tests/push/socketFixture';

describe('device record', () => {
  it('is written once', async () => {
    const { registration, sockets } = await createSocketFixture();

    await sockets[0].confirmSubscription();
    await sockets[0].emitHeartbeat();

    expect(registration.recordDevice).toHaveBeenCalledTimes(1);
  });

  it('is retried at the next heartbeat after a failure', async () => {
    const { registration, sockets } = await createSocketFixture();
    registration.recordDevice.mockRejectedValueOnce(new Error('timeout'));

    await sockets[0].confirmSubscription();
    await sockets[0].emitHeartbeat();

    expect(registration.recordDevice).toHaveBeenCalledTimes(2);
  });
});

describe('foreground service', () => {
  it('starts on registration', async () => {
    const { device } = await createSocketFixture();

    expect(device.getState().foregroundService?.title).toBe(
      'Ready for new tasks',
    );
  });

  it('follows the language', async () => {
    const { device, i18n } = await createSocketFixture();

    await i18n.changeLanguage('de');

    expect(device.getState().foregroundService?.title).toBe(
      'Bereit für neue Aufgaben',
    );
  });

  it('starts on foreground after a refused start from the background', async () => {
    const { device } = await createSocketFixture({ appStatus: 'background' });
    expect(device.getState().foregroundService).toBeNull();

    device.setState({ appStatus: 'active' });

    expect(device.getState().foregroundService).not.toBeNull();
  });

  it('restarts on a background fetch', async () => {
    const { device } = await createSocketFixture();
    device.setState({ foregroundService: null });

    device.setState({ backgroundFetchCount: 1 });

    expect(device.getState().foregroundService).not.toBeNull();
  });
});

it('synchronizes on a background fetch', async () => {
  const { device, registration } = await createSocketFixture();

  device.setState({ backgroundFetchCount: 1 });

  expect(registration.synchronize).toHaveBeenCalledTimes(1);
});

describe('unregister', () => {
  it('closes the socket and opens no other', async () => {
    const { device, push, sockets } = await createSocketFixture({
      appStatus: 'background',
      network: 'airplane',
    });

    await push.unregister();
    device.setState({ appStatus: 'active', network: 'online' });
    await advanceTime(3_600_000);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
  });

  it('stops the foreground service for good', async () => {
    const { device, i18n, push } = await createSocketFixture();

    await push.unregister();
    await i18n.changeLanguage('de');

    expect(device.getState().foregroundService).toBeNull();
  });

  it('stops background fetch', async () => {
    const { device, push, registration } = await createSocketFixture();

    await push.unregister();
    device.setState({ backgroundFetchCount: 1 });

    expect(registration.synchronize).not.toHaveBeenCalled();
  });
});
