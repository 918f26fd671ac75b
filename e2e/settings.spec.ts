import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton } from './support/site';

async function selectGerman(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await page
    .getByRole('combobox', { name: 'Language' })
    .selectOption({ label: 'Deutsch' });
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();
}

function confirmSignOut(page: Page): Promise<void> {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('acceptance check 10: choosing Deutsch translates the app without a restart', async ({
  page,
  phone,
  createTask,
}) => {
  await createTask();
  await phone.signIn();

  await selectGerman(page);

  await expect(page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
  await getButton(page, 'Zurück').click();
  await expect(page.getByRole('heading', { name: 'Heute' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Demnächst' })).toBeVisible();
  await expect(page.getByText('Zugewiesen')).toBeVisible();
  await expect(page.getByText('Annehmen', { exact: true })).toBeVisible();
  await expect(
    page.getByText(/^(Today|Upcoming|Done|Assigned|Accept)$/),
  ).toHaveCount(0);
});

test('the chosen language reaches the server and survives a restart', async ({
  page,
  phone,
  backOffice,
  worker,
}) => {
  await phone.signIn();

  await selectGerman(page);

  await expect
    .poll(() =>
      backOffice.runQuery('SELECT locale FROM workers WHERE id = $1', [
        worker.id,
      ]),
    )
    .toEqual([{ locale: 'de' }]);
  await phone.restartApp();
  await expect(page.getByRole('tab', { name: 'Heute' })).toBeVisible();
});

test("the language defaults to the phone's, whatever its region", async ({
  page,
  phone,
}) => {
  await phone.setDeviceState({ languageTags: ['uk-UA', 'pt-BR'] });

  await phone.openApp();

  await expect(page.getByText('Boas-vindas à Nitida')).toBeVisible();
});

test('sign-out removes the token and the saved tasks', async ({
  page,
  phone,
  createTask,
}) => {
  await createTask({ property: { name: 'Casa da Ribeira' } });
  await phone.signIn();
  await expect.poll(() => phone.readAppStorage()).toContain('Casa da Ribeira');
  await getButton(page, 'Settings').click();

  await getButton(page, 'Sign out').click();
  await confirmSignOut(page);

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEmpty();
  await phone.expectDeviceField('credentials').toBeNull();
  await expect
    .poll(() => phone.readAppStorage())
    .not.toContain('Casa da Ribeira');
});

test('sign-out warns about unsent work, which is sent when the worker returns', async ({
  page,
  phone,
  backOffice,
  worker,
  createTask,
}) => {
  const task = await createTask();
  await phone.signIn();
  const acceptButton = page.getByRole('button', { name: /^Accept\b/ });
  await acceptButton.waitFor();
  await phone.setDeviceState({ network: 'airplane' });
  await acceptButton.click();
  await getButton(page, 'Settings').click();

  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText(
    "1 item hasn't been sent yet",
  );
  await confirmSignOut(page);
  await page.getByText('Welcome to Nitida').waitFor();
  await phone.setDeviceState({ network: 'online' });
  // A changed address is not subject to the 30 s delay between two codes.
  const email = `returning.${worker.email}`;
  await backOffice.updateRow('workers', worker.id, { email });
  await phone.signIn(email);
  await expect
    .poll(async () => (await backOffice.findTask(task.id))?.status)
    .toBe('accepted');
});
