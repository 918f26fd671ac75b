import { hasReachedStatus } from '../../../src/domain/transitions';
import type { Scenario } from './scenario';

/** Logs and acknowledges each notice, as the app's toast does. */
function observeNotices({ phone, log }: Scenario) {
  const { queue } = phone.session;
  function logNotices() {
    for (const { id, taskId, reason } of queue.getState().notices) {
      if (!log.some(entry => entry.type === 'notice' && entry.id === id)) {
        log.push({ type: 'notice', id, taskId, reason });
        // A full disk rejects the acknowledgement, which the app tolerates too.
        queue.acknowledgeNotice(id).catch(() => {});
      }
    }
  }
  logNotices();
  queue.subscribe(logNotices);
}

/** Records each time that a task shows less of the worker's work than before, also across launches. */
function observeTaskViews({
  phone,
  editedTaskIds,
  lastViews,
  regressions,
}: Scenario) {
  const { tasks, queue } = phone.session;
  function compareViews() {
    for (const view of tasks.getState().tasks) {
      const previous = lastViews.get(view.id) ?? view;
      lastViews.set(view.id, view);
      const deletedIds = queue.getState().actions.map(action => action.photoId);
      const visibleIds = [...view.photos, ...view.reports].map(({ id }) => id);
      const hasLostItem = [...previous.photos, ...previous.reports].some(
        ({ id }) => !visibleIds.includes(id) && !deletedIds.includes(id),
      );
      if (
        !editedTaskIds.has(view.id) &&
        (hasLostItem || !hasReachedStatus(view.status, previous.status))
      ) {
        regressions.push(
          `task=${view.id} regressed: status=${view.status} previous=${previous.status} hasLostItem=${hasLostItem}`,
        );
      }
    }
  }
  compareViews();
  tasks.subscribe(compareViews);
}

/** Call it after every launch and sign-in. */
export function observeSession(scenario: Scenario) {
  observeNotices(scenario);
  observeTaskViews(scenario);
}
