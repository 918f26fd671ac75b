import type { BlockReason } from '../../sync/queue/actionOrder';
import type { UploadState } from '../../sync/tasks/taskView';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const SEND_STATE_APPEARANCES: Record<
  UploadState,
  { icon: IconName; tone: Tone }
> = {
  uploaded: { icon: 'cloud-check', tone: 'success' },
  pending: { icon: 'timer-sand', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** These follow from the state of the task or report, which a retry does not change. */
const DERIVED_REASONS = [
  'task_removed',
  'task_not_accepted',
  'task_completed',
  'report_failed',
] as const satisfies BlockReason[];

const EXPLAINED_REASONS = [
  ...DERIVED_REASONS,
  'file_missing',
  'photo_limit_reached',
  'photo_empty',
  'photo_invalid',
  'photo_too_large',
  'request_too_large',
  'task_not_found',
  'wrong_task_status',
] as const satisfies BlockReason[];

export function isRetryable(reason: BlockReason): boolean {
  return !DERIVED_REASONS.some(derived => derived === reason);
}

/** The key, in the "sync" namespace, of the text that explains `reason`. */
export function getReasonKey(
  reason: BlockReason,
): `reason.${(typeof EXPLAINED_REASONS)[number] | 'other'}` {
  return `reason.${EXPLAINED_REASONS.find(known => known === reason) ?? 'other'}`;
}
