import { isDeepStrictEqual } from 'node:util';
import { getBlockReason } from '../../../src/sync/queue/actionOrder';
import { getPhotoFileName } from '../../../src/sync/photos/photoFileNames';
import { readAuditLog, readLastTick } from '../support/auditLog';
import type { LogEntry, Scenario } from './scenario';

type AuditRows = Awaited<ReturnType<typeof readAuditLog>>;

async function hasRow({ backend }: Scenario, table: string, id: string) {
  return (
    (
      await backend.backOffice.runQuery(`SELECT FROM ${table} WHERE id = $1`, [
        id,
      ])
    ).length === 1
  );
}

/** `laterEntries` are the entries of the same task that follow `entry`. */
async function isEntryResolved(
  scenario: Scenario,
  entry: LogEntry,
  laterEntries: LogEntry[],
  audit: AuditRows,
) {
  const { phone, worker, editedTaskIds } = scenario;
  const wasRefused = laterEntries.some(({ type }) => type === 'notice');
  const isSupersededBy = (type: string) =>
    laterEntries.some(later => later.type === type && later.id === entry.id);
  const insertCount = audit.filter(row => row.recordId === entry.id).length;

  switch (entry.type) {
    case 'notice':
      return editedTaskIds.has(entry.taskId);
    case 'transition':
      return wasRefused || audit.some(row => row.event === entry.status);
    case 'photo': {
      const isRetained =
        editedTaskIds.has(entry.taskId) &&
        phone.actions.some(({ id }) => id === entry.id) &&
        phone.disk.files.has(getPhotoFileName(worker.id, entry.id));
      return (
        insertCount === 1 ||
        (insertCount === 0 && (isRetained || isSupersededBy('deletion')))
      );
    }
    case 'deletion':
      return wasRefused || !(await hasRow(scenario, 'task_photos', entry.id));
    case 'report':
      return insertCount === 1;
    case 'report_photo':
      return hasRow(scenario, 'report_photos', entry.id);
    case 'tick': {
      // A reassignment clears the ticks that had arrived.
      const wasReset = audit.some(row => row.event === 'assigned');
      return (
        wasRefused ||
        wasReset ||
        isSupersededBy('tick') ||
        (await readLastTick(scenario.backend, entry.taskId, entry.id)) ===
          entry.checked
      );
    }
  }
}

async function findTaskViolations(scenario: Scenario, taskId: string) {
  const entries = scenario.log.filter(entry => entry.taskId === taskId);
  const audit = await readAuditLog(scenario.backend, taskId);
  const violations: string[] = [];

  for (const [index, entry] of entries.entries()) {
    if (
      !(await isEntryResolved(scenario, entry, entries.slice(index + 1), audit))
    ) {
      violations.push(
        `unresolved entry=${JSON.stringify(entry)} audit=${audit.map(row => row.event)}`,
      );
    }
  }
  for (const { event, recordId } of audit) {
    if (recordId !== null && !entries.some(({ id }) => id === recordId)) {
      violations.push(`the worker did not create ${event} id=${recordId}`);
    }
  }
  const intendedStatuses = entries
    .filter(entry => entry.type === 'transition')
    .map(entry => entry.status);
  const reachedStatuses = audit
    .filter(row => row.recordId === null)
    .map(row => row.event);
  if (
    !scenario.editedTaskIds.has(taskId) &&
    !isDeepStrictEqual(intendedStatuses, reachedStatuses)
  ) {
    violations.push(
      `task=${taskId} reached statuses=${reachedStatuses}, expected=${intendedStatuses}`,
    );
  }
  return violations;
}

async function findSyncViolations({ phone }: Scenario) {
  const { api, cache } = phone.session;
  const violations: string[] = [];

  const { tasks } = await api.getTaskList(null);
  if (
    JSON.stringify([...cache.getState().tasksById.values()]) !==
    JSON.stringify(tasks)
  ) {
    violations.push("the phone's list differs from the server's");
  }
  for (const action of phone.actions) {
    const taskActions = phone.actions.filter(
      ({ taskId }) => taskId === action.taskId,
    );
    if (
      getBlockReason(action, cache.findTask(action.taskId), taskActions) ===
      null
    ) {
      violations.push(
        `neither sent nor shown as refused: action=${JSON.stringify(action)}`,
      );
    }
  }
  const crashReports = phone.device
    .getState()
    .crashReports.filter(({ message }) => !message.includes('disk is full'));
  return [
    ...violations,
    ...crashReports.map(report => `crash report=${JSON.stringify(report)}`),
  ];
}

/** Call it once the network is healthy and the phone has synchronized. */
export async function findViolations(scenario: Scenario) {
  const violations = [
    ...scenario.regressions,
    ...(await findSyncViolations(scenario)),
  ];
  for (const taskId of scenario.taskIds) {
    violations.push(...(await findTaskViolations(scenario, taskId)));
  }
  return violations;
}
