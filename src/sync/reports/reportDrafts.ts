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
import type { TaskCache } from '../tasks/taskCache';

const ABANDONED_DRAFT_AGE_MS = 30 * 24 * 60 * 60_000;

const zReportDraft = z.object({
  /** Becomes the report's id, so that a repeated submission is one report. */
  id: z.string(),
  category: zReportCategory.nullable(),
  description: z.string(),
  urgent: z.boolean(),
  /** The server time of the last edit. */
  editedAt: z.number(),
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
  /** Removes submitted drafts, and those unedited for 30 days whose task is not in the list. */
  discardObsoleteDrafts(): Promise<void>;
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
  cache: TaskCache;
  clock: ServerClock;
  onSaveError: (error: unknown) => void;
}

export function createReportDrafts({
  record,
  queue,
  capture,
  cache,
  clock,
  onSaveError,
}: ReportDraftsOptions): ReportDrafts {
  // A submitted draft remains when the app dies, or a write fails, before its removal.
  function isSubmitted(taskId: string, draft: ReportDraft): boolean {
    const reports = cache.findTask(taskId)?.reports ?? [];
    return [...queue.getState().actions, ...reports].some(
      ({ id }) => id === draft.id,
    );
  }

  function isAbandoned(taskId: string, draft: ReportDraft): boolean {
    return (
      cache.getState().isLoaded &&
      !cache.findTask(taskId) &&
      clock.getTime() - draft.editedAt > ABANDONED_DRAFT_AGE_MS
    );
  }

  function updateDraft(
    taskId: string,
    getChanges: (draft: ReportDraft) => Partial<ReportDraft>,
  ): Promise<void> {
    return record.update(drafts => {
      const editedAt = clock.getTime();
      const current = drafts[taskId];
      // The server would take a second report with the same id for a repeat.
      const draft =
        current && !isSubmitted(taskId, current)
          ? current
          : {
              editedAt,
              id: createUuid(),
              category: null,
              description: '',
              urgent: false,
              photos: [],
            };
      return {
        ...drafts,
        [taskId]: { ...draft, ...getChanges(draft), editedAt },
      };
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

    async discardObsoleteDrafts() {
      for (const [taskId, draft] of Object.entries(record.getState())) {
        if (isSubmitted(taskId, draft) || isAbandoned(taskId, draft)) {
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
      await discardDraft(taskId).catch(onSaveError);
    },
  };
}
