import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { zErrorCode } from '../../api/generated/zod.gen';
import type {
  RecordFormat,
  ReadonlyStore,
  StoredRecord,
} from '../storage/recordStorage';
import {
  type ActionFailure,
  isContent,
  isTransition,
  type PendingAction,
  zPendingAction,
} from './pendingAction';

const zNotice = z.object({
  id: z.string(),
  taskId: z.string(),
  propertyName: z.string(),
  reason: z.union([z.enum(['cancelled', 'reassigned']), zErrorCode]),
});

const zQueueState = z.object({
  actions: z.array(zPendingAction),
  // Stored with the actions, so that one write drops an action and records why.
  notices: z.array(zNotice),
});

/** A task removal or a refusal that the worker has not seen yet. */
export type Notice = z.infer<typeof zNotice>;
export type QueueState = z.infer<typeof zQueueState>;

export const QUEUE_FORMAT: RecordFormat<QueueState> = {
  name: 'queue',
  version: 1,
  schema: zQueueState,
  initialValue: { actions: [], notices: [] },
};

/** Each change is in storage before it is visible, and rejects when the write fails. */
export interface PendingQueue extends ReadonlyStore<QueueState> {
  updateActions(
    getNextActions: (actions: PendingAction[]) => PendingAction[],
  ): Promise<void>;
  removeActions(actionIds: readonly string[]): Promise<void>;
  /** Keeps a photo or report in the queue until the worker retries or discards it. */
  markFailed(actionId: string, failure: ActionFailure): Promise<void>;
  /** Drops a refused action with those that depend on it, unless it was dropped already. */
  dropRefusedAction(
    action: PendingAction,
    reason: Notice['reason'],
  ): Promise<void>;
  /** Drops everything but the photos and reports of a task that left the list. */
  dropRemovedTask(notice: Omit<Notice, 'id'>): Promise<void>;
  acknowledgeNotice(noticeId: string): Promise<void>;
}

function isProgress(action: PendingAction): boolean {
  return isTransition(action) || action.action === 'tick';
}

/** The actions that fail with `refused`. A later Accept starts the task anew, and does not. */
function getDependentActions(
  actions: PendingAction[],
  refused: PendingAction,
): PendingAction[] {
  const taskActions = actions.filter(({ taskId }) => taskId === refused.taskId);
  if (!isProgress(refused)) {
    return taskActions.filter(({ action }) => action === refused.action);
  }
  const refusedIndex = taskActions.findIndex(({ id }) => id === refused.id);
  const acceptIndex = taskActions.findIndex(
    ({ action }, index) => action === 'accept' && index > refusedIndex,
  );
  return taskActions
    .slice(0, acceptIndex === -1 ? undefined : acceptIndex)
    .filter(isProgress);
}

/** Drops the task's actions that `shouldDrop` selects, and replaces its notice. */
function dropActions(
  state: QueueState,
  notice: Omit<Notice, 'id'>,
  shouldDrop: (action: PendingAction) => boolean,
): QueueState {
  return {
    actions: state.actions.filter(
      action => action.taskId !== notice.taskId || !shouldDrop(action),
    ),
    notices: [
      ...state.notices.filter(({ taskId }) => taskId !== notice.taskId),
      { ...notice, id: createUuid() },
    ],
  };
}

export function createPendingQueue(
  record: StoredRecord<QueueState>,
): PendingQueue {
  function updateActions(
    getNextActions: (actions: PendingAction[]) => PendingAction[],
  ): Promise<void> {
    return record.update(state => {
      const actions = getNextActions(state.actions);
      return actions === state.actions ? state : { ...state, actions };
    });
  }

  return {
    getState: record.getState,
    getInitialState: record.getInitialState,
    subscribe: record.subscribe,
    updateActions,

    removeActions: actionIds =>
      updateActions(actions =>
        actions.filter(({ id }) => !actionIds.includes(id)),
      ),

    markFailed: (actionId, failure) =>
      updateActions(actions =>
        actions.map(action =>
          action.id === actionId && isContent(action)
            ? { ...action, failure }
            : action,
        ),
      ),

    dropRefusedAction: (refused, reason) =>
      record.update(state => {
        if (!state.actions.some(({ id }) => id === refused.id)) {
          return state;
        }
        const { taskId, propertyName } = refused;
        const dependents = getDependentActions(state.actions, refused);
        return dropActions(state, { taskId, propertyName, reason }, action =>
          dependents.includes(action),
        );
      }),

    dropRemovedTask: notice =>
      record.update(state =>
        dropActions(state, notice, action => !isContent(action)),
      ),

    acknowledgeNotice: noticeId =>
      record.update(state => ({
        ...state,
        notices: state.notices.filter(({ id }) => id !== noticeId),
      })),
  };
}
