import { createFormatter } from './format';

const english = createFormatter({ language: 'en', uses24HourClock: true });
const german = createFormatter({ language: 'de', uses24HourClock: true });

/** A local time in August 2027; the 14th is a Saturday. */
function createDate(day, hour = 11, minute = 0) {
  return new Date(2027, 7, day, hour, minute);
}

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

const now = createDate(14);

it.each([
  ['en', /^Saturday,? 14 August$/],
  ['de', /^Samstag, 14\. August$/],
  ['fr', /^Samedi 14 août$/],
  ['pt', /^Sábado, 14 de agosto$/],
])('formats a day in %s', (language, expectedPattern) => {
  const formatter = createFormatter({ language, uses24HourClock: true });

  expect(formatter.formatDay(now)).toMatch(expectedPattern);
});

it('formats the hour after midnight as 00 on a 24-hour clock', () => {
  expect(english.formatTime(createDate(14, 0, 30))).toBe('00:30');
});

it('formats the hour after noon as 12 on a 12-hour clock', () => {
  const formatter = createFormatter({ language: 'en', uses24HourClock: false });

  expect(formatter.formatTime(createDate(14, 12, 30))).toMatch(/^12:30\spm$/i);
});

it('names a relative day by the calendar, not by elapsed time', () => {
  expect(
    german.formatRelativeDay(createDate(15, 0, 5), createDate(14, 23, 55)),
  ).toBe('Morgen');
});

it.each([
  [14, '18:02'],
  [13, 'Fri 18:02'],
  [7, '7 Aug 18:02'],
])('formats a timestamp on day %d as %s', (day, expectedText) => {
  expect(english.formatTimestamp(createDate(day, 18, 2), now)).toBe(
    expectedText,
  );
});

it('shows only the times of a window within one day', () => {
  const end = createDate(14, 14);

  expect(english.formatWindow(now, end)).toBe('11:00 – 14:00');
  expect(english.formatWindowWithDay(now, end, now)).toBe(
    'Today, 11:00 – 14:00',
  );
});

it('shows both days of a window over midnight', () => {
  const [start, end] = [createDate(14, 22), createDate(15, 2)];

  expect(english.formatWindow(start, end)).toBe('Sat 22:00 – Sun 02:00');
  expect(english.formatWindowWithDay(start, end, now)).toBe(
    'Today, 22:00 – Tomorrow, 02:00',
  );
});

it('names each day of a window once, in full, without `now`', () => {
  expect(
    english.formatWindowWithDay(createDate(14, 22), createDate(15, 2)),
  ).toMatch(/^Saturday,? 14 August, 22:00 – Sunday,? 15 August, 02:00$/);
});

it.each([
  [-5, '0 min'],
  [45, '45 min'],
  [59.8, '1 h'],
  [85, '1 h 25 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(normalizeSpaces(english.formatDuration(minutes * 60_000))).toBe(
    expectedText,
  );
});

it.each([
  [349.6, '350 m'],
  [999.7, '1,0 km'],
  [5000, '5,0 km'],
  [1_250_000, '1.250 km'],
])('formats %d meters in German as %s', (distanceM, expectedText) => {
  expect(normalizeSpaces(german.formatDistance(distanceM))).toBe(expectedText);
});
