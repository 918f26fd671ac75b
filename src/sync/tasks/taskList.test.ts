import { fetchTaskList } from './taskList';

const TASK = { id: 'known', status: 'accepted' };
const PREVIOUS = { cursor: 'old', tasks: [TASK], cancelledTaskIds: [] };

function fetchRows(tasks) {
  const api = {
    getTaskList: async () => ({ cursor: 'new', tasks, cancelledTaskIds: [] }),
  };
  return fetchTaskList(api, { reportError: jest.fn() }, PREVIOUS);
}

it('keeps the identity of an unchanged task whose index changed', async () => {
  const list = await fetchRows([
    { id: 'new', status: 'assigned' },
    { ...TASK },
  ]);

  expect(list.tasks[1]).toBe(TASK);
});

it('keeps the last valid state of a malformed row, and drops the cursor', async () => {
  const list = await fetchRows([{ malformedTaskId: TASK.id }]);

  expect(list).toMatchObject({ cursor: null, tasks: [TASK] });
});
