import { type Backoff, createBackoff } from '../backoff';
import type { TaskCache } from '../tasks/taskCache';
import { selectNextAction } from './actionOrder';
import type { ActionSender } from './actionSender';
import {
  groupActionsByTask,
  isUpload,
  type PendingAction,
} from './pendingAction';
import type { PendingQueue } from './pendingQueue';

const MAX_CONCURRENT_UPLOADS = 2;

/** Sends the queue: one request at a time for each task, and tasks independently. */
export interface QueueReplay {
  /** Sends what is due now, and from then on each action as it is queued. */
  start(): void;
  stop(): void;
  /** Skips the backoff of every task. */
  retryNow(): void;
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
    return selectNextAction(cache.findTask(taskId), actions);
  }

  async function runAction(action: PendingAction): Promise<void> {
    const { taskId } = action;
    const isAnswered = await sender.sendAction(action).then(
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
    // An action that is still due after its answer backs off too, so no answer can cause a loop.
    if (!isAnswered || selectAction(taskId) === action) {
      scheduleRetry(taskId);
    } else {
      clearBackoff(taskId);
    }
    sendDueActions();
    if (isAnswered && runsByTask.size === 0) {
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
    // Without the list, blocked photos cannot be told from those that Complete must wait for.
    if (!isStarted || !cache.getState().isLoaded) {
      return;
    }
    for (const [taskId, actions] of groupActionsByTask(
      queue.getState().actions,
    )) {
      if (runsByTask.has(taskId) || backoffsByTask.get(taskId)?.isWaiting()) {
        continue;
      }
      const action = selectNextAction(cache.findTask(taskId), actions);
      if (action && (!isUpload(action) || hasUploadCapacity())) {
        runsByTask.set(taskId, { action, completion: runAction(action) });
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

    retryNow() {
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
