import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

export function checkServerPackages(): void {
  if (!existsSync(path.join(path.dirname(PYTHON_PATH), 'uvicorn'))) {
    throw new SetupError(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
    );
  }
}

/** Runs the server's Python in server/, and resolves its standard output. */
export async function runPython(
  args: string[],
  env: NodeJS.ProcessEnv = process.env,
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'buffer',
  });
  return stdout;
}

export function runAlembic(
  databaseUrl: string,
  args: string[],
): Promise<Buffer> {
  return runPython(['-m', 'alembic', ...args], {
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
}
