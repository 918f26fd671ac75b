import { setUpBackend, COMPLETED_TASK_EVENTS } from './support/fixture';

const HOUR_MS = 3_600_000;

const createFixture = setUpBackend();
const getSystemTime = Date.now;

afterEach(() => jest.restoreAllMocks());

function shiftPhoneClock(hours) {
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getSystemTime() + hours * HOUR_MS);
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
      Math.abs(Date.parse(phone.actions[0].at) - getSystemTime()),
    ).toBeLessThan(60_000);
  },
);

it("does not start a task early when the phone's clock is hours ahead", async () => {
  const { phone, task } = await createFixture({
    status: 'accepted',
    windowStart: new Date(getSystemTime() + 3 * HOUR_MS),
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

  expect(
    Math.abs(phone.session.clock.getTime() - getSystemTime()),
  ).toBeLessThan(60_000);
});

it('completes a task although the clock is set back while offline', async () => {
  const { phone, task, readEvents } = await createFixture({
    assignedAt: new Date(getSystemTime() - 24 * HOUR_MS),
  });
  await phone.goOffline();
  shiftPhoneClock(-5);

  await phone.completeTask(task.id);
  await phone.goOnline();

  expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
});

it('continues from the last action when the clock was reset while the phone was off', async () => {
  const { phone, task } = await createFixture();
  await phone.goOffline();
  await phone.transitionTask(task.id, 'accept');
  await phone.kill();
  shiftPhoneClock(-24 * 365);
  await phone.launch();

  await phone.transitionTask(task.id, 'start');

  expect(phone.findTask(task.id).status).toBe('in_progress');
});

it('remembers the time of a fetch that found no change', async () => {
  const { phone } = await createFixture();
  const laterTime = getSystemTime() + HOUR_MS;
  jest.spyOn(phone.session.clock, 'getTime').mockReturnValue(laterTime);
  await phone.synchronize();
  await phone.goOffline();

  await phone.restart();

  expect(phone.session.cache.getState().syncedAt).toBe(laterTime);
});
