import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createBackOffice, type BackOffice } from './backOffice';
import { startChildService, type ChildService } from './childService';
import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from './database';
import { startInbox, type Inbox } from './inbox';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { checkServerPackages, runAlembic } from './python';

export const COORDINATOR_EMAIL = 'coordinator@example.com';

export interface BackendOptions {
  /** Default: a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** Default: a temporary directory, which `stop` removes. */
  photoDirectory?: string;
  host?: string;
  port?: number;
  /** Server settings that add to or replace the defaults. */
  settings?: Record<string, string>;
  onServerOutput?: (text: string) => void;
}

export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  photoDirectory: string;
  backOffice: BackOffice;
  inbox: Inbox;
  /** Signs in over HTTP with the e-mailed code, and resolves the token. */
  createSessionToken(email: string): Promise<string>;
  stop(): Promise<void>;
}

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `POST ${url} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

function startServer(
  host: string,
  port: number,
  env: NodeJS.ProcessEnv,
  onOutput?: (text: string) => void,
): Promise<ChildService> {
  return startChildService({
    name: 'The server',
    command: PYTHON_PATH,
    args: [
      ...['-m', 'uvicorn', '--factory', 'nitida.app:create_app'],
      ...['--host', host, '--port', String(port), '--log-level', 'warning'],
    ],
    cwd: SERVER_DIRECTORY,
    env,
    healthUrl: `http://${host}:${port}/health`,
    onOutput,
  });
}

/** Starts the real server on a migrated database, with an SMTP inbox and a back office. */
export async function startBackend(
  options: BackendOptions = {},
): Promise<Backend> {
  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  try {
    checkServerPackages();

    const databaseUrl = options.databaseUrl ?? createTemporaryDatabaseUrl();
    await createDatabase(databaseUrl);
    if (!options.databaseUrl) {
      cleanups.push(() => dropDatabase(databaseUrl));
    }

    const photoDirectory =
      options.photoDirectory ??
      (await mkdtemp(path.join(tmpdir(), 'nitida-photos-')));
    await mkdir(photoDirectory, { recursive: true });
    if (!options.photoDirectory) {
      cleanups.push(() => rm(photoDirectory, { recursive: true }));
    }

    const inbox = await startInbox();
    cleanups.push(() => inbox.stop());

    await runAlembic(databaseUrl, ['upgrade', 'head']);

    const host = options.host ?? LOOPBACK_HOST;
    const port = await findFreePort(host, options.port);
    const apiUrl = `http://${host}:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString('hex'),
      PHOTO_DIRECTORY: photoDirectory,
      PUBLIC_URL: apiUrl,
      MAIL_FROM: 'nitida@example.com',
      COORDINATOR_EMAIL,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(inbox.port),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: undefined,
      SMTP_PASSWORD: undefined,
      ...options.settings,
    };
    const server = await startServer(host, port, env, options.onServerOutput);
    cleanups.push(() => server.stop());

    const backOffice = createBackOffice(databaseUrl, photoDirectory);
    cleanups.push(() => backOffice.close());

    return {
      apiUrl,
      databaseUrl,
      photoDirectory,
      backOffice,
      inbox,
      async createSessionToken(email) {
        await postJson(`${apiUrl}/auth/code`, { email });
        const code = inbox.findSignInCode(email);
        const response = await postJson(`${apiUrl}/auth/verify`, {
          email,
          code,
        });
        return ((await response.json()) as { token: string }).token;
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
