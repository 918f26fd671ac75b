import { setUpBackend, COMPLETED_TASK_EVENTS } from './support/fixture';
import { waitUntil } from './support/SimulatedPhone';

const createFixture = setUpBackend();

it('sends a task done offline once and in order', async () => {
  const { phone, task, readEvents } = await createFixture();
  await phone.goOffline();
  await phone.completeTask(task.id);

  await phone.goOnline();

  expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
});

it('launches offline into the stored list with unsent work applied', async () => {
  const { phone, task } = await createFixture();
  await phone.goOffline();
  await phone.completeTask(task.id);

  await phone.restart();

  expect(phone.findTask(task.id)).toMatchObject({
    status: 'completed',
    confirmedStatus: 'assigned',
    pendingPhotoCount: 2,
  });
});

it('queues one action for two simultaneous taps on Accept', async () => {
  const { phone, task } = await createFixture();
  await phone.goOffline();

  await Promise.all([
    phone.transitionTask(task.id, 'accept'),
    phone.transitionTask(task.id, 'accept'),
  ]);

  expect(phone.actions).toHaveLength(1);
});

it.each([
  ['transition', /transition/],
  ['upload', /photos/],
])(
  'applies a %s once when its response is lost after the commit',
  async (_name, pattern) => {
    const { phone, task, readEvents } = await createFixture();
    phone.network.failOnce(pattern, 'drop_response');

    await phone.completeTask(task.id);
    await waitUntil(() => phone.actions.length === 0);

    expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
    expect(phone.notices).toEqual([]);
  },
);

it('finishes a task after the app is killed in the middle of a request', async () => {
  const { phone, task, readEvents } = await createFixture();
  phone.network.failOnce(/photos/, 'hold_response');
  await phone.completeTask(task.id);
  await waitUntil(phone.network.hasHeldResponse);

  await phone.restart();
  await phone.synchronize();

  expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
});

it.each(['captive_portal', 'bad_gateway'])(
  'keeps every action behind a %s',
  async fault => {
    const { phone, task } = await createFixture();
    phone.network.setFaults(() => fault);

    await phone.completeTask(task.id);
    await phone.synchronize();

    expect(phone.actions).toHaveLength(5);
  },
);

it('keeps a photo deletion that a captive portal answers with 200', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  const photoId = await phone.addPhoto(task.id, 'before');
  await phone.synchronize();
  phone.network.setFaults(() => 'captive_portal');

  await phone.session.commands.deletePhoto(task.id, photoId);
  await phone.synchronize();

  expect(phone.actions).toMatchObject([{ action: 'delete_photo' }]);
});

it('counts as offline when requests fail although the OS reports a connection', async () => {
  const { phone } = await createFixture();
  phone.network.setFaults(() => 'captive_portal');

  await phone.synchronize();

  expect(phone.session.connection.getState().isOffline).toBe(true);
});

it('recovers without any signal from the OS', async () => {
  const { phone, task, readEvents } = await createFixture();
  await phone.goOffline();
  await phone.transitionTask(task.id, 'accept');

  phone.network.setFaults(() => null);
  await waitUntil(() => phone.actions.length === 0);

  expect(await readEvents()).toEqual(['accepted']);
});

it("sends an Accept while another task's upload hangs", async () => {
  const { phone, task, worker, backOffice, readEvents } = await createFixture({
    status: 'accepted',
  });
  const otherTask = await backOffice.createTask({ workerId: worker.id });
  await phone.synchronize();
  phone.network.failOnce(/photos/, 'hold_response');
  await phone.addPhoto(task.id, 'before');

  await phone.transitionTask(otherTask.id, 'accept');
  await waitUntil(() => phone.actions.length === 1);

  expect(await readEvents(otherTask.id)).toEqual(['accepted']);
});

it('resends a hanging request when the network changes, without counting as offline', async () => {
  const { phone, task } = await createFixture();
  phone.network.failOnce(/transition/, 'hold_response');
  await phone.transitionTask(task.id, 'accept');
  await waitUntil(phone.network.hasHeldResponse);
  const handleConnectionChange = jest.fn();
  phone.session.connection.subscribe(handleConnectionChange);

  // The stand-in reports both values as connected.
  phone.device.setState({ network: 'no_signal' });
  await waitUntil(() => phone.actions.length === 0);

  expect(handleConnectionChange).not.toHaveBeenCalled();
});

it('resends a hanging upload on reconnection', async () => {
  const { phone, task, readEvents } = await createFixture({
    status: 'accepted',
  });
  phone.network.failOnce(/photos/, 'hold_response');
  await phone.addPhoto(task.id, 'before');
  await waitUntil(phone.network.hasHeldResponse);

  phone.device.setState({ network: 'airplane' });
  phone.device.setState({ network: 'online' });
  await waitUntil(() => phone.actions.length === 0);

  expect(await readEvents()).toEqual(['photo']);
});

describe('a queue whose first list fetch keeps failing', () => {
  async function signInWithFailingList() {
    const fixture = await createFixture();
    const { phone, task, worker } = fixture;
    await phone.goOffline();
    await phone.completeTask(task.id);
    await phone.runtime.signOut();
    phone.network.setFaults(request =>
      request === 'GET /tasks' ? 'bad_gateway' : null,
    );
    await phone.signIn(worker.email);
    return fixture;
  }

  it('sends Accept and Start', async () => {
    const { readEvents } = await signInWithFailingList();

    expect(await readEvents()).toEqual(['accepted', 'in_progress']);
  });

  it('sends the photos before Complete once the list arrives', async () => {
    const { phone, readEvents } = await signInWithFailingList();

    await phone.goOnline();

    expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
  });
});

it('fetches the list when a push message arrives', async () => {
  const { phone, worker, backOffice } = await createFixture();
  await phone.synchronize();
  const newTask = await backOffice.createTask({ workerId: worker.id });

  phone.push.emitMessage({ type: 'task_assigned', taskId: newTask.id });
  await waitUntil(() => phone.findTask(newTask.id) !== undefined);

  expect(phone.findTask(newTask.id).status).toBe('assigned');
});
