import type { TFunction } from 'i18next';
import {
  getToastText,
  type ToastOptions,
  type ToastStore,
} from '../../context/toastStore';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createErrorHandler } from '../../sync/errorReporting';
import { isContent, type PendingContent } from '../../sync/queue/pendingAction';
import type { Notice } from '../../sync/queue/pendingQueue';
import type { SessionCore } from '../../sync/sessionCore';
import type { IconName } from '../ui';

/** One below the store's capacity, so that the next unrelated toast evicts no notice. */
const MAX_VISIBLE_TOASTS = 2;

const NOTICE_ICONS = {
  cancelled: 'calendar-remove-outline',
  reassigned: 'account-switch-outline',
  invalid_transition: 'sync-alert',
  wrong_task_status: 'sync-alert',
  start_too_early: 'clock-alert-outline',
  photos_missing: 'camera-outline',
  checklist_incomplete: 'format-list-checks',
  other: 'sync-alert',
} as const satisfies Partial<Record<Notice['reason'] | 'other', IconName>>;

interface NoticeToastOptions {
  session: SessionCore;
  toastStore: ToastStore;
  t: TFunction<['sync', 'tasks']>;
  openSyncStatus: () => void;
}

/** Shows each notice, and each new failure of a photo or report, once and only while the app is active. */
export function subscribeToNotices({
  session: { queue, services },
  toastStore,
  t,
  openSyncStatus,
}: NoticeToastOptions): Unsubscribe {
  const detailsAction = { label: t('details'), onPress: openSyncStatus };
  // An acknowledgement is asynchronous, and fails on a full disk.
  const shownNoticeIds = new Set<string>();
  let shownFailures = listFailures();

  function listFailures(): PendingContent[] {
    return queue
      .getState()
      .actions.filter(isContent)
      .filter(action => action.failure !== null);
  }

  function createNoticeToast(notice: Notice): ToastOptions {
    const key =
      notice.reason in NOTICE_ICONS
        ? (notice.reason as keyof typeof NOTICE_ICONS)
        : 'other';
    const isRemoval = key === 'cancelled' || key === 'reassigned';
    const hasUnsentPhotos = queue
      .getState()
      .actions.some(
        ({ taskId, action }) =>
          taskId === notice.taskId && action === 'upload_photo',
      );
    return {
      message: isRemoval ? t(`tasks:removal.${key}`) : t(`notice.${key}`),
      detail: notice.propertyName,
      icon: NOTICE_ICONS[key],
      action: isRemoval && hasUnsentPhotos ? detailsAction : undefined,
    };
  }

  function hasCapacity(): boolean {
    return (
      services.appState.getStatus() === 'active' &&
      toastStore.getState().toasts.length < MAX_VISIBLE_TOASTS
    );
  }

  function showNextNotice(): void {
    const { toasts, showToast } = toastStore.getState();
    const notice = queue
      .getState()
      .notices.find(({ id }) => !shownNoticeIds.has(id));
    if (!notice || !hasCapacity()) {
      return;
    }
    const toast = createNoticeToast(notice);
    // The store would replace a visible toast that has the same text.
    if (!toasts.some(other => getToastText(other) === getToastText(toast))) {
      shownNoticeIds.add(notice.id);
      showToast(toast);
      queue
        .acknowledgeNotice(notice.id)
        .catch(createErrorHandler(services.crashReports, 'acknowledge_notice'));
    }
  }

  function showNewFailure(): void {
    if (!hasCapacity()) {
      return;
    }
    const failures = listFailures();
    // A retry replaces the action, so a repeated failure counts as new.
    const failure = failures.find(action => !shownFailures.includes(action));
    shownFailures = failures;
    if (failure) {
      toastStore.getState().showToast({
        message:
          failure.action === 'report'
            ? t('reportFailed')
            : t('photosFailed', { count: 1 }),
        detail: failure.propertyName || undefined,
        icon: 'alert-circle-outline',
        action: detailsAction,
      });
    }
  }

  function showDueToasts(): void {
    showNextNotice();
    showNewFailure();
  }

  const subscriptions = [
    queue.subscribe(showDueToasts),
    toastStore.subscribe(showDueToasts),
    services.appState.onChange(showDueToasts),
  ];
  showDueToasts();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
