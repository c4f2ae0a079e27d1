import fc from 'fast-check';
import {
  dayKeyArbitrary,
  daysArbitrary,
  PROPERTY_OPTIONS,
} from '../../__tests__/fixtures/arbitraries';
import { getExpectedCurrentStreak, getExpectedTotals } from '../../__tests__/model/reference';
import { getCurrentStreak, getLongestStreak, listStreaks } from './streaks';

const buildStreaks = (...dayKeys: string[]) => listStreaks(dayKeys.map(dayKey => ({ dayKey })));

describe('getCurrentStreak', () => {
  const streaks = buildStreaks('2027-01-18', '2027-01-20', '2027-01-21', '2027-01-22');

  it('counts back from today to the first gap', () => {
    expect(getCurrentStreak(streaks, '2027-01-22')).toBe(3);
  });

  it('counts from yesterday when today has no record', () => {
    expect(getCurrentStreak(streaks, '2027-01-23')).toBe(3);
  });

  it('returns 0 when neither today nor yesterday has a record', () => {
    expect(getCurrentStreak(streaks, '2027-01-24')).toBe(0);
  });

  it('excludes the days after today', () => {
    expect(getCurrentStreak(streaks, '2027-01-21')).toBe(2);
  });

  it('matches the reference implementation', () => {
    fc.assert(
      fc.property(daysArbitrary, dayKeyArbitrary, (days, todayKey) => {
        expect(getCurrentStreak(listStreaks(days), todayKey)).toBe(
          getExpectedCurrentStreak(days, todayKey),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getLongestStreak', () => {
  it('returns 0 without records', () => {
    expect(getLongestStreak(buildStreaks())).toBe(0);
  });

  it.each([
    ['the start of DST', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['a new year', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('continues across %s', (_, dayKeys) => {
    expect(getLongestStreak(buildStreaks(...dayKeys))).toBe(3);
  });

  it('ends at a leap day without a record', () => {
    expect(getLongestStreak(buildStreaks('2028-02-28', '2028-03-01'))).toBe(1);
  });

  it('matches the reference implementation', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        expect(getLongestStreak(listStreaks(days))).toBe(getExpectedTotals(days).longestStreak);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
