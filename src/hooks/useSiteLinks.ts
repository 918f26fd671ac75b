import { useTranslation } from 'react-i18next';
import type { Property } from '../api/generated';
import { useServices } from '../context/RuntimeContext';
import { useToast } from './useToast';

interface SiteLinks {
  openDirections: (property: Property) => void;
  openAppSettings: () => void;
  openLocationSettings: () => void;
}

/** Opens other apps, and shows a toast when the OS cannot. */
export function useSiteLinks(): SiteLinks {
  const { t } = useTranslation('site');
  const { links } = useServices();
  const { showToast } = useToast();

  function showSettingsFailure(): void {
    showToast({ message: t('settingsFailed'), icon: 'alert-circle-outline' });
  }

  return {
    openDirections({ lat, lng, name }) {
      links
        .openDirections({ lat, lng, label: name })
        .catch(() =>
          showToast({ message: t('noMapsApp'), icon: 'map-marker-off' }),
        );
    },
    openAppSettings: () =>
      void links.openAppSettings().catch(showSettingsFailure),
    openLocationSettings: () =>
      void links.openLocationSettings().catch(showSettingsFailure),
  };
}
