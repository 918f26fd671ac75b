import { setUpBackend, COMPLETED_TASK_EVENTS } from './support/fixture';
import { waitUntil } from './support/SimulatedPhone';

const createFixture = setUpBackend();

it('asks for a new sign-in when the token expires, then sends the queue', async () => {
  const { phone, task, worker, expireSessions, readEvents } =
    await createFixture();
  await phone.goOffline();
  await phone.completeTask(task.id);
  await expireSessions();
  await phone.goOnline();
  await waitUntil(() => phone.status === 'signed_out');

  await phone.signIn(worker.email);

  expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
});

it('shows no banner for the tasks assigned while the session was expired', async () => {
  const { phone, worker, backOffice, expireSessions } = await createFixture();
  await expireSessions();
  await phone.synchronize();
  await waitUntil(() => phone.status === 'signed_out');
  await backOffice.createTask({ workerId: worker.id });

  await phone.signIn(worker.email);

  expect(phone.session.notifier.banners.getState()).toEqual([]);
});

it('launches offline into the stored list with an expired token', async () => {
  const { phone, task, expireSessions } = await createFixture();
  await phone.goOffline();
  await expireSessions();

  await phone.restart();

  expect(phone.findTask(task.id).status).toBe('assigned');
});

it('stays signed in while the keychain fails', async () => {
  const { phone } = await createFixture();
  phone.device.setState({ isKeychainFailing: true });

  await phone.restart();
  await phone.synchronize();

  expect(phone.status).toBe('signed_in');
});

it('stores the token later when the keychain failed at sign-in', async () => {
  const { phone, worker } = await createFixture();
  await phone.runtime.signOut();
  phone.device.setState({ isKeychainFailing: true });
  await phone.signIn(worker.email);
  phone.device.setState({ isKeychainFailing: false });
  await phone.session.synchronizeAccount();

  await phone.restart();

  await expect(phone.session.api.getTaskList(null)).resolves.toBeDefined();
});

it('renews a token that is over a day old', async () => {
  const { phone } = await createFixture();
  await phone.runtime.account.update(account => ({
    ...account,
    tokenIssuedAt: Date.now() - 25 * 3_600_000,
  }));

  await phone.session.synchronizeAccount();

  expect(phone.network.servedRequests).toContain('POST /auth/refresh');
});

it('sends a language that was chosen offline', async () => {
  const { phone, worker, backOffice } = await createFixture();
  await phone.goOffline();
  await phone.runtime.preferences.update(preferences => ({
    ...preferences,
    language: 'de',
  }));

  await phone.goOnline();
  await waitUntil(
    () => phone.runtime.account.getState().worker.locale === 'de',
  );

  expect(
    await backOffice.runQuery('SELECT locale FROM workers WHERE id = $1', [
      worker.id,
    ]),
  ).toEqual([{ locale: 'de' }]);
});

it('revokes the token on sign-out', async () => {
  const { phone, backend } = await createFixture();
  const headers = await phone.session.api.getHeaders();

  await phone.runtime.signOut();
  await waitUntil(() =>
    phone.network.servedRequests.includes('POST /auth/sign-out'),
  );

  expect((await fetch(`${backend.apiUrl}/me`, { headers })).status).toBe(401);
});

it('erases the cached tasks and confirmed photos on sign-out', async () => {
  const { phone, task } = await createFixture();
  await phone.completeTask(task.id);
  await phone.synchronize();

  await phone.runtime.signOut();

  expect([...phone.disk.items.values()].join()).not.toContain(task.id);
  expect(phone.disk.files.size).toBe(0);
});

describe('another worker on a phone with unsent work', () => {
  async function createSharedPhone() {
    const fixture = await createFixture();
    const { phone, task, colleague } = fixture;
    await phone.goOffline();
    await phone.completeTask(task.id);
    await phone.runtime.signOut();
    await phone.goOnline();
    await phone.signIn(colleague.email);
    return fixture;
  }

  it('sees none of it', async () => {
    const { phone } = await createSharedPhone();

    expect([...phone.actions, ...phone.session.tasks.getState().tasks]).toEqual(
      [],
    );
  });

  it('sends none of it', async () => {
    const { phone, task } = await createSharedPhone();

    expect(phone.network.servedRequests.join()).not.toContain(task.id);
  });

  it('leaves it for the first worker to send', async () => {
    const { phone, worker, readEvents } = await createSharedPhone();
    await phone.runtime.signOut();

    await phone.signIn(worker.email);

    expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
  });
});
