import type { DayKey } from '../types/time';
import { addDays } from './dayKey';

const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the number of months from January of year 0 to the month of `dayKey`. */
export function toMonthNumber(dayKey: DayKey): number {
  const date = new Date(dayKey);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getFirstDayKey(monthNumber: number): DayKey {
  const year = String(Math.floor(monthNumber / MONTHS_PER_YEAR)).padStart(4, '0');
  const month = String((monthNumber % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${year}-${month}-01`;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(dayKey: DayKey): number {
  return (new Date(dayKey).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns the month's weeks from Monday to Sunday, with null for the days of other months. */
export function listMonthWeeks(monthNumber: number): (DayKey | null)[][] {
  const firstDayKey = getFirstDayKey(monthNumber);
  const weeks: (DayKey | null)[][] = [];
  for (
    let monday = addDays(firstDayKey, -getWeekdayIndex(firstDayKey));
    toMonthNumber(monday) <= monthNumber;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    const dayKeys = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
    weeks.push(dayKeys.map(dayKey => (toMonthNumber(dayKey) === monthNumber ? dayKey : null)));
  }
  return weeks;
}
