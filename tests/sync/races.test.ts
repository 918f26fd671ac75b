import { prunePhotoFiles } from '../../src/sync/photos/photoPruning';
import { addTaskPhotos } from '../../src/sync/photos/taskPhotos';
import { setUpBackend } from './support/fixture';
import { waitUntil } from './support/SimulatedPhone';

const createFixture = setUpBackend();

function recordValues(phone, taskId, field) {
  const sequence = [phone.findTask(taskId)[field]];
  phone.session.tasks.subscribe(() => {
    const value = phone.findTask(taskId)[field];
    if (value !== sequence.at(-1)) {
      sequence.push(value);
    }
  });
  return sequence;
}

it('keeps a confirmed Accept when an older list arrives after it', async () => {
  const { phone, task, backOffice } = await createFixture();
  await backOffice.updateRow('tasks', task.id, { notes: 'New notes' });
  phone.network.failOnce(/GET \/tasks$/, 'hold_response');
  void phone.session.refresher.refresh();
  await waitUntil(phone.network.hasHeldResponse);
  const statuses = recordValues(phone, task.id, 'status');
  await phone.transitionTask(task.id, 'accept');
  await waitUntil(() => phone.actions.length === 0);

  phone.network.releaseResponses();
  await phone.synchronize();

  expect(statuses).toEqual(['assigned', 'accepted']);
});

it("keeps the back office's edit when an older confirmation arrives after it", async () => {
  const { phone, task, backOffice } = await createFixture({
    notes: 'Old notes',
  });
  const notes = recordValues(phone, task.id, 'notes');
  phone.network.failOnce(/transition/, 'hold_response');
  await phone.transitionTask(task.id, 'accept');
  await waitUntil(phone.network.hasHeldResponse);
  await backOffice.updateRow('tasks', task.id, { notes: 'New notes' });
  await phone.session.refresher.refresh();

  phone.network.releaseResponses();
  await phone.synchronize();

  expect(notes).toEqual(['Old notes', 'New notes']);
});

describe('a task that was reassigned away and back while Complete was queued', () => {
  /** The list arrives before the queue is sent, and the worker accepts again. */
  async function acceptReturnedTask() {
    const fixture = await createFixture({ status: 'in_progress' });
    const { phone, task, worker, colleague, backOffice } = fixture;
    await phone.goOffline();
    await phone.completeTask(task.id);
    await backOffice.reassignTask(task.id, colleague.id);
    await backOffice.reassignTask(task.id, worker.id);
    phone.network.setFaults(request =>
      request === 'GET /tasks' ? null : 'drop_request',
    );
    await phone.synchronize();
    await phone.transitionTask(task.id, 'accept');
    await phone.goOnline();
    return fixture;
  }

  it('sends the new Accept, then the photos', async () => {
    const { readEvents } = await acceptReturnedTask();

    expect(await readEvents()).toEqual([
      'assigned',
      'accepted',
      'photo',
      'photo',
    ]);
  });

  it('gives one notice for the earlier Complete', async () => {
    const { phone } = await acceptReturnedTask();

    expect(phone.notices).toMatchObject([{ reason: 'invalid_transition' }]);
  });
});

it('keeps a photo that is being imported while files are pruned', async () => {
  const { phone, task } = await createFixture({ status: 'accepted' });
  await phone.goOffline();
  const { photoFiles } = phone.session.services;
  const { importPhoto } = photoFiles;
  photoFiles.importPhoto = async (uri, fileName) => {
    const result = await importPhoto(uri, fileName);
    await prunePhotoFiles(phone.session, { keepsRecentPhotos: true });
    return result;
  };

  await addTaskPhotos(
    phone.session,
    phone.findTask(task.id),
    'before',
    'camera',
  );

  expect(phone.disk.files.size).toBe(1);
});
