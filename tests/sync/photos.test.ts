import { getPhotoFileName } from '../../src/sync/photos/photoFileNames';
import { prunePhotoFiles } from '../../src/sync/photos/photoPruning';
import { setUpBackend } from './support/fixture';
import { waitUntil } from './support/SimulatedPhone';

const createFixture = setUpBackend();

afterEach(() => jest.restoreAllMocks());

/** A task completed offline whose only after photo has lost its file. */
async function createTaskWithMissingFile() {
  const fixture = await createFixture();
  const { phone, task, worker } = fixture;
  await phone.goOffline();
  const [, afterPhotoId] = await phone.completeTask(task.id);
  phone.disk.files.delete(getPhotoFileName(worker.id, afterPhotoId));
  await phone.goOnline();
  return { ...fixture, afterPhotoId };
}

it('marks a photo as failed when its file is missing', async () => {
  const { phone, task } = await createTaskWithMissingFile();

  expect(phone.findTask(task.id).photos[1]).toMatchObject({
    uploadState: 'failed',
    blockReason: 'file_missing',
  });
});

it('completes the task once a failed photo is replaced', async () => {
  const { phone, task } = await createTaskWithMissingFile();

  await phone.addPhoto(task.id, 'after');
  await phone.synchronize();

  expect(phone.findTask(task.id).confirmedStatus).toBe('completed');
});

it('reopens the task with a notice when its only after photo is deleted', async () => {
  const { phone, task, afterPhotoId } = await createTaskWithMissingFile();

  await phone.session.commands.deletePhoto(task.id, afterPhotoId);
  await phone.synchronize();

  expect(phone.findTask(task.id).status).toBe('in_progress');
  expect(phone.notices).toMatchObject([{ reason: 'photos_missing' }]);
});

it('uploads a photo that the server refused, after a retry', async () => {
  const { phone, task, worker } = await createFixture({ status: 'accepted' });
  await phone.goOffline();
  const photoId = await phone.addPhoto(task.id, 'before');
  await phone.synchronize();
  const fileName = getPhotoFileName(worker.id, photoId);
  const image = phone.disk.files.get(fileName);
  phone.disk.files.set(fileName, Buffer.from('not an image'));
  await phone.goOnline();
  expect(phone.actions).toMatchObject([{ failure: 'photo_invalid' }]);
  phone.disk.files.set(fileName, image);

  await phone.session.commands.retryAction(photoId);
  await phone.synchronize();

  expect(phone.findTask(task.id).photos).toMatchObject([
    { uploadState: 'uploaded' },
  ]);
});

it('deletes a photo on the server when the response to its upload was lost', async () => {
  const { phone, task, backOffice } = await createFixture({
    status: 'accepted',
  });
  phone.network.setFaults(() => 'drop_response');
  const photoId = await phone.addPhoto(task.id, 'before');
  await phone.synchronize();

  await phone.session.commands.deletePhoto(task.id, photoId);
  await phone.goOnline();

  expect(
    await backOffice.runQuery('SELECT id FROM task_photos WHERE task_id = $1', [
      task.id,
    ]),
  ).toEqual([]);
});

it('does not upload a photo again when the list shows that it arrived', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  phone.network.failOnce(/photos/, 'hold_response');
  await phone.addPhoto(task.id, 'before');
  await waitUntil(phone.network.hasHeldResponse);
  await phone.session.refresher.refresh();

  await phone.restart();
  await phone.synchronize();

  expect(phone.actions).toEqual([]);
  expect(
    phone.network.servedRequests.filter(request => request.endsWith('/photos')),
  ).toHaveLength(1);
});

it('does not delete a waiting photo after an offline Complete', async () => {
  const { phone, task } = await createFixture();
  await phone.goOffline();
  const [photoId] = await phone.completeTask(task.id);

  await phone.session.commands.deletePhoto(task.id, photoId);

  expect(phone.findTask(task.id).photos).toHaveLength(2);
});

it('counts unsent photos toward the limit of 30', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  await phone.goOffline();

  for (let index = 0; index < 31; index += 1) {
    await phone.addPhoto(task.id, 'before');
  }

  expect(phone.findTask(task.id).photos).toHaveLength(30);
});

it('downloads a photo that another phone took', async () => {
  const { phone, task, worker, startPhone } = await createFixture({
    status: 'accepted',
  });
  const photoId = await phone.addPhoto(task.id, 'before');
  await phone.synchronize();
  const otherPhone = await startPhone(worker.email);

  await otherPhone.session.photoLoader
    .getPhotoQuery(photoId, 'thumbnail')
    .queryFn();

  expect(
    [...otherPhone.disk.files.values()].map(file => file.toString('hex', 0, 2)),
  ).toEqual(['ffd8']);
});

describe('pruning, two days later', () => {
  function pruneTwoDaysLater(phone) {
    const time = Date.now() + 48 * 3_600_000;
    jest.spyOn(phone.session.clock, 'getTime').mockReturnValue(time);
    return prunePhotoFiles(phone.session, { keepsRecentPhotos: true });
  }

  it('deletes the confirmed photos of a completed task', async () => {
    const { phone, task } = await createFixture();
    await phone.completeTask(task.id);
    await phone.synchronize();

    await pruneTwoDaysLater(phone);

    expect(phone.disk.files.size).toBe(0);
  });

  it('keeps unsent photos', async () => {
    const { phone, task } = await createFixture();
    await phone.goOffline();
    await phone.completeTask(task.id);

    await pruneTwoDaysLater(phone);

    expect(phone.disk.files.size).toBe(2);
  });

  it('keeps the photos of a queue that could not be read', async () => {
    const { phone, task, worker } = await createFixture();
    await phone.goOffline();
    await phone.completeTask(task.id);
    const queueKey = `nitida/${worker.id}/queue`;
    phone.disk.items.set(queueKey, phone.disk.items.get(queueKey).slice(0, -1));
    await phone.restart();

    await pruneTwoDaysLater(phone);

    expect(phone.disk.files.size).toBe(2);
  });
});
