import { createNotifierFixture } from '../../../tests/push/notifierFixture';
import { createTask } from '../../../tests/support/taskFactory';

const WINDOW = {
  windowStart: new Date(2027, 7, 14, 11).toISOString(),
  windowEnd: new Date(2027, 7, 14, 14).toISOString(),
};

it('names the property, the day and the window, and opens the task', async () => {
  const { addTasks, getNotifications } = await createNotifierFixture();
  const task = createTask(WINDOW);

  await addTasks(task);

  expect(getNotifications()).toEqual([
    {
      id: task.id,
      title: 'New task: Alfama River Loft',
      body: expect.stringMatching(/^Saturday,? 14 August, 11:00 – 14:00$/),
      channelName: 'Tasks',
      payload: { type: 'task_assigned', taskId: task.id },
    },
  ]);
});

it('uses the language that the worker chose', async () => {
  const { addTasks, getNotifications, getSession } =
    await createNotifierFixture();
  await getSession().preferences.update(current => ({
    ...current,
    language: 'de',
  }));

  await addTasks(createTask(WINDOW));

  expect(getNotifications()[0]).toMatchObject({
    title: 'Neue Aufgabe: Alfama River Loft',
    body: 'Samstag, 14. August, 11:00 – 14:00',
  });
});

it('omits notes and instructions', async () => {
  const { addTasks, device, updateTasks } = await createNotifierFixture();

  await addTasks(
    createTask({
      notes: 'keybox',
      property: { checkinInstructions: 'keybox' },
    }),
  );
  await updateTasks({ notes: 'The keybox has moved' });

  const { notificationLog } = device.getState();
  expect(notificationLog).toHaveLength(2);
  expect(JSON.stringify(notificationLog)).not.toContain('keybox');
});

it('lists three property names of a batch and counts the rest', async () => {
  const { addTasks, getNotifications } = await createNotifierFixture();

  await addTasks(
    ...['A', 'B', 'B', 'C', 'D', 'E'].map(name =>
      createTask({ property: { name } }),
    ),
  );

  expect(getNotifications()).toMatchObject([
    { title: '6 new tasks', body: 'A, B, C +2' },
  ]);
});

it.each([
  [
    { windowStart: new Date(2027, 7, 14, 12).toISOString() },
    'New time: Alfama River Loft',
  ],
  [{ notes: 'Bring a ladder' }, 'Task updated: Alfama River Loft'],
])('titles the change %j "%s"', async (changes, expectedTitle) => {
  const { getTitles, updateTasks } = await createNotifierFixture([
    createTask(WINDOW),
  ]);

  await updateTasks(changes);

  expect(getTitles()).toEqual([expectedTitle]);
});

it.each([
  ['cancelled', 'Task cancelled: Alfama River Loft'],
  ['reassigned', 'Task reassigned: Alfama River Loft'],
] as const)('titles a %s task "%s"', async (reason, expectedTitle) => {
  const task = createTask();
  const { getTitles, removeTask } = await createNotifierFixture([task]);

  await removeTask(task.id, reason);

  expect(getTitles()).toEqual([expectedTitle]);
});
