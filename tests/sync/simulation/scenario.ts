import type { Backend } from '../../../dev/backend/backend';
import type { WorkerRow } from '../../../dev/backend/rows';
import type { TaskView } from '../../../src/sync/tasks/taskView';
import type { SimulatedPhone } from '../support/SimulatedPhone';
import type { Random } from './random';

/** Something that the worker did and the app acknowledged. */
export type Intent = { taskId: string } & (
  | { type: 'transition'; status: string }
  | { type: 'photo' | 'deletion' | 'report' | 'report_photo'; id: string }
  | { type: 'tick'; id: string; checked: boolean }
);

export type LogEntry =
  Intent | { type: 'notice'; taskId: string; id: string; reason: string };

export interface Scenario {
  backend: Backend;
  phone: SimulatedPhone;
  random: Random;
  worker: WorkerRow;
  colleague: WorkerRow;
  taskIds: string[];
  /** Tasks that the back office cancelled, reassigned, reset or rescheduled. */
  editedTaskIds: Set<string>;
  /** The worker's intents and the notices shown, in order. */
  log: LogEntry[];
  /** What the phone last showed of each task. */
  lastViews: Map<string, TaskView>;
  regressions: string[];
}
