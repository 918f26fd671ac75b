import { setUpBackend, WHOLE_JOB_EVENTS } from './support/fixture';
import { waitUntil } from './support/SimulatedPhone';

const createFixture = setUpBackend();

it('sends a job done offline once and in order', async () => {
  const { phone, task, readEvents } = await createFixture();
  await phone.goOffline();
  await phone.completeJob(task.id);

  await phone.goOnline();

  expect(await readEvents()).toEqual(WHOLE_JOB_EVENTS);
});

it('launches offline into the stored list with unsent work applied', async () => {
  const { phone, task } = await createFixture();
  await phone.goOffline();
  await phone.completeJob(task.id);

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

    await phone.completeJob(task.id);
    await waitUntil(() => phone.actions.length === 0);

    expect(await readEvents()).toEqual(WHOLE_JOB_EVENTS);
    expect(phone.notices).toEqual([]);
  },
);

it('finishes a job after the app is killed in the middle of a request', async () => {
  const { phone, task, readEvents } = await createFixture();
  phone.network.failOnce(/photos/, 'hold_response');
  await phone.completeJob(task.id);
  await waitUntil(() =>
    phone.network.answeredRequests.includes(`POST /tasks/${task.id}/photos`),
  );

  await phone.restart();
  await phone.synchronize();

  expect(await readEvents()).toEqual(WHOLE_JOB_EVENTS);
});

it.each(['captive_portal', 'bad_gateway'])(
  'keeps every action behind a %s',
  async fault => {
    const { phone, task } = await createFixture();
    phone.network.setFaults(() => fault);

    await phone.completeJob(task.id);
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

it('never shows a confirmed Accept as assigned again while lists are being fetched', async () => {
  const { phone, task } = await createFixture();
  const statuses = new Set();
  await phone.transitionTask(task.id, 'accept');
  phone.session.tasks.subscribe(() =>
    statuses.add(phone.findTask(task.id).status),
  );

  await Promise.all([phone.session.refresher.refresh(), phone.synchronize()]);

  expect([...statuses]).toEqual(['accepted']);
});

it('fetches the list when a push message arrives', async () => {
  const { phone, worker, backOffice } = await createFixture();
  await phone.synchronize();
  const newTask = await backOffice.createTask({ workerId: worker.id });

  phone.push.emitMessage({ type: 'task_assigned', taskId: newTask.id });
  await waitUntil(() => phone.findTask(newTask.id) !== undefined);

  expect(phone.findTask(newTask.id).status).toBe('assigned');
});
