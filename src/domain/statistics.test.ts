import fc from 'fast-check';
import { daysArbitrary, PROPERTY_OPTIONS } from '../../__tests__/fixtures/arbitraries';
import { getExpectedTotals } from '../../__tests__/model/reference';
import { buildDay } from '../../dev/sampleJournal';
import { computeGoodRate, computeStatistics } from './statistics';

describe('computeGoodRate', () => {
  it.each([
    [0, 0, null],
    [0, 3, 0],
    [1, 3, 33],
    [2, 3, 67],
    [29, 200, 15],
    [3, 3, 100],
  ])('maps %i good days of %i rated days to %p', (goodCount, ratedCount, expectedRate) => {
    expect(computeGoodRate(goodCount, ratedCount)).toBe(expectedRate);
  });
});

describe('computeStatistics', () => {
  it('returns zeros and no good rate for an empty journal', () => {
    expect(computeStatistics([])).toMatchObject({
      drawCount: 0,
      daysRecorded: 0,
      goodRate: null,
      metCount: 0,
      longestStreak: 0,
    });
  });

  it('counts an unrated day in the streak but not in days recorded or the good rate', () => {
    const statistics = computeStatistics([
      buildDay('2027-01-20', { rating: 'good' }),
      buildDay('2027-01-21', { rating: 'good' }),
      buildDay('2027-01-22', { rating: 'meh' }),
      buildDay('2027-01-23'),
    ]);

    expect(statistics).toMatchObject({ longestStreak: 4, daysRecorded: 3, goodRate: 67 });
  });

  it('counts both orientations of a card as one card and two lucky colours', () => {
    const statistics = computeStatistics([
      buildDay('2027-01-22', { cardId: 5, reversed: false }),
      buildDay('2027-01-23', { cardId: 5, reversed: true }),
    ]);

    expect(statistics).toMatchObject({ metCount: 1, luckyColorCount: 2 });
  });

  it('matches the reference implementation', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        expect(computeStatistics(days)).toMatchObject(getExpectedTotals(days));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
