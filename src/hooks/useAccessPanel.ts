import { useEffect, useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import type { AccessPanel } from '../sync/site/accessPanel';
import { useToast } from './useToast';

/** The panel is open, and runs its first check, from mount to unmount. */
export function useAccessPanel(taskId: string): AccessPanel {
  const { site, i18n } = useSession();
  const { showToast } = useToast();
  const panel = useMemo(
    () =>
      site.createAccessPanel(taskId, () =>
        showToast({
          message: i18n.t('site:wifi.joinFailed'),
          icon: 'wifi-off',
        }),
      ),
    [site, taskId, showToast, i18n],
  );
  useEffect(() => panel.open(), [panel]);
  return panel;
}
