import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from './support/fixtures';
import { takePhotos } from './support/photoSteps';
import { getButton, openTask } from './support/site';

const JPEG_SIGNATURE = 'ffd8ff';

test('a worker does a whole job, from sign-in to completed', async ({
  page,
  phone,
  createTask,
  backend,
  backOffice,
}) => {
  await phone.signIn();
  await expect(
    page.getByText('No tasks yet – new ones arrive by notification'),
  ).toBeVisible();

  const task =
    await test.step('a task inserted with SQL appears in the open app', async () => {
      const insertedTask = await createTask();
      await expect(
        page.getByTestId(`task-row-${insertedTask.id}`),
      ).toContainText('Assigned');
      return insertedTask;
    });

  await test.step('accept and start', async () => {
    await getButton(page, 'Accept Alfama River Loft').click();
    await openTask(page, task.id);
    await getButton(page, 'Start').click();
  });

  await test.step('take a before and an after photo', async () => {
    await getButton(page, 'Take before photos').click();
    await takePhotos(page, 'before');
    await takePhotos(page, 'after');
    await getButton(page, 'Back').click();
  });

  await test.step('complete', async () => {
    await getButton(page, 'Complete').click();
    await getButton(page, 'Confirm').click();
    await expect(
      page.getByText('Completed, and everything is sent'),
    ).toBeVisible();
    await getButton(page, 'Back to my tasks').click();
    await expect(page.getByText('All done for today')).toBeVisible();
  });

  await test.step('the rows and the JPEG files are on the server', async () => {
    expect(await backOffice.findTask(task.id)).toMatchObject({
      status: 'completed',
      acceptedAt: expect.any(Date),
      startedAt: expect.any(Date),
      completedAt: expect.any(Date),
    });
    const photos = await backOffice.runQuery<{
      kind: string;
      storagePath: string;
    }>(
      'SELECT kind, storage_path FROM task_photos WHERE task_id = $1 ORDER BY taken_at',
      [task.id],
    );
    expect(photos.map(photo => photo.kind)).toEqual(['before', 'after']);
    for (const { storagePath } of photos) {
      const content = await readFile(
        path.join(backend.photoDirectory, storagePath),
      );
      expect(content.subarray(0, 3).toString('hex')).toBe(JPEG_SIGNATURE);
    }
  });
});
