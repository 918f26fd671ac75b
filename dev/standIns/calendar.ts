import type {
  CalendarEvent,
  CalendarService,
} from '../../src/services/CalendarService';
import { waitForLatency, type Device } from './device';
import type { DeviceState, StoredCalendarEvent } from './deviceState';
import { requestPermission } from './prompts';

function serializeEvent(
  event: CalendarEvent,
): Omit<StoredCalendarEvent, 'id' | 'calendarId'> {
  return {
    ...event,
    start: event.start.toISOString(),
    end: event.end.toISOString(),
  };
}

export function createCalendarStandIn(device: Device): CalendarService {
  async function getAuthorizedState(): Promise<DeviceState> {
    await waitForLatency(device);
    const { calendarPermission } = device.getState();
    if (calendarPermission !== 'granted') {
      throw new Error(
        `Calendar access refused: calendarPermission="${calendarPermission}"`,
      );
    }
    return device.getState();
  }

  async function updateEvents(
    update: (events: StoredCalendarEvent[]) => StoredCalendarEvent[],
  ): Promise<void> {
    await getAuthorizedState();
    device.setState(state => ({
      calendarEvents: update(state.calendarEvents),
    }));
  }

  return {
    hasPermission: () =>
      Promise.resolve(device.getState().calendarPermission === 'granted'),
    requestPermission: async () =>
      (await requestPermission(device, 'calendar')) === 'granted',
    listWritableCalendars: async () => (await getAuthorizedState()).calendars,
    async findEventCalendarId(eventId) {
      const { calendarEvents } = await getAuthorizedState();
      return (
        calendarEvents.find(({ id }) => id === eventId)?.calendarId ?? null
      );
    },
    async createEvent(calendarId, event) {
      if (!device.getState().calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`calendarId="${calendarId}" does not exist`);
      }
      const id = Math.random().toString(36).slice(2);
      await updateEvents(events => [
        ...events,
        { id, calendarId, ...serializeEvent(event) },
      ]);
      return id;
    },
    updateEvent: (eventId, event) =>
      updateEvents(events =>
        events.map(stored =>
          stored.id === eventId
            ? { ...stored, ...serializeEvent(event) }
            : stored,
        ),
      ),
    removeEvent: eventId =>
      updateEvents(events => events.filter(({ id }) => id !== eventId)),
  };
}
