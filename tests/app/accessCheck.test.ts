import { createRefusal } from '../support/scriptedServer';
import {
  ACCESS_ROUTE,
  createGrantResponse,
  GRANT_LIFETIME_MS,
  SECRETS,
} from '../support/site';
import {
  flushPromises,
  installFakeTimers,
  startSiteSession,
} from '../support/siteSession';

const GRANTED = { status: 'granted', details: SECRETS };

function createRefusedView(reason: string) {
  return { status: 'refused', refusal: { reason } };
}

installFakeTimers();

it.each([
  ['denied', { locationPermission: 'denied' }],
  ['blocked', { locationPermission: 'blocked' }],
  ['approximate_only', { locationPermission: 'approximate' }],
  ['location_off', { location: 'off' }],
  ['imprecise', { location: 'imprecise' }],
  ['timeout', { location: 'timeout' }],
  ['too_far', { location: 'far' }],
] as const)(
  'refuses with reason=%s and sends no location',
  async (reason, deviceState) => {
    const site = await startSiteSession({}, deviceState);

    const panel = await site.openPanel();

    expect(panel.getView()).toMatchObject(createRefusedView(reason));
    expect(site.server.getRequests(ACCESS_ROUTE)).toEqual([]);
  },
);

it.each([
  ['assigned', 'not_accepted'],
  ['completed', 'completed'],
] as const)(
  'asks for no location permission when status=%s',
  async (status, reason) => {
    const site = await startSiteSession(
      { status },
      { locationPermission: 'undetermined' },
    );

    const panel = await site.openPanel();

    expect(panel.getView()).toEqual(createRefusedView(reason));
    expect(site.device.getState().locationPermission).toBe('undetermined');
  },
);

it('sends a queued Accept before the access request', async () => {
  const site = await startSiteSession({ status: 'assigned' });
  site.server.isReachable = false;
  await site.getSession().commands.transitionTask(site.task.id, 'accept');
  await flushPromises();
  site.server.isReachable = true;
  site.server.setRoute(ACCESS_ROUTE, () =>
    site.server.tasks[0].status === 'accepted'
      ? createGrantResponse()
      : createRefusal(409, 'wrong_task_status', { task: site.task }),
  );

  const panel = await site.openPanel();

  expect(panel.getView()).toMatchObject(GRANTED);
});

it('reports an Accept that cannot be sent as a connection problem', async () => {
  const site = await startSiteSession({ status: 'assigned' });
  site.server.setRoute('POST /tasks/:id/transition', () =>
    createRefusal(500, 'internal_error'),
  );
  await site.getSession().commands.transitionTask(site.task.id, 'accept');

  const panel = await site.openPanel();

  expect(panel.getView()).toEqual(createRefusedView('unreachable'));
});

it('discards secrets that arrive after the task was removed', async () => {
  const site = await startSiteSession();
  site.server.setRoute(ACCESS_ROUTE, async () => {
    site.editTask(null);
    await site.getSession().refresher.refresh();
    return createGrantResponse();
  });

  const panel = await site.openPanel();

  expect(panel.getView()).toEqual(createRefusedView('removed'));
});

describe('with a grant in memory', () => {
  let site, panel;

  async function checkOffline() {
    site.server.isReachable = false;
    return (await site.openPanel()).getView();
  }

  beforeEach(async () => {
    site = await startSiteSession();
    panel = await site.openPanel();
    expect(panel.getView()).toMatchObject(GRANTED);
  });

  it('shows the grant when the server is unreachable', async () => {
    expect(await checkOffline()).toMatchObject(GRANTED);
  });

  it('shows the grant when the server fails', async () => {
    site.server.setRoute(ACCESS_ROUTE, () =>
      createRefusal(503, 'database_unavailable'),
    );

    await panel.runCheck();

    expect(panel.getView()).toMatchObject(GRANTED);
  });

  it('does not show the grant away from the property', async () => {
    await site.setDeviceState({ location: 'far' });

    expect(await checkOffline()).toMatchObject(createRefusedView('too_far'));
  });

  it('does not show the grant for another task', async () => {
    site.server.isReachable = false;

    const otherPanel = await site.openPanel(site.otherTask.id);

    expect(otherPanel.getView()).toEqual(createRefusedView('unreachable'));
  });

  it.each([
    ['too_far', createRefusal(403, 'too_far', { distanceM: 900 })],
    ['no_secret', createRefusal(404, 'secret_not_found')],
    ['removed', createRefusal(404, 'task_not_found')],
  ])(
    'erases the grant when the server refuses with reason=%s',
    async (reason, response) => {
      site.server.setRoute(ACCESS_ROUTE, () => response);

      await panel.runCheck();

      expect(panel.getView()).toMatchObject(createRefusedView(reason));
      expect(await checkOffline()).toEqual(createRefusedView('unreachable'));
    },
  );

  it('takes the secrets off an open panel at expiry', async () => {
    await jest.advanceTimersByTimeAsync(GRANT_LIFETIME_MS);

    expect(panel.getView()).toEqual(createRefusedView('expired'));
  });

  it('expires the grant although its timer never ran', async () => {
    jest.setSystemTime(Date.now() + GRANT_LIFETIME_MS);

    expect(await checkOffline()).toEqual(createRefusedView('unreachable'));
  });

  it("expires the grant by the server's clock", async () => {
    const now = Date.now();
    site.getSession().clock.recordSample({
      serverTime: now + GRANT_LIFETIME_MS,
      sentAt: now,
      receivedAt: now,
    });

    expect(await checkOffline()).toEqual(createRefusedView('unreachable'));
  });

  it.each([
    ['completed', { status: 'completed' }],
    ['not_accepted', { status: 'assigned' }],
    ['removed', null],
  ])('erases the grant when the task becomes %s', async (reason, changes) => {
    site.editTask(changes);
    await site.synchronize();
    expect(panel.getView()).toEqual(createRefusedView(reason));

    site.server.tasks = [site.task];
    await site.synchronize();
    expect(await checkOffline()).toEqual(createRefusedView('unreachable'));
  });

  it('erases the grant when the task moves to another property', async () => {
    site.editTask({ property: site.otherTask.property });

    await site.synchronize();

    expect(await checkOffline()).toEqual(createRefusedView('unreachable'));
  });

  it('erases the grant on sign-out', async () => {
    await site.getRuntime().signOut();

    expect(panel.getView().status).toBe('refused');
  });
});
