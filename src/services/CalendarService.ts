export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that the calendar belongs to. */
  source: string;
  isPrimary: boolean;
}

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string;
}

export interface CalendarService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  /** Resolves null when the event does not exist. */
  findEventCalendarId(eventId: string): Promise<string | null>;
  /** Resolves the id of the new event. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  /** The event must exist: updating a deleted event silently writes nothing. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  removeEvent(eventId: string): Promise<void>;
}
