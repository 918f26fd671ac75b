import { openTask } from '../support/site';
import { test } from './support/fixtures';

const REPORT_URL = /tasks\/[^/]+\/reports/;

test('report form', async ({ app, page, phone, createTask, recordState }) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('tasks:detail.reportProblem');
  await app.pressButton('reports:send');
  await recordState('report-invalid', app.getText('reports:chooseCategory'));

  await page.getByRole('radio').nth(1).click();
  await page.getByRole('textbox').fill("The shower door doesn't close.");
  await app.pressButton('photos:source.camera');
  await page.getByRole('switch').click();
  await app.waitForThumbnails(1);
  await recordState('report-filled', page.getByRole('textbox'), {
    isLong: true,
  });

  await app.pressButton('reports:discardDraft');
  await recordState('report-discard', app.getText('sync:discardReportTitle'));

  await app.pressButton('cancel');
  const releaseRequests = await app.holdRequests(REPORT_URL);
  await app.pressButton('reports:send');
  await recordState(
    'report-sending',
    app.getText('reports:delivery.sending.title'),
  );

  await phone.setDeviceState({ network: 'airplane' });
  releaseRequests();
  await recordState(
    'report-offline',
    app.getText('reports:delivery.offline.title'),
  );

  await phone.setDeviceState({ network: 'online' });
  await recordState('report-sent', app.getText('reports:delivery.sent.title'));

  await app.pressButton('done');
  await recordState('detail-report', app.getText('reports:urgentChip'));
});

test('report failures', async ({
  app,
  page,
  phone,
  backOffice,
  createTask,
  recordState,
}) => {
  const task = await createTask({ status: 'in_progress' });
  await phone.signIn();
  await openTask(page, task.id);
  await app.pressButton('tasks:detail.reportProblem');
  await page.getByRole('radio').first().click();
  await backOffice.cancelTask(task.id);
  await app.dismissToast();
  await recordState('report-task-removed', app.getText('reports:taskRemoved'));

  await app.refuseRequest(REPORT_URL, 404, 'task_not_found');
  await app.pressButton('reports:send');
  await app.dismissToast();
  await recordState(
    'report-failed',
    app.getText('reports:delivery.failed.title'),
  );

  await app.pressButton('sync:details');
  await recordState(
    'sync-report-failed',
    app.getText('sync:reason.task_not_found'),
  );
});
