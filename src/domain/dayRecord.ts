import type { DrawnCard } from '../types/deck';
import type { DayLog, DayRecord, Rating } from '../types/journal';
import type { DayKey } from '../types/time';
import { normalizeNote } from './note';

export const RATINGS: readonly Rating[] = ['good', 'ok', 'meh'];

export function createDayRecord(dayKey: DayKey, card: DrawnCard, timestamp: number): DayRecord {
  const drawnAt = new Date(timestamp).toISOString();
  return {
    dayKey,
    cardId: card.cardId,
    reversed: card.reversed,
    drawnAt,
    rating: null,
    note: null,
    ratedAt: null,
    updatedAt: drawnAt,
  };
}

/** Returns `record` with the rating and note of `log`. `ratedAt` keeps the first rating's time. */
export function applyDayLog(record: DayRecord, log: DayLog, timestamp: number): DayRecord {
  const updatedAt = new Date(timestamp).toISOString();
  return {
    ...record,
    rating: log.rating,
    note: normalizeNote(log.note),
    ratedAt: record.ratedAt ?? updatedAt,
    updatedAt,
  };
}
