import { test } from './support/fixtures';

test('launch', async ({ app, phone, recordState, allowedErrors }) => {
  allowedErrors.push(/storageRead=failing/);
  await phone.setDeviceState({ storageRead: 'stalled' });
  await phone.openApp();
  await recordState('launch-loading', app.getLoadingIndicator());

  await phone.setDeviceState({ storageRead: 'failing' });
  await recordState('launch-error', app.getText('launchError.title'));
});

test('sign-in', async ({ app, page, phone, worker, backend, recordState }) => {
  const emailField = page.locator('input[autocomplete="email"]');
  const codeField = page.locator('input[autocomplete="one-time-code"]');
  await phone.openApp();
  await recordState('sign-in', app.getText('auth:email.title'));

  await emailField.fill('nobody@example.com');
  await emailField.press('Enter');
  const unknownAccount = app.getText('auth:failures.accountNotFound');
  await recordState('sign-in-unknown', unknownAccount);

  await phone.setDeviceState({ network: 'airplane' });
  await emailField.fill(worker.email);
  await emailField.press('Enter');
  await recordState(
    'sign-in-offline',
    app.getText('auth:failures.unreachable'),
  );

  await phone.setDeviceState({ network: 'online' });
  const releaseRequests = await app.holdRequests(/auth\/code/);
  await emailField.press('Enter');
  await recordState('sign-in-busy', app.getBusyButton());

  releaseRequests();
  await codeField.fill('407');
  await recordState('sign-in-code', app.getText('auth:code.title'));

  const isRealCode = backend.inbox.findSignInCode(worker.email) === '407111';
  await codeField.fill(isRealCode ? '407222' : '407111');
  const wrongCode = app.getText('auth:failures.invalidCode');
  await recordState('sign-in-code-wrong', wrongCode);
});

test('expired session', async ({ app, phone, recordState }) => {
  await phone.signIn();
  await phone.killApp();
  await phone.setDeviceState({ credentials: null });
  await phone.openApp();
  await recordState(
    'sign-in-expired',
    app.getText('auth:email.sessionExpired'),
  );
});
