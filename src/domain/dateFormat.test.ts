import {
  formatDayAndMonth,
  formatLongDate,
  formatMonthAndYear,
  formatShortDate,
  formatWeekday,
  getRelativeDayName,
} from './dateFormat';

describe('date formats', () => {
  it.each([
    ['Saturday', formatWeekday],
    ['23 January', formatDayAndMonth],
    ['Saturday 23 January 2027', formatLongDate],
    ['23 Jan 2027', formatShortDate],
    ['January 2027', formatMonthAndYear],
  ])('formats 2027-01-23 as "%s"', (expectedText, formatDate) => {
    expect(formatDate('2027-01-23')).toBe(expectedText);
  });

  it('omits the current year', () => {
    expect(formatLongDate('2027-01-01', '2027-12-31')).toBe('Friday 1 January');
  });

  it('includes any other year', () => {
    expect(formatShortDate('2026-12-31', '2027-01-01')).toBe('31 Dec 2026');
  });

  it('throws for a day key that is not a date', () => {
    expect(() => formatShortDate('2027-13-01')).toThrow(RangeError);
  });
});

describe('getRelativeDayName', () => {
  it.each([
    ['2027-01-02', null],
    ['2027-01-01', 'today'],
    ['2026-12-31', 'yesterday'],
    ['2026-12-30', null],
  ])('maps %s to %s on 2027-01-01', (dayKey, expectedName) => {
    expect(getRelativeDayName(dayKey, '2027-01-01')).toBe(expectedName);
  });
});
