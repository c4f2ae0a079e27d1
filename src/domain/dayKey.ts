import type { DayKey, ZonedTime } from '../types/time';
import { MS_PER_DAY, MS_PER_HOUR, toWallTime } from './zonedTime';

export const DAY_BOUNDARY_HOUR = 4;
const EVENING_START_HOUR = 17;
const DAY_KEY_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

/** Returns the number of days from 1970-01-01 to `dayKey`. */
export function toDayNumber(dayKey: DayKey): number {
  return Date.parse(dayKey) / MS_PER_DAY;
}

function toUtcDayKey(timestamp: number): DayKey {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addDays(dayKey: DayKey, dayCount: number): DayKey {
  return toUtcDayKey(Date.parse(dayKey) + dayCount * MS_PER_DAY);
}

/** Returns true if `value` is `YYYY-MM-DD` and that date exists. */
export function isDayKey(value: unknown): value is DayKey {
  if (typeof value !== 'string' || !DAY_KEY_PATTERN.test(value)) {
    return false;
  }
  const dayOfMonth = Number(value.slice(8));
  return dayOfMonth <= 28 || new Date(value).getUTCDate() === dayOfMonth;
}

/**
 * Returns the local date, or the date before it while the local clock reads earlier than 04:00.
 * The subtraction is in wall time, so the boundary stays at 04:00 on DST transition days.
 */
export function getDayKey(now: ZonedTime): DayKey {
  return toUtcDayKey(toWallTime(now) - DAY_BOUNDARY_HOUR * MS_PER_HOUR);
}

/** Returns true from 17:00 until the day boundary. */
export function isEveningTime(now: ZonedTime): boolean {
  const hour = new Date(toWallTime(now)).getUTCHours();
  return hour >= EVENING_START_HOUR || hour < DAY_BOUNDARY_HOUR;
}
