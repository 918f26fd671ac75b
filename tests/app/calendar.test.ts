import {
  flushPromises,
  installFakeTimers,
  startSiteSession,
} from '../support/siteSession';

const NEW_WINDOW = {
  windowStart: '2031-05-02T09:00:00.000Z',
  windowEnd: '2031-05-02T11:00:00.000Z',
};
const MOVED_EVENT = {
  start: NEW_WINDOW.windowStart,
  end: NEW_WINDOW.windowEnd,
};

let site;

function addTask(): Promise<string> {
  return site.getSession().site.calendar.addTask(site.task);
}

function getEvents() {
  return site.device.getState().calendarEvents;
}

function isTaskAdded(): boolean {
  return site.task.id in site.getSession().site.calendar.links.getState();
}

async function updatePreferences(changes): Promise<void> {
  await site
    .getRuntime()
    .preferences.update(current => ({ ...current, ...changes }));
  await flushPromises();
}

installFakeTimers();

beforeEach(async () => {
  site = await startSiteSession();
});

it('creates one event for two concurrent taps', async () => {
  const outcomes = await Promise.all([addTask(), addTask()]);

  expect(outcomes).toEqual(['added', 'updated']);
  expect(getEvents()).toHaveLength(1);
});

it.each([
  ['denied', { calendarPermission: 'blocked' }],
  ['no_calendar', { calendars: [] }],
  ['failed', { isDiskFull: true }],
])('leaves no event when the outcome is %s', async (outcome, deviceState) => {
  await site.setDeviceState(deviceState);

  expect(await addTask()).toBe(outcome);
  expect(getEvents()).toEqual([]);
});

it('uses the primary calendar when the chosen one was deleted', async () => {
  await updatePreferences({ calendarId: 'deleted' });

  await addTask();

  expect(getEvents()).toMatchObject([{ calendarId: 'personal' }]);
});

describe('with an added task', () => {
  beforeEach(async () => {
    expect(await addTask()).toBe('added');
  });

  it('recreates a deleted event on a tap', async () => {
    await site.setDeviceState({ calendarEvents: [] });

    expect(await addTask()).toBe('added');
    expect(getEvents()).toHaveLength(1);
  });

  it('drops the added state on return from deleting the event', async () => {
    await site.synchronize();
    await site.setDeviceState({ appStatus: 'background', calendarEvents: [] });

    await site.setDeviceState({ appStatus: 'active' });

    expect(isTaskAdded()).toBe(false);
  });

  it('does not recreate a deleted event on a reschedule', async () => {
    await site.setDeviceState({ calendarEvents: [] });
    site.editTask(NEW_WINDOW);

    await site.synchronize();

    expect(getEvents()).toEqual([]);
  });

  it("keeps the worker's edits while the task is unchanged", async () => {
    await site.setDeviceState({
      calendarEvents: [{ ...getEvents()[0], title: 'Bring keys' }],
    });

    await site.restartProcess();

    expect(getEvents()).toMatchObject([{ title: 'Bring keys' }]);
  });

  it.each([
    ['reschedule', NEW_WINDOW, [MOVED_EVENT]],
    ['removal', null, []],
  ])(
    'applies a %s that was fetched before a restart but not applied',
    async (_name, changes, expected) => {
      site.getSession().site.calendar.stop();
      site.editTask(changes);
      await site.synchronize();

      await site.restartProcess();

      expect(getEvents()).toMatchObject(expected);
    },
  );

  it('never prompts for a reschedule, and applies it once permission returns', async () => {
    await site.setDeviceState({ calendarPermission: 'undetermined' });
    site.editTask(NEW_WINDOW);
    await site.synchronize();
    expect(site.device.getState().calendarPermission).toBe('undetermined');

    await site.setDeviceState({ calendarPermission: 'granted' });
    await site.synchronize();

    expect(getEvents()).toMatchObject([MOVED_EVENT]);
  });

  it('keeps the event of a task that was completed and left the list while signed out', async () => {
    await site.getRuntime().signOut();
    site.editTask(null);
    site.server.setRoute('GET /tasks/:id', () => ({
      status: 200,
      body: { ...site.task, status: 'completed' },
    }));

    await site.signIn();

    expect(getEvents()).toHaveLength(1);
  });

  it('updates the same event after a new sign-in', async () => {
    await site.getRuntime().signOut();
    await site.signIn();

    expect(await addTask()).toBe('updated');
    expect(getEvents()).toHaveLength(1);
  });

  it('moves the event to a newly chosen calendar', async () => {
    await updatePreferences({ calendarId: 'work' });

    expect(getEvents()).toMatchObject([{ calendarId: 'work' }]);
  });

  it("translates the title into the app's language", async () => {
    await updatePreferences({ language: 'de' });

    expect(getEvents()).toMatchObject([
      { title: 'Reinigung – Alfama River Loft' },
    ]);
  });

  it('launches with unreadable records, and creates no duplicate', async () => {
    const { storage } = site.services;
    const { getItem } = storage;
    storage.getItem = key =>
      /calendarEvents|wifiOwner/.test(key)
        ? Promise.reject(new Error('read failed'))
        : getItem(key);

    await site.restartProcess();
    expect(await addTask()).toBe('failed');

    storage.getItem = getItem;
    expect(await addTask()).toBe('updated');
    expect(getEvents()).toHaveLength(1);
  });
});
