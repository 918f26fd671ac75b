// react-native-calendar-events with its patch.
import { Platform } from 'react-native';
import { createMockState } from './mockState';

const NATIVE_DATE_FORMAT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const calendarState = createMockState(() => ({
  status: 'authorized',
  promptAnswer: 'authorized' as 'authorized' | 'denied' | 'interrupted',
  calendars: [] as object[],
  events: new Map(),
  nextEventId: 1,
}));

function requireAccess() {
  if (calendarState.status !== 'authorized') {
    throw new Error('unauthorized to access calendar');
  }
}

export default {
  checkPermissions: async () => calendarState.status,

  async requestPermissions() {
    if (calendarState.promptAnswer === 'interrupted') {
      throw new Error('Request was cancelled');
    }
    calendarState.status = calendarState.promptAnswer;
    return calendarState.status;
  },

  async findCalendars() {
    requireAccess();
    return calendarState.calendars;
  },

  async findEventById(id: string) {
    requireAccess();
    return calendarState.events.get(id) ?? null;
  },

  async saveEvent(title: string, details) {
    requireAccess();
    const { startDate, endDate, location } = details;
    if (![startDate, endDate].every(date => NATIVE_DATE_FORMAT.test(date))) {
      throw new Error('Unparseable date');
    }
    if (Platform.OS === 'android' && Object.values(details).includes(null)) {
      throw new Error('NumberFormatException');
    }
    const fields = { title, startDate, endDate, location };
    if ('id' in details) {
      // An update ignores calendarId, and writes nothing for a deleted event.
      Object.assign(calendarState.events.get(details.id) ?? {}, fields);
      return details.id;
    }
    const id = String(calendarState.nextEventId++);
    const calendar = { id: details.calendarId ?? '1' };
    calendarState.events.set(id, { ...fields, calendar });
    return id;
  },

  async removeEvent(id: string) {
    requireAccess();
    if (Platform.OS === 'ios' && !calendarState.events.has(id)) {
      throw new Error('removeEvent error');
    }
    return calendarState.events.delete(id);
  },
};
