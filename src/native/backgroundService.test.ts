import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { AppState } from 'react-native';
import { fetchState } from '../../tests/native/backgroundFetchMock';
import { flushPromises } from '../../tests/native/flushPromises';
import { notifyState } from '../../tests/native/notifyKitMock';
import {
  createBackgroundService,
  registerHeadlessFetch,
} from './backgroundService';

const TEXT = {
  title: 'Nitida',
  body: 'Waiting for tasks',
  channelName: 'Connection',
};

let service;
beforeEach(() => {
  AppState.currentState = 'active';
  service = createBackgroundService();
});

describeEachPlatform(() => {
  it('finishes a fetch only after the handler resolves', async () => {
    let resolveHandler;
    await service.startBackgroundFetch(
      () => new Promise(resolve => (resolveHandler = resolve)),
    );
    fetchState.schedule.onEvent('fetch-1');
    await flushPromises();
    expect(fetchState.finishedTaskIds).toEqual([]);

    resolveHandler();
    await flushPromises();
    expect(fetchState.finishedTaskIds).toEqual(['fetch-1']);
  });

  it('finishes a fetch when the OS reports its timeout', async () => {
    await service.startBackgroundFetch(jest.fn());
    fetchState.schedule.onTimeout('fetch-1');
    expect(fetchState.finishedTaskIds).toEqual(['fetch-1']);
  });

  it('keeps the schedule across restarts until it is stopped', async () => {
    await service.startBackgroundFetch(jest.fn());
    expect(fetchState.schedule.config).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
    await service.stopBackgroundFetch();
    expect(fetchState.schedule).toBeNull();
  });

  it('does not stop a foreground service that never started', async () => {
    await service.stopForegroundService();
    expect(notifyState.serviceStopCount).toBe(0);
  });
});

describePlatform('android', () => {
  it('keeps the service task active until the service is stopped', async () => {
    await service.startForegroundService(TEXT);
    await flushPromises();
    expect(notifyState).toMatchObject({
      isServiceRunning: true,
      isServiceTaskActive: true,
    });

    await service.stopForegroundService();
    await flushPromises();
    expect(notifyState).toMatchObject({
      isServiceRunning: false,
      isServiceTaskActive: false,
    });
  });

  it('updates the text on a repeated start', async () => {
    await service.startForegroundService(TEXT);
    await service.startForegroundService({
      ...TEXT,
      body: 'Warte auf Aufgaben',
    });
    expect([...notifyState.displayed.values()]).toMatchObject([
      { body: 'Warte auf Aufgaben' },
    ]);
  });

  it('stops a service whose start is still in progress', async () => {
    await Promise.all([
      service.startForegroundService(TEXT),
      service.stopForegroundService(),
    ]);
    expect(notifyState.isServiceRunning).toBe(false);
  });

  it('resolves when the OS refuses a start from the background', async () => {
    AppState.currentState = 'background';
    await service.startForegroundService(TEXT);
    expect(notifyState.isServiceRunning).toBe(false);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'finishes a headless task with timeout=%s after %d handler calls',
    async (timeout, callCount) => {
      const handler = jest.fn();
      registerHeadlessFetch(handler);
      await fetchState.headlessTask({ taskId: 'fetch-1', timeout });
      expect(handler).toHaveBeenCalledTimes(callCount);
      expect(fetchState.finishedTaskIds).toEqual(['fetch-1']);
    },
  );

  it('reports battery optimization and opens its settings', async () => {
    expect(await service.isBatteryRestricted()).toBe(true);
    await service.openBatterySettings();
    expect(notifyState.openedSettings).toEqual(['battery']);
  });
});

describePlatform('ios', () => {
  it('displays no service notification', async () => {
    await service.startForegroundService(TEXT);
    expect(notifyState.displayed.size).toBe(0);
  });

  it('resolves when Background App Refresh is off', async () => {
    fetchState.isRefreshEnabled = false;
    await expect(
      service.startBackgroundFetch(jest.fn()),
    ).resolves.toBeUndefined();
  });
});
