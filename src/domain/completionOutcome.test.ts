import { getCompletionOutcome } from './completionOutcome';

const BEFORE = { kind: 'before', uploadState: 'uploaded' };
const AFTER = { kind: 'after', uploadState: 'uploaded' };
const FAILED_AFTER = { kind: 'after', uploadState: 'failed' };
const QUEUED_TASK = {
  status: 'completed',
  confirmedStatus: 'in_progress',
  photos: [BEFORE, AFTER],
  pendingChangeCount: 1,
  pendingPhotoCount: 0,
  failedCount: 0,
};

it.each([
  [
    'sent',
    'the server confirmed everything',
    { confirmedStatus: 'completed', pendingChangeCount: 0 },
  ],
  ['unsent', 'only Complete is queued', {}],
  ['unsent_photos', 'photos are queued', { pendingPhotoCount: 6 }],
  [
    'failed',
    'one of two after photos failed',
    { photos: [BEFORE, AFTER, FAILED_AFTER], failedCount: 1 },
  ],
  [
    'blocked',
    'the only after photo failed',
    { photos: [BEFORE, FAILED_AFTER], failedCount: 1 },
  ],
  ['refused', 'the task is in progress again', { status: 'in_progress' }],
])('is %s when %s', (expectedOutcome, _name, changes) => {
  expect(getCompletionOutcome({ ...QUEUED_TASK, ...changes })).toBe(
    expectedOutcome,
  );
});
