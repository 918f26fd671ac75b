import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CrashReportService } from '../../services/CrashReportService';
import type { StorageService } from '../../services/StorageService';
import { createMutex } from '../concurrency';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface RecordFormat<Value> {
  name: string;
  /** Stored with the value. A change of `schema` that rejects old values needs a migration. */
  version: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

/** One validated JSON value in storage. Its state changes only after a successful write. */
export interface StoredRecord<Value> extends ReadonlyStore<Value> {
  /** Reads the value once. Rejects when storage fails, and can then be retried. */
  load(): Promise<void>;
  /** Updates run in call order. Returning the current value writes nothing. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
  /** Removes the value without reading it. */
  clear(): Promise<void>;
  /** The text of each earlier value that could not be parsed. */
  readQuarantinedValues(): Promise<string[]>;
}

export interface RecordStorage {
  /**
   * Returns the record of a worker, or of the device when `workerId` is
   * omitted. A key has one instance, so a late write from an ended session
   * cannot overwrite the work of the next one.
   */
  getRecord<Value>(
    format: RecordFormat<Value>,
    workerId?: string,
  ): StoredRecord<Value>;
}

function createRecord<Value>(
  storage: StorageService,
  crashReports: CrashReportService,
  key: string,
  format: RecordFormat<Value>,
): StoredRecord<Value> {
  const store = createStore<Value>(() => format.initialValue);
  const envelopeSchema = z.object({
    version: z.literal(format.version),
    value: format.schema,
  });
  const quarantinePrefix = `${key}/quarantine/`;
  const runExclusively = createMutex();
  let isLoaded = false;

  function parseText(text: string): { value: Value } | null {
    try {
      return envelopeSchema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  async function quarantineText(text: string): Promise<void> {
    await storage.setItem(`${quarantinePrefix}${Date.now()}`, text);
    await storage.removeItem(key);
    crashReports.reportError(
      new Error(
        `record name=${format.name} does not match version=${format.version} and was quarantined`,
      ),
      'load_record',
    );
  }

  async function readOnce(): Promise<void> {
    if (isLoaded) {
      return;
    }
    const text = await storage.getItem(key);
    if (text !== null) {
      const envelope = parseText(text);
      if (envelope) {
        store.setState(envelope.value, true);
      } else {
        await quarantineText(text);
      }
    }
    isLoaded = true;
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    load: () => runExclusively(readOnce),

    update: getNextValue =>
      runExclusively(async () => {
        await readOnce();
        const value = getNextValue(store.getState());
        if (value !== store.getState()) {
          await storage.setItem(
            key,
            JSON.stringify({ version: format.version, value }),
          );
          store.setState(value, true);
        }
      }),

    clear: () =>
      runExclusively(async () => {
        await storage.removeItem(key);
        store.setState(format.initialValue, true);
        isLoaded = true;
      }),

    async readQuarantinedValues() {
      const keys = (await storage.getAllKeys()).filter(candidate =>
        candidate.startsWith(quarantinePrefix),
      );
      const texts = await Promise.all(
        keys.map(quarantineKey => storage.getItem(quarantineKey)),
      );
      return texts.filter(text => text !== null);
    },
  };
}

export function createRecordStorage(
  storage: StorageService,
  crashReports: CrashReportService,
): RecordStorage {
  const records = new Map<string, unknown>();
  return {
    getRecord<Value>(format: RecordFormat<Value>, workerId?: string) {
      const key = `nitida/${workerId ?? 'device'}/${format.name}`;
      if (!records.has(key)) {
        records.set(key, createRecord(storage, crashReports, key, format));
      }
      return records.get(key) as StoredRecord<Value>;
    },
  };
}
