import { describeEachPlatform } from '../../tests/native/platforms';
import { calendarState } from '../../tests/native/calendarEventsMock';
import { createCalendarService } from './calendarService';

const EVENT = {
  title: 'Cleaning – Alfama River Loft',
  start: new Date('2027-08-14T11:00:00+01:00'),
  end: new Date('2027-08-14T14:00:00+01:00'),
  location: 'Rua dos Remédios 12, Lisboa',
};

const calendar = createCalendarService();

describeEachPlatform(() => {
  it.each(['undetermined', 'denied', 'restricted'])(
    'has no permission while the status is %s',
    async status => {
      calendarState.status = status;
      expect(await calendar.hasPermission()).toBe(false);
    },
  );

  it.each([
    ['authorized', true],
    ['denied', false],
    ['interrupted', false],
  ])('converts the prompt answer %s to %s', async (promptAnswer, expected) => {
    calendarState.promptAnswer = promptAnswer;
    expect(await calendar.requestPermission()).toBe(expected);
  });

  it('lists only writable calendars, with defaults for null columns', async () => {
    calendarState.calendars = [
      {
        id: '1',
        title: 'Holidays',
        source: 'Google',
        allowsModifications: false,
      },
      { id: '2', title: 'Work', source: null, allowsModifications: true },
    ];
    expect(await calendar.listWritableCalendars()).toEqual([
      { id: '2', title: 'Work', source: '', isPrimary: false },
    ]);
  });

  it('creates the event in the given calendar', async () => {
    const eventId = await calendar.createEvent('7', EVENT);
    expect(calendarState.events.get(eventId)).toEqual({
      title: EVENT.title,
      startDate: '2027-08-14T10:00:00.000Z',
      endDate: '2027-08-14T13:00:00.000Z',
      location: EVENT.location,
      calendar: { id: '7' },
    });
  });

  it('updates an event without creating a second one', async () => {
    const eventId = await calendar.createEvent('7', EVENT);
    await calendar.updateEvent(eventId, { ...EVENT, title: 'Moved' });
    expect([...calendarState.events.values()]).toMatchObject([
      { title: 'Moved' },
    ]);
  });

  it("finds an event's calendar until the event is removed", async () => {
    const eventId = await calendar.createEvent('7', EVENT);
    expect(await calendar.findEventCalendarId(eventId)).toBe('7');
    await calendar.removeEvent(eventId);
    expect(await calendar.findEventCalendarId(eventId)).toBeNull();
  });

  it('resolves the removal of an event that the user deleted', async () => {
    await expect(calendar.removeEvent('99')).resolves.toBeUndefined();
  });
});
