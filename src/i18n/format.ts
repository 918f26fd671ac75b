import { LOCALE_TAGS, type Language } from './languages';
import { translations } from './translations';

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type DateInput = Date | string | number;

export interface FormatterOptions {
  language: Language;
  uses24HourClock: boolean;
}

/** Formats in the phone's time zone. The examples are English on a 24-hour clock. */
export interface Formatter {
  /** "11:06" */
  formatTime: (date: DateInput) => string;
  /** "Saturday 14 August" */
  formatDay: (date: DateInput) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Monday 16 August" */
  formatRelativeDay: (date: DateInput, now: DateInput) => string;
  /** "11:06" today, "Fri 18:02" within six days, otherwise "2 Aug 18:02" */
  formatTimestamp: (date: DateInput, now: DateInput) => string;
  /** "11:00 – 14:00", or "Sat 22:00 – Sun 02:00" over midnight */
  formatWindow: (start: DateInput, end: DateInput) => string;
  /** "Today, 11:00 – 14:00", or "Today, 22:00 – Tomorrow, 02:00" over midnight. Without `now`, days are dates. */
  formatWindowWithDay: (
    start: DateInput,
    end: DateInput,
    now?: DateInput,
  ) => string;
  /** "45 min", "2 h" or "1 h 25 min" */
  formatDuration: (durationMs: number) => string;
  /** "350 m", "5.0 km" or "1,250 km" */
  formatDistance: (distanceM: number) => string;
  /** "64%" for 0.64 */
  formatPercent: (fraction: number) => string;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const MAX_WEEKDAY_DISTANCE_DAYS = 6;
const NO_BREAK_SPACE = '\u00A0';

function getLocalDayNumber(input: DateInput): number {
  const date = new Date(input);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function countDaysBetween(from: DateInput, to: DateInput): number {
  return getLocalDayNumber(to) - getLocalDayNumber(from);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function appendUnit(value: string | number, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/**
 * Intl formatters are slow to construct and keep the time zone they were
 * constructed in. Caching by UTC offset follows a phone that changes zone.
 */
function createDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (input: DateInput) => string {
  const formatsByOffset = new Map<number, Intl.DateTimeFormat>();
  return input => {
    const date = new Date(input);
    const offset = date.getTimezoneOffset();
    const format =
      formatsByOffset.get(offset) ?? new Intl.DateTimeFormat(locale, options);
    formatsByOffset.set(offset, format);
    return format.format(date);
  };
}

function createNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): (value: number) => string {
  let format: Intl.NumberFormat | undefined;
  return value => {
    format ??= new Intl.NumberFormat(locale, options);
    return format.format(value);
  };
}

export function createFormatter({
  language,
  uses24HourClock,
}: FormatterOptions): Formatter {
  const locale = LOCALE_TAGS[language];
  const words = translations[language].common;
  const relativeDayNames = new Map([
    [-1, words.yesterday],
    [0, words.today],
    [1, words.tomorrow],
  ]);
  const formatTime = createDateFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatLongDay = createDateFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const formatWeekday = createDateFormat(locale, { weekday: 'short' });
  const formatDayOfMonth = createDateFormat(locale, {
    day: 'numeric',
    month: 'short',
  });
  const formatInteger = createNumberFormat(locale, {
    maximumFractionDigits: 0,
  });
  const formatDecimal = createNumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatDay(date: DateInput): string {
    return capitalizeText(formatLongDay(date));
  }

  function formatRelativeDay(date: DateInput, now: DateInput): string {
    return relativeDayNames.get(countDaysBetween(now, date)) ?? formatDay(date);
  }

  /** A weekday is ambiguous once the dates being compared are a week apart. */
  function formatShortDayTime(date: DateInput, dayCount: number): string {
    const day =
      Math.abs(dayCount) <= MAX_WEEKDAY_DISTANCE_DAYS
        ? formatWeekday(date)
        : formatDayOfMonth(date);
    return `${capitalizeText(day)} ${formatTime(date)}`;
  }

  function formatTimestamp(date: DateInput, now: DateInput): string {
    const dayCount = countDaysBetween(now, date);
    return dayCount === 0
      ? formatTime(date)
      : formatShortDayTime(date, dayCount);
  }

  function formatWindow(start: DateInput, end: DateInput): string {
    const dayCount = countDaysBetween(start, end);
    return [start, end]
      .map(date =>
        dayCount === 0 ? formatTime(date) : formatShortDayTime(date, dayCount),
      )
      .join(' – ');
  }

  function formatWindowWithDay(
    start: DateInput,
    end: DateInput,
    now?: DateInput,
  ): string {
    const formatDayName = (date: DateInput): string =>
      now === undefined ? formatDay(date) : formatRelativeDay(date, now);
    const endDay =
      countDaysBetween(start, end) === 0 ? '' : `${formatDayName(end)}, `;
    const startDay = formatDayName(start);
    return `${startDay}, ${formatTime(start)} – ${endDay}${formatTime(end)}`;
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
    const hours = appendUnit(Math.floor(totalMinutes / 60), words.hourUnit);
    const minutes = appendUnit(totalMinutes % 60, words.minuteUnit);
    if (totalMinutes < 60) {
      return minutes;
    }
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function formatDistance(distanceM: number): string {
    if (Math.round(distanceM) < 1000) {
      return appendUnit(formatInteger(distanceM), 'm');
    }
    const distanceKm = distanceM / 1000;
    const formatKm = distanceKm < 100 ? formatDecimal : formatInteger;
    return appendUnit(formatKm(distanceKm), 'km');
  }

  return {
    formatTime,
    formatDay,
    formatRelativeDay,
    formatTimestamp,
    formatWindow,
    formatWindowWithDay,
    formatDuration,
    formatDistance,
    formatPercent: createNumberFormat(locale, { style: 'percent' }),
  };
}
