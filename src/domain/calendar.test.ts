import { getFirstDayKey, getWeekdayIndex, listMonthWeeks, toMonthNumber } from './calendar';

describe('month numbers', () => {
  it('gives every day of a month the same number', () => {
    expect(toMonthNumber('2027-01-31')).toBe(toMonthNumber('2027-01-01'));
  });

  it.each([
    [-12, '2026-01-01'],
    [-1, '2026-12-01'],
    [0, '2027-01-01'],
    [1, '2027-02-01'],
  ])('maps January 2027 plus %i months to %s', (monthOffset, expectedDayKey) => {
    expect(getFirstDayKey(toMonthNumber('2027-01-23') + monthOffset)).toBe(expectedDayKey);
  });
});

describe('getWeekdayIndex', () => {
  it('counts from Monday to Sunday', () => {
    expect(['2027-01-18', '2027-01-24'].map(getWeekdayIndex)).toEqual([0, 6]);
  });
});

describe('listMonthWeeks', () => {
  const listWeeksOf = (dayKey: string) => listMonthWeeks(toMonthNumber(dayKey));

  it('pads the first week before the first day', () => {
    expect(listWeeksOf('2027-01-23')[0]).toEqual([
      ...Array(4).fill(null),
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('pads the last week after the last day', () => {
    expect(listWeeksOf('2027-05-01').at(-1)).toEqual(['2027-05-31', ...Array(6).fill(null)]);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-01-01', 5],
    ['2027-05-01', 6],
  ])('divides the month of %s into %i weeks', (dayKey, expectedWeekCount) => {
    expect(listWeeksOf(dayKey)).toHaveLength(expectedWeekCount);
  });

  it('includes a leap day', () => {
    expect(listWeeksOf('2028-02-01').flat()).toContain('2028-02-29');
  });
});
