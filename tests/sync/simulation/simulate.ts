// Usage: npm run simulate -- --seed 1 --count 1000
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { startBackend } from '../../../dev/backend/backend';
import { installAuditLog } from '../support/auditLog';
import { runScenario } from './runScenario';

const CONCURRENCY = 3;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      count: { type: 'string', default: '100' },
    },
  });
  const result = z
    .object({
      seed: z.coerce.number().int().min(0),
      count: z.coerce.number().int().min(1),
    })
    .safeParse(values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

async function runSimulation() {
  const { seed: firstSeed, count } = parseOptions();
  const seeds = Array.from(
    { length: count },
    (_, index) => firstSeed + index,
  ).values();
  const entryCounts: Record<string, number> = {};
  let failedCount = 0;
  const backend = await startBackend();

  async function runRemainingSeeds() {
    for (const seed of seeds) {
      const { violations, log } = await runScenario(backend, seed).catch(
        error => ({ violations: [error.stack], log: [] }),
      );
      log.forEach(
        ({ type }) => (entryCounts[type] = (entryCounts[type] ?? 0) + 1),
      );
      violations.forEach(violation =>
        console.error(`seed=${seed}: ${violation}`),
      );
      failedCount += violations.length > 0 ? 1 : 0;
    }
  }

  try {
    await installAuditLog(backend);
    await Promise.all(Array.from({ length: CONCURRENCY }, runRemainingSeeds));
  } finally {
    await backend.stop();
  }
  console.table(entryCounts);
  console.log(`${count - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runSimulation().catch(error => {
  console.error(error.message);
  process.exitCode = 2;
});
