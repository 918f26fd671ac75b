import * as z from 'zod';
import {
  zErrorCode,
  zPhotoKind,
  zReportCategory,
  zTransitionAction,
} from '../../api/generated/zod.gen';
import { groupItems } from '../../domain/groupItems';

const zBaseAction = z.object({
  /** For an upload or a report, this is also the id of the server's record. */
  id: z.string(),
  taskId: z.string(),
  /** Names the work after its task has left the list. */
  propertyName: z.string(),
  at: z.string(),
});

const zFailure = z.union([zErrorCode, z.literal('file_missing')]);

/** Content that the worker cannot recreate stays in the queue when it is refused. */
const zContentAction = zBaseAction.extend({ failure: zFailure.nullable() });

const zPhotoAction = zContentAction.extend({
  width: z.number(),
  height: z.number(),
});

export const zPendingAction = z.discriminatedUnion('action', [
  zBaseAction.extend({
    action: zTransitionAction,
    /** For Start: the required checklist items that the phone held. */
    requiredItemIds: z.array(z.string()).optional(),
  }),
  zBaseAction.extend({
    action: z.literal('tick'),
    itemId: z.string(),
    checked: z.boolean(),
  }),
  zBaseAction.extend({
    action: z.literal('delete_photo'),
    photoId: z.string(),
  }),
  zPhotoAction.extend({ action: z.literal('upload_photo'), kind: zPhotoKind }),
  zPhotoAction.extend({
    action: z.literal('upload_report_photo'),
    reportId: z.string(),
  }),
  zContentAction.extend({
    action: z.literal('report'),
    category: zReportCategory,
    description: z.string(),
    urgent: z.boolean(),
    photoCount: z.number(),
  }),
]);

export type PendingAction = z.infer<typeof zPendingAction>;
export type ActionFailure = z.infer<typeof zFailure>;
export type PendingTransition = Extract<
  PendingAction,
  { requiredItemIds?: string[]; action: 'accept' | 'start' | 'complete' }
>;
export type PendingUpload = Extract<PendingAction, { width: number }>;
export type PendingContent = Extract<PendingAction, { failure: unknown }>;

export function isTransition(
  action: PendingAction,
): action is PendingTransition {
  return (
    action.action === 'accept' ||
    action.action === 'start' ||
    action.action === 'complete'
  );
}

export function isUpload(action: PendingAction): action is PendingUpload {
  return (
    action.action === 'upload_photo' || action.action === 'upload_report_photo'
  );
}

/** Photos and reports. Only the worker can discard them. */
export function isContent(action: PendingAction): action is PendingContent {
  return 'failure' in action;
}

export function groupActionsByTask(
  actions: readonly PendingAction[],
): Map<string, PendingAction[]> {
  return groupItems(actions, action => action.taskId);
}
