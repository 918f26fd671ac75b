import type { Page } from '@playwright/test';
import type { BackOffice } from '../dev/backend/backOffice';
import { expect, test } from './support/fixtures';
import { getButton, openTask } from './support/site';

const DESCRIPTION = "The shower door doesn't close.";

async function fillReport(page: Page, photoCount: number): Promise<void> {
  await getButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'Needs repair' }).click();
  await page.getByRole('textbox', { name: 'Describe it' }).fill(DESCRIPTION);
  for (let number = 1; number <= photoCount; number += 1) {
    await getButton(page, 'Take photo').click();
    await getButton(page, `Problem photo ${number}`).waitFor();
  }
}

function listReports(backOffice: BackOffice, workerId: string) {
  return backOffice.runQuery(
    `SELECT category, description, urgent,
            (SELECT count(*)::int FROM report_photos WHERE report_id = report.id) AS photo_count
     FROM problem_reports report WHERE worker_id = $1`,
    [workerId],
  );
}

test('a report with photos made offline survives a restart and arrives once', async ({
  page,
  phone,
  createTask,
  backOffice,
  worker,
}) => {
  const task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);
  await phone.setDeviceState({ network: 'airplane' });
  await fillReport(page, 2);
  await page.getByRole('switch').click();
  await getButton(page, 'Send to coordinator').click();
  await expect(page.getByText('Saved, not sent yet')).toBeVisible();
  await phone.restartApp();
  await openTask(page, task.id);
  await expect(getButton(page, 'Problem photo 2, Waiting')).toBeVisible();

  await phone.setDeviceState({ network: 'online' });

  await expect(getButton(page, /^Problem photo \d, Sent$/)).toHaveCount(2);
  expect(await listReports(backOffice, worker.id)).toEqual([
    {
      category: 'needs_repair',
      description: DESCRIPTION,
      urgent: true,
      photoCount: 2,
    },
  ]);
});

test('a report is sent after its task was cancelled while the form is open', async ({
  page,
  phone,
  createTask,
  backOffice,
  worker,
}) => {
  const task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);
  await fillReport(page, 1);
  await backOffice.cancelTask(task.id);
  await expect(page.getByText('You can still send the report')).toBeVisible();

  await getButton(page, 'Send to coordinator').click();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await listReports(backOffice, worker.id)).toMatchObject([
    { description: DESCRIPTION, photoCount: 1 },
  ]);
});
