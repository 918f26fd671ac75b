import { execFileSync } from 'node:child_process';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { PYTHON_PATH } from '../../../dev/backend/paths';
import type { Services } from '../../../src/services/Services';

const JPEG = execFileSync(PYTHON_PATH, [
  '-c',
  'import sys; from PIL import Image; Image.new("RGB", (64, 48), "teal").save(sys.stdout.buffer, "JPEG")',
]);

/** What survives the death of the app. */
export interface PhoneDisk {
  items: Map<string, string>;
  files: Map<string, Buffer>;
  /** Writes to the keys that match it fail. */
  failingKeyPattern?: RegExp;
}

type DiskServices = Pick<Services, 'storage' | 'photoFiles' | 'uploads'>;

/** Each operation takes a turn of the event loop, and none completes once `isKilled` is true. */
export function createDiskServices(
  disk: PhoneDisk,
  isKilled: () => boolean,
): DiskServices {
  const { items, files } = disk;

  async function runOperation<Result>(
    operation: () => Result,
  ): Promise<Result> {
    await setImmediate();
    return isKilled() ? new Promise(() => {}) : operation();
  }

  return {
    storage: {
      getItem: key => runOperation(() => items.get(key) ?? null),
      setItem: (key, value) =>
        runOperation(() => {
          if (disk.failingKeyPattern?.test(key)) {
            throw new Error(`cannot write key=${key}: the disk is full`);
          }
          items.set(key, value);
        }),
      removeItem: key => runOperation(() => void items.delete(key)),
      getAllKeys: () => runOperation(() => [...items.keys()]),
    },

    photoFiles: {
      importPhoto: (_sourceUri, fileName) =>
        runOperation(() => {
          files.set(fileName, JPEG);
          return { status: 'imported', width: 64, height: 48 };
        }),
      async downloadFile(url, headers, fileName) {
        const response = await axios.get(url, {
          headers,
          responseType: 'arraybuffer',
        });
        await runOperation(() => files.set(fileName, response.data));
      },
      findFileUri: fileName =>
        runOperation(() =>
          files.has(fileName) ? `file:///${fileName}` : null,
        ),
      listFileNames: () => runOperation(() => [...files.keys()]),
      deleteFile: fileName => runOperation(() => void files.delete(fileName)),
    },

    uploads: {
      async uploadFile({ url, headers, fields, fileName, onProgress, signal }) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) =>
          form.append(name, value),
        );
        form.append('file', new Blob([files.get(fileName) ?? '']), fileName);
        onProgress(1);
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body: form,
          signal,
        });
        return { status: response.status, body: await response.text() };
      },
    },
  };
}
