import { replaceEqualDeep } from '@tanstack/query-core';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Task } from '../../api/generated';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { groupActionsByTask, type PendingAction } from '../queue/pendingAction';
import type { PendingQueue } from '../queue/pendingQueue';
import type { ReadonlyStore } from '../storage/recordStorage';
import type { TaskCache } from './taskCache';
import { createTaskView, type TaskView } from './taskView';

export interface TaskViewState {
  /** False until a list was fetched or restored. */
  isLoaded: boolean;
  tasks: TaskView[];
  tasksById: ReadonlyMap<string, TaskView>;
}

export interface TaskViewStore extends ReadonlyStore<TaskViewState> {
  stop: Unsubscribe;
}

interface Projection {
  task: Task;
  actions: PendingAction[];
  view: TaskView;
}

/** An unchanged task, photo or checklist item keeps its identity, so its component does not re-render. */
export function createTaskViewStore(
  cache: TaskCache,
  queue: PendingQueue,
): TaskViewStore {
  let projections = new Map<string, Projection>();

  function projectTask(task: Task, actions: PendingAction[]): Projection {
    const previous = projections.get(task.id);
    if (previous?.task === task && shallow(previous.actions, actions)) {
      return previous;
    }
    return {
      task,
      actions,
      view: replaceEqualDeep(previous?.view, createTaskView(task, actions)),
    };
  }

  function computeState(): TaskViewState {
    const { isLoaded, tasksById } = cache.getState();
    const actionsByTask = groupActionsByTask(queue.getState().actions);
    projections = new Map(
      [...tasksById.values()].map(task => [
        task.id,
        projectTask(task, actionsByTask.get(task.id) ?? []),
      ]),
    );
    const tasks = [...projections.values()].map(({ view }) => view);
    return {
      isLoaded,
      tasks,
      tasksById: new Map(tasks.map(task => [task.id, task])),
    };
  }

  const store = createStore(computeState);

  function updateState(): void {
    const previous = store.getState();
    const next = computeState();
    if (
      next.isLoaded !== previous.isLoaded ||
      !shallow(next.tasks, previous.tasks)
    ) {
      store.setState(next);
    }
  }

  const subscriptions = [
    cache.subscribe(updateState),
    queue.subscribe(updateState),
  ];
  return {
    ...store,
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
