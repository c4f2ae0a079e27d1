import fc from 'fast-check';
import {
  dayKeyArbitrary,
  daysArbitrary,
  PROPERTY_OPTIONS,
} from '../../__tests__/fixtures/arbitraries';
import { buildDay } from '../../dev/sampleJournal';
import { createHistory, findDay, replaceHistoryDay } from './history';

describe('findDay', () => {
  it('matches a linear search', () => {
    fc.assert(
      fc.property(daysArbitrary, dayKeyArbitrary, (days, dayKey) => {
        expect(findDay(days, dayKey)).toBe(days.find(day => day.dayKey === dayKey));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('replaceHistoryDay', () => {
  const firstDay = buildDay('2027-01-21');
  const lastDay = buildDay('2027-01-23');
  const history = createHistory({ days: [firstDay, lastDay], unreadableDayKeys: ['2027-01-25'] });

  it('inserts a day in date order', () => {
    const value = buildDay('2027-01-22');
    const { days } = replaceHistoryDay(history, value.dayKey, { status: 'valid', value });

    expect(days).toEqual([firstDay, value, lastDay]);
  });

  it('replaces the day that has the same key', () => {
    const value = buildDay('2027-01-21', { rating: 'good' });
    const { days } = replaceHistoryDay(history, value.dayKey, { status: 'valid', value });

    expect(days).toEqual([value, lastDay]);
  });

  it('removes a deleted day', () => {
    expect(replaceHistoryDay(history, '2027-01-21', { status: 'missing' }).days).toEqual([lastDay]);
  });

  it('removes nothing for a day key without a record', () => {
    expect(replaceHistoryDay(history, '2027-01-22', { status: 'missing' })).toEqual(history);
  });

  it('removes a deleted day from the unreadable keys', () => {
    const { unreadableDayKeys } = replaceHistoryDay(history, '2027-01-25', { status: 'missing' });

    expect(unreadableDayKeys).toEqual([]);
  });

  it('moves a day that became unreadable to the unreadable keys', () => {
    expect(replaceHistoryDay(history, '2027-01-21', { status: 'unreadable' })).toMatchObject({
      days: [lastDay],
      unreadableDayKeys: ['2027-01-21', '2027-01-25'],
    });
  });

  it('recomputes the statistics', () => {
    const value = buildDay('2027-01-22');
    const { statistics } = replaceHistoryDay(history, value.dayKey, { status: 'valid', value });

    expect(statistics.longestStreak).toBe(3);
  });

  it('does not mutate its argument', () => {
    replaceHistoryDay(history, '2027-01-21', { status: 'missing' });

    expect(history.days).toEqual([firstDay, lastDay]);
  });
});
