import type { DrawnCard } from '../types/deck';
import type { DayRecord } from '../types/journal';
import type { CardStatistics, Statistics } from '../types/statistics';
import { CARD_COUNT, getByCardId } from './deckStructure';

function summarizeCard(cardId: number, days: readonly DayRecord[]): CardStatistics {
  const ratingCounts = { good: 0, ok: 0, meh: 0 };
  let reversedCount = 0;
  for (const { rating, reversed } of days) {
    if (reversed) {
      reversedCount += 1;
    }
    if (rating !== null) {
      ratingCounts[rating] += 1;
    }
  }
  return {
    cardId,
    count: days.length,
    uprightCount: days.length - reversedCount,
    reversedCount,
    goodCount: ratingCounts.good,
    okCount: ratingCounts.ok,
    mehCount: ratingCounts.meh,
    lastDayKey: days[0]?.dayKey ?? null,
    days,
  };
}

const UNDRAWN_CARDS = Array.from({ length: CARD_COUNT }, (_, cardId) => summarizeCard(cardId, []));

/** Returns one entry for each card, in deck order. `days` must be in ascending order. */
export function computeCardStatistics(days: readonly DayRecord[]): CardStatistics[] {
  const daysByCardId = new Array<DayRecord[]>(CARD_COUNT);
  for (const day of days) {
    (daysByCardId[day.cardId] ??= []).push(day);
  }
  const cards = [...UNDRAWN_CARDS];
  // The array is sparse, so forEach visits only the cards that were drawn.
  daysByCardId.forEach((cardDays, cardId) => {
    cards[cardId] = summarizeCard(cardId, cardDays.reverse());
  });
  return cards;
}

export function getCardStatistics(statistics: Statistics, cardId: number): CardStatistics {
  return getByCardId(statistics.cards, cardId);
}

/** Returns the days on which `card` was the daily draw in its orientation, newest first. */
export function listOrientationDays(statistics: Statistics, card: DrawnCard): DayRecord[] {
  return getCardStatistics(statistics, card.cardId).days.filter(
    day => day.reversed === card.reversed,
  );
}

export function wasOrientationDrawn(statistics: Statistics, card: DrawnCard): boolean {
  const { uprightCount, reversedCount } = getCardStatistics(statistics, card.cardId);
  return (card.reversed ? reversedCount : uprightCount) > 0;
}
