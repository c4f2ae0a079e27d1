import { addDays, getDayKey, isDayKey, isEveningTime, toDayNumber } from './dayKey';

const createZonedTime = (isoTime: string, timeZone: string) => ({
  timestamp: Date.parse(isoTime),
  timeZone,
});

describe('getDayKey', () => {
  it.each([
    ['2027-09-08T23:59', '2027-09-08'],
    ['2027-09-09T00:00', '2027-09-08'],
    ['2027-09-09T00:20', '2027-09-08'],
    ['2027-09-09T03:59:59.999', '2027-09-08'],
    ['2027-09-09T04:00', '2027-09-09'],
    ['2027-01-01T02:00', '2026-12-31'],
    ['2028-03-01T02:00', '2028-02-29'],
  ])('maps the local time %s to %s', (localTime, expected) => {
    expect(getDayKey(createZonedTime(`${localTime}+09:00`, 'Asia/Tokyo'))).toBe(expected);
  });

  it.each([
    ['2027-03-14T03:59-04:00', '2027-03-13'],
    ['2027-03-14T04:30-04:00', '2027-03-14'],
    ['2027-11-07T03:30-05:00', '2027-11-06'],
    ['2027-11-07T04:00-05:00', '2027-11-07'],
  ])('maps %s, on a DST transition day in New York, to %s', (isoTime, expected) => {
    expect(getDayKey(createZonedTime(isoTime, 'America/New_York'))).toBe(expected);
  });

  it('uses the new zone after a zone change', () => {
    const dayKeys = ['Asia/Tokyo', 'America/Los_Angeles'].map(timeZone =>
      getDayKey(createZonedTime('2027-01-23T00:00Z', timeZone)),
    );

    expect(dayKeys).toEqual(['2027-01-23', '2027-01-22']);
  });
});

describe('isEveningTime', () => {
  it.each([
    ['16:59', false],
    ['17:00', true],
    ['00:00', true],
    ['03:59', true],
    ['04:00', false],
  ])('at the local time %s returns %s', (time, expected) => {
    expect(isEveningTime(createZonedTime(`2027-01-23T${time}+09:00`, 'Asia/Tokyo'))).toBe(expected);
  });
});

describe('addDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-11-06', 2, '2027-11-08'],
  ])('offsets %s by %d to %s', (dayKey, dayCount, expected) => {
    expect(addDays(dayKey, dayCount)).toBe(expected);
  });
});

describe('toDayNumber', () => {
  it('counts from 1970-01-01', () => {
    expect(toDayNumber('1970-01-01')).toBe(0);
  });

  it('returns consecutive integers across a DST transition', () => {
    const dayKeys = ['2027-03-13', '2027-03-14', '2027-03-15'];

    expect(dayKeys.map(toDayNumber)).toEqual([20890, 20891, 20892]);
  });
});

describe('isDayKey', () => {
  it.each(['2027-01-01', '2027-12-31', '2028-02-29'])('accepts %s', value => {
    expect(isDayKey(value)).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-01-00'])(
    'rejects the nonexistent date %s',
    value => {
      expect(isDayKey(value)).toBe(false);
    },
  );

  it.each(['', '2027-1-1', '2027-01-23T00:00', 20270123, null])(
    'rejects the malformed value %p',
    value => {
      expect(isDayKey(value)).toBe(false);
    },
  );
});
