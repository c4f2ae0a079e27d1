import type { ReminderId, ReminderOccurrence } from '../types/reminder';
import type { DayKey, TimeOfDay, ZonedTime } from '../types/time';
import { addDays, DAY_BOUNDARY_HOUR, getDayKey } from './dayKey';
import { toUtcDate } from './timeOfDay';
import { fromWallTime } from './zonedTime';

export const REMINDER_IDS: readonly ReminderId[] = ['morning', 'evening'];

export const REMINDER_BODIES: Record<ReminderId, string> = {
  morning: "Today's card is waiting.",
  evening: 'How was today? Log it in one tap.',
};

/** With the morning trigger, this stays under Android's limit of 50 pending triggers. */
const EVENING_SERIES_LENGTH = 45;

function getOccurrence(dayKey: DayKey, time: TimeOfDay, timeZone: string): ReminderOccurrence {
  const isAfterMidnight = toUtcDate(time).getUTCHours() < DAY_BOUNDARY_HOUR;
  const calendarDate = isAfterMidnight ? addDays(dayKey, 1) : dayKey;
  return { dayKey, timestamp: fromWallTime(Date.parse(`${calendarDate}T${time}:00Z`), timeZone) };
}

/** Returns the first occurrence of the local `time` that is strictly after `now`. */
export function getNextOccurrence(now: ZonedTime, time: TimeOfDay): ReminderOccurrence {
  // The search starts at yesterday, because a DST gap can move `time` past the day boundary.
  let occurrence = getOccurrence(addDays(getDayKey(now), -1), time, now.timeZone);
  while (occurrence.timestamp <= now.timestamp) {
    occurrence = getOccurrence(addDays(occurrence.dayKey, 1), time, now.timeZone);
  }
  return occurrence;
}

/** Returns the day keys of the next EVENING_SERIES_LENGTH occurrences of the local `time`. */
export function listSeriesDayKeys(now: ZonedTime, time: TimeOfDay): DayKey[] {
  const firstDayKey = getNextOccurrence(now, time).dayKey;
  return Array.from({ length: EVENING_SERIES_LENGTH }, (_, index) => addDays(firstDayKey, index));
}

/** Returns the evening series at the local `time`, without the occurrences of `skippedDayKeys`. */
export function listReminderOccurrences(
  now: ZonedTime,
  time: TimeOfDay,
  skippedDayKeys: readonly DayKey[],
): ReminderOccurrence[] {
  return listSeriesDayKeys(now, time)
    .filter(dayKey => !skippedDayKeys.includes(dayKey))
    .map(dayKey => getOccurrence(dayKey, time, now.timeZone));
}
