import { describeEachPlatform } from '../../tests/native/platforms';
import { Linking } from 'react-native';
import { flushPromises } from '../../tests/native/flushPromises';
import { createLinkService } from './linkService';

const TASK_URL = 'nitida://tasks/task-1';
const DESTINATION = { lat: 38.71, lng: -9.13, label: 'B&B Sol (2º)' };

const createService = () => createLinkService({ reportError: jest.fn() });
const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

describeEachPlatform(platform => {
  it('delivers the launch URL to the first handler only', async () => {
    Linking.getInitialURL.mockResolvedValue(TASK_URL);
    const service = createService();
    await flushPromises();
    const handler = jest.fn();
    service.onOpenUrl(handler)();
    service.onOpenUrl(handler);
    expect(handler.mock.calls).toEqual([[TASK_URL]]);
  });

  it('reports once a URL that is both an event and the launch URL', async () => {
    Linking.getInitialURL.mockResolvedValue(TASK_URL);
    const handler = jest.fn();
    createService().onOpenUrl(handler);
    emitUrl(TASK_URL);
    await flushPromises();
    expect(handler.mock.calls).toEqual([[TASK_URL]]);
  });

  it('holds a URL that arrives between two handlers', () => {
    const service = createService();
    const [previousHandler, nextHandler] = [jest.fn(), jest.fn()];
    service.onOpenUrl(previousHandler)();
    emitUrl(TASK_URL);
    service.onOpenUrl(nextHandler);
    expect(previousHandler).not.toHaveBeenCalled();
    expect(nextHandler.mock.calls).toEqual([[TASK_URL]]);
  });

  it('opens the maps app at the coordinates', async () => {
    await createService().openDirections(DESTINATION);
    expect(Linking.openURL).toHaveBeenCalledWith(
      {
        android:
          'geo:38.710000,-9.130000?q=38.710000,-9.130000(B%26B%20Sol%202%C2%BA)',
        ios: 'maps://?daddr=38.710000,-9.130000',
      }[platform],
    );
  });

  it('rejects when no maps app is installed', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await expect(createService().openDirections(DESTINATION)).rejects.toThrow();
  });

  it('opens the location settings that the platform offers', async () => {
    await createService().openLocationSettings();
    expect(
      platform === 'android' ? Linking.sendIntent : Linking.openSettings,
    ).toHaveBeenCalledTimes(1);
  });
});
