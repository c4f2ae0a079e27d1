import fc from 'fast-check';
import { daysArbitrary, PROPERTY_OPTIONS } from '../../__tests__/fixtures/arbitraries';
import { getExpectedCards } from '../../__tests__/model/reference';
import { buildDay } from '../../dev/sampleJournal';
import {
  computeCardStatistics,
  getCardStatistics,
  listOrientationDays,
  wasOrientationDrawn,
} from './cardStatistics';
import { computeStatistics } from './statistics';

const goodDay = buildDay('2027-01-20', { cardId: 5, rating: 'good' });
const reversedDay = buildDay('2027-01-21', { cardId: 5, reversed: true, rating: 'meh' });
const unratedDay = buildDay('2027-01-22', { cardId: 5 });
const otherCardDay = buildDay('2027-01-23', { cardId: 6, rating: 'ok' });
const statistics = computeStatistics([goodDay, reversedDay, unratedDay, otherCardDay]);

describe('computeCardStatistics', () => {
  it('matches the reference implementation', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        expect(computeCardStatistics(days)).toEqual(getExpectedCards(days));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getCardStatistics', () => {
  it('summarises both orientations of a card', () => {
    expect(getCardStatistics(statistics, 5)).toEqual({
      cardId: 5,
      count: 3,
      uprightCount: 2,
      reversedCount: 1,
      goodCount: 1,
      okCount: 0,
      mehCount: 1,
      lastDayKey: '2027-01-22',
      days: [unratedDay, reversedDay, goodDay],
    });
  });

  it('returns no days for an unmet card', () => {
    expect(getCardStatistics(statistics, 77)).toMatchObject({
      count: 0,
      lastDayKey: null,
      days: [],
    });
  });
});

describe('listOrientationDays', () => {
  it('lists the days of one orientation, newest first', () => {
    const days = listOrientationDays(statistics, { cardId: 5, reversed: false });

    expect(days).toEqual([unratedDay, goodDay]);
  });
});

describe('wasOrientationDrawn', () => {
  it('returns true for the orientation that was drawn', () => {
    expect(wasOrientationDrawn(statistics, { cardId: 6, reversed: false })).toBe(true);
  });

  it('returns false for the other orientation', () => {
    expect(wasOrientationDrawn(statistics, { cardId: 6, reversed: true })).toBe(false);
  });
});
