import fc from 'fast-check';
import { daysArbitrary, PROPERTY_OPTIONS } from '../../__tests__/fixtures/arbitraries';
import { getExpectedSuitCounts } from '../../__tests__/model/reference';
import { buildDay } from '../../dev/sampleJournal';
import type { Suit } from '../types/deck';
import { computeCardStatistics } from './cardStatistics';
import { addDays } from './dayKey';
import { computeSuitStatistics, findLeadingSuit } from './suitStatistics';

const LAST_CARD_IDS: Record<string, number> = {
  major: 21,
  wands: 35,
  cups: 49,
  swords: 63,
  pentacles: 77,
};

function buildSuits(drawCounts: Partial<Record<Suit, number>>) {
  const days = Object.entries(drawCounts)
    .flatMap(([suit, drawCount]) => Array(drawCount).fill(LAST_CARD_IDS[suit]))
    .map((cardId, index) => buildDay(addDays('2027-01-01', index), { cardId }));
  return computeSuitStatistics(computeCardStatistics(days));
}

describe('computeSuitStatistics', () => {
  it('expects 22/78 of draws for Major and 14/78 for each other suit', () => {
    expect(buildSuits({}).map(suit => suit.expectedPercent)).toEqual([
      expect.closeTo(28.205),
      ...Array(4).fill(expect.closeTo(17.949)),
    ]);
  });

  it('returns each share of all draws', () => {
    const suits = buildSuits({ major: 1, cups: 3 });

    expect(suits.map(suit => suit.actualPercent)).toEqual([25, 0, 75, 0, 0]);
  });

  it('returns shares of 0 before any draw', () => {
    expect(buildSuits({}).map(suit => suit.actualPercent)).toEqual([0, 0, 0, 0, 0]);
  });

  it('matches the reference implementation', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        const suits = computeSuitStatistics(computeCardStatistics(days));

        expect(suits).toMatchObject(getExpectedSuitCounts(days));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findLeadingSuit', () => {
  it('returns null below 20 draws', () => {
    expect(findLeadingSuit(buildSuits({ cups: 19 }))).toBeNull();
  });

  it('returns a suit from 20 draws', () => {
    expect(findLeadingSuit(buildSuits({ cups: 20 }))).toBe('cups');
  });

  it('ranks by excess over the expected share, not by count', () => {
    expect(findLeadingSuit(buildSuits({ major: 11, swords: 10 }))).toBe('swords');
  });

  it('returns null on a tie', () => {
    expect(findLeadingSuit(buildSuits({ wands: 10, cups: 10 }))).toBeNull();
  });

  it('returns null on a tie between suits of different sizes', () => {
    expect(findLeadingSuit(buildSuits({ major: 21, wands: 17, cups: 1 }))).toBeNull();
  });
});
