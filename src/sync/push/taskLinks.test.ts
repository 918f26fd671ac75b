import { parseTaskLink } from './taskLinks';

const TASK_ID = '7b1f0c52-6f0e-4a53-9d3b-2f4f1f6a8c10';

it.each([
  `nitida://tasks/${TASK_ID}`,
  `nitida://tasks/${TASK_ID}/`,
  `nitida://tasks/${TASK_ID}?source=mail`,
  `NITIDA://Tasks/${TASK_ID.toUpperCase()}`,
])('finds the task id in %s', url => {
  expect(parseTaskLink(url)).toBe(TASK_ID);
});

it.each([
  'nitida://tasks/',
  'nitida://tasks/history',
  `nitida://tasks/${TASK_ID}/access`,
  `https://example.com/tasks/${TASK_ID}`,
])('returns null for %s', url => {
  expect(parseTaskLink(url)).toBeNull();
});
