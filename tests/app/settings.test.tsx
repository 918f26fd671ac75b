import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTask } from '../support/taskFactory';

afterEach(() => jest.restoreAllMocks());

function selectLanguage(language: string) {
  return act(async () =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', language),
  );
}

async function renderSettingsWithUnsentAccept() {
  const task = createTask();
  const app = await renderApp({ tasks: [task] });
  app.server.isReachable = false;
  await act(() => app.session.commands.transitionTask(task.id, 'accept'));
  await pressButton('Settings');
}

it('opens the language wheel in a sheet on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Language/);

  await selectLanguage('fr');

  expect(screen.getByText('Préférences')).toBeOnTheScreen();
});

it('keeps the language and says so when it cannot be saved', async () => {
  const { device } = await renderApp();
  await pressButton('Settings');
  await pressButton(/Language/);
  device.setState({ isDiskFull: true });

  await selectLanguage('fr');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('Preferences')).toBeOnTheScreen();
});

it('counts unsent work in the sync row', async () => {
  await renderSettingsWithUnsentAccept();

  expect(screen.getByText('1 item still to send')).toBeOnTheScreen();
});

it('warns about unsent work before signing out', async () => {
  await renderSettingsWithUnsentAccept();

  await pressButton('Sign out');

  expect(screen.getByText(/1 item hasn't been sent yet/)).toBeOnTheScreen();
});
