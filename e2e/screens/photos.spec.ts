import { getPhotoSection } from '../support/photoSteps';
import { openTask } from '../support/site';
import { test } from './support/fixtures';

const UPLOAD_URL = /tasks\/[^/]+\/photos/;

test('photo capture', async ({ app, page, phone, createTask, recordState }) => {
  const task = await createTask({ status: 'in_progress' });
  const section = getPhotoSection(page, 'before');
  const getThumbnail = (number: number) =>
    app.getButton('photos:photoLabel.before', { number });
  async function takePhoto() {
    const name = app.translate('photos:source.camera');
    await section.getByRole('button', { name }).click();
  }
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('photos:addPhotos');
  await recordState('photos-empty', app.getText('photos:hint.before'));

  await phone.setDeviceState({ cameraPermission: 'blocked' });
  await takePhoto();
  await recordState(
    'photos-camera-denied',
    app.getText('photos:captureFailure.permission_denied.camera'),
  );

  await phone.setDeviceState({ cameraPermission: 'granted' });
  const uploaded = page.waitForResponse(UPLOAD_URL);
  await takePhoto();
  await uploaded;
  await app.refuseRequest(UPLOAD_URL, 422, 'photo_invalid');
  await takePhoto();
  await recordState('photos-failed-toast', page.getByRole('alert'));

  await app.dismissToast();
  await phone.setDeviceState({ isUploadStalled: true });
  await takePhoto();
  await takePhoto();
  await app.waitForThumbnails(4);
  await recordState(
    'photos-uploading',
    section.getByRole('progressbar').first(),
    {
      isLong: true,
    },
  );

  await phone.setDeviceState({
    network: 'airplane',
    camera: 'corrupt',
    isUploadStalled: false,
  });
  await takePhoto();
  await app.getText('photos:captureFailure.unreadable_image').waitFor();
  await recordState('photos-offline', app.getText('photos:offline'), {
    isLong: true,
  });

  await getThumbnail(1).click();
  const name = app.translate('photos:photoLabel.before', { number: 1 });
  await recordState('viewer', page.getByLabel(name, { exact: true }));

  await app.pressButton('photos:next');
  await recordState('viewer-failed', app.getText('sync:reason.photo_invalid'));

  await app.pressButton('photos:deletePhoto');
  await recordState('viewer-delete', app.getText('photos:deleteMessage'));
});

test('30 photos', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await backOffice.addTaskPhotos(task, 'before', 30);
  await backOffice.addTaskPhotos(task, 'after', 2);
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('photos:addPhotos');
  await app.waitForThumbnails(32);
  await recordState(
    'photos-limit',
    app.getText('photos:limitReached', { limit: 30 }),
    { isLong: true },
  );

  await backOffice.updateRow('tasks', task.id, { status: 'completed' });
  await recordState('photos-read-only', app.getText('photos:readOnly'));

  const releaseRequests = await app.holdRequests(/api\/photos\//);
  await app.pressButton('photos:photoLabel.before', { number: 12 });
  await recordState('viewer-loading', app.getLoadingIndicator());

  await phone.setDeviceState({ network: 'airplane' });
  releaseRequests();
  await recordState('viewer-offline', app.getText('photos:notLoadedMessage'));
});
