import type {
  ChecklistItem,
  PhotoKind,
  ProblemReport,
  Task,
  TaskStatus,
} from '../../api/generated';
import {
  getNextStatus,
  isActiveStatus,
  TRANSITIONS,
} from '../../domain/transitions';
import { type BlockReason, getBlockReason } from '../queue/actionOrder';
import {
  isTransition,
  isUpload,
  type PendingAction,
  type PendingUpload,
} from '../queue/pendingAction';

export type UploadState = 'pending' | 'uploaded' | 'failed';

interface SendStatus {
  uploadState: UploadState;
  /** Set when `uploadState` is "failed". */
  blockReason: BlockReason | null;
}

export interface PhotoView extends SendStatus {
  id: string;
  takenAt: string;
  width: number;
  height: number;
}

export interface TaskPhotoView extends PhotoView {
  kind: PhotoKind;
  isDeletable: boolean;
}

export interface ReportView extends Omit<ProblemReport, 'photos'>, SendStatus {
  photos: PhotoView[];
}

/** The server's task with the worker's unsent changes applied. */
export interface TaskView extends Omit<Task, 'photos' | 'reports'> {
  photos: TaskPhotoView[];
  reports: ReportView[];
  /** The status that the server has confirmed. */
  confirmedStatus: TaskStatus;
  canAddPhotos: boolean;
  /** Transitions, ticks, reports and deletions that wait to be sent. */
  pendingChangeCount: number;
  pendingPhotoCount: number;
  /** Photos and reports that need the worker's attention. */
  failedCount: number;
}

const SENT: SendStatus = { uploadState: 'uploaded', blockReason: null };

function applyTransitions(task: Task, actions: readonly PendingAction[]): Task {
  return actions
    .filter(isTransition)
    .reduce((current, { action, at, requiredItemIds }) => {
      const status = getNextStatus(current.status, action);
      if (status === null) {
        return current;
      }
      // Items that arrived after Start never block completion.
      const checklist = requiredItemIds
        ? current.checklist.map(item => ({
            ...item,
            required: item.required && requiredItemIds.includes(item.id),
          }))
        : current.checklist;
      return {
        ...current,
        status,
        checklist,
        [TRANSITIONS[action].timeField]: at,
      };
    }, task);
}

function applyTicks(
  checklist: ChecklistItem[],
  actions: readonly PendingAction[],
): ChecklistItem[] {
  const ticks = actions.filter(action => action.action === 'tick');
  return checklist.map(item => {
    const tick = ticks.find(({ itemId }) => itemId === item.id);
    return tick ? { ...item, checkedAt: tick.checked ? tick.at : null } : item;
  });
}

/** Appends the unsent items that the server does not hold yet. */
function mergeItems<Item extends { id: string }>(
  sent: Item[],
  unsent: Item[],
): Item[] {
  return [
    ...sent,
    ...unsent.filter(item => !sent.some(({ id }) => id === item.id)),
  ];
}

function sortByTakenAt<Photo extends PhotoView>(photos: Photo[]): Photo[] {
  return photos.sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
}

/** `actions` are the pending actions of `task`, in queue order. */
export function createTaskView(
  task: Task,
  actions: readonly PendingAction[],
): TaskView {
  function getSendStatus(action: PendingAction): SendStatus {
    const blockReason = getBlockReason(action, task, actions);
    return { uploadState: blockReason ? 'failed' : 'pending', blockReason };
  }

  function createUnsentPhoto(action: PendingUpload): PhotoView {
    return {
      id: action.id,
      takenAt: action.at,
      width: action.width,
      height: action.height,
      ...getSendStatus(action),
    };
  }

  const projected = applyTransitions(task, actions);
  const uploads = actions.filter(action => action.action === 'upload_photo');
  const deletedIds = actions
    .filter(action => action.action === 'delete_photo')
    .map(action => action.photoId);
  // A failed photo can be replaced until the server confirms completion.
  const canAddPhotos =
    isActiveStatus(projected.status) ||
    (isActiveStatus(task.status) &&
      uploads.some(upload => upload.failure !== null));

  const photos = mergeItems<TaskPhotoView>(
    task.photos
      .filter(photo => !deletedIds.includes(photo.id))
      .map(photo => ({
        ...photo,
        ...SENT,
        isDeletable: isActiveStatus(projected.status),
      })),
    uploads.map(upload => ({
      ...createUnsentPhoto(upload),
      kind: upload.kind,
      isDeletable:
        isActiveStatus(projected.status) ||
        getBlockReason(upload, task, actions) !== null,
    })),
  );

  const reportUploads = actions.filter(
    action => action.action === 'upload_report_photo',
  );
  const reports = mergeItems<ReportView>(
    task.reports.map(report => ({
      ...report,
      ...SENT,
      photos: report.photos.map(photo => ({ ...photo, ...SENT })),
    })),
    actions
      .filter(action => action.action === 'report')
      .map(action => ({
        ...action,
        ...getSendStatus(action),
        reportedAt: action.at,
        photos: [],
      })),
  ).map(report => {
    const unsent = reportUploads
      .filter(upload => upload.reportId === report.id)
      .map(createUnsentPhoto);
    return {
      ...report,
      photos: sortByTakenAt(mergeItems(report.photos, unsent)),
    };
  });

  const pending = actions.filter(
    action => getBlockReason(action, task, actions) === null,
  );
  const pendingPhotoCount = pending.filter(isUpload).length;

  return {
    ...projected,
    checklist: applyTicks(projected.checklist, actions),
    photos: sortByTakenAt(photos),
    reports,
    confirmedStatus: task.status,
    canAddPhotos,
    pendingChangeCount: pending.length - pendingPhotoCount,
    pendingPhotoCount,
    failedCount: actions.length - pending.length,
  };
}
