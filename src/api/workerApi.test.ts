import axios from 'axios';
import { UnreachableError } from './errors';
import { createHttpClient } from './httpClient';
import { createWorkerApi, isValidTask } from './workerApi';
import STORED_RECORDS from '../sync/storage/storedRecords.v1.json';

const [TASK] = STORED_RECORDS.tasks.value.list.tasks;

function createApi(data) {
  jest.replaceProperty(axios.defaults, 'adapter', async config => ({
    status: 200,
    headers: {},
    config,
    data,
  }));
  return createWorkerApi(
    createHttpClient({ apiUrl: 'https://api.example.com' }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('keeps the valid rows of a list with malformed ones', async () => {
  const tasks = [{ ...TASK, id: 'other', status: 'unknown' }, null, TASK];
  const api = createApi({ cursor: 'digest', tasks, cancelledTaskIds: [] });

  const list = await api.getTaskList(null);

  expect(list.tasks.filter(isValidTask)).toEqual([TASK]);
});

it('rejects a task that does not match the schema', async () => {
  const api = createApi({ ...TASK, windowStart: 'tomorrow' });

  await expect(api.getTask(TASK.id)).rejects.toBeInstanceOf(UnreachableError);
});
