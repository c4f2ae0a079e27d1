import type { ZonedTime } from '../types/time';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

// Constructing a formatter costs far more than using one.
const formatterByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Hermes on iOS implements formatToParts by splitting at punctuation, which is only reliable
  // for numeric en-US output with a 24-hour cycle.
  const formatter =
    formatterByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterByZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the wall time: the local date and time to the minute, encoded as if it were a UTC
 * timestamp. The result does not depend on the default zone of the process.
 */
export function toWallTime({ timestamp, timeZone }: ZonedTime): number {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(part => part.type === type)?.value);

  return Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
}

/**
 * Returns the timestamp at which clocks in `timeZone` show `wallTime`. A time that DST repeats
 * resolves to its first occurrence; a time that DST skips moves forward by the length of the gap.
 */
export function fromWallTime(wallTime: number, timeZone: string): number {
  const getOffset = (timestamp: number): number => toWallTime({ timestamp, timeZone }) - timestamp;
  const withEarlierOffset = wallTime - getOffset(wallTime - MS_PER_DAY);
  const withLaterOffset = wallTime - getOffset(wallTime + MS_PER_DAY);

  return (
    [withEarlierOffset, withLaterOffset].find(
      timestamp => toWallTime({ timestamp, timeZone }) === wallTime,
    ) ?? withEarlierOffset
  );
}
