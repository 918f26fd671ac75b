import type { SessionCore } from '../sessionCore';

export interface TaskNotifier {
  stop(): Promise<void>;
}

export function createTaskNotifier(_core: SessionCore): TaskNotifier {
  return { stop: () => Promise.resolve() };
}
