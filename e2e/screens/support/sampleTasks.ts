import type { BackOffice } from '../../../dev/backend/backOffice';
import type { TaskRow } from '../../../dev/backend/rows';
import type { NewTask } from '../../../dev/backend/tasks';
import { createChecklists } from '../../../dev/seed/checklists';

type TaskFields = Partial<NewTask>;
type CreateTask = (task?: TaskFields) => Promise<TaskRow>;

export const LONG_NAME =
  'Apartamento com Vista sobre o Tejo e Terraço Privado, Lisboa';

export const LONG_TEXT =
  'The owner is visiting on Friday, so take extra care with the terrace doors and the oven. ' +
  'The cot is in the storage room on the ground floor, behind the bicycles; set it up in the small bedroom.\n\n' +
  'Manual: https://example.com/manuals/dishwasher/SMV4HVX31E/descaling-instructions';

/** `hour` may be fractional. The tests' time zone makes it about midday. */
export function getDayTime(dayOffset: number, hour: number): Date {
  const time = new Date();
  time.setDate(time.getDate() + dayOffset);
  time.setHours(0, Math.round(hour * 60), 0, 0);
  return time;
}

export function getWindow(
  dayOffset: number,
  startHour: number,
  endHour: number,
): TaskFields {
  return {
    windowStart: getDayTime(dayOffset, startHour),
    windowEnd: getDayTime(dayOffset, endHour),
    assignedAt: getDayTime(Math.min(dayOffset, 0) - 1, 18),
  };
}

/** Overdue, with a window over midnight and long text in every field. */
export function getHardTaskFields(): TaskFields {
  return {
    ...getWindow(-1, 22, 25),
    notes: LONG_TEXT,
    guestCount: 12,
    nextArrivalAt: getDayTime(0, 16),
    property: {
      name: LONG_NAME,
      addressLine:
        'Avenida Engenheiro Duarte Pacheco 1024, Torre 3, 14.º Direito',
      city: 'São João das Lampas e Terrugem',
      checkinInstructions: LONG_TEXT,
      linenSettings: {
        beds: 11,
        bedType: 'Super king and bunk beds',
        towelsPerGuest: 3,
      },
    },
  };
}

export async function tickItems(
  backOffice: BackOffice,
  task: TaskRow,
  sortOrders: number[],
): Promise<void> {
  await backOffice.runQuery(
    `INSERT INTO checklist_ticks (task_id, item_id)
     SELECT $1, id FROM checklist_items
     WHERE property_id = $2 AND sort_order = ANY($3)`,
    [task.id, task.propertyId, sortOrders],
  );
}

/** In progress, with 4 before photos and 7 of 12 items ticked. One required item is open. */
export async function createStartedTask(
  createTask: CreateTask,
  backOffice: BackOffice,
): Promise<TaskRow> {
  const task = await createTask({
    ...getWindow(0, 11, 14),
    status: 'in_progress',
    acceptedAt: getDayTime(-1, 18.1),
    startedAt: getDayTime(0, 11.1),
    nextArrivalAt: getDayTime(0, 15),
    guestCount: 3,
    notes: 'Set up the cot in the main bedroom.',
    property: { checklist: (await createChecklists()).alfama },
  });
  await backOffice.addTaskPhotos(task, 'before', 4);
  await tickItems(backOffice, task, [0, 1, 2, 3, 6, 7, 8]);
  return task;
}

/** One task in each other state today, and two on later days. */
export async function createOtherTasks(createTask: CreateTask): Promise<void> {
  await createTask({
    ...getWindow(0, 8, 10.5),
    status: 'completed',
    acceptedAt: getDayTime(-1, 18.2),
    startedAt: getDayTime(0, 8.1),
    completedAt: getDayTime(0, 10.2),
    property: { name: 'Bairro Alto Duplex' },
  });
  await createTask({
    ...getWindow(0, 14.5, 16),
    status: 'accepted',
    property: { name: 'Graça Terrace Studio' },
  });
  await createTask({
    ...getWindow(0, 17, 19),
    property: { name: 'Casa da Ribeira', city: 'Cascais' },
  });
  await createTask({
    ...getWindow(1, 10, 13),
    status: 'accepted',
    property: { name: 'Chiado Design Flat' },
  });
  await createTask({
    ...getWindow(2, 11, 15),
    property: { name: 'Villa Monte Estoril', city: 'Estoril' },
  });
}
