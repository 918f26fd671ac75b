import { createStoredTaskList } from './storedTaskList';

function createLargeTask(id, status, windowStart) {
  return { id, status, windowStart, notes: 'x'.repeat(600_000) };
}

const OVERSIZED_LIST = {
  cursor: 'digest',
  cancelledTaskIds: [],
  tasks: [
    createLargeTask('completed', 'completed', '2027-03-01T10:00:00Z'),
    createLargeTask('next month', 'assigned', '2027-04-02T10:00:00Z'),
    createLargeTask('today', 'accepted', '2027-03-02T10:00:00Z'),
    createLargeTask('tomorrow', 'assigned', '2027-03-03T10:00:00Z'),
  ],
};

it('keeps the nearest unfinished tasks of an oversized list', () => {
  const { list } = createStoredTaskList(OVERSIZED_LIST, 0);

  expect(list.tasks.map(task => task.id)).toEqual(['today', 'tomorrow']);
});

it('drops the cursor of a list that it truncated', () => {
  expect(createStoredTaskList(OVERSIZED_LIST, 0).list.cursor).toBeNull();
});
