import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 3_000;
const POLL_INTERVAL_MS = 100;

export interface ChildServiceOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  /** Answers with a 2xx status once the service is ready. */
  healthUrl: string;
  onOutput?: (text: string) => void;
}

export interface ChildService {
  stop(): Promise<void>;
}

async function isHealthy(healthUrl: string): Promise<boolean> {
  const response = await fetch(healthUrl).catch(() => null);
  return response?.ok ?? false;
}

/** Starts an HTTP service as a child process, and resolves once it answers. */
export async function startChildService(
  options: ChildServiceOptions,
): Promise<ChildService> {
  const { name, command, args, cwd, env, healthUrl, onOutput } = options;
  const child = spawn(command, args, {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);

  let isReady = false;
  let startOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      if (isReady) {
        onOutput?.(text);
      } else {
        startOutput += text;
      }
    });
  }

  let hasExited = false;
  const exited = new Promise(resolve => child.once('exit', resolve)).then(
    () => {
      hasExited = true;
      process.off('exit', killChild);
    },
  );

  async function stop(): Promise<void> {
    const killTimer = setTimeout(killChild, STOP_TIMEOUT_MS);
    child.kill();
    await exited;
    clearTimeout(killTimer);
  }

  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (hasExited || performance.now() > deadline) {
      await stop();
      throw new Error(`${name} did not answer at ${healthUrl}\n${startOutput}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  isReady = true;
  return { stop };
}
