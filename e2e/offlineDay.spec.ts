import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  openPhotoScreen,
  openSyncStatus,
  takePhotos,
} from './support/photoSteps';
import { getButton, openTask } from './support/site';

const TASK_COUNT = 5;
const PHOTOS_PER_KIND = 6;
/** The app is killed in the middle of these jobs. */
const INTERRUPTED_TASK_INDEXES = [1, 3];
const SYNC_TIMEOUT_MS = 180_000;

const EXPECTED_REQUESTS = [
  'accept',
  'start',
  ...Array(PHOTOS_PER_KIND * 2).fill('photo'),
  'complete',
];

/** Collects, by task id, the transitions and uploads that the server answered with success. */
function recordConfirmedRequests(page: Page): Map<string, string[]> {
  const requestsByTask = new Map<string, string[]>();
  page.on('response', response => {
    const [, taskId, resource] =
      response.url().match(/\/tasks\/([^/]+)\/(transition|photos)$/) ?? [];
    if (taskId && response.ok()) {
      const name =
        resource === 'photos'
          ? 'photo'
          : response.request().postDataJSON().action;
      requestsByTask.set(taskId, [...(requestsByTask.get(taskId) ?? []), name]);
    }
  });
  return requestsByTask;
}

async function startJob(page: Page, taskId: string): Promise<void> {
  await openTask(page, taskId);
  await getButton(page, 'Accept').click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').waitFor();
  await getButton(page, 'Add photos').click();
  await takePhotos(page, 'before', PHOTOS_PER_KIND);
}

async function finishJob(page: Page): Promise<void> {
  await takePhotos(page, 'after', PHOTOS_PER_KIND);
  await getButton(page, 'Back').click();
  await getButton(page, 'Complete').click();
  await getButton(page, 'Confirm').click();
  await expect(
    page.getByText('Completed, 12 photos still to send'),
  ).toBeVisible();
  await getButton(page, 'Back to my tasks').click();
}

test('five jobs, sixty photos and two restarts without signal arrive once and in order', async ({
  page,
  phone,
  createTask,
  backOffice,
  backend,
}) => {
  test.setTimeout(900_000);
  const taskIds: string[] = [];
  for (let number = 1; number <= TASK_COUNT; number += 1) {
    taskIds.push(
      (await createTask({ property: { name: `Flat ${number}` } })).id,
    );
  }
  const requestsByTask = recordConfirmedRequests(page);
  await phone.signIn();
  await expect
    .poll(() => phone.readAppStorage())
    .toContain(`Flat ${TASK_COUNT}`);
  await phone.killApp();
  await phone.setDeviceState({ network: 'no_signal' });
  await phone.openApp();

  for (const [index, taskId] of taskIds.entries()) {
    await startJob(page, taskId);
    if (INTERRUPTED_TASK_INDEXES.includes(index)) {
      await expect(getButton(page, 'Take photo').first()).toBeEnabled();
      await phone.restartApp();
      await openPhotoScreen(page, taskId);
    }
    await finishJob(page);
  }
  await openSyncStatus(page);
  await expect(page.getByTestId(/^unsent-/)).toHaveCount(TASK_COUNT);
  expect(requestsByTask.size).toBe(0);
  const reconnectionTime = new Date();
  await phone.setDeviceState({ network: 'online' });

  await expect(
    page.getByRole('heading', { name: 'Everything is sent' }),
  ).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
  for (const taskId of taskIds) {
    const task = (await backOffice.findTask(taskId))!;
    const photos = await backOffice.runQuery<{
      kind: string;
      takenAt: Date;
      storagePath: string;
    }>('SELECT * FROM task_photos WHERE task_id = $1 ORDER BY taken_at', [
      taskId,
    ]);
    const times = [
      task.acceptedAt,
      task.startedAt,
      ...photos.map(photo => photo.takenAt),
      task.completedAt,
      reconnectionTime,
    ].map(Number);

    expect(task.status).toBe('completed');
    expect(requestsByTask.get(taskId)).toEqual(EXPECTED_REQUESTS);
    expect(times).toEqual([...times].sort((first, second) => first - second));
    expect(photos.map(photo => photo.kind)).toEqual(
      ['before', 'after'].flatMap(kind => Array(PHOTOS_PER_KIND).fill(kind)),
    );
    expect(
      photos.filter(
        photo =>
          !existsSync(path.join(backend.photoDirectory, photo.storagePath)),
      ),
    ).toEqual([]);
  }
});
