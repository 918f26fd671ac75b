import { getUnsentWork } from './unsentWork';

const upload = {
  id: 'photo',
  taskId: 'task',
  action: 'upload_photo',
  kind: 'before',
  failure: null,
};

it.each([
  [false, { uploadState: 'pending', blockReason: null }],
  [true, { uploadState: 'failed', blockReason: 'task_removed' }],
])(
  'gives the photo of an unlisted task its state for isListLoaded=%s',
  (isListLoaded, expectedState) => {
    const { photoGroups } = getUnsentWork(undefined, [upload], isListLoaded);

    expect(photoGroups).toMatchObject([['before', [expectedState]]]);
  },
);
