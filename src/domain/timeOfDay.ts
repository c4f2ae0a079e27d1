import type { TimeOfDay } from '../types/time';

export const TIME_OF_DAY_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

/** Returns `time` on a fixed UTC date. It is not the epoch, which native pickers treat as unset. */
export function toUtcDate(time: TimeOfDay): Date {
  return new Date(`2001-01-15T${time}:00Z`);
}

/** Returns the UTC hour and minute of `date`. */
export function fromUtcDate(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

/** Formats `time` as "07:00" or "7:00 AM". An undefined `locale` selects the device's. */
export function formatTimeOfDay(time: TimeOfDay, locale?: string): string {
  return new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })
    .format(toUtcDate(time))
    .padStart('HH:mm'.length, '0');
}
