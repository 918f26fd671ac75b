import { type Backoff, createBackoff } from '../backoff';
import type { TaskCache } from '../tasks/taskCache';
import { selectNextAction } from './actionOrder';
import type { ActionSender } from './actionSender';
import { isUpload, type PendingAction } from './pendingAction';
import type { PendingQueue } from './pendingQueue';

const MAX_CONCURRENT_UPLOADS = 2;

/** Sends the queue: one request at a time for each task, and tasks independently. */
export interface QueueReplay {
  /** Sends what is due now, and from then on each action as it is queued. */
  start(): void;
  stop(): void;
  /** Skips the backoff of every task. */
  retryActions(): void;
  /** Resolves when the task's queued Accept was answered or failed once. */
  flushAccept(taskId: string): Promise<void>;
  /** Resolves when no request is running. Failed actions may still await a retry. */
  waitUntilIdle(): Promise<void>;
}

interface QueueReplayOptions {
  queue: PendingQueue;
  cache: TaskCache;
  sender: ActionSender;
  onError: (error: unknown) => void;
  /** Called when the last running request was answered. */
  onDrained: () => void;
}

export function createQueueReplay({
  queue,
  cache,
  sender,
  onError,
  onDrained,
}: QueueReplayOptions): QueueReplay {
  const runsByTask = new Map<
    string,
    { action: PendingAction; completion: Promise<void> }
  >();
  const backoffsByTask = new Map<string, Backoff>();
  let subscriptions: (() => void)[] = [];
  let isStarted = false;

  function clearBackoff(taskId: string): void {
    backoffsByTask.get(taskId)?.reset();
    backoffsByTask.delete(taskId);
  }

  function scheduleRetry(taskId: string): void {
    const backoff = backoffsByTask.get(taskId) ?? createBackoff();
    backoffsByTask.set(taskId, backoff);
    backoff.scheduleRetry(sendDueActions);
  }

  function selectAction(taskId: string): PendingAction | undefined {
    const actions = queue
      .getState()
      .actions.filter(action => action.taskId === taskId);
    const unsent = actions.filter(action => !sender.isConfirmed(action));
    const next = selectNextAction(cache.findTask(taskId), unsent);
    // Without the list, blocked photos cannot be told from those that Complete must wait for.
    const isHeld = next?.action === 'complete' && !cache.getState().isLoaded;
    // A confirmed action is due last, which retries its removal from the queue.
    return next && !isHeld
      ? next
      : actions.find(action => sender.isConfirmed(action));
  }

  async function runAction(action: PendingAction): Promise<void> {
    const { taskId } = action;
    const hasResponse = await sender.sendAction(action).then(
      () => true,
      (error: unknown) => {
        onError(error);
        return false;
      },
    );
    runsByTask.delete(taskId);
    if (!isStarted) {
      return;
    }
    // An action that is still due after its response backs off too, so no response can cause a loop.
    if (!hasResponse || selectAction(taskId) === action) {
      scheduleRetry(taskId);
    } else {
      clearBackoff(taskId);
    }
    sendDueActions();
    if (hasResponse && runsByTask.size === 0) {
      onDrained();
    }
  }

  function hasUploadCapacity(): boolean {
    return (
      [...runsByTask.values()].filter(run => isUpload(run.action)).length <
      MAX_CONCURRENT_UPLOADS
    );
  }

  function sendDueActions(): void {
    if (!isStarted) {
      return;
    }
    const taskIds = new Set(
      queue.getState().actions.map(({ taskId }) => taskId),
    );
    for (const taskId of taskIds) {
      if (runsByTask.has(taskId) || backoffsByTask.get(taskId)?.isWaiting()) {
        continue;
      }
      const action = selectAction(taskId);
      if (action && (!isUpload(action) || hasUploadCapacity())) {
        // Deferred, because a run changes the cache, which calls this function again.
        const completion = Promise.resolve(action).then(runAction);
        runsByTask.set(taskId, { action, completion });
      }
    }
  }

  function handleQueueChange(
    actions: PendingAction[],
    previousActions: PendingAction[],
  ): void {
    // A new or retried action is sent at once, even while its task is backing off.
    const previous = new Set(previousActions);
    actions
      .filter(action => !previous.has(action))
      .forEach(({ taskId }) => clearBackoff(taskId));
    sendDueActions();
  }

  return {
    start() {
      isStarted = true;
      subscriptions = [
        queue.subscribe((state, previous) =>
          handleQueueChange(state.actions, previous.actions),
        ),
        cache.subscribe(sendDueActions),
      ];
      sendDueActions();
    },

    stop() {
      isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      [...backoffsByTask.keys()].forEach(clearBackoff);
    },

    retryActions() {
      [...backoffsByTask.keys()].forEach(clearBackoff);
      sendDueActions();
    },

    async flushAccept(taskId) {
      if (selectAction(taskId)?.action === 'accept') {
        clearBackoff(taskId);
        sendDueActions();
        await runsByTask.get(taskId)?.completion;
      }
    },

    async waitUntilIdle() {
      while (runsByTask.size > 0) {
        await Promise.all([...runsByTask.values()].map(run => run.completion));
      }
    },
  };
}
