import AxeBuilder from '@axe-core/playwright';
import type { FrameLocator, Page } from '@playwright/test';
import { reseedDatabase } from '../dev/seed/seed';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ backend, page }) => {
  await reseedDatabase(backend.backOffice);
  backend.inbox.clearMessages();
  await page.goto('/');
});

function getApp(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Nitida"]');
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function signInWithGuide(page: Page) {
  const app = getApp(page);
  const guide = page.getByRole('region', { name: 'Get started' });
  const email = await guide.getByRole('button', { name: /@/ }).innerText();
  await app.getByRole('textbox').fill(email.split('\n')[0]!);
  await app.getByRole('button', { name: 'Send code' }).click();
  const code = await guide.getByRole('button', { name: /\d{6}/ }).innerText();
  await app.locator('[autocomplete="one-time-code"]').fill(code.slice(0, 6));
  await expect(guide).toContainText('Signed in as Inês Carvalho');
  await expect(app.getByText('Graça Terrace Studio')).toBeVisible();
}

test('the guide leads a newcomer to a day with tasks in every state', async ({
  page,
}) => {
  await signInWithGuide(page);

  for (const status of ['In progress', 'Accepted', 'Assigned']) {
    await expect(getApp(page).getByText(status).first()).toBeVisible();
  }
});

test('the access code appears after the location prompt is allowed', async ({
  page,
}) => {
  const app = getApp(page);
  await page.getByLabel('Join prompt').selectOption('Allow');
  await signInWithGuide(page);

  await app.getByText('Graça Terrace Studio').click();
  await app.getByRole('button', { name: 'Open access' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(page.getByRole('region', { name: 'Wi-Fi' })).toContainText(
    'GracaTerrace',
  );
  await expect(app.getByText('7305')).toBeVisible();
});

test('a task assigned in the panel arrives as a notification that opens it', async ({
  page,
}) => {
  await openTab(page, 'Phone');
  await page
    .getByLabel('Notifications', { exact: true })
    .selectOption('Granted');
  await signInWithGuide(page);
  await page.getByRole('radio', { name: 'Background' }).check();

  await openTab(page, 'Back office');
  await page.getByLabel('Property').selectOption('Patio de Triana');
  await page.getByRole('button', { name: 'Assign task' }).click();
  await page
    .getByRole('region', { name: 'Phone notifications' })
    .getByRole('button', { name: /Patio de Triana/ })
    .click();

  await expect(getApp(page).getByText('Calle Pureza 62')).toBeVisible();
});

test('the app restarts into its saved tasks in airplane mode', async ({
  page,
}) => {
  await signInWithGuide(page);

  await page.getByRole('radio', { name: 'Airplane mode' }).check();
  await openTab(page, 'Phone');
  await page.getByRole('button', { name: 'Force quit' }).click();
  await page.getByRole('button', { name: 'Open Nitida' }).click();

  const app = getApp(page);
  await expect(app.getByText('Offline – showing saved tasks')).toBeVisible();
  await expect(app.getByText('Graça Terrace Studio')).toBeVisible();
});

test('re-seeding returns the phone to the sign-in screen', async ({ page }) => {
  await signInWithGuide(page);

  await openTab(page, 'Back office');
  page.once('dialog', dialog => dialog.accept());
  await page
    .getByRole('button', { name: 'Erase everything and re-seed' })
    .click();

  await expect(
    getApp(page).getByRole('button', { name: 'Send code' }),
  ).toBeVisible();
  await signInWithGuide(page);
});

test('in a narrow window the app fills the screen and the panel is one tap away', async ({
  page,
}) => {
  const viewport = { width: 360, height: 720 };
  await page.setViewportSize(viewport);
  const panel = page.getByRole('complementary', { name: 'Control panel' });
  await expect(panel).toBeHidden();
  expect(await page.locator('iframe').boundingBox()).toMatchObject(viewport);

  await page.getByRole('button', { name: 'Controls' }).click();

  await expect(panel).toContainText('ines@example.com');
});

test('no tab of the panel has an accessibility violation', async ({ page }) => {
  for (const name of ['On site', 'Phone', 'Back office', 'Inbox']) {
    await openTab(page, name);

    const { violations } = await new AxeBuilder({ page })
      .include('.panel')
      .analyze();

    expect(violations).toEqual([]);
  }
});
