import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BackOffice } from '../dev/backend/backOffice';
import { runPython } from '../dev/backend/python';
import { expect, test } from './support/fixtures';
import {
  getPhotoSection,
  getThumbnails,
  openPhotoScreen,
  takePhotos,
} from './support/photoSteps';
import { getButton } from './support/site';

// 3000 x 2000 px whose left half is red. EXIF orientation 6 turns that half to the top.
const WRITE_ROTATED_JPEG = `
import sys
from PIL import Image
image = Image.new("RGB", (3000, 2000), "blue")
image.paste("red", (0, 0, 1500, 2000))
exif = Image.Exif()
exif[0x0112] = 6
image.save(sys.argv[1], exif=exif)
`;

const DESCRIBE_JPEG = `
import json, sys
from PIL import Image
image = Image.open(sys.argv[1])
red, _, blue = image.getpixel((image.width - 10, 10))
print(json.dumps({"size": image.size, "isTopRed": red > blue, "tagCount": len(image.getexif())}))
`;

function listPhotos(backOffice: BackOffice, taskId: string) {
  return backOffice.runQuery<{ storagePath: string }>(
    'SELECT * FROM task_photos WHERE task_id = $1',
    [taskId],
  );
}

test('a rotated JPEG from the gallery is stored upright and resized', async ({
  page,
  phone,
  createTask,
  backOffice,
  backend,
}, testInfo) => {
  const task = await createTask({ status: 'in_progress' });
  const filePath = testInfo.outputPath('rotated.jpg');
  await runPython(['-c', WRITE_ROTATED_JPEG, filePath]);
  await phone.signIn();
  await openPhotoScreen(page, task.id);

  await phone.pickFromGallery(
    getButton(getPhotoSection(page, 'before'), 'Gallery'),
    [filePath],
  );

  await expect(getButton(page, 'Before photo 1, Sent')).toBeVisible();
  const [{ storagePath }] = await listPhotos(backOffice, task.id);
  const description = await runPython([
    '-c',
    DESCRIBE_JPEG,
    path.join(backend.photoDirectory, storagePath),
  ]);
  expect(JSON.parse(description.toString())).toEqual({
    size: [1365, 2048],
    isTopRed: true,
    tagCount: 0,
  });
});

test('an unreadable file is reported, and the rest of the selection is added', async ({
  page,
  phone,
  createTask,
}, testInfo) => {
  const task = await createTask({ status: 'in_progress' });
  const filePaths = ['text.jpg', 'photo.jpg'].map(name =>
    testInfo.outputPath(name),
  );
  await writeFile(filePaths[0], 'not an image');
  await runPython(['-c', WRITE_ROTATED_JPEG, filePaths[1]]);
  await phone.signIn();
  await openPhotoScreen(page, task.id);

  await phone.pickFromGallery(
    getButton(getPhotoSection(page, 'after'), 'Gallery'),
    filePaths,
  );

  await expect(page.getByText("A photo couldn't be read")).toBeVisible();
  await expect(getThumbnails(page, 'after')).toHaveCount(1);
});

test('a photo deleted offline leaves the server after reconnecting', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openPhotoScreen(page, task.id);
  await takePhotos(page, 'before');
  await getButton(page, 'Before photo 1, Sent').click();
  await phone.setDeviceState({ network: 'airplane' });

  await getButton(page, 'Delete photo').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(
    getPhotoSection(page, 'before').getByText('0 of 30'),
  ).toBeVisible();
  await phone.setDeviceState({ network: 'online' });
  await expect.poll(() => listPhotos(backOffice, task.id)).toEqual([]);
});

test('the thirtieth photo disables capture for its kind', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before', 29);
  await phone.signIn();
  await openPhotoScreen(page, task.id);

  await takePhotos(page, 'before');

  await expect(page.getByText('The limit is 30 photos')).toBeVisible();
  await expect(
    getButton(getPhotoSection(page, 'before'), 'Gallery'),
  ).toBeDisabled();
  await expect.poll(() => listPhotos(backOffice, task.id)).toHaveLength(30);
});

test('the screen opens at the After section once there are before photos', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before', 20);
  await phone.signIn();

  await openPhotoScreen(page, task.id);

  await expect(
    getButton(getPhotoSection(page, 'after'), 'Take photo'),
  ).toBeInViewport();
});

test('the After buttons stay in view when a row of thumbnails is added', async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before', 20);
  await phone.signIn();
  await openPhotoScreen(page, task.id);

  await takePhotos(page, 'after');

  await expect(
    getButton(getPhotoSection(page, 'after'), 'Take photo'),
  ).toBeInViewport({ ratio: 1 });
});

test('a full disk is reported at once', async ({
  page,
  phone,
  createTask,
  allowedErrors,
}) => {
  allowedErrors.push(/disk is full/);
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openPhotoScreen(page, task.id);
  await phone.setDeviceState({ isDiskFull: true });

  await getButton(getPhotoSection(page, 'before'), 'Take photo').click();

  await expect(page.getByText('Your phone is full')).toBeVisible();
  await expect(getThumbnails(page, 'before')).toHaveCount(0);
});

test("another phone's photo loads when the connection returns", async ({
  page,
  phone,
  createTask,
  backOffice,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before');
  await phone.signIn();
  await page.getByTestId(`task-row-${task.id}`).waitFor();
  await phone.setDeviceState({ network: 'airplane' });
  await openPhotoScreen(page, task.id);
  const thumbnail = getThumbnails(page, 'before');
  await expect(thumbnail.getByLabel("Photo couldn't be loaded")).toBeVisible();

  await phone.setDeviceState({ network: 'online' });

  await expect
    .poll(() =>
      thumbnail
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('the photo screen reopens after the app was killed behind the camera', async ({
  page,
  phone,
  createTask,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openPhotoScreen(page, task.id);
  await phone.setDeviceState({ camera: 'kills_app' });
  const reload = page.waitForEvent('load');
  await getButton(getPhotoSection(page, 'after'), 'Take photo').click();
  await reload;

  await phone.openApp();

  await expect(page.getByRole('alert')).toContainText(
    "that photo wasn't saved",
  );
  await expect(getPhotoSection(page, 'after')).toBeVisible();
});
