import { execFileSync } from 'node:child_process';
import { REPOSITORY_DIRECTORY, resolvePath } from './paths';

/** Returns standard output and forwards standard error; throws on a non-zero exit. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: REPOSITORY_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runReactNativeScript(script: string, args: string[]): string {
  const scriptPath = resolvePath('node_modules/react-native', script);
  return runCommand(process.execPath, [scriptPath, ...args]);
}
