import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import type {
  CalendarEvent,
  CalendarService,
} from '../services/CalendarService';

// The library rejects when the prompt is interrupted or no activity exists.
function isAuthorized(status: Promise<AuthorizationStatus>): Promise<boolean> {
  return status.then(
    value => value === 'authorized',
    () => false,
  );
}

// Android parses only the format of toISOString(), and tests for the presence
// of `id` and `calendarId`, so neither key may be set to undefined.
function saveEvent(
  target: { id: string } | { calendarId: string },
  event: CalendarEvent,
): Promise<string> {
  const details: CalendarEventWritable = {
    ...target,
    startDate: event.start.toISOString(),
    endDate: event.end.toISOString(),
    location: event.location,
  };
  return CalendarEvents.saveEvent(event.title, details);
}

export function createCalendarService(): CalendarService {
  return {
    hasPermission: () => isAuthorized(CalendarEvents.checkPermissions()),
    requestPermission: () => isAuthorized(CalendarEvents.requestPermissions()),

    async listWritableCalendars() {
      const calendars = await CalendarEvents.findCalendars();
      // Android returns null or omits the key for a column that is null.
      return calendars
        .filter(calendar => calendar.allowsModifications)
        .map(calendar => ({
          id: calendar.id,
          title: calendar.title ?? '',
          source: calendar.source ?? '',
          isPrimary: calendar.isPrimary ?? false,
        }));
    },

    async findEventCalendarId(eventId) {
      const event = await CalendarEvents.findEventById(eventId);
      return event?.calendar?.id ?? null;
    },

    createEvent: (calendarId, event) => saveEvent({ calendarId }, event),

    async updateEvent(id, event) {
      await saveEvent({ id }, event);
    },

    async removeEvent(eventId) {
      // iOS would pass nil to EventKit for an event that the user deleted.
      if ((await CalendarEvents.findEventById(eventId)) === null) {
        return;
      }
      if (!(await CalendarEvents.removeEvent(eventId))) {
        throw new Error(`The calendar did not remove eventId="${eventId}"`);
      }
    },
  };
}
