import { setUpBackend, COMPLETED_TASK_EVENTS } from './support/fixture';

const createFixture = setUpBackend();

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

describe('a task done offline on a disk that then fills up', () => {
  async function reconnectWithFullDisk() {
    const checklist = [{ section: 'Hall', text: 'Mop', required: false }];
    const fixture = await createFixture({ property: { checklist } });
    const { phone, task } = fixture;
    await phone.goOffline();
    await phone.transitionTask(task.id, 'accept');
    await phone.transitionTask(task.id, 'start');
    await phone.session.commands.setItemChecked(
      task.id,
      phone.findTask(task.id).checklist[0].id,
      true,
    );
    await phone.completeTask(task.id);
    phone.device.setState({ isDiskFull: true });
    await phone.goOnline();
    return fixture;
  }

  it('reaches the server', async () => {
    const { readEvents } = await reconnectWithFullDisk();

    expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
  });

  it('uploads each photo once', async () => {
    const { phone } = await reconnectWithFullDisk();

    expect(
      phone.network.servedRequests.filter(request =>
        request.endsWith('/photos'),
      ),
    ).toHaveLength(2);
  });

  it('is repeated after a restart without a notice', async () => {
    const { phone } = await reconnectWithFullDisk();
    await phone.kill();
    phone.device.setState({ isDiskFull: false });

    await phone.launch();
    await phone.synchronize();

    expect(phone.session.queue.getState()).toEqual({
      actions: [],
      notices: [],
    });
  });
});

it('keeps showing a confirmed Accept after a restart when the list could not be stored', async () => {
  const { phone, task } = await createFixture();
  phone.disk.failingKeyPattern = /tasks$/;
  await phone.transitionTask(task.id, 'accept');
  await phone.synchronize();
  await phone.goOffline();

  await phone.restart();

  expect(phone.findTask(task.id).status).toBe('accepted');
});

it('gives the notice of a cancellation that arrived while the disk was full', async () => {
  const { phone, task, backOffice } = await createFixture();
  await backOffice.cancelTask(task.id);
  phone.device.setState({ isDiskFull: true });
  await phone.synchronize();

  phone.device.setState({ isDiskFull: false });
  await phone.synchronize();

  expect(phone.notices).toMatchObject([{ reason: 'cancelled' }]);
});

it('stays signed out after a sign-out on a full disk', async () => {
  const { phone } = await createFixture();
  await phone.goOffline();
  phone.device.setState({ isDiskFull: true });
  await phone.runtime.signOut();

  await phone.restart();

  expect(phone.status).toBe('signed_out');
});
