import type { DayKey } from '../types/time';
import { getWeekdayIndex } from './calendar';
import { addDays } from './dayKey';

// A day key has no zone, so these functions read it in UTC and never through local Date getters.

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

interface DateParts {
  day: number;
  month: string;
  year: number;
}

function getDateParts(dayKey: DayKey): DateParts {
  const date = new Date(dayKey);
  const month = MONTH_NAMES[date.getUTCMonth()];
  if (month === undefined) {
    throw new RangeError(`dayKey must be a date as YYYY-MM-DD, received ${dayKey}`);
  }
  return { day: date.getUTCDate(), month, year: date.getUTCFullYear() };
}

/** Returns " 2026", or "" if `todayKey` is given and is in the same year as `dayKey`. */
function getYearSuffix(dayKey: DayKey, todayKey?: DayKey): string {
  const { year } = getDateParts(dayKey);
  return todayKey !== undefined && getDateParts(todayKey).year === year ? '' : ` ${year}`;
}

/** "Saturday" */
export function formatWeekday(dayKey: DayKey): string {
  return `${WEEKDAY_NAMES[getWeekdayIndex(dayKey)]}`;
}

/** "23 January" */
export function formatDayAndMonth(dayKey: DayKey): string {
  const { day, month } = getDateParts(dayKey);
  return `${day} ${month}`;
}

/** "Saturday 23 January 2027". The year is omitted if it is the year of `todayKey`. */
export function formatLongDate(dayKey: DayKey, todayKey?: DayKey): string {
  return `${formatWeekday(dayKey)} ${formatDayAndMonth(dayKey)}${getYearSuffix(dayKey, todayKey)}`;
}

/** "23 Jan 2027". The year is omitted if it is the year of `todayKey`. */
export function formatShortDate(dayKey: DayKey, todayKey?: DayKey): string {
  const { day, month } = getDateParts(dayKey);
  return `${day} ${month.slice(0, 3)}${getYearSuffix(dayKey, todayKey)}`;
}

/** "January 2027" */
export function formatMonthAndYear(dayKey: DayKey): string {
  const { month, year } = getDateParts(dayKey);
  return `${month} ${year}`;
}

/** "Jan 2027" */
export function formatShortMonthAndYear(dayKey: DayKey): string {
  const { month, year } = getDateParts(dayKey);
  return `${month.slice(0, 3)} ${year}`;
}

export function getRelativeDayName(dayKey: DayKey, todayKey: DayKey): 'today' | 'yesterday' | null {
  if (dayKey === todayKey) {
    return 'today';
  }
  return dayKey === addDays(todayKey, -1) ? 'yesterday' : null;
}
