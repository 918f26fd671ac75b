import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { Linking } from 'react-native';
import { flushPromises } from '../../tests/native/flushPromises';
import {
  AuthorizationStatus,
  EventType,
  notifyState,
} from '../../tests/native/notifyKitMock';
import { createNotificationService } from './notificationService';

const PAYLOAD = { type: 'task_assigned', taskId: 'task-1' };

const createService = () =>
  createNotificationService({ reportError: jest.fn() });

async function displayNotification(service, overrides = {}) {
  await service.displayNotification({
    id: 'task-1',
    title: 'New task',
    body: 'Alfama River Loft',
    channelName: 'Tasks',
    payload: PAYLOAD,
    ...overrides,
  });
  return notifyState.displayed.get('task-1');
}

function createEvent(notification, type = EventType.PRESS) {
  return { type, detail: { notification } };
}

function collectPresses(service) {
  const payloads = [];
  service.onPress(payload => payloads.push(payload));
  return payloads;
}

describeEachPlatform(() => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('converts the status %s to %s', async (status, expected) => {
    notifyState.authorizationStatus = AuthorizationStatus[status];
    expect(await createService().getPermission()).toBe(expected);
  });

  it('resolves the answer to the permission prompt', async () => {
    notifyState.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    expect(await createService().requestPermission()).toBe('granted');
  });

  it.each([
    ['by id', service => service.cancelNotification('task-1')],
    ['with all others', service => service.cancelAllNotifications()],
  ])('cancels a notification %s', async (_name, cancelNotification) => {
    const service = createService();
    expect(await displayNotification(service)).toBeDefined();
    await cancelNotification(service);
    expect(notifyState.displayed.size).toBe(0);
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async source => {
      const service = createService();
      const presses = collectPresses(service);
      await notifyState[source](
        createEvent(await displayNotification(service)),
      );
      expect(presses).toEqual([PAYLOAD]);
    },
  );

  it('delivers the tap that launched the app to a later handler', async () => {
    notifyState.initialNotification =
      await displayNotification(createService());
    const service = createService();
    await flushPromises();
    expect(collectPresses(service)).toEqual([PAYLOAD]);
  });

  it('reports once a tap that is both an event and the initial notification', async () => {
    const notification = await displayNotification(createService());
    notifyState.initialNotification = notification;
    const presses = collectPresses(createService());
    await notifyState.onBackgroundEvent(createEvent(notification));
    await flushPromises();
    expect(presses).toEqual([PAYLOAD]);
  });

  it('reports a tap on a second notification with the same id', async () => {
    const service = createService();
    const presses = collectPresses(service);
    notifyState.onForegroundEvent(
      createEvent(await displayNotification(service)),
    );
    notifyState.onForegroundEvent(
      createEvent(await displayNotification(service)),
    );
    expect(presses).toEqual([PAYLOAD, PAYLOAD]);
  });

  it('ignores a dismissal and a tap without a payload', async () => {
    const service = createService();
    const presses = collectPresses(service);
    notifyState.onForegroundEvent(
      createEvent(await displayNotification(service), EventType.DISMISSED),
    );
    notifyState.onForegroundEvent(
      createEvent(await displayNotification(service, { payload: null })),
    );
    expect(presses).toEqual([]);
  });
});

describePlatform('android', () => {
  it('escapes text, which the library renders as HTML', async () => {
    const { body } = await displayNotification(createService(), {
      body: 'B&B <Sol>\n11:00',
    });
    expect(body).toBe('B&amp;B &lt;Sol><br>11:00');
  });

  it('reports denied when only the task channel is blocked', async () => {
    notifyState.isChannelBlocked = true;
    expect(await createService().getPermission()).toBe('denied');
  });

  it('opens the notification settings', async () => {
    await createService().openSettings();
    expect(notifyState.openedSettings).toEqual(['notifications']);
  });
});

describePlatform('ios', () => {
  it('leaves text unescaped', async () => {
    const { body } = await displayNotification(createService(), {
      body: 'B&B <Sol>',
    });
    expect(body).toBe('B&B <Sol>');
  });

  it("opens the app's settings", async () => {
    await createService().openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
