import { describeEachPlatform } from '../../tests/native/platforms';
import {
  addBreadcrumb,
  captureException,
  close,
  flush,
  getClient,
  getCurrentScope,
} from '@sentry/react-native';
import { createCrashReportService } from './crashReportService';

// The real JavaScript SDK runs here. Without its native module it sends with fetch.
const DSN = 'https://key@sentry.example.com/1';
const SECRET = 'door-code-4821';

// The SDK caches the first fetch that it sees, so all tests share one spy.
const fetchSpy = jest.spyOn(global, 'fetch');

beforeEach(() => {
  fetchSpy.mockReset().mockImplementation(async () => new Response('{}'));
});
afterEach(async () => {
  await close();
  getCurrentScope().setClient(undefined);
});

async function getSentText() {
  await flush();
  return fetchSpy.mock.calls
    .map(([, { body }]) => Buffer.from(body).toString())
    .join('\n');
}

describeEachPlatform(() => {
  it('does not initialize Sentry without a DSN', () => {
    createCrashReportService('').reportError(new Error('failure'), 'sync');
    expect(getClient()).toBeUndefined();
  });

  it("sends an error's message and operation, and none of its properties", async () => {
    const error = Object.assign(
      new Error('Request failed', { cause: new Error(SECRET) }),
      {
        response: { data: { accessCode: SECRET } },
      },
    );
    createCrashReportService(DSN).reportError(error, 'requestAccess');

    const sentText = await getSentText();
    expect(sentText).toContain('Request failed');
    expect(sentText).toContain('"operation":"requestAccess"');
    expect(sentText).not.toContain(SECRET);
  });

  it('sends only the type of a reported non-error value', async () => {
    createCrashReportService(DSN).reportError(SECRET, 'sync');

    const sentText = await getSentText();
    expect(sentText).toContain('type=string');
    expect(sentText).not.toContain(SECRET);
  });

  it('sends no breadcrumbs and no values of an uncaught object', async () => {
    createCrashReportService(DSN);
    addBreadcrumb({ category: 'touch', message: SECRET });
    captureException({ accessCode: SECRET });

    const sentText = await getSentText();
    expect(sentText).toContain('"exception"');
    expect(sentText).not.toContain(SECRET);
  });

  it('drops an event silently when Sentry is unreachable', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
    createCrashReportService(DSN).reportError(new Error('failure'), 'sync');
    await expect(getSentText()).resolves.toContain('failure');
  });
});
