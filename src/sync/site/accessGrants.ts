import type { AccessDetails } from '../../api/generated';
import { isActiveStatus } from '../../domain/transitions';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createEmitter } from '../emitter';
import type { SessionCore } from '../sessionCore';
import type { TaskView } from '../tasks/taskView';

interface Grant {
  /** The task at the time of the request. */
  task: TaskView;
  details: AccessDetails;
  expiryTimer: ReturnType<typeof setTimeout>;
}

/** The secrets that the server has released. They exist in memory only. */
export interface AccessGrants {
  /** Returns undefined once the grant has expired or its task no longer allows access. */
  findDetails(taskId: string): AccessDetails | undefined;
  /** Ignores `details` when the task changed during the request. */
  saveGrant(task: TaskView, details: AccessDetails): void;
  eraseGrant(taskId: string): void;
  onErase(handler: (taskId: string) => void): Unsubscribe;
  stop(): void;
}

export function createAccessGrants({
  clock,
  services,
  tasks,
}: SessionCore): AccessGrants {
  const grantsByTask = new Map<string, Grant>();
  const erasures = createEmitter<string>();
  let isStopped = false;

  function isGrantValid(task: TaskView, details: AccessDetails): boolean {
    const current = tasks.getState().tasksById.get(task.id);
    return (
      !isStopped &&
      current !== undefined &&
      isActiveStatus(current.status) &&
      Date.parse(current.assignedAt) === Date.parse(task.assignedAt) &&
      current.property.id === task.property.id &&
      clock.getTime() < Date.parse(details.expiresAt)
    );
  }

  function eraseGrant(taskId: string): void {
    clearTimeout(grantsByTask.get(taskId)?.expiryTimer);
    if (grantsByTask.delete(taskId)) {
      erasures.emit(taskId);
    }
  }

  function eraseInvalidGrants(): void {
    [...grantsByTask.values()]
      .filter(({ task, details }) => !isGrantValid(task, details))
      .forEach(({ task }) => eraseGrant(task.id));
  }

  // Timers pause while the phone sleeps, so each resume and each read checks the clock too.
  const subscriptions = [
    tasks.subscribe(eraseInvalidGrants),
    services.appState.onChange(eraseInvalidGrants),
  ];

  return {
    findDetails(taskId) {
      eraseInvalidGrants();
      return grantsByTask.get(taskId)?.details;
    },

    saveGrant(task, details) {
      if (isGrantValid(task, details)) {
        clearTimeout(grantsByTask.get(task.id)?.expiryTimer);
        const expiryTimer = setTimeout(
          () => eraseGrant(task.id),
          Date.parse(details.expiresAt) - clock.getTime(),
        );
        grantsByTask.set(task.id, { task, details, expiryTimer });
      }
    },

    eraseGrant,
    onErase: erasures.subscribe,

    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      eraseInvalidGrants();
    },
  };
}
