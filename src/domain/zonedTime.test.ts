import { fromWallTime, toWallTime } from './zonedTime';

const parseWallTime = (localTime: string) => Date.parse(`${localTime}Z`);

const CONVERSIONS = [
  ['UTC', '2027-01-23T00:00Z', '2027-01-23T00:00'],
  ['Asia/Tokyo', '2026-12-31T15:00Z', '2027-01-01T00:00'],
  ['Asia/Kathmandu', '2027-01-23T12:00Z', '2027-01-23T17:45'],
  ['Pacific/Kiritimati', '2027-01-23T12:00Z', '2027-01-24T02:00'],
  ['Pacific/Pago_Pago', '2027-01-23T10:00Z', '2027-01-22T23:00'],
  ['America/New_York', '2027-03-14T06:59Z', '2027-03-14T01:59'],
  ['America/New_York', '2027-03-14T07:00Z', '2027-03-14T03:00'],
  ['America/New_York', '2027-11-07T07:00Z', '2027-11-07T02:00'],
];

describe('toWallTime', () => {
  it.each(CONVERSIONS)('in %s converts %s to %s', (timeZone, instant, localTime) => {
    expect(toWallTime({ timestamp: Date.parse(instant), timeZone })).toBe(parseWallTime(localTime));
  });

  it('truncates to the minute', () => {
    const timestamp = Date.parse('2027-01-23T03:59:59.999Z');

    expect(toWallTime({ timestamp, timeZone: 'UTC' })).toBe(parseWallTime('2027-01-23T03:59'));
  });
});

describe('fromWallTime', () => {
  it.each(CONVERSIONS)('in %s returns %s for %s', (timeZone, instant, localTime) => {
    expect(fromWallTime(parseWallTime(localTime), timeZone)).toBe(Date.parse(instant));
  });

  it.each([
    ['America/New_York', '2027-11-07T01:30', '2027-11-07T01:30-04:00'],
    ['Europe/Berlin', '2027-10-31T02:30', '2027-10-31T02:30+02:00'],
  ])('in %s resolves the repeated %s to its first occurrence', (timeZone, localTime, expected) => {
    expect(fromWallTime(parseWallTime(localTime), timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30-04:00'],
    ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45+11:00'],
  ])('in %s moves the skipped %s forward by the gap', (timeZone, localTime, expected) => {
    expect(fromWallTime(parseWallTime(localTime), timeZone)).toBe(Date.parse(expected));
  });
});
