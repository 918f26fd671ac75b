import type { Backend } from '../../../dev/backend/backend';
import { SimulatedPhone } from '../support/SimulatedPhone';
import { assignTask, runEnvironmentStep } from './environmentSteps';
import { findViolations } from './invariants';
import { observeSession } from './observers';
import { createRandom } from './random';
import type { Scenario } from './scenario';
import { runWorkerStep } from './workerSteps';

const INITIAL_TASK_COUNT = 3;
const STEP_COUNT = 50;

/**
 * Runs one worker's random day. `seed` fixes the random choices; the interleaving
 * of real requests can still differ between runs. Needs installAuditLog.
 */
export async function runScenario(backend: Backend, seed: number) {
  const phone = await SimulatedPhone.start(backend);
  try {
    const scenario: Scenario = {
      backend,
      phone,
      random: createRandom(seed),
      worker: await backend.backOffice.createWorker(),
      colleague: await backend.backOffice.createWorker(),
      taskIds: [],
      editedTaskIds: new Set(),
      log: [],
      lastViews: new Map(),
      regressions: [],
    };
    for (let index = 0; index < INITIAL_TASK_COUNT; index += 1) {
      await assignTask(scenario);
    }
    await phone.signIn(scenario.worker.email);
    observeSession(scenario);

    for (let index = 0; index < STEP_COUNT; index += 1) {
      await (scenario.random.nextBoolean(0.6)
        ? runWorkerStep(scenario)
        : runEnvironmentStep(scenario));
    }

    await phone.goOnline();
    await phone.synchronize();
    return { violations: await findViolations(scenario), log: scenario.log };
  } finally {
    await phone.stop();
  }
}
