import type { TaskRow } from '../dev/backend/rows';
import { addMinutes } from '../dev/backend/time';
import { expect, test } from './support/fixtures';
import { getButton, openTask } from './support/site';

let task: TaskRow;

test.beforeEach(async ({ page, phone, createTask }) => {
  task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);
});

test('acceptance check 9: calendar without duplicates', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Add to calendar').click();
  await getButton(page, 'In calendar').click();

  await expect(page.getByText('Calendar event updated')).toBeVisible();
  expect((await phone.getDeviceState()).calendarEvents).toEqual([
    {
      id: expect.any(String),
      calendarId: 'personal',
      title: 'Cleaning – Alfama River Loft',
      start: task.windowStart.toISOString(),
      end: task.windowEnd.toISOString(),
      location: 'Rua dos Remédios 84, 3.º Esq., 1100-449 Lisboa, PT',
    },
  ]);
});

test('a refused permission shows a message and adds nothing', async ({
  page,
  phone,
}) => {
  await phone.setDeviceState({
    calendarPermission: 'undetermined',
    permissionAnswer: 'deny',
  });

  await getButton(page, 'Add to calendar').click();

  await expect(page.getByRole('alert')).toContainText('Allow calendar access');
  expect((await phone.getDeviceState()).calendarEvents).toEqual([]);
});

test.describe('an added task', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Add to calendar').click();
    await expect(getButton(page, 'In calendar')).toBeEnabled();
  });

  test('moves its event when it is rescheduled', async ({
    phone,
    backOffice,
  }) => {
    await backOffice.rescheduleTask(task.id, 90);

    const start = addMinutes(task.windowStart, 90).toISOString();
    await phone.expectDeviceField('calendarEvents').toMatchObject([{ start }]);
  });

  test('loses its event when it was cancelled while the app was closed', async ({
    phone,
    backOffice,
  }) => {
    await phone.killApp();
    await backOffice.cancelTask(task.id);

    await phone.openApp();

    await phone.expectDeviceField('calendarEvents').toEqual([]);
  });

  test('follows the calendar choice', async ({ page, phone }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();

    await page.getByRole('button', { name: /^Calendar/ }).click();
    await page.getByRole('radio', { name: /Work/ }).click();

    await phone
      .expectDeviceField('calendarEvents')
      .toMatchObject([{ calendarId: 'work' }]);
    await expect(page.getByRole('button', { name: /^Calendar/ })).toContainText(
      'Work',
    );
  });
});
