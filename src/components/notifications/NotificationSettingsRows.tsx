import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToast } from '../../hooks/useToast';
import { ListRow } from '../ui';

/** Rows of a ListGroup that name what would stop notifications, and lead to its fix. */
export function NotificationSettingsRows(): ReactElement {
  const { t } = useTranslation('notifications');
  const { showToast } = useToast();
  const { background, notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const { value: isBatteryRestricted } = useDeviceSetting(
    'isBatteryRestricted',
    () => background.isBatteryRestricted(),
  );

  function showOpenFailure(): void {
    showToast({ message: t('settings.openFailed') });
  }

  function openNotificationSettings(): void {
    notifications.openSettings().catch(showOpenFailure);
  }

  return (
    <>
      {permission === 'denied' || permission === 'undetermined' ? (
        <ListRow
          icon="bell-off-outline"
          iconColor="warning"
          label={t('settings.notifications')}
          description={t('settings.offHint')}
          value={t('settings.turnOn')}
          valueColor="primary"
          hasChevron={false}
          onPress={
            permission === 'denied'
              ? openNotificationSettings
              : requestPermission
          }
        />
      ) : (
        <ListRow
          icon="bell-outline"
          label={t('settings.notifications')}
          value={permission && t('settings.on')}
          onPress={openNotificationSettings}
        />
      )}
      {isBatteryRestricted && (
        <ListRow
          icon="battery-alert-variant-outline"
          iconColor="warning"
          label={t('settings.battery')}
          description={t('settings.batteryHint')}
          value={t('settings.turnOff')}
          valueColor="primary"
          hasChevron={false}
          onPress={() =>
            void background.openBatterySettings().catch(showOpenFailure)
          }
        />
      )}
    </>
  );
}
