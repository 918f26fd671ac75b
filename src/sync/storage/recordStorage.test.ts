import * as z from 'zod';
import { createRecordStorage } from './recordStorage';

const FORMAT = {
  name: 'numbers',
  version: 1,
  schema: z.array(z.number()),
  initialValue: [],
};
const KEY = 'nitida/device/numbers';

function createFixture(storedText?: string) {
  const items = new Map(storedText === undefined ? [] : [[KEY, storedText]]);
  const storage = {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  const reportError = jest.fn();
  const records = createRecordStorage(storage, { reportError });
  return {
    items,
    storage,
    reportError,
    records,
    record: records.getRecord(FORMAT),
  };
}

it('applies concurrent updates in call order', async () => {
  const { items, record } = createFixture('{"version":1,"value":[1]}');

  await Promise.all(
    [2, 3].map(number => record.update(value => [...value, number])),
  );

  expect(items.get(KEY)).toBe('{"version":1,"value":[1,2,3]}');
});

it('keeps its state when a write fails', async () => {
  const { storage, record } = createFixture();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(record.update(() => [1])).rejects.toThrow('disk full');

  expect(record.getState()).toEqual([]);
});

it('does not overwrite a value that it could not read', async () => {
  const { items, storage, record } = createFixture('{"version":1,"value":[1]}');
  storage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(record.update(() => [2])).rejects.toThrow('database is locked');

  expect(items.get(KEY)).toBe('{"version":1,"value":[1]}');
});

it.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a later version', '{"version":2,"value":[1]}'],
  ['a value of another shape', '{"version":1,"value":"text"}'],
])('quarantines %s before the next write', async (_name, text) => {
  const { record } = createFixture(text);

  await record.update(() => [1]);

  expect(await record.readQuarantinedValues()).toEqual([text]);
});

it('reports a quarantined value', async () => {
  const { record, reportError } = createFixture('{');

  await record.load();

  expect(reportError).toHaveBeenCalledWith(expect.any(Error), 'load_record');
});

it('leaves an unreadable value in place when it cannot be quarantined', async () => {
  const { items, storage, record } = createFixture('{');
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(record.load()).rejects.toThrow('disk full');

  expect(items.get(KEY)).toBe('{');
});

it('keeps the records of two workers apart', async () => {
  const { records } = createFixture();
  await records.getRecord(FORMAT, 'first').update(() => [1]);

  await records.getRecord(FORMAT, 'second').load();

  expect(records.getRecord(FORMAT, 'second').getState()).toEqual([]);
});
