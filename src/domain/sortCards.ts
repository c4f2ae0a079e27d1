import type { CardStatistics } from '../types/statistics';
import { getRatedCount } from './statistics';

export type SortOrder = 'count' | 'good' | 'recent' | 'deck';

export const SORT_ORDERS: readonly SortOrder[] = ['count', 'good', 'recent', 'deck'];

type CardComparator = (first: CardStatistics, second: CardStatistics) => number;

/** Like the good rate, the share is of rated days. It is 0 for a card without one. */
function getGoodShare(card: CardStatistics): number {
  return card.goodCount === 0 ? 0 : card.goodCount / getRatedCount(card);
}

function compareByRecency(first: CardStatistics, second: CardStatistics): number {
  const firstKey = first.lastDayKey ?? '';
  const secondKey = second.lastDayKey ?? '';
  if (firstKey === secondKey) {
    return 0;
  }
  return firstKey > secondKey ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, CardComparator> = {
  count: (first, second) => second.count - first.count,
  good: (first, second) =>
    second.goodCount - first.goodCount || getGoodShare(second) - getGoodShare(first),
  recent: compareByRecency,
  deck: (first, second) => first.cardId - second.cardId,
};

/** Returns a sorted copy of `cards`. Ties are in deck order. */
export function sortCards(cards: readonly CardStatistics[], order: SortOrder): CardStatistics[] {
  return [...cards].sort(
    (first, second) => COMPARATORS[order](first, second) || COMPARATORS.deck(first, second),
  );
}
