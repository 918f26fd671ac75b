import { setUpBackend } from './support/fixture';

const HOUR_MS = 3_600_000;

const createFixture = setUpBackend();
const getTrueTime = Date.now;

afterEach(() => jest.restoreAllMocks());

function shiftPhoneClock(hours) {
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getTrueTime() + hours * HOUR_MS);
}

it.each([-5, 5])(
  "stamps an offline action with the server's time when the phone's clock is %d hours off",
  async hours => {
    const { phone, task } = await createFixture();
    shiftPhoneClock(hours);
    await phone.synchronize();
    await phone.goOffline();
    await phone.restart();

    await phone.transitionTask(task.id, 'accept');

    expect(
      Math.abs(Date.parse(phone.actions[0].at) - getTrueTime()),
    ).toBeLessThan(60_000);
  },
);

it("does not start a task early when the phone's clock is hours ahead", async () => {
  const { phone, task } = await createFixture({
    status: 'accepted',
    windowStart: new Date(getTrueTime() + 3 * HOUR_MS),
  });
  shiftPhoneClock(5);
  await phone.synchronize();

  await phone.transitionTask(task.id, 'start');

  expect(phone.findTask(task.id).status).toBe('accepted');
});

it("ignores a captive portal's clock", async () => {
  const { phone } = await createFixture();
  phone.network.setFaults(() => 'captive_portal');

  await phone.synchronize();

  expect(Math.abs(phone.session.clock.getTime() - getTrueTime())).toBeLessThan(
    60_000,
  );
});

it('rejects an action that cannot be stored, and leaves the task unchanged', async () => {
  const { phone, task } = await createFixture();
  phone.device.setState({ isDiskFull: true });

  await expect(phone.transitionTask(task.id, 'accept')).rejects.toThrow(
    'disk is full',
  );

  expect(phone.findTask(task.id).status).toBe('assigned');
});

it('applies an action once when its confirmation cannot be stored', async () => {
  const { phone, task, readEvents } = await createFixture();
  await phone.goOffline();
  await phone.transitionTask(task.id, 'accept');
  phone.device.setState({ isDiskFull: true });
  await phone.goOnline();

  phone.device.setState({ isDiskFull: false });
  await phone.synchronize();

  expect(await readEvents()).toEqual(['accepted']);
  expect(phone.session.queue.getState()).toEqual({ actions: [], notices: [] });
});

it('keeps a report draft across a restart', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  await phone.session.drafts.saveFields(task.id, {
    description: 'The tap drips',
  });

  await phone.restart();

  expect(phone.session.drafts.getState()[task.id].description).toBe(
    'The tap drips',
  );
});

it('does not offer a draft again when the app died just after queueing it', async () => {
  const { phone, task, worker } = await createFixture({ status: 'accepted' });
  const draftsKey = `nitida/${worker.id}/reportDrafts`;
  const fields = {
    category: 'other',
    description: 'The tap drips',
    urgent: false,
  };
  await phone.goOffline();
  await phone.session.drafts.saveFields(task.id, fields);
  const storedDrafts = phone.disk.items.get(draftsKey);
  await phone.session.drafts.submitReport(task.id, 'Loft', fields);
  phone.disk.items.set(draftsKey, storedDrafts);

  await phone.restart();

  expect(phone.session.drafts.getState()).toEqual({});
});
