import { formatTimeOfDay, fromUtcDate, TIME_OF_DAY_PATTERN, toUtcDate } from './timeOfDay';

describe('TIME_OF_DAY_PATTERN', () => {
  it.each(['00:00', '07:05', '19:30', '23:59'])('accepts %s', time => {
    expect(time).toMatch(TIME_OF_DAY_PATTERN);
  });

  it.each(['', '7:00', '24:00', '12:60', '07:00:00', ' 07:00'])('rejects "%s"', time => {
    expect(time).not.toMatch(TIME_OF_DAY_PATTERN);
  });
});

describe('toUtcDate', () => {
  it('sets the UTC hour and minute', () => {
    expect(toUtcDate('21:05').toISOString()).toContain('T21:05:00.000Z');
  });

  it('does not return the epoch for midnight', () => {
    expect(toUtcDate('00:00').getTime()).toBeGreaterThan(0);
  });
});

describe('fromUtcDate', () => {
  it('returns the zero-padded UTC hour and minute', () => {
    expect(fromUtcDate(new Date('2027-06-01T16:05:59+09:00'))).toBe('07:05');
  });
});

describe('formatTimeOfDay', () => {
  it.each([
    ['07:00', 'en-GB'],
    ['21:30', 'de-DE'],
    ['07:00', 'ja-JP'],
    ['00:05', 'ja-JP'],
  ])('keeps %s in the 24-hour locale %s', (time, locale) => {
    expect(formatTimeOfDay(time, locale)).toBe(time);
  });

  // The space before the day period differs between ICU versions.
  it.each([
    ['07:00', /^7:00\sAM$/],
    ['21:30', /^9:30\sPM$/],
    ['00:05', /^12:05\sAM$/],
  ])('formats %s with a day period in en-US', (time, expected) => {
    expect(formatTimeOfDay(time, 'en-US')).toMatch(expected);
  });
});
