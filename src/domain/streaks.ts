import type { Streak } from '../types/statistics';
import type { DayKey } from '../types/time';
import { toDayNumber } from './dayKey';

/** Groups `days`, which must be in ascending order, into runs of consecutive day keys. */
export function listStreaks(days: readonly { dayKey: DayKey }[]): Streak[] {
  const streaks: Streak[] = [];
  let streak: Streak | undefined;
  for (const { dayKey } of days) {
    const dayNumber = toDayNumber(dayKey);
    if (streak?.lastDayNumber === dayNumber - 1) {
      streak.lastDayNumber = dayNumber;
    } else {
      streak = { firstDayNumber: dayNumber, lastDayNumber: dayNumber };
      streaks.push(streak);
    }
  }
  return streaks;
}

export function getLongestStreak(streaks: readonly Streak[]): number {
  return streaks.reduce(
    (longest, streak) => Math.max(longest, streak.lastDayNumber - streak.firstDayNumber + 1),
    0,
  );
}

/**
 * Counts back from `todayKey`, or from the day before if `todayKey` has no record. Days after
 * `todayKey`, which exist once the clock has moved back, do not count.
 */
export function getCurrentStreak(streaks: readonly Streak[], todayKey: DayKey): number {
  const today = toDayNumber(todayKey);
  const current = streaks.find(
    streak => streak.firstDayNumber <= today && streak.lastDayNumber >= today - 1,
  );
  return current ? Math.min(current.lastDayNumber, today) - current.firstDayNumber + 1 : 0;
}
