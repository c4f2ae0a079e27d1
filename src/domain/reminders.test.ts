import { addDays, getDayKey } from './dayKey';
import { getNextOccurrence, listReminderOccurrences, listSeriesDayKeys } from './reminders';

const createZonedTime = (isoTime: string, timeZone = 'UTC') => ({
  timestamp: Date.parse(isoTime),
  timeZone,
});

const createOccurrence = (dayKey: string, isoTime: string) => ({
  dayKey,
  timestamp: Date.parse(isoTime),
});

describe('getNextOccurrence', () => {
  it('returns today while the time is in the future', () => {
    expect(getNextOccurrence(createZonedTime('2027-01-23T06:59:59.999Z'), '07:00')).toEqual(
      createOccurrence('2027-01-23', '2027-01-23T07:00Z'),
    );
  });

  it('returns tomorrow at exactly the time', () => {
    expect(getNextOccurrence(createZonedTime('2027-01-23T07:00Z'), '07:00')).toEqual(
      createOccurrence('2027-01-24', '2027-01-24T07:00Z'),
    );
  });

  it.each([
    ['03:59', '2027-01-22'],
    ['04:00', '2027-01-23'],
  ])('assigns %s on 2027-01-23 to the day key %s', (time, expectedDayKey) => {
    expect(getNextOccurrence(createZonedTime('2027-01-23T00:20Z'), time)).toEqual(
      createOccurrence(expectedDayKey, `2027-01-23T${time}Z`),
    );
  });

  it('moves a time that DST skips forward by the gap', () => {
    const now = createZonedTime('2027-03-13T22:00-05:00', 'America/New_York');

    expect(getNextOccurrence(now, '02:30')).toEqual(
      createOccurrence('2027-03-13', '2027-03-14T03:30-04:00'),
    );
  });

  it("returns yesterday's occurrence when DST moves it past the day boundary", () => {
    const now = createZonedTime('2027-03-28T04:10+03:00', 'Europe/Helsinki');

    expect(getNextOccurrence(now, '03:30')).toEqual(
      createOccurrence('2027-03-27', '2027-03-28T04:30+03:00'),
    );
  });

  it('does not return the second instance of a time that DST repeats', () => {
    const now = createZonedTime('2027-11-07T01:10-05:00', 'America/New_York');

    expect(getNextOccurrence(now, '01:30')).toEqual(
      createOccurrence('2027-11-07', '2027-11-08T01:30-05:00'),
    );
  });
});

describe('listSeriesDayKeys', () => {
  it('returns 45 consecutive day keys from the next occurrence', () => {
    expect(listSeriesDayKeys(createZonedTime('2027-01-23T22:00Z'), '21:00')).toEqual(
      Array.from({ length: 45 }, (_, index) => addDays('2027-01-24', index)),
    );
  });
});

describe('listReminderOccurrences', () => {
  it('includes tonight when no day is skipped', () => {
    const [first] = listReminderOccurrences(createZonedTime('2027-01-23T20:00Z'), '21:00', []);

    expect(first).toEqual(createOccurrence('2027-01-23', '2027-01-23T21:00Z'));
  });

  it('omits only tonight when today is rated at 20:00', () => {
    const now = createZonedTime('2027-01-23T20:00Z');
    const expectedDayKeys = Array.from({ length: 44 }, (_, index) => addDays('2027-01-24', index));

    expect(listReminderOccurrences(now, '21:00', [getDayKey(now)])).toEqual(
      expectedDayKeys.map(dayKey => createOccurrence(dayKey, `${dayKey}T21:00Z`)),
    );
  });

  it("omits that night's 01:00 when today is rated at 22:00", () => {
    const now = createZonedTime('2027-01-23T22:00Z');

    const [first] = listReminderOccurrences(now, '01:00', [getDayKey(now)]);

    expect(first).toEqual(createOccurrence('2027-01-24', '2027-01-25T01:00Z'));
  });

  it('omits a skipped day in the future', () => {
    const now = createZonedTime('2027-01-23T20:00Z');

    const dayKeys = listReminderOccurrences(now, '21:00', ['2027-01-24']).map(
      ({ dayKey }) => dayKey,
    );

    expect(dayKeys.slice(0, 2)).toEqual(['2027-01-23', '2027-01-25']);
  });

  it.each([
    ['starts', '2027-03-13T12:00Z', ['2027-03-14T02:00Z', '2027-03-15T01:00Z']],
    ['ends', '2027-11-06T12:00Z', ['2027-11-07T01:00Z', '2027-11-08T02:00Z']],
  ])('stays at 21:00 in New York when DST %s', (_, isoTime, expectedTimes) => {
    const now = createZonedTime(isoTime, 'America/New_York');

    const timestamps = listReminderOccurrences(now, '21:00', []).map(({ timestamp }) => timestamp);

    expect(timestamps.slice(0, 2)).toEqual(expectedTimes.map(Date.parse));
  });
});
