import type { PhotoKind, Task } from '../../api/generated';
import {
  getBlockReason,
  isCompletionBlocked,
} from '../../sync/queue/actionOrder';
import {
  isContent,
  isUpload,
  type PendingAction,
  type PendingContent,
  type PendingUpload,
} from '../../sync/queue/pendingAction';
import type { PhotoView, ReportView } from '../../sync/tasks/taskView';
import { groupItems } from '../../domain/groupItems';

export type ChangeType = Exclude<PendingAction, PendingContent>['action'];

export interface UnsentWork {
  /** Transitions, ticks and photo deletions, counted by type. */
  changes: { type: ChangeType; count: number; isBlocked: boolean }[];
  /** "report" holds the photos whose report is on the server already. */
  photoGroups: [PhotoKind | 'report', PhotoView[]][];
  reports: ReportView[];
}

/** Arranges one task's pending `actions` for display. `task` is undefined when it left the list, or until the list is loaded. */
export function getUnsentWork(
  task: Task | undefined,
  actions: readonly PendingAction[],
  isListLoaded: boolean,
): UnsentWork {
  function getSendStatus(
    action: PendingAction,
  ): Pick<PhotoView, 'uploadState' | 'blockReason'> {
    const reason = getBlockReason(action, task, actions);
    const blockReason =
      reason === 'task_removed' && !isListLoaded ? null : reason;
    return { uploadState: blockReason ? 'failed' : 'pending', blockReason };
  }

  function createPhotoView(upload: PendingUpload): PhotoView {
    return { ...upload, takenAt: upload.at, ...getSendStatus(upload) };
  }

  const reports = actions.filter(action => action.action === 'report');
  const uploads = actions.filter(isUpload);
  const isPartOfReport = (upload: PendingUpload, reportId: string): boolean =>
    upload.action === 'upload_report_photo' && upload.reportId === reportId;

  return {
    changes: [
      ...groupItems(
        actions.filter(action => !isContent(action)),
        action => action.action,
      ),
    ].map(([type, group]) => ({
      type,
      count: group.length,
      isBlocked:
        type === 'complete' &&
        isListLoaded &&
        isCompletionBlocked(task, actions),
    })),
    photoGroups: [
      ...groupItems(
        uploads.filter(
          upload => !reports.some(({ id }) => isPartOfReport(upload, id)),
        ),
        upload => (upload.action === 'upload_photo' ? upload.kind : 'report'),
      ),
    ].map(([kind, group]) => [kind, group.map(createPhotoView)]),
    reports: reports.map(report => ({
      ...report,
      ...getSendStatus(report),
      reportedAt: report.at,
      photos: uploads
        .filter(upload => isPartOfReport(upload, report.id))
        .map(createPhotoView),
    })),
  };
}
