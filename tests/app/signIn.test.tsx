import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createRefusal, VALID_CODE } from '../support/scriptedServer';
import { createTask, WORKER } from '../support/taskFactory';

afterEach(() => jest.restoreAllMocks());

function submitEmail(email = WORKER.email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  return pressButton('Send code');
}

function enterCode(text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText('6-digit code'), text),
  );
}

async function renderCodeStep() {
  const app = await renderApp({ isSignedIn: false });
  await submitEmail();
  return app;
}

function advanceClock(durationMs: number) {
  const getRealTime = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

describe('e-mail step', () => {
  it('refuses text that is no address without a request', async () => {
    const { server } = await renderApp({ isSignedIn: false });

    await submitEmail('ines');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your e-mail/);
    expect(server.requests).toEqual([]);
  });

  it.each([
    [404, 'account_not_found', /Account not found, contact your coordinator/],
    [429, 'rate_limited', /Too many requests/],
    [503, 'mail_not_sent', /couldn't send the e-mail/],
    [500, 'internal_error', /server has a problem/],
  ])('explains %d %s', async (status, code, expectedMessage) => {
    const { server } = await renderApp({ isSignedIn: false });
    server.setRoute('POST /auth/code', () => createRefusal(status, code));

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('names a full disk as the cause', async () => {
    await renderApp({ isSignedIn: false, deviceState: { isDiskFull: true } });

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up space/);
  });

  it('leads back to the code step when a second request is too early', async () => {
    const { server } = await renderCodeStep();
    await pressButton('Back');
    server.setRoute('POST /auth/code', () =>
      createRefusal(429, 'rate_limited'),
    );
    await submitEmail();

    await pressButton('I already have a code');

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });

  it('explains an expired session and prefills the address', async () => {
    const { server, session } = await renderApp({ tasks: [createTask()] });
    server.setRoute('GET /tasks', () => createRefusal(401, 'unauthorized'));

    await act(session.synchronize);

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(WORKER.email);
  });
});

describe('code step', () => {
  it('signs in with a code pasted with spaces', async () => {
    await renderCodeStep();

    await enterCode(' 042 917 ');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    const { server } = await renderCodeStep();
    server.isReachable = false;
    await enterCode(VALID_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach/);
    server.isReachable = true;

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('spends no attempt on a seventh digit', async () => {
    const { server } = await renderCodeStep();
    await enterCode('111111');

    await enterCode('1111112');

    expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  it('allows a resend after 30 seconds', async () => {
    const { server } = await renderCodeStep();
    expect(screen.getByText(/Send a new code in 0:/)).toBeOnTheScreen();
    advanceClock(30_000);
    await screen.findByText('Send a new code');

    await pressButton('Send a new code');

    expect(server.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByText('New code sent')).toBeOnTheScreen();
  });

  it('is not restored by a restart after going back', async () => {
    const app = await renderCodeStep();
    await pressButton('Back');

    await app.restartApp();

    expect(screen.getByText('Welcome to Nitida')).toBeOnTheScreen();
  });

  it('is not restored by a restart once the code has expired', async () => {
    const app = await renderCodeStep();
    advanceClock(10 * 60_000);

    await app.restartApp();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(WORKER.email);
  });
});

it('offers Retry when the stored data cannot be read', async () => {
  const app = await renderApp();
  const getItem = jest
    .spyOn(app.services.storage, 'getItem')
    .mockRejectedValue(new Error('storage is locked'));
  await app.restartApp();
  expect(screen.getByText("Nitida couldn't start")).toBeOnTheScreen();
  getItem.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
