import { useTranslation } from 'react-i18next';
import type { CalendarOutcome } from '../sync/site/taskCalendar';
import { useSiteLinks } from './useSiteLinks';
import { useToast } from './useToast';

export function useCalendarToast(): (outcome: CalendarOutcome) => void {
  const { t } = useTranslation(['site', 'common']);
  const { openAppSettings } = useSiteLinks();
  const { showToast } = useToast();

  return outcome => {
    const isSuccess = outcome === 'added' || outcome === 'updated';
    showToast({
      message: t(`calendar.outcomes.${outcome}`),
      icon: isSuccess ? 'calendar-check' : 'calendar-alert',
      action:
        outcome === 'denied'
          ? { label: t('common:settings'), onPress: openAppSettings }
          : undefined,
    });
  };
}
