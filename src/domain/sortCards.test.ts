import fc from 'fast-check';
import { daysArbitrary, PROPERTY_OPTIONS } from '../../__tests__/fixtures/arbitraries';
import { buildDay } from '../../dev/sampleJournal';
import type { DayRecord, Rating } from '../types/journal';
import { computeCardStatistics } from './cardStatistics';
import { addDays } from './dayKey';
import { SORT_ORDERS, sortCards, type SortOrder } from './sortCards';

const DECK_ORDER = Array.from({ length: 78 }, (_, cardId) => cardId);

/** Maps one card's days to a number. A higher score sorts first. */
const REFERENCE_SCORERS: Record<SortOrder, (days: DayRecord[]) => number> = {
  count: days => days.length,
  good: days => {
    const goodCount = days.filter(day => day.rating === 'good').length;
    const ratedCount = days.filter(day => day.rating !== null).length;
    return goodCount * 10 + goodCount / Math.max(ratedCount, 1);
  },
  recent: days => Math.max(0, ...days.map(day => Date.parse(day.dayKey))),
  deck: () => 0,
};

function listExpectedIds(days: DayRecord[], order: SortOrder): number[] {
  const scores = DECK_ORDER.map(cardId =>
    REFERENCE_SCORERS[order](days.filter(day => day.cardId === cardId)),
  );
  return [...new Set(scores)]
    .sort((first, second) => second - first)
    .flatMap(score => DECK_ORDER.filter(cardId => scores[cardId] === score));
}

/** Starts from reverse deck order, so that a stable sort alone cannot break ties correctly. */
function listSortedIds(days: DayRecord[], order: SortOrder): number[] {
  return sortCards(computeCardStatistics(days).reverse(), order).map(card => card.cardId);
}

function buildDays(cardIds: number[], ratings: Rating[] = []): DayRecord[] {
  return cardIds.map((cardId, index) =>
    buildDay(addDays('2027-01-01', index), { cardId, rating: ratings[index] }),
  );
}

describe('sortCards', () => {
  it('sorts by count, then in deck order', () => {
    expect(listSortedIds(buildDays([40, 60, 60, 5]), 'count').slice(0, 4)).toEqual([60, 5, 40, 0]);
  });

  it('ranks the good count above the good share', () => {
    const days = buildDays([5, 60, 60, 60], ['good', 'good', 'good', 'meh']);

    expect(listSortedIds(days, 'good').slice(0, 2)).toEqual([60, 5]);
  });

  it('breaks a tie in good count by good share', () => {
    const days = buildDays([5, 5, 60], ['good', 'ok', 'good']);

    expect(listSortedIds(days, 'good').slice(0, 2)).toEqual([60, 5]);
  });

  it('sorts by recency, with unmet cards last in deck order', () => {
    expect(listSortedIds(buildDays([76, 77]), 'recent')).toEqual([
      77,
      76,
      ...DECK_ORDER.slice(0, 76),
    ]);
  });

  it('does not mutate its argument', () => {
    const cards = computeCardStatistics(buildDays([77]));

    sortCards(cards, 'count');

    expect(cards.map(card => card.cardId)).toEqual(DECK_ORDER);
  });

  it.each(SORT_ORDERS)('matches the reference implementation for the order %s', order => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        expect(listSortedIds(days, order)).toEqual(listExpectedIds(days, order));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
