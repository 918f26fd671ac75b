import {
  getMissingPhotoKinds,
  getUncheckedRequiredItems,
  PHOTO_KINDS,
} from '../../../src/domain/completion';
import { isActiveStatus, TRANSITIONS } from '../../../src/domain/transitions';
import type { TaskView } from '../../../src/sync/tasks/taskView';
import type { Scenario } from './scenario';

/** Resolves whether `command` queued an action. The app ignores one that the task no longer allows. */
async function runCommand({ phone }: Scenario, command: () => Promise<void>) {
  const earlierIds = new Set(phone.actions.map(({ id }) => id));
  await command();
  return phone.actions.some(({ id }) => !earlierIds.has(id));
}

async function transitionTask(scenario: Scenario, task: TaskView) {
  const [action, { to }] = Object.entries(TRANSITIONS).find(
    ([, { from }]) => from === task.status,
  )!;
  if (
    await runCommand(scenario, () =>
      scenario.phone.transitionTask(task.id, action),
    )
  ) {
    scenario.log.push({ type: 'transition', taskId: task.id, status: to });
  }
}

async function addPhoto({ phone, random, log }: Scenario, task: TaskView) {
  const id = await phone.addPhoto(
    task.id,
    getMissingPhotoKinds(task.photos)[0] ?? random.pickItem(PHOTO_KINDS),
  );
  if (id) {
    log.push({ type: 'photo', taskId: task.id, id });
  }
}

async function deletePhoto(scenario: Scenario, task: TaskView) {
  const photo = scenario.random.pickItem(task.photos);
  if (
    photo &&
    (await runCommand(scenario, () =>
      scenario.phone.session.commands.deletePhoto(task.id, photo.id),
    ))
  ) {
    scenario.log.push({ type: 'deletion', taskId: task.id, id: photo.id });
  }
}

async function toggleItem(scenario: Scenario, task: TaskView) {
  const item =
    getUncheckedRequiredItems(task.checklist)[0] ??
    scenario.random.pickItem(task.checklist);
  const checked = item?.checkedAt === null;
  if (
    item &&
    (await runCommand(scenario, () =>
      scenario.phone.session.commands.setItemChecked(task.id, item.id, checked),
    ))
  ) {
    scenario.log.push({ type: 'tick', taskId: task.id, id: item.id, checked });
  }
}

async function reportProblem({ phone, random, log }: Scenario, task: TaskView) {
  const { drafts } = phone.session;
  const fields = {
    category: 'damage',
    description: 'Cracked tile',
    urgent: random.nextBoolean(),
  } as const;
  await drafts.saveFields(task.id, fields);
  for (
    let photoCount = random.nextInteger(3);
    photoCount > 0;
    photoCount -= 1
  ) {
    await drafts.addPhotos(task.id, 'camera');
  }
  const draft = drafts.getState()[task.id];
  await drafts.submitReport(task.id, task.property.name, fields);
  log.push({ type: 'report', taskId: task.id, id: draft.id });
  draft.photos.forEach(({ id }) =>
    log.push({ type: 'report_photo', taskId: task.id, id }),
  );
}

function selectProgressStep(task: TaskView) {
  if (task.status !== 'in_progress') {
    return transitionTask;
  }
  if (getMissingPhotoKinds(task.photos).length > 0) {
    return addPhoto;
  }
  return getUncheckedRequiredItems(task.checklist).length > 0
    ? toggleItem
    : transitionTask;
}

/** Usually moves a random task toward completion, and sometimes does anything else it allows. */
export async function runWorkerStep(scenario: Scenario) {
  const { phone, random } = scenario;
  const task = random.pickItem(
    phone.session.tasks
      .getState()
      .tasks.filter(({ status }) => status !== 'completed'),
  );
  if (!task) {
    return;
  }
  const step =
    isActiveStatus(task.status) && random.nextBoolean(0.35)
      ? random.pickItem([addPhoto, deletePhoto, toggleItem, reportProblem])
      : selectProgressStep(task);
  await step(scenario, task);
}
