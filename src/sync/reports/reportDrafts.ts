import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { zReportCategory } from '../../api/generated/zod.gen';
import { MAX_REPORT_PHOTOS } from '../../domain/limits';
import type { PhotoSource } from '../../services/PhotoPickerService';
import type { CaptureResult, PhotoCapture } from '../photos/photoCapture';
import type { PendingAction } from '../queue/pendingAction';
import type { PendingQueue } from '../queue/pendingQueue';
import type { ServerClock } from '../serverClock';
import type {
  ReadonlyStore,
  RecordFormat,
  StoredRecord,
} from '../storage/recordStorage';

const zReportDraft = z.object({
  /** Becomes the report's id, so that a repeated submission is one report. */
  id: z.string(),
  category: zReportCategory.nullable(),
  description: z.string(),
  urgent: z.boolean(),
  photos: z.array(
    z.object({
      id: z.string(),
      takenAt: z.string(),
      width: z.number(),
      height: z.number(),
    }),
  ),
});

export type ReportDraft = z.infer<typeof zReportDraft>;
export type ReportFields = Pick<
  ReportDraft,
  'category' | 'description' | 'urgent'
>;
type DraftsByTask = Record<string, ReportDraft>;

export const DRAFTS_FORMAT: RecordFormat<DraftsByTask> = {
  name: 'reportDrafts',
  version: 1,
  schema: z.record(z.string(), zReportDraft),
  initialValue: {},
};

/** The unsubmitted problem report of each task. It survives a restart. */
export interface ReportDrafts extends ReadonlyStore<DraftsByTask> {
  saveFields(taskId: string, fields: Partial<ReportFields>): Promise<void>;
  /** Opens the camera or gallery. Never rejects. */
  addPhotos(taskId: string, source: PhotoSource): Promise<CaptureResult>;
  removePhoto(taskId: string, photoId: string): Promise<void>;
  discardDraft(taskId: string): Promise<void>;
  /** Removes the drafts that were queued just before the app died. */
  discardSubmittedDrafts(): Promise<void>;
  /** Queues the report with the draft's photos. The task need not be in the list. */
  submitReport(
    taskId: string,
    propertyName: string,
    fields: ReportFields & { category: NonNullable<ReportFields['category']> },
  ): Promise<void>;
}

interface ReportDraftsOptions {
  record: StoredRecord<DraftsByTask>;
  queue: PendingQueue;
  capture: PhotoCapture;
  clock: ServerClock;
}

export function createReportDrafts({
  record,
  queue,
  capture,
  clock,
}: ReportDraftsOptions): ReportDrafts {
  function updateDraft(
    taskId: string,
    getChanges: (draft: ReportDraft) => Partial<ReportDraft>,
  ): Promise<void> {
    return record.update(drafts => {
      const draft = drafts[taskId] ?? {
        id: createUuid(),
        category: null,
        description: '',
        urgent: false,
        photos: [],
      };
      return { ...drafts, [taskId]: { ...draft, ...getChanges(draft) } };
    });
  }

  function discardDraft(taskId: string): Promise<void> {
    return record.update(drafts =>
      Object.fromEntries(
        Object.entries(drafts).filter(([id]) => id !== taskId),
      ),
    );
  }

  return {
    getState: record.getState,
    getInitialState: record.getInitialState,
    subscribe: record.subscribe,
    discardDraft,

    async discardSubmittedDrafts() {
      const queuedIds = new Set(queue.getState().actions.map(({ id }) => id));
      for (const [taskId, draft] of Object.entries(record.getState())) {
        if (queuedIds.has(draft.id)) {
          await discardDraft(taskId);
        }
      }
    },

    saveFields: (taskId, fields) => updateDraft(taskId, () => fields),

    addPhotos: (taskId, source) =>
      capture.capturePhotos({
        target: { taskId, kind: 'report' },
        source,
        getRemainingCount: () =>
          MAX_REPORT_PHOTOS - (record.getState()[taskId]?.photos.length ?? 0),
        savePhoto: photo =>
          updateDraft(taskId, ({ photos }) => ({ photos: [...photos, photo] })),
      }),

    removePhoto: (taskId, photoId) =>
      updateDraft(taskId, ({ photos }) => ({
        photos: photos.filter(({ id }) => id !== photoId),
      })),

    async submitReport(
      taskId,
      propertyName,
      { category, description, urgent },
    ) {
      await updateDraft(taskId, () => ({ category, description, urgent }));
      const draft = record.getState()[taskId];
      if (!draft) {
        return;
      }
      const fields = { taskId, propertyName, failure: null };
      const report: PendingAction = {
        ...fields,
        id: draft.id,
        action: 'report',
        at: clock.getIsoTime(),
        category,
        description: description.trim(),
        urgent,
        photoCount: draft.photos.length,
      };
      const uploads = draft.photos.map(
        ({ takenAt, ...photo }): PendingAction => ({
          ...fields,
          ...photo,
          action: 'upload_report_photo',
          at: takenAt,
          reportId: draft.id,
        }),
      );
      await queue.updateActions(actions =>
        actions.some(({ id }) => id === draft.id)
          ? actions
          : [...actions, report, ...uploads],
      );
      await discardDraft(taskId);
    },
  };
}
