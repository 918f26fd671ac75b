import { v4 as createUuid } from 'uuid';
import { isCompletionAllowed } from '../../domain/completion';
import {
  getNextStatus,
  isStartAllowed,
  type TransitionAction,
} from '../../domain/transitions';
import type { ServerClock } from '../serverClock';
import type { TaskCache } from '../tasks/taskCache';
import { createTaskView, type TaskView } from '../tasks/taskView';
import { isContent, type PendingAction } from './pendingAction';
import type { PendingQueue } from './pendingQueue';

/**
 * What the worker does to a task. A command resolves once it is in storage and
 * rejects when the write fails. A command that the task's state does not allow,
 * such as the second of two taps, does nothing.
 */
export interface TaskCommands {
  transitionTask(taskId: string, action: TransitionAction): Promise<void>;
  setItemChecked(
    taskId: string,
    itemId: string,
    checked: boolean,
  ): Promise<void>;
  deletePhoto(taskId: string, photoId: string): Promise<void>;
  /** Sends a failed photo or report again. */
  retryAction(actionId: string): Promise<void>;
  /** Removes an unsent photo, or an unsent report with its photos. */
  discardAction(actionId: string): Promise<void>;
}

type BaseFields = Pick<PendingAction, 'id' | 'taskId' | 'propertyName' | 'at'>;

function isTransitionAllowed(
  task: TaskView,
  action: TransitionAction,
  at: string,
): boolean {
  return (
    getNextStatus(task.status, action) !== null &&
    (action !== 'start' || isStartAllowed(task.windowStart, Date.parse(at))) &&
    (action !== 'complete' || isCompletionAllowed(task))
  );
}

function omitAction(
  actions: PendingAction[],
  actionId: string,
): PendingAction[] {
  return actions.filter(
    action =>
      action.id !== actionId &&
      !(
        action.action === 'upload_report_photo' && action.reportId === actionId
      ),
  );
}

export function createTaskCommands(
  queue: PendingQueue,
  cache: TaskCache,
  clock: ServerClock,
): TaskCommands {
  /** Runs `getNextActions` inside the queue's update, so it sees every earlier command. */
  function updateTask(
    taskId: string,
    getNextActions: (
      task: TaskView,
      actions: PendingAction[],
      fields: BaseFields,
    ) => PendingAction[],
  ): Promise<void> {
    const at = clock.getIsoTime();
    return queue.updateActions(actions => {
      const task = cache.findTask(taskId);
      if (!task) {
        return actions;
      }
      const view = createTaskView(
        task,
        actions.filter(action => action.taskId === taskId),
      );
      return getNextActions(view, actions, {
        id: createUuid(),
        taskId,
        propertyName: task.property.name,
        at,
      });
    });
  }

  function deletePhoto(taskId: string, photoId: string): Promise<void> {
    return updateTask(taskId, (task, actions, fields) => {
      if (
        !task.photos.some(photo => photo.id === photoId && photo.isDeletable)
      ) {
        return actions;
      }
      const remaining = omitAction(actions, photoId);
      // An unconfirmed upload may have reached the server, so it is deleted there too.
      return task.confirmedStatus === 'completed'
        ? remaining
        : [...remaining, { ...fields, action: 'delete_photo', photoId }];
    });
  }

  return {
    transitionTask: (taskId, action) =>
      updateTask(taskId, (task, actions, fields) => {
        if (!isTransitionAllowed(task, action, fields.at)) {
          return actions;
        }
        const requiredItemIds = task.checklist
          .filter(item => item.required)
          .map(item => item.id);
        return [
          ...actions,
          { ...fields, action, ...(action === 'start' && { requiredItemIds }) },
        ];
      }),

    setItemChecked: (taskId, itemId, checked) =>
      updateTask(taskId, (task, actions, fields) => {
        if (task.status !== 'in_progress') {
          return actions;
        }
        const others = actions.filter(
          action =>
            !(
              action.action === 'tick' &&
              action.taskId === taskId &&
              action.itemId === itemId
            ),
        );
        return [...others, { ...fields, action: 'tick', itemId, checked }];
      }),

    deletePhoto,

    retryAction: actionId =>
      queue.updateActions(actions =>
        actions.map(action =>
          action.id === actionId && isContent(action)
            ? { ...action, failure: null }
            : action,
        ),
      ),

    discardAction(actionId) {
      const action = queue.getState().actions.find(({ id }) => id === actionId);
      if (action?.action === 'upload_photo' && cache.findTask(action.taskId)) {
        return deletePhoto(action.taskId, actionId);
      }
      return queue.updateActions(actions =>
        action && isContent(action) ? omitAction(actions, actionId) : actions,
      );
    },
  };
}
