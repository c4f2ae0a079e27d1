import type { DrawnCard } from './deck';
import type { DayKey } from './time';

export type Rating = 'good' | 'ok' | 'meh';

export interface DayRecord extends DrawnCard {
  dayKey: DayKey;
  drawnAt: string;
  rating: Rating | null;
  note: string | null;
  ratedAt: string | null;
  updatedAt: string;
}

/** The input of Log day. `note` is the text as typed, before normalisation. */
export interface DayLog {
  rating: Rating;
  note: string;
}

export type SpreadPosition = 'morning' | 'noon' | 'night';

export interface SpreadRecord {
  dayKey: DayKey;
  morningCardId: number;
  morningReversed: boolean;
  noonCardId: number;
  noonReversed: boolean;
  nightCardId: number;
  nightReversed: boolean;
  drawnAt: string;
}

export interface RecordCounts {
  dayCount: number;
  spreadCount: number;
}
