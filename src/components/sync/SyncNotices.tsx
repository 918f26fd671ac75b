import { useEffect, useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useToastStore } from '../../context/ToastContext';
import { useAppNavigation } from '../../navigation/hooks';
import { subscribeToNotices } from './noticeToasts';

/** Tells the worker about removed tasks, refused work and a photo lost behind the camera. */
export function SyncNotices(): null {
  const session = useSession();
  const toastStore = useToastStore();
  const navigation = useAppNavigation();
  // This function follows the current language, so a switch restarts no effect.
  const t = useMemo(
    () => session.i18n.getFixedT<['sync', 'tasks']>(null, ['sync', 'tasks']),
    [session],
  );

  useEffect(
    () =>
      subscribeToNotices({
        session,
        toastStore,
        t,
        openSyncStatus: () => navigation.navigate('SyncStatus'),
      }),
    [session, toastStore, t, navigation],
  );

  useEffect(() => {
    async function reopenInterruptedCapture(): Promise<void> {
      const target = await session.capture.takeInterruptedCapture();
      if (!target) {
        return;
      }
      const { taskId, kind } = target;
      const isListed = session.tasks.getState().tasksById.has(taskId);
      if (isListed) {
        navigation.navigate('TaskDetail', { taskId });
      }
      if (kind === 'report') {
        navigation.navigate('ReportProblem', { taskId });
      } else if (isListed) {
        navigation.navigate('PhotoCapture', { taskId });
      }
      toastStore.getState().showToast({
        message: t('captureInterrupted'),
        icon: 'camera-off-outline',
      });
    }
    void reopenInterruptedCapture();
  }, [session, toastStore, t, navigation]);

  return null;
}
