import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { SwitchRow } from '../ui';
import { CalendarChoiceRow } from './CalendarChoiceRow';

/** Rows for a ListGroup. */
export function SiteSettingsRows(): ReactElement {
  const { t } = useTranslation('site');
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SwitchRow
        icon="wifi"
        label={t('wifi.automatic')}
        value={preferences.isWifiAutomatic}
        onValueChange={isWifiAutomatic =>
          updatePreferences({ isWifiAutomatic })
        }
      />
      <CalendarChoiceRow />
    </>
  );
}
