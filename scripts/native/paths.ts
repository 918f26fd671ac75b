import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export function resolvePath(...segments: string[]): string {
  return path.resolve(REPOSITORY_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns the absolute path of each file under `directory` that matches `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => pattern.test(name))
    .map(name => resolvePath(directory, name));
}
