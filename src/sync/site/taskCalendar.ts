import { coalesceCalls, createMutex } from '../concurrency';
import { createErrorHandler } from '../errorReporting';
import type { SessionCore } from '../sessionCore';
import type { ReadonlyStore } from '../storage/recordStorage';
import { findTaskOnServer } from '../tasks/taskList';
import {
  buildCalendarEvent,
  EVENT_LINKS_FORMAT,
  type EventLink,
  type EventLinks,
  type ScheduledTask,
  selectCalendar,
} from './calendarEvents';

export type CalendarOutcome =
  'added' | 'updated' | 'denied' | 'no_calendar' | 'failed';

/** Keeps the event of each added task in step with the task and the calendar choice. */
export interface TaskCalendar {
  links: ReadonlyStore<EventLinks>;
  /** Requests permission, then creates or updates the task's event. Never rejects. */
  addTask(task: ScheduledTask): Promise<CalendarOutcome>;
  stop(): void;
}

export async function loadTaskCalendar({
  api,
  cache,
  i18n,
  preferences,
  records,
  services: { appState, calendar, crashReports },
  worker,
}: SessionCore): Promise<TaskCalendar> {
  const links = records.getRecord(EVENT_LINKS_FORMAT, worker.id);
  const handleError = createErrorHandler(crashReports, 'synchronize_calendar');
  const runExclusively = createMutex();
  // Tasks whose event was found since the app last became active.
  const verifiedTaskIds = new Set<string>();
  let isStopped = false;

  function getFingerprint(task: ScheduledTask): string {
    const { calendarId } = preferences.getState();
    return JSON.stringify([buildCalendarEvent(task, i18n), calendarId]);
  }

  function saveLink(taskId: string, link: EventLink): Promise<void> {
    return links.update(current => ({ ...current, [taskId]: link }));
  }

  function deleteLink(taskId: string): Promise<void> {
    return links.update(({ [taskId]: _deletedLink, ...others }) => others);
  }

  async function hasEvent({ eventId }: EventLink): Promise<boolean> {
    return (await calendar.findEventCalendarId(eventId)) !== null;
  }

  /** `link` is null when the task has no event in the calendar. */
  async function writeEvent(
    task: ScheduledTask,
    link: EventLink | null,
  ): Promise<CalendarOutcome> {
    const event = buildCalendarEvent(task, i18n);
    const fingerprint = getFingerprint(task);
    const chosenId = preferences.getState().calendarId;
    const calendars = await calendar.listWritableCalendars();
    const calendarId = selectCalendar(calendars, chosenId)?.id;
    if (calendarId === undefined) {
      return 'no_calendar';
    }
    if (link?.calendarId === calendarId) {
      await calendar.updateEvent(link.eventId, event);
      await saveLink(task.id, { ...link, fingerprint });
      return 'updated';
    }

    // An update cannot change an event's calendar, so a move creates a new event.
    const eventId = await calendar.createEvent(calendarId, event);
    try {
      await saveLink(task.id, { eventId, calendarId, fingerprint });
    } catch (error) {
      // An event whose id is not stored would be duplicated by the next tap.
      await calendar.removeEvent(eventId);
      throw error;
    }
    if (!link) {
      return 'added';
    }
    await calendar.removeEvent(link.eventId);
    return 'updated';
  }

  async function addTask(task: ScheduledTask): Promise<CalendarOutcome> {
    if (!(await calendar.requestPermission())) {
      return 'denied';
    }
    await links.load();
    const link = links.getState()[task.id];
    return writeEvent(task, link && (await hasEvent(link)) ? link : null);
  }

  async function synchronizeEvent(taskId: string): Promise<void> {
    const link = links.getState()[taskId];
    if (isStopped || !link) {
      return;
    }
    // The list also omits old completed tasks, so absence alone is no removal.
    const task = cache.getState().removedTaskIds.has(taskId)
      ? null
      : (cache.findTask(taskId) ?? (await findTaskOnServer(api, taskId)));
    if (!task) {
      await calendar.removeEvent(link.eventId);
      return deleteLink(taskId);
    }
    const isOutdated = link.fingerprint !== getFingerprint(task);
    if (task.status === 'completed') {
      // The event stays as a record of the work.
      return deleteLink(taskId);
    }
    if (!isOutdated && verifiedTaskIds.has(taskId)) {
      return;
    }
    // Only a tap recreates an event that the worker deleted.
    if (!(await hasEvent(link))) {
      return deleteLink(taskId);
    }
    verifiedTaskIds.add(taskId);
    if (isOutdated) {
      await writeEvent(task, link);
    }
  }

  // Compares states, not change events, so that a change missed before a restart is applied too.
  async function synchronizeEvents(): Promise<void> {
    await links.load();
    const taskIds = Object.keys(links.getState());
    if (
      taskIds.length > 0 &&
      cache.getState().isLoaded &&
      (await calendar.hasPermission())
    ) {
      for (const taskId of taskIds) {
        await runExclusively(() => synchronizeEvent(taskId)).catch(handleError);
      }
    }
  }

  const runSync = coalesceCalls(() => synchronizeEvents().catch(handleError));
  const scheduleSync = (): void => void runSync();

  await links.load().catch(handleError);
  i18n.on('languageChanged', scheduleSync);
  const subscriptions = [
    () => i18n.off('languageChanged', scheduleSync),
    cache.subscribe(scheduleSync),
    preferences.subscribe(scheduleSync),
    appState.onChange(status => {
      if (status === 'active') {
        verifiedTaskIds.clear();
        scheduleSync();
      }
    }),
  ];
  scheduleSync();

  return {
    links,

    addTask: task =>
      runExclusively(() => addTask(task)).catch((error: unknown) => {
        crashReports.reportError(error, 'add_to_calendar');
        return 'failed';
      }),

    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
