import { describePlatform } from './platforms';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createScriptedServer, VALID_CODE } from '../support/scriptedServer';
import { createTask, WORKER } from '../support/taskFactory';
import { fetchState } from './backgroundFetchMock';
import { bootApp } from './bootApp';
import { keychainState } from './keychainMock';
import { EventType, notifyState } from './notifyKitMock';

async function signIn() {
  const emailField = await screen.findByLabelText('E-mail');
  fireEvent.changeText(emailField, WORKER.email);
  fireEvent(emailField, 'submitEditing');
  fireEvent.changeText(
    await screen.findByLabelText('6-digit code'),
    VALID_CODE,
  );
  await screen.findByText(/^No tasks yet/);
}

function setAppState(state: string) {
  AppState.currentState = state;
  for (const [type, handler] of AppState.addEventListener.mock.calls) {
    if (type === 'change') {
      handler(state);
    }
  }
}

function findTaskNotification(taskId: string) {
  return [...notifyState.displayed.values()].find(
    ({ data }) => data?.taskId === taskId,
  );
}

/** Runs index.js with only the native libraries and the network replaced. */
export function describeBoot(platform: 'android' | 'ios') {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  describePlatform(platform, () => {
    it('boots, signs in, and opens a task that a background fetch announced', async () => {
      const server = createScriptedServer();
      const { appName, Root, sockets } = bootApp(server);
      expect(appName).toBe('Nitida');

      render(<Root />);
      await signIn();
      await waitFor(() => expect(fetchState.schedule).not.toBeNull());
      expect(keychainState.entries.size).toBe(1);
      expect(sockets[0].url).toBe('ws://localhost:8000/events');
      expect(notifyState.isServiceRunning).toBe(platform === 'android');

      const task = createTask({ notes: 'The key is with the neighbor' });
      server.tasks = [task];
      await act(async () => {
        setAppState('background');
        if (platform === 'android') {
          await fetchState.headlessTask({ taskId: 'fetch-1', timeout: false });
        } else {
          fetchState.schedule.onEvent('fetch-1');
        }
      });
      await waitFor(() =>
        expect(fetchState.finishedTaskIds).toEqual(['fetch-1']),
      );
      const notification = findTaskNotification(task.id);
      expect(notification).toBeDefined();

      await act(async () => {
        await notifyState.onBackgroundEvent({
          type: EventType.PRESS,
          detail: { notification },
        });
        setAppState('active');
      });
      expect(await screen.findByText(task.notes)).toBeOnTheScreen();
    });
  });
}
