import { act, screen } from '@testing-library/react-native';
import { addTaskPhotos } from '../../src/sync/photos/taskPhotos';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createRefusal } from '../support/scriptedServer';
import { createTask } from '../support/taskFactory';
import {
  createChecklistItem,
  createPhoto,
  openTask,
  pressWhenEnabled,
  advanceTime,
  TRANSITION_ROUTE,
} from '../support/taskScreens';

async function renderConfirmScreen(overrides = {}, otherTasks = []) {
  const task = createTask({
    status: 'in_progress',
    photos: [createPhoto('before'), createPhoto('after')],
    ...overrides,
  });
  const app = await renderApp({ tasks: [task, ...otherTasks] });
  await openTask();
  await pressButton('Complete');
  return { ...app, task };
}

async function completeOfflineWithUnsentPhoto() {
  const app = await renderConfirmScreen({ photos: [createPhoto('before')] });
  const { session, server, task } = app;
  server.isReachable = false;
  const view = session.tasks.getState().tasksById.get(task.id);
  await act(() => addTaskPhotos(session, view, 'after', 'camera'));
  await pressWhenEnabled('Confirm');
  return app;
}

async function reconnectWithRefusedPhoto({ server, session }) {
  server.setRoute('POST /tasks/:id/photos', () =>
    createRefusal(409, 'photo_limit_reached'),
  );
  server.isReachable = true;
  await act(session.synchronize);
}

it('lists unticked required items and keeps Confirm disabled', async () => {
  await renderConfirmScreen({
    checklist: [
      createChecklistItem('Empty the fridge', { required: true }),
      createChecklistItem('Water the plants'),
    ],
  });

  await advanceTime(1_000);

  expect(screen.getByText('One thing left')).toBeOnTheScreen();
  expect(screen.getByText('Empty the fridge')).toBeOnTheScreen();
  expect(screen.queryByText('Water the plants')).toBeNull();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('ignores the second tap of a double tap on Complete', async () => {
  const { server } = await renderConfirmScreen();

  await pressButton('Confirm');
  await advanceTime(1_000);

  expect(server.getRequests(TRANSITION_ROUTE)).toEqual([]);
});

it('says that everything is sent once the server confirms', async () => {
  await renderConfirmScreen();

  await pressWhenEnabled('Confirm');

  expect(
    await screen.findByText('Completed, and everything is sent'),
  ).toBeOnTheScreen();
});

it('counts the photos still to send when offline', async () => {
  await completeOfflineWithUnsentPhoto();

  expect(
    await screen.findByText('Completed, 1 photo still to send'),
  ).toBeOnTheScreen();
});

it('withdraws the success when the only after photo is refused', async () => {
  await reconnectWithRefusedPhoto(await completeOfflineWithUnsentPhoto());

  expect(await screen.findByText("A photo couldn't be sent")).toBeOnTheScreen();
  expect(screen.queryByText('Nice work!')).toBeNull();
});

it('flags a refused photo on the list, with a link to the sync status', async () => {
  const app = await completeOfflineWithUnsentPhoto();
  await pressWhenEnabled('Back to my tasks');

  await reconnectWithRefusedPhoto(app);

  expect(await screen.findByText("1 item couldn't be sent")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('marks the task as not sent while a refused photo holds Complete back', async () => {
  await reconnectWithRefusedPhoto(await completeOfflineWithUnsentPhoto());

  await pressButton('Back');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

it('says that the task is open again when the server refuses Complete', async () => {
  const { server, session, task } = await completeOfflineWithUnsentPhoto();
  server.setRoute(TRANSITION_ROUTE, () =>
    createRefusal(409, 'photos_missing', { task }),
  );

  server.isReachable = true;
  await act(session.synchronize);

  expect(
    await screen.findByText("The task isn't completed yet"),
  ).toBeOnTheScreen();
});

it("leads on to the day's next task", async () => {
  const nextTask = createTask({
    status: 'accepted',
    property: { name: 'Graça Terrace Studio' },
  });
  await renderConfirmScreen({}, [nextTask]);
  await pressWhenEnabled('Confirm');

  await pressButton(/^Graça Terrace Studio/);

  expect(
    screen.getByRole('heading', { name: 'Graça Terrace Studio' }),
  ).toBeOnTheScreen();
});
