import type { Suit } from './deck';
import type { DayRecord } from './journal';
import type { DayKey } from './time';

export interface CardStatistics {
  cardId: number;
  count: number;
  uprightCount: number;
  reversedCount: number;
  goodCount: number;
  okCount: number;
  mehCount: number;
  lastDayKey: DayKey | null;
  /** Newest first. */
  days: readonly DayRecord[];
}

export interface SuitStatistics {
  suit: Suit;
  count: number;
  /** The share of all draws, not rounded. */
  actualPercent: number;
  /** The share of the deck, not rounded. */
  expectedPercent: number;
}

/** A run of consecutive recorded days. Both bounds are inclusive. */
export interface Streak {
  firstDayNumber: number;
  lastDayNumber: number;
}

export interface Statistics {
  drawCount: number;
  /** The number of rated days. */
  daysRecorded: number;
  goodRate: number | null;
  metCount: number;
  luckyColorCount: number;
  longestStreak: number;
  streaks: readonly Streak[];
  /** Indexed by card ID. */
  cards: readonly CardStatistics[];
  suits: readonly SuitStatistics[];
}

export interface DayList {
  /** Oldest first. */
  days: readonly DayRecord[];
  unreadableDayKeys: readonly DayKey[];
}

/** Every stored day and the statistics derived from them. */
export interface JournalHistory extends DayList {
  statistics: Statistics;
}
