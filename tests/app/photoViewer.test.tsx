import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../support/interactions';
import { renderTaskDetail } from '../support/photoScreens';
import { renderApp } from '../support/renderApp';
import { createTask } from '../support/taskFactory';
import {
  createChecklistItem,
  createPhoto,
  openTab,
  openTask,
} from '../support/taskScreens';

async function renderViewer(kinds = ['before', 'before', 'after']) {
  const app = await renderTaskDetail({ photos: kinds.map(createPhoto) });
  await pressButton(/^Before photo 1/);
  return app;
}

function getCaption() {
  return screen.getByRole('heading', { name: / · \d+ of \d+/ });
}

async function fireGesture(testId, event) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [{}, { scale: 1 }, event]),
  );
}

async function deleteCurrentPhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

it('moves from the before photos to the after photos with its buttons', async () => {
  await renderViewer();

  await pressButton('Next photo');
  await pressButton('Next photo');

  expect(getCaption()).toHaveTextContent('After · 1 of 1');
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it.each([
  [-400, 'Before · 2 of 2'],
  [-20, 'Before · 1 of 2'],
  [400, 'Before · 1 of 2'],
])(
  'shows, after a swipe of %i points, "%s"',
  async (translationX, expectedCaption) => {
    await renderViewer();

    await fireGesture('photo-swipe', { translationX, velocityX: 0 });

    expect(getCaption()).toHaveTextContent(expectedCaption);
  },
);

it('disables swiping while a pinch has zoomed in', async () => {
  await renderViewer();

  await fireGesture('photo-pinch', { scale: 2, focalX: 100, focalY: 100 });

  expect(getByGestureTestId('photo-swipe').config.enabled).toBe(false);
});

it('shows the next photo after a deletion', async () => {
  const app = await renderViewer();
  await pressButton('Next photo');

  await deleteCurrentPhoto();

  expect(getCaption()).toHaveTextContent('After · 1 of 1');
  expect(app.server.getRequests('DELETE /photos/:id')).toMatchObject([
    { ids: [app.task.photos[1].id] },
  ]);
});

it('closes when its only photo is deleted', async () => {
  await renderViewer(['before']);

  await deleteCurrentPhoto();

  expect(
    await screen.findByRole('button', { name: 'Add a before photo' }),
  ).toBeOnTheScreen();
});

it('keeps the photo when the deletion cannot be stored', async () => {
  const app = await renderViewer();
  await act(async () => app.device.setState({ isDiskFull: true }));

  await deleteCurrentPhoto();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(getCaption()).toHaveTextContent('Before · 1 of 2');
});

it('offers no deletion after completion', async () => {
  await renderApp({
    tasks: [
      createTask({ status: 'completed', photos: [createPhoto('before')] }),
    ],
  });
  await openTab(/Done/);
  await openTask();

  await pressButton(/^Before photo 1/);

  expect(getCaption()).toHaveTextContent('Before · 1 of 1');
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

it("enlarges a checklist item's reference photo", async () => {
  await renderTaskDetail({
    checklist: [
      createChecklistItem('Fold towels', { referencePhotoDigest: 'abc' }),
    ],
  });
  await pressButton(/Checklist/);

  await pressButton('Example photo: Fold towels');

  expect(
    await screen.findByRole('img', { name: 'Example photo: Fold towels' }),
  ).toBeOnTheScreen();
});
