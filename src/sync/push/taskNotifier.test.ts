import { setImmediate } from 'node:timers/promises';
import { createNotifierFixture } from '../../../tests/push/notifierFixture';
import { createTask } from '../../../tests/support/taskFactory';
import { BATCH_INTERVAL_MS } from './taskNotifier';

const NEW_TASK_TITLE = 'New task: Alfama River Loft';

afterEach(() => jest.restoreAllMocks());

function setTime(time: number) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

describe('in the background', () => {
  it('notifies once for a change that several syncs see', async () => {
    const { addTasks, device, synchronize } = await createNotifierFixture();

    await addTasks(createTask());
    await synchronize();

    expect(device.getState().notificationLog).toHaveLength(1);
  });

  it('does not notify again after a restart', async () => {
    const { addTasks, device, restartApp } = await createNotifierFixture();
    await addTasks(createTask());

    await restartApp();

    expect(device.getState().notificationLog).toHaveLength(1);
  });

  it('does not notify for the first list', async () => {
    const { device } = await createNotifierFixture([createTask()]);

    expect(device.getState().notificationLog).toEqual([]);
  });

  it("does not notify for the worker's own action", async () => {
    const task = createTask();
    const { acceptTask, device } = await createNotifierFixture([task]);

    await acceptTask(task.id);

    expect(device.getState().notificationLog).toEqual([]);
  });

  it('displays the notification before a background fetch ends', async () => {
    const { getSession, getTitles, server } = await createNotifierFixture();
    const { notifications, push } = getSession().services;
    const { displayNotification } = notifications;
    notifications.displayNotification = notification =>
      setImmediate().then(() => displayNotification(notification));
    server.tasks = [createTask()];

    await push.getRegistration().synchronize();

    expect(getTitles()).toEqual([NEW_TASK_TITLE]);
  });

  it('notifies while the disk is full', async () => {
    const { addTasks, device, getTitles } = await createNotifierFixture();
    device.setState({ isDiskFull: true });

    await addTasks(createTask());

    expect(getTitles()).toEqual([NEW_TASK_TITLE]);
  });
});

describe('grouping', () => {
  it('merges assignments that are committed one after another', async () => {
    const { addTasks, getTitles } = await createNotifierFixture();
    setTime(Date.now());

    await addTasks(createTask());
    await addTasks(createTask(), createTask());

    expect(getTitles()).toEqual(['3 new tasks']);
  });

  it('keeps a later assignment separate', async () => {
    const { addTasks, getTitles } = await createNotifierFixture();
    await addTasks(createTask());

    setTime(Date.now() + BATCH_INTERVAL_MS);
    await addTasks(createTask({ property: { name: 'Casa da Ribeira' } }));

    expect(getTitles()).toEqual(['New task: Casa da Ribeira', NEW_TASK_TITLE]);
  });

  it('keeps an earlier batch beside a later one', async () => {
    const { addTasks, getTitles } = await createNotifierFixture();
    await addTasks(createTask(), createTask(), createTask());
    setTime(Date.now() + BATCH_INTERVAL_MS);

    await addTasks(createTask(), createTask());

    expect(getTitles()).toEqual(['2 new tasks', '3 new tasks']);
  });

  it('gives one notification for an edit of several tasks', async () => {
    const { getTitles, updateTasks } = await createNotifierFixture([
      createTask(),
      createTask(),
    ]);

    await updateTasks({ notes: 'The lift is out of order' });

    expect(getTitles()).toEqual(['2 tasks updated']);
  });
});

describe('withdrawal', () => {
  it('follows an accept', async () => {
    const { acceptTask, addTasks, getTitles } = await createNotifierFixture();
    const task = createTask();
    await addTasks(task);

    await acceptTask(task.id);

    expect(getTitles()).toEqual([]);
  });

  it('follows an accept after a restart', async () => {
    const { acceptTask, addTasks, getTitles, restartApp } =
      await createNotifierFixture();
    const task = createTask();
    await addTasks(task);
    await restartApp();

    await acceptTask(task.id);

    expect(getTitles()).toEqual([]);
  });

  it('follows a removal that the open app finds', async () => {
    const { addTasks, device, getTitles, removeTask } =
      await createNotifierFixture();
    const task = createTask();
    await addTasks(task);
    device.setState({ appStatus: 'active' });

    await removeTask(task.id, 'cancelled');

    expect(getTitles()).toEqual([]);
  });

  it('of a batch waits for its last task', async () => {
    const { acceptTask, addTasks, getTitles } = await createNotifierFixture();
    const [first, second] = [createTask(), createTask()];
    await addTasks(first, second);

    await acceptTask(first.id);
    expect(getTitles()).toEqual(['2 new tasks']);

    await acceptTask(second.id);
    expect(getTitles()).toEqual([]);
  });

  it('of a reassignment follows the return of its task', async () => {
    const task = createTask();
    const { addTasks, device, getTitles, removeTask } =
      await createNotifierFixture([task]);
    await removeTask(task.id, 'reassigned');
    device.setState({ appStatus: 'active' });

    await addTasks(task);

    expect(getTitles()).toEqual([]);
  });

  it('of everything follows sign-out', async () => {
    const { addTasks, getTitles, signOut } = await createNotifierFixture();
    await addTasks(createTask());

    await signOut();

    expect(getTitles()).toEqual([]);
  });
});

describe('in the foreground', () => {
  const ACTIVE = { appStatus: 'active' } as const;

  it('shows a banner instead of a notification', async () => {
    const { addTasks, getBannerTitles, getTitles } =
      await createNotifierFixture([], ACTIVE);

    await addTasks(createTask());

    expect([getBannerTitles(), getTitles()]).toEqual([[NEW_TASK_TITLE], []]);
  });

  it('leaves a removal to its toast', async () => {
    const task = createTask();
    const { getBannerTitles, removeTask } = await createNotifierFixture(
      [task],
      ACTIVE,
    );

    await removeTask(task.id, 'cancelled');

    expect(getBannerTitles()).toEqual([]);
  });

  it('removes the banner of an accepted task', async () => {
    const { acceptTask, addTasks, getBannerTitles } =
      await createNotifierFixture([], ACTIVE);
    const task = createTask();
    await addTasks(task);

    await acceptTask(task.id);

    expect(getBannerTitles()).toEqual([]);
  });
});
