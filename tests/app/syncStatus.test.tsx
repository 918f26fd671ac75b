import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  cancelAllTasks,
  confirmDialog,
  openSyncStatus,
  refuseUploads,
  renderPhotoScreen,
  setNetwork,
  takePhoto,
  UPLOAD_ROUTE,
} from '../support/photoScreens';
import { renderApp } from '../support/renderApp';
import { createTask, WORKER } from '../support/taskFactory';

async function renderUnsentAccept() {
  const app = await renderApp({ tasks: [createTask()] });
  app.server.isReachable = false;
  await pressButton('Accept Alfama River Loft');
  await openSyncStatus();
  return app;
}

async function renderCancelledTaskPhotos() {
  const app = await renderPhotoScreen();
  refuseUploads(app);
  await takePhoto('before');
  await takePhoto('after');
  await cancelAllTasks(app);
  await openSyncStatus();
  return app;
}

it('lists an unsent change under its property', async () => {
  await renderUnsentAccept();

  expect(screen.getByTestId(/^unsent-/)).toHaveTextContent(
    /Alfama River Loft.*Task accepted.*Waiting/,
  );
});

it('counts waiting photos by kind', async () => {
  await setNetwork(await renderPhotoScreen(), 'airplane');
  await takePhoto('before');
  await takePhoto('before');
  await takePhoto('after');
  await pressButton('Back');
  await pressButton('Back');

  await openSyncStatus();

  expect(screen.getByTestId(/^unsent-/)).toHaveTextContent(
    /2 before photos.*1 after photo/,
  );
});

it('says that everything is sent after a successful retry', async () => {
  const app = await renderUnsentAccept();
  app.server.isReachable = true;

  await pressButton('Retry now');

  expect(
    await screen.findByRole('heading', { name: 'Everything is sent' }),
  ).toBeOnTheScreen();
});

it('says so when a retry finds no connection', async () => {
  await renderUnsentAccept();

  await pressButton('Retry now');

  expect(await screen.findByText(/Still no connection/)).toBeOnTheScreen();
});

it('sends refused photos again on retry', async () => {
  const app = await renderPhotoScreen();
  refuseUploads(app);
  await takePhoto();
  await pressButton('Details');

  await pressButton('Retry now');

  expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('opens the photos of a cancelled task in the viewer', async () => {
  await renderCancelledTaskPhotos();

  await pressButton('After photo 1, Not sent');

  expect(
    await screen.findByRole('img', { name: 'After photo 1' }),
  ).toBeOnTheScreen();
});

it('deletes the photos of a cancelled task only after confirmation', async () => {
  const app = await renderCancelledTaskPhotos();

  await pressButton('Delete');
  expect(screen.getByText('Delete 2 photos?')).toBeOnTheScreen();
  expect(app.session.queue.getState().actions).toHaveLength(2);
  await confirmDialog('Delete');

  expect(app.session.queue.getState().actions).toEqual([]);
});

it('does not claim that everything is sent when stored work was unreadable', async () => {
  const app = await renderApp();
  await app.services.storage.setItem(
    `nitida/${WORKER.id}/queue`,
    '{"version":',
  );
  await app.restartApp();

  await openSyncStatus();

  expect(await screen.findByText(/couldn't be read/)).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).toBeNull();
});

it('does not claim that everything is sent while a report draft remains', async () => {
  const task = createTask({ status: 'accepted' });
  const app = await renderApp({ tasks: [task] });
  await act(() =>
    app.session.drafts.saveFields(task.id, { category: 'damage' }),
  );

  await openSyncStatus();

  expect(await screen.findByText('Nothing else to send')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).toBeNull();
});
