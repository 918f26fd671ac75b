import { useEffect, useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { useToastStore } from '../context/ToastContext';
import type { AccessPanel } from '../sync/site/accessPanel';

/** The panel is open, and runs its first check, from mount to unmount. */
export function useAccessPanel(taskId: string): AccessPanel {
  const { site, i18n } = useSession();
  const toastStore = useToastStore();
  const message = i18n.t('site:wifi.joinFailed');
  const panel = useMemo(
    () =>
      site.createAccessPanel(taskId, () =>
        toastStore.getState().showToast({ message, icon: 'wifi-off' }),
      ),
    [site, taskId, toastStore, message],
  );
  useEffect(() => panel.open(), [panel]);

  // The toast of an earlier attempt would contradict a join that succeeds.
  useEffect(
    () =>
      panel.subscribe(({ joinStatus }) => {
        const { toasts, dismissToast } = toastStore.getState();
        const failureToast = toasts.find(toast => toast.message === message);
        if (failureToast && joinStatus === 'joined') {
          dismissToast(failureToast.id);
        }
      }),
    [panel, toastStore, message],
  );
  return panel;
}
