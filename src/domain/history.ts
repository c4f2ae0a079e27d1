import type { DayRecord } from '../types/journal';
import type { DayList, JournalHistory } from '../types/statistics';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import { computeStatistics } from './statistics';

/** Returns the index of the first day that is not before `dayKey`, by binary search. */
function findInsertionIndex(days: readonly DayRecord[], dayKey: DayKey): number {
  let lowIndex = 0;
  let highIndex = days.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleDay = days[middleIndex];
    if (middleDay && middleDay.dayKey < dayKey) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** `days` must be in ascending order. */
export function findDay(days: readonly DayRecord[], dayKey: DayKey): DayRecord | undefined {
  const day = days[findInsertionIndex(days, dayKey)];
  return day?.dayKey === dayKey ? day : undefined;
}

export function createHistory(dayList: DayList): JournalHistory {
  return { ...dayList, statistics: computeStatistics(dayList.days) };
}

/** Returns `history` as it is once `dayKey` holds `stored`. */
export function replaceHistoryDay(
  history: JournalHistory,
  dayKey: DayKey,
  stored: Stored<DayRecord>,
): JournalHistory {
  const days = history.days.slice();
  const removedCount = findDay(days, dayKey) ? 1 : 0;
  const insertedDays = stored.status === 'valid' ? [stored.value] : [];
  days.splice(findInsertionIndex(days, dayKey), removedCount, ...insertedDays);

  const unreadableDayKeys = history.unreadableDayKeys
    .filter(key => key !== dayKey)
    .concat(stored.status === 'unreadable' ? [dayKey] : [])
    .sort();
  return createHistory({ days, unreadableDayKeys });
}
