import type { Suit } from '../../src/types/deck';
import type { DayRecord } from '../../src/types/journal';
import type { CardStatistics } from '../../src/types/statistics';
import type { DayKey, TimeOfDay, ZonedTime } from '../../src/types/time';

// A direct, unoptimised statement of the journal's rules. It imports only types from src.

const SUITS: Suit[] = ['major', 'wands', 'cups', 'swords', 'pentacles'];

export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  const date = new Date(`${dayKey}T12:00Z`);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

export interface LocalTime {
  dayKey: DayKey;
  time: TimeOfDay;
  isEvening: boolean;
}

export function getLocalTime({ timestamp, timeZone }: ZonedTime): LocalTime {
  // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
  const text = new Date(timestamp).toLocaleString('sv-SE', { timeZone });
  const date = text.slice(0, 10);
  const time = text.slice(11, 16);
  return {
    dayKey: time < '04:00' ? shiftDayKey(date, -1) : date,
    time,
    isEvening: time >= '17:00' || time < '04:00',
  };
}

/** Returns true if the reminder at `time` for `dayKey` is after `now` and within 45 days. */
export function isReminderUpcoming(dayKey: DayKey, time: TimeOfDay, now: LocalTime): boolean {
  const toSortKey = (value: TimeOfDay) => `${value < '04:00' ? 1 : 0} ${value}`;
  return dayKey === now.dayKey
    ? toSortKey(time) > toSortKey(now.time)
    : dayKey > now.dayKey && dayKey < shiftDayKey(now.dayKey, 45);
}

function countStreakEndingAt(days: readonly DayRecord[], lastDayKey: DayKey): number {
  return days.some(day => day.dayKey === lastDayKey)
    ? 1 + countStreakEndingAt(days, shiftDayKey(lastDayKey, -1))
    : 0;
}

export function getExpectedCurrentStreak(days: readonly DayRecord[], todayKey: DayKey): number {
  return (
    countStreakEndingAt(days, todayKey) || countStreakEndingAt(days, shiftDayKey(todayKey, -1))
  );
}

export function getExpectedCards(days: readonly DayRecord[]): CardStatistics[] {
  return Array.from({ length: 78 }, (_, cardId) => {
    const cardDays = days
      .filter(day => day.cardId === cardId)
      .sort((first, second) => second.dayKey.localeCompare(first.dayKey));
    return {
      cardId,
      count: cardDays.length,
      uprightCount: cardDays.filter(day => !day.reversed).length,
      reversedCount: cardDays.filter(day => day.reversed).length,
      goodCount: cardDays.filter(day => day.rating === 'good').length,
      okCount: cardDays.filter(day => day.rating === 'ok').length,
      mehCount: cardDays.filter(day => day.rating === 'meh').length,
      lastDayKey: cardDays[0]?.dayKey ?? null,
      days: cardDays,
    };
  });
}

export function getExpectedSuitCounts(days: readonly DayRecord[]) {
  const getSuitIndex = (cardId: number) => (cardId < 22 ? 0 : 1 + Math.floor((cardId - 22) / 14));
  return SUITS.map((suit, suitIndex) => ({
    suit,
    count: days.filter(day => getSuitIndex(day.cardId) === suitIndex).length,
  }));
}

export function getExpectedTotals(days: readonly DayRecord[]) {
  const ratedCount = days.filter(day => day.rating !== null).length;
  const goodCount = days.filter(day => day.rating === 'good').length;
  return {
    drawCount: days.length,
    daysRecorded: ratedCount,
    // Rounds half up in integer arithmetic.
    goodRate: ratedCount ? Math.floor((200 * goodCount + ratedCount) / (2 * ratedCount)) : null,
    metCount: new Set(days.map(day => day.cardId)).size,
    luckyColorCount: new Set(days.map(day => `${day.cardId} ${day.reversed}`)).size,
    longestStreak: Math.max(0, ...days.map(day => countStreakEndingAt(days, day.dayKey))),
  };
}
