import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

async function openCodeStep(page: Page, email: string): Promise<void> {
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
}

function expectSignedIn(page: Page): Promise<void> {
  return expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

test.beforeEach(({ phone }) => phone.openApp());

test('an unknown e-mail is sent to the coordinator', async ({ page }) => {
  await submitEmail(page, 'stranger@example.com');

  await expect(page.getByRole('alert')).toContainText(
    'Account not found, contact your coordinator',
  );
});

test('an e-mail in capitals and a code with spaces sign in', async ({
  page,
  backend,
  worker,
}) => {
  await openCodeStep(page, ` ${worker.email.toUpperCase()} `);
  const code = backend.inbox.findSignInCode(worker.email)!;

  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)} `);

  await expectSignedIn(page);
});

test('a wrong code is explained, and the right one still works', async ({
  page,
  backend,
  worker,
}) => {
  await openCodeStep(page, worker.email);
  const code = backend.inbox.findSignInCode(worker.email)!;

  await getCodeField(page).fill(code === '111111' ? '222222' : '111111');

  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await getCodeField(page).fill(code);
  await expectSignedIn(page);
});

for (const network of ['airplane', 'captive_portal'] as const) {
  test(`network=${network} is explained, and the address is kept`, async ({
    page,
    phone,
    worker,
  }) => {
    await phone.setDeviceState({ network });

    await submitEmail(page, worker.email);

    await expect(page.getByRole('alert')).toContainText(
      "Can't reach the server",
    );
    await phone.setDeviceState({ network: 'online' });
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByText('Check your e-mail')).toBeVisible();
  });
}

test('the code step survives a restart', async ({
  page,
  phone,
  backend,
  worker,
}) => {
  await openCodeStep(page, worker.email);

  await phone.restartApp();

  await expect(page.getByText(worker.email)).toBeVisible();
  await getCodeField(page).fill(backend.inbox.findSignInCode(worker.email)!);
  await expectSignedIn(page);
});

test('the language can be changed before sign-in', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Language' }).selectOption('fr');

  await expect(page.getByText('Bienvenue sur Nitida')).toBeVisible();
});
