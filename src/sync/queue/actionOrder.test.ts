import { selectNextAction } from './actionOrder';

const IN_PROGRESS = { status: 'in_progress', photos: [] };

function createAction(action, fields = {}) {
  return { id: action, taskId: 'task', action, ...fields };
}

function createUpload(kind, failure = null) {
  return createAction('upload_photo', { id: kind, kind, failure });
}

it('sends Start before a photo that was queued earlier', () => {
  const actions = [createUpload('before'), createAction('start')];

  expect(selectNextAction({ status: 'accepted', photos: [] }, actions).id).toBe(
    'start',
  );
});

it('sends a report before earlier photos', () => {
  const actions = [
    createUpload('before'),
    createAction('report', { failure: null }),
  ];

  expect(selectNextAction(IN_PROGRESS, actions).id).toBe('report');
});

it('sends Complete after a photo that was queued later', () => {
  const actions = [createAction('complete'), createUpload('after')];

  expect(selectNextAction(IN_PROGRESS, actions).id).toBe('after');
});

it('holds Complete while the only after photo has failed', () => {
  const task = { ...IN_PROGRESS, photos: [{ kind: 'before' }] };
  const actions = [
    createUpload('after', 'photo_invalid'),
    createAction('complete'),
  ];

  expect(selectNextAction(task, actions)).toBeUndefined();
});

it('sends Complete when a failed photo is not needed for the minimum', () => {
  const task = {
    ...IN_PROGRESS,
    photos: [{ kind: 'before' }, { kind: 'after' }],
  };
  const actions = [
    createUpload('after', 'photo_invalid'),
    createAction('complete'),
  ];

  expect(selectNextAction(task, actions).id).toBe('complete');
});

it('holds the photos of a report that has failed', () => {
  const actions = [
    createAction('report', { failure: 'invalid_request' }),
    createAction('upload_report_photo', { reportId: 'report', failure: null }),
  ];

  expect(selectNextAction(IN_PROGRESS, actions)).toBeUndefined();
});
