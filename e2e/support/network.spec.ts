import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

function fetchHealthStatus(page: Page) {
  return page.evaluate(() =>
    fetch('/api/health').then(
      response => response.status,
      () => 'failed',
    ),
  );
}

function openSocket(page: Page, token: string) {
  return page.evaluateHandle(async sessionToken => {
    const socket = new WebSocket('/api/events');
    await new Promise(resolve => {
      socket.onopen = resolve;
      socket.onclose = resolve;
    });
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify({ token: sessionToken }));
    }
    return socket;
  }, token);
}

test.describe('the simulated network', () => {
  test('fails requests in airplane mode, also after a restart', async ({
    page,
    phone,
  }) => {
    await phone.openApp();
    expect(await fetchHealthStatus(page)).toBe(204);

    await phone.setDeviceState({ network: 'airplane' });
    await phone.restartApp();

    expect(await fetchHealthStatus(page)).toBe('failed');
  });

  test('closes an open socket in airplane mode and refuses a new one', async ({
    backend,
    page,
    phone,
    worker,
  }) => {
    const token = await backend.createSessionToken(worker.email);
    const socket = await openSocket(page, token);
    const isOpen = handle =>
      handle.evaluate(({ readyState }) => readyState === WebSocket.OPEN);
    expect(await isOpen(socket)).toBe(true);

    await phone.setDeviceState({ network: 'airplane' });

    await expect.poll(() => isOpen(socket)).toBe(false);
    expect(await isOpen(await openSocket(page, token))).toBe(false);
  });

  test('leaves other phones online', async ({ phone, request }) => {
    await phone.setDeviceState({ network: 'airplane' });

    expect((await request.get('/api/health')).status()).toBe(204);
  });

  test('answers with HTML behind a captive portal', async ({ page, phone }) => {
    await phone.setDeviceState({ network: 'captive_portal' });

    const response = await page.request.get('/api/tasks');

    expect(response.status()).toBe(200);
    expect(response.headers()['content-type']).toBe('text/html');
  });
});
