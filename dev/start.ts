// The entry point of `npm run dev`.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startBackend } from './backend/backend';
import { startChildService, type ChildService } from './backend/childService';
import { getDatabaseUrl } from './backend/database';
import { ROOT_DIRECTORY } from './backend/paths';
import { findFreePort, LOOPBACK_HOST } from './backend/ports';
import { SetupError } from './backend/SetupError';
import { startPreview } from './preview/server/previewServer';
import { seedEmptyDatabase } from './seed/seed';
import { WORKERS } from './seed/workers';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');

function printOutput(text: string): void {
  process.stdout.write(text);
}

/** The secret is kept, so that sessions survive a restart of the server. */
async function loadJwtSecret(): Promise<string> {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFile(secretPath, 'utf8');
}

function startMetro(host: string): Promise<ChildService> {
  return startChildService({
    name: 'Metro',
    command: process.execPath,
    args: [
      path.join(ROOT_DIRECTORY, 'node_modules/.bin/rnc-cli'),
      ...['start', '--no-interactive'],
      ...['--host', host, '--port', String(METRO_PORT)],
    ],
    cwd: ROOT_DIRECTORY,
    env: process.env,
    healthUrl: `http://${host}:${METRO_PORT}/status`,
    onOutput: printOutput,
  });
}

/** Adds each service to `services` as soon as it runs. */
async function startServices(services: ChildService[]): Promise<void> {
  const host = process.env.NITIDA_DEV_HOST || LOOPBACK_HOST;
  await findFreePort(host, SERVER_PORT);
  await findFreePort(host, METRO_PORT);
  await findFreePort(LOOPBACK_HOST, PREVIEW_PORT);

  console.log('Starting Nitida…');
  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(),
    photoDirectory: path.join(DATA_DIRECTORY, 'photos'),
    host,
    port: SERVER_PORT,
    settings: { JWT_SECRET: await loadJwtSecret() },
    onServerOutput: printOutput,
  });
  services.push(backend);
  await seedEmptyDatabase(backend.backOffice);

  const preview = await startPreview(backend, PREVIEW_PORT);
  services.push(preview);
  services.push(await startMetro(host));

  console.log(`
  Preview  ${preview.url}
  Server   ${backend.apiUrl}
  Metro    http://${host}:${METRO_PORT}
  Inbox    smtp://${LOOPBACK_HOST}:${backend.inbox.port} (read it in the preview)

  Open the preview and sign in as ${WORKERS.ines.email}. Ctrl-C stops everything.
`);
}

async function runDevelopment(): Promise<void> {
  const services: ChildService[] = [];

  async function stopAndExit(exitCode: number): Promise<void> {
    await Promise.allSettled(services.map(service => service.stop()));
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAndExit(0));
  }
  try {
    await startServices(services);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    await stopAndExit(1);
  }
}

void runDevelopment();
