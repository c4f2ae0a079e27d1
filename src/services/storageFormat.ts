import * as v from 'valibot';
import { DAY_BOUNDARY_HOUR, isDayKey } from '../domain/dayKey';
import { isCardId } from '../domain/deckStructure';
import { TIME_OF_DAY_PATTERN } from '../domain/timeOfDay';
import type { DayRecord, SpreadRecord } from '../types/journal';
import type { Settings } from '../types/settings';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;

function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}

const cardIdSchema = v.custom<number>(isCardId);
const timeOfDaySchema = v.pipe(v.string(), v.regex(TIME_OF_DAY_PATTERN));

const spreadSchema: v.GenericSchema<SpreadRecord> = v.object({
  dayKey: v.string(),
  morningCardId: cardIdSchema,
  morningReversed: v.boolean(),
  noonCardId: cardIdSchema,
  noonReversed: v.boolean(),
  nightCardId: cardIdSchema,
  nightReversed: v.boolean(),
  drawnAt: v.custom<string>(isTimestamp),
});

const settingsSchema: v.GenericSchema<Settings> = v.object({
  reversalsEnabled: v.boolean(),
  morningOn: v.boolean(),
  morningTime: timeOfDaySchema,
  eveningOn: v.boolean(),
  eveningTime: timeOfDaySchema,
  onboarded: v.boolean(),
  dayBoundaryHour: v.literal(DAY_BOUNDARY_HOUR),
});

/** Runs for every day of the history, where a valibot schema alone exceeds the load budget. */
function isDayRecord(value: unknown): value is DayRecord {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const record: Partial<Record<keyof DayRecord, unknown>> = value;
  const { rating, note, ratedAt } = record;
  return (
    isDayKey(record.dayKey) &&
    isCardId(record.cardId) &&
    typeof record.reversed === 'boolean' &&
    isTimestamp(record.drawnAt) &&
    (rating === null || rating === 'good' || rating === 'ok' || rating === 'meh') &&
    (note === null || typeof note === 'string') &&
    (ratedAt === null || isTimestamp(ratedAt)) &&
    isTimestamp(record.updatedAt)
  );
}

function parseStored<T>(text: string | null, isValid: (value: unknown) => value is T): Stored<T> {
  if (text === null) {
    return { status: 'missing' };
  }
  try {
    const value: unknown = JSON.parse(text);
    return isValid(value) ? { status: 'valid', value } : { status: 'unreadable' };
  } catch {
    // The SyntaxError is dropped because its message can quote a note.
    return { status: 'unreadable' };
  }
}

/** A record whose own day key differs from `dayKey`, the key it is stored under, is unreadable. */
function requireDayKey<T extends { dayKey: DayKey }>(stored: Stored<T>, dayKey: DayKey): Stored<T> {
  return stored.status === 'valid' && stored.value.dayKey !== dayKey
    ? { status: 'unreadable' }
    : stored;
}

export function parseDay(text: string | null, dayKey: DayKey): Stored<DayRecord> {
  return requireDayKey(parseStored(text, isDayRecord), dayKey);
}

export function parseSpread(text: string | null, dayKey: DayKey): Stored<SpreadRecord> {
  return requireDayKey(
    parseStored(text, value => v.is(spreadSchema, value)),
    dayKey,
  );
}

export function parseSettings(text: string | null): Stored<Settings> {
  return parseStored(text, value => v.is(settingsSchema, value));
}
