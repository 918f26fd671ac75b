import { type Backend, startBackend } from '../../../dev/backend/backend';
import { installAuditLog } from '../support/auditLog';
import { BACKEND_START_TIMEOUT_MS } from '../support/fixture';
import { runScenario } from './runScenario';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

let backend: Backend;

beforeAll(async () => {
  backend = await startBackend();
  await installAuditLog(backend);
}, BACKEND_START_TIMEOUT_MS);
afterAll(() => backend.stop());

it.each(SEEDS)('loses no work in the random day with seed %d', async seed => {
  const { violations } = await runScenario(backend, seed);

  expect(violations).toEqual([]);
});
