import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  cancelAllTasks,
  refuseUploads,
  renderPhotoScreen,
  renderTaskDetail,
  takePhoto,
} from '../support/photoScreens';
import { renderApp } from '../support/renderApp';
import { createRefusal } from '../support/scriptedServer';
import { createTask } from '../support/taskFactory';
import { advanceTime, TRANSITION_ROUTE } from '../support/taskScreens';

const KILLING_PICKER = {
  services: { photoPicker: { pickPhotos: () => new Promise<never>(() => {}) } },
};

it('names the property of a cancelled task', async () => {
  await cancelAllTasks(await renderApp({ tasks: [createTask()] }));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Task cancelled.*Alfama River Loft/,
  );
});

it('tells a reassignment from a cancellation', async () => {
  const app = await renderApp({ tasks: [createTask()] });
  app.server.tasks = [];

  await act(app.session.synchronize);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /no longer assigned to you/,
  );
});

it('does not repeat a notice after a restart', async () => {
  const app = await renderApp({ tasks: [createTask()] });
  await cancelAllTasks(app);

  await app.restartApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

it('holds a notice until the app is active', async () => {
  const app = await renderApp({ tasks: [createTask()] });
  await act(async () => app.device.setState({ appStatus: 'background' }));
  await cancelAllTasks(app);
  expect(screen.queryByRole('alert')).toBeNull();

  await act(async () => app.device.setState({ appStatus: 'active' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Task cancelled/);
});

it('shows each of five simultaneous notices', async () => {
  const names = ['Flat A', 'Flat B', 'Flat C', 'Flat D', 'Flat E'];
  const app = await renderApp({
    tasks: names.map(name => createTask({ property: { name } })),
  });
  const shownNames = new Set();

  await cancelAllTasks(app);
  for (let seconds = 0; seconds < 30; seconds += 1) {
    names
      .filter(name => screen.queryByText(name))
      .forEach(name => shownNames.add(name));
    await advanceTime(1000);
  }

  expect([...shownNames]).toEqual(names);
});

it.each([
  ['invalid_transition', /The task was changed in the meantime/],
  ['start_too_early', /too early for this task/],
  ['photos_missing', /a before or after photo is missing/],
  ['checklist_incomplete', /a required checklist item/],
  ['invalid_request', /Your last change wasn't accepted/],
] as const)('explains the refusal %s', async (code, expectedText) => {
  const task = createTask();
  const app = await renderApp({ tasks: [task] });
  app.server.setRoute(TRANSITION_ROUTE, () =>
    createRefusal(409, code, { task }),
  );

  await pressButton('Accept Alfama River Loft');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

it('leads from a newly failed photo to the sync status', async () => {
  refuseUploads(await renderPhotoScreen());
  await takePhoto();
  expect(screen.getByRole('alert')).toHaveTextContent(/A photo wasn't sent/);

  await pressButton('Details');

  expect(
    screen.getByRole('heading', { name: 'Sync status' }),
  ).toBeOnTheScreen();
});

it('reopens the report that was behind the camera when the app was killed', async () => {
  const app = await renderTaskDetail({}, KILLING_PICKER);
  await pressButton('Report a problem');
  await pressButton('Take photo');

  await app.restartApp();

  expect(
    await screen.findByRole('button', { name: 'Send to coordinator' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/photo wasn't saved/);
});
