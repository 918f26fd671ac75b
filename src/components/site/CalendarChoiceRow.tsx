import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { useCalendarToast } from '../../hooks/useCalendarToast';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { usePreferences } from '../../hooks/usePreferences';
import type { DeviceCalendar } from '../../services/CalendarService';
import { selectCalendar } from '../../sync/site/calendarEvents';
import { useTheme } from '../../theme';
import { ListRow, OptionSheet } from '../ui';

/** Shows the calendar that receives events. Only a press asks for permission. */
export function CalendarChoiceRow(): ReactElement {
  const { t } = useTranslation('site');
  const { isExtraCompact } = useTheme();
  const { calendar, crashReports } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const showCalendarToast = useCalendarToast();
  const [isBusy, setIsBusy] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [options, setOptions] = useState<DeviceCalendar[]>([]);
  const { value: calendars = [], refresh } = useDeviceSetting(
    'calendars',
    async () =>
      (await calendar.hasPermission()) ? calendar.listWritableCalendars() : [],
  );

  function getTitle({ title, source }: DeviceCalendar): string {
    return title || source || t('calendar.title');
  }

  async function openSheet(): Promise<void> {
    if (!(await calendar.requestPermission())) {
      return showCalendarToast('denied');
    }
    const writableCalendars = await calendar.listWritableCalendars();
    if (writableCalendars.length === 0) {
      return showCalendarToast('no_calendar');
    }
    setOptions(writableCalendars);
    setIsSheetVisible(true);
  }

  function handlePress(): void {
    setIsBusy(true);
    openSheet()
      .catch((error: unknown) => {
        crashReports.reportError(error, 'list_calendars');
        showCalendarToast('failed');
      })
      .finally(() => {
        setIsBusy(false);
        refresh();
      });
  }

  const selected = selectCalendar(calendars, preferences.calendarId);
  return (
    <>
      <ListRow
        icon={isExtraCompact ? undefined : 'calendar'}
        label={t('calendar.title')}
        value={selected ? getTitle(selected) : t('calendar.choose')}
        isBusy={isBusy}
        onPress={handlePress}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('calendar.title')}
        subtitle={t('calendar.choiceHint')}
        options={options.map(option => ({
          value: option.id,
          label: getTitle(option),
          description:
            option.source && option.source !== getTitle(option)
              ? option.source
              : undefined,
        }))}
        selectedValue={selectCalendar(options, preferences.calendarId)?.id}
        onSelect={calendarId => updatePreferences({ calendarId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
