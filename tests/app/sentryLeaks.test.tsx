import {
  captureException,
  close,
  flush,
  getCurrentScope,
} from '@sentry/react-native';
import { act } from '@testing-library/react-native';
import { createCrashReportService } from '../../src/native/crashReportService';
import { pressButton } from '../support/interactions';
import {
  findRenderedSecrets,
  findSecrets,
  openAccessSheet,
  renderTaskScreen,
  SECRETS,
} from '../support/site';

// The real JavaScript SDK runs here. Without its native module it sends with fetch.
const fetchSpy = jest
  .spyOn(global, 'fetch')
  .mockImplementation(async () => new Response('{}'));

// Outside Hermes, the SDK replaces the global Promise with one that act() does not await.
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker: () => {},
};

/** Declines the automatic join, which leaves the Join button on screen. */
async function showAllSecrets() {
  const crashReports = createCrashReportService(
    'https://key@sentry.example.com/1',
  );
  const app = await renderTaskScreen({ wifiAnswer: 'deny' }, { crashReports });
  await openAccessSheet();
  await pressButton('Show password');
  expect(findRenderedSecrets()).toEqual(Object.values(SECRETS));
  return app;
}

async function getSentText() {
  jest.useRealTimers();
  await act(() => flush());
  return fetchSpy.mock.calls
    .map(([, { body }]) => Buffer.from(body).toString())
    .join('\n');
}

afterEach(async () => {
  jest.useRealTimers();
  await close();
  getCurrentScope().setClient(undefined);
  fetchSpy.mockClear();
});

it('sends no secret with an error of the code that holds them', async () => {
  const { services } = await showAllSecrets();
  jest
    .spyOn(services.wifi, 'joinNetwork')
    .mockImplementation(network =>
      Promise.reject(Object.assign(new Error('join failed'), { network })),
    );

  await pressButton('Join');

  const sentText = await getSentText();
  expect(sentText).toContain('"operation":"join_wifi"');
  expect(findSecrets(sentText)).toEqual([]);
});

it('sends no secret with an uncaught error while they are on screen', async () => {
  await showAllSecrets();

  captureException(new Error('uncaught failure'));

  const sentText = await getSentText();
  expect(sentText).toContain('uncaught failure');
  expect(findSecrets(sentText)).toEqual([]);
});
