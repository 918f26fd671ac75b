import { setUpBackend, COMPLETED_TASK_EVENTS } from './support/fixture';

const createFixture = setUpBackend();

async function completeTaskOffline() {
  const fixture = await createFixture();
  await fixture.phone.goOffline();
  const photoIds = await fixture.phone.completeTask(fixture.task.id);
  return { ...fixture, photoIds };
}

const EDITS = {
  cancelled: ({ backOffice, task }) => backOffice.cancelTask(task.id),
  reassigned: ({ backOffice, task, colleague }) =>
    backOffice.reassignTask(task.id, colleague.id),
  start_too_early: ({ backOffice, task }) =>
    backOffice.rescheduleTask(task.id, 24 * 60),
};

describe.each(Object.keys(EDITS))(
  'a task done offline that is refused as %s',
  reason => {
    async function createRefusedTask() {
      const fixture = await completeTaskOffline();
      await EDITS[reason](fixture);
      await fixture.phone.goOnline();
      return fixture;
    }

    it('gives one notice', async () => {
      const { phone, task } = await createRefusedTask();

      expect(phone.notices).toMatchObject([{ taskId: task.id, reason }]);
    });

    it('keeps its photos on the phone or on the server', async () => {
      const { phone, task, photoIds } = await createRefusedTask();

      const retained = [
        ...phone.actions,
        ...(phone.findTask(task.id)?.photos ?? []),
      ];

      expect(retained.map(({ id }) => id)).toEqual(photoIds);
    });
  },
);

it("shows the server's status after a refused Start", async () => {
  const fixture = await completeTaskOffline();
  await EDITS.start_too_early(fixture);

  await fixture.phone.goOnline();

  expect(fixture.phone.findTask(fixture.task.id).status).toBe('accepted');
});

it('keeps a notice across a restart until it is acknowledged', async () => {
  const fixture = await completeTaskOffline();
  await EDITS.cancelled(fixture);
  await fixture.phone.goOnline();

  await fixture.phone.restart();

  expect(fixture.phone.notices).toHaveLength(1);
});

it('uploads the retained photos when the task returns and is accepted again', async () => {
  const fixture = await completeTaskOffline();
  const { phone, task, worker, backOffice, readEvents } = fixture;
  await EDITS.reassigned(fixture);
  await phone.goOnline();
  await backOffice.reassignTask(task.id, worker.id);
  await phone.synchronize();

  await phone.transitionTask(task.id, 'accept');
  await phone.synchronize();

  expect(await readEvents()).toEqual(['accepted', 'photo', 'photo']);
});

it('gives no notice when another phone already accepted the task', async () => {
  const { phone, task, worker, startPhone } = await createFixture();
  await phone.goOffline();
  await phone.transitionTask(task.id, 'accept');
  const otherPhone = await startPhone(worker.email);
  await otherPhone.transitionTask(task.id, 'accept');
  await otherPhone.synchronize();

  await phone.goOnline();

  expect(phone.session.queue.getState()).toEqual({ actions: [], notices: [] });
});

it('does not call a task reassigned when it was completed over 7 days ago', async () => {
  const { phone, task, backOffice } = await createFixture({
    status: 'in_progress',
  });
  const time = new Date(Date.now() - 8 * 24 * 3_600_000);
  await backOffice.updateRow('tasks', task.id, {
    status: 'completed',
    assignedAt: time,
    acceptedAt: time,
    startedAt: time,
    completedAt: time,
  });

  await phone.synchronize();

  expect(phone.notices).toEqual([]);
});

it('delivers a report with its photo after the task was cancelled', async () => {
  const { phone, task, backOffice } = await createFixture({
    status: 'accepted',
  });
  await phone.goOffline();
  await phone.session.drafts.addPhotos(task.id, 'camera');
  await phone.session.drafts.submitReport(task.id, 'Loft', {
    category: 'damage',
    description: ' Broken lamp ',
    urgent: true,
  });
  await backOffice.cancelTask(task.id);

  await phone.goOnline();

  const rows = await backOffice.runQuery(
    'SELECT description FROM problem_reports report JOIN report_photos ON report_id = report.id WHERE task_id = $1',
    [task.id],
  );
  expect(rows).toEqual([{ description: 'Broken lamp' }]);
});

it('completes a task although a required item was added after the offline Start', async () => {
  const { phone, task, backOffice, readEvents } = await createFixture();
  await phone.goOffline();
  await backOffice.insertRow('checklist_items', {
    propertyId: task.propertyId,
    section: 'Hall',
    text: 'Mop',
    required: true,
  });
  await phone.completeTask(task.id);

  await phone.goOnline();

  expect(await readEvents()).toEqual(COMPLETED_TASK_EVENTS);
});
