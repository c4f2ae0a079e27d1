import type { Suit } from '../types/deck';
import type { CardStatistics, SuitStatistics } from '../types/statistics';
import { CARD_COUNT, SUIT_RANGES } from './deckStructure';

const MIN_DRAWS_FOR_LEADING_SUIT = 20;

/** Absorbs floating-point error. Unequal excesses differ by at least 100 / (78 × draw count). */
const TIE_TOLERANCE = 1e-9;

function sumCounts(entries: readonly { count: number }[]): number {
  return entries.reduce((total, entry) => total + entry.count, 0);
}

/** `cards` must be in deck order. */
export function computeSuitStatistics(cards: readonly CardStatistics[]): SuitStatistics[] {
  const drawCount = sumCounts(cards);
  return SUIT_RANGES.map(({ suit, firstCardId, cardCount }) => {
    const count = sumCounts(cards.slice(firstCardId, firstCardId + cardCount));
    return {
      suit,
      count,
      actualPercent: drawCount === 0 ? 0 : (count * 100) / drawCount,
      expectedPercent: (cardCount * 100) / CARD_COUNT,
    };
  });
}

/** Returns the suit that most exceeds its expected share, or null below 20 draws or on a tie. */
export function findLeadingSuit(suits: readonly SuitStatistics[]): Suit | null {
  if (sumCounts(suits) < MIN_DRAWS_FOR_LEADING_SUIT) {
    return null;
  }
  const getExcess = (entry: SuitStatistics): number => entry.actualPercent - entry.expectedPercent;
  const maxExcess = Math.max(...suits.map(getExcess));
  const [leader, tiedSuit] = suits.filter(entry => maxExcess - getExcess(entry) < TIE_TOLERANCE);
  return leader && !tiedSuit ? leader.suit : null;
}
