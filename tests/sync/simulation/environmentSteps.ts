import { setTimeout } from 'node:timers/promises';
import type { Fault } from '../support/faultProxy';
import { waitUntil } from '../support/SimulatedPhone';
import { observeSession } from './observers';
import { createRandom } from './random';
import type { Scenario } from './scenario';

const FAULTS: Fault[] = [
  'drop_request',
  'drop_response',
  'drop_response',
  'delay_response',
  'delay_response',
  'captive_portal',
  'bad_gateway',
];

export async function assignTask({ backend, worker, taskIds }: Scenario) {
  const checklist = [true, false].map(required => ({
    section: 'Kitchen',
    text: 'Wipe the hob',
    required,
  }));
  const task = await backend.backOffice.createTask({
    workerId: worker.id,
    property: { checklist },
  });
  taskIds.push(task.id);
}

async function editTask({
  backend: { backOffice },
  random,
  worker,
  colleague,
  taskIds,
  editedTaskIds,
}: Scenario) {
  const task = await backOffice.findTask(random.pickItem(taskIds));
  const edit = random.pickItem([
    'cancel',
    'reassign',
    'reassign',
    'reset',
    'reschedule',
    'add_item',
  ]);
  if (!task) {
    return;
  }
  if (edit === 'add_item') {
    await backOffice.insertRow('checklist_items', {
      propertyId: task.propertyId,
      section: 'Hall',
      text: 'Mop',
      required: true,
    });
    return;
  }
  editedTaskIds.add(task.id);
  const statement = {
    cancel: 'DELETE FROM tasks',
    reassign: `UPDATE tasks SET worker_id = '${task.workerId === worker.id ? colleague.id : worker.id}'`,
    // The effect of a reassignment away and back.
    reset: "UPDATE tasks SET status = 'assigned'",
    reschedule:
      "UPDATE tasks SET window_start = window_start + '1 day', window_end = window_end + '1 day'",
  }[edit];
  await backOffice.runQuery(
    `${statement} WHERE id = $1 AND status <> 'completed'`,
    [task.id],
  );
}

function changeNetwork({ phone, random }: Scenario) {
  const faultProbability = random.pickItem([0, 0.3, 0.6, 1]);
  const faultRandom = createRandom(random.nextInteger(1_000_000));
  phone.network.setFaults(() =>
    faultRandom.nextBoolean(faultProbability)
      ? faultRandom.pickItem(FAULTS)
      : null,
  );
  phone.device.setState({
    network: faultProbability === 1 ? 'airplane' : 'online',
  });
}

async function restartApp(scenario: Scenario) {
  await setTimeout(scenario.random.nextInteger(20));
  await scenario.phone.restart();
  observeSession(scenario);
}

async function fillDisk(scenario: Scenario) {
  const { phone, random } = scenario;
  phone.device.setState({ isDiskFull: true });
  await phone.session.synchronize();
  if (random.nextBoolean()) {
    await restartApp(scenario);
  }
  phone.device.setState({ isDiskFull: false });
}

/** The app prunes photo files on its way to the background. */
function switchApps({ phone }: Scenario) {
  phone.device.setState({ appStatus: 'background' });
  phone.device.setState({ appStatus: 'active' });
}

async function renewSignIn(scenario: Scenario) {
  const { phone, backend, worker, random } = scenario;
  if (random.nextBoolean()) {
    await phone.runtime.signOut();
  } else {
    await backend.backOffice.runQuery(
      'UPDATE auth_sessions SET expires_at = now() WHERE worker_id = $1',
      [worker.id],
    );
  }
  await phone.goOnline();
  await waitUntil(() => phone.status === 'signed_out');
  await phone.runtime.requestCode(worker.email);
  await phone.runtime.verifyCode(backend.inbox.findSignInCode(worker.email));
  observeSession(scenario);
}

function startSync({ phone }: Scenario) {
  void phone.session.synchronize();
}

function finishSync({ phone }: Scenario) {
  return phone.session.synchronize();
}

const STEPS = [
  ...Array(5).fill(changeNetwork),
  ...Array(4).fill(restartApp),
  ...Array(3).fill(editTask),
  ...Array(3).fill(startSync),
  ...Array(3).fill(finishSync),
  assignTask,
  fillDisk,
  switchApps,
  renewSignIn,
];

export async function runEnvironmentStep(scenario: Scenario) {
  await scenario.random.pickItem(STEPS)(scenario);
}
