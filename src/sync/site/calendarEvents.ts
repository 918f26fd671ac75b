import type { i18n as I18n } from 'i18next';
import * as z from 'zod';
import type { Task } from '../../api/generated';
import type {
  CalendarEvent,
  DeviceCalendar,
} from '../../services/CalendarService';
import type { RecordFormat } from '../storage/recordStorage';

const zEventLink = z.object({
  eventId: z.string(),
  /** The calendar in which the app created the event. */
  calendarId: z.string(),
  /** The event's fields and the calendar choice at the last write. */
  fingerprint: z.string(),
});

export type EventLink = z.infer<typeof zEventLink>;

/** Keyed by task id. */
export type EventLinks = Record<string, EventLink>;

export const EVENT_LINKS_FORMAT: RecordFormat<EventLinks> = {
  name: 'calendarEvents',
  version: 1,
  schema: z.record(z.string(), zEventLink),
  initialValue: {},
};

export type ScheduledTask = Pick<
  Task,
  'id' | 'property' | 'windowStart' | 'windowEnd'
>;

/** Leaves out notes and instructions, because calendars are shared and synced. */
export function buildCalendarEvent(
  { property, windowStart, windowEnd }: ScheduledTask,
  i18n: I18n,
): CalendarEvent {
  const { name, addressLine, postcode, city, country } = property;
  return {
    title: i18n.t('site:calendar.eventTitle', { property: name }),
    start: new Date(windowStart),
    end: new Date(windowEnd),
    location: [addressLine, `${postcode} ${city}`.trim(), country].join(', '),
  };
}

/** Falls back to the primary calendar when `chosenId` is null or was deleted. */
export function selectCalendar(
  calendars: readonly DeviceCalendar[],
  chosenId: string | null,
): DeviceCalendar | undefined {
  return (
    calendars.find(({ id }) => id === chosenId) ??
    calendars.find(({ isPrimary }) => isPrimary) ??
    calendars[0]
  );
}
