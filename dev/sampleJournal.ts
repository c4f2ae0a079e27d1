import { addDays } from '../src/domain/dayKey';
import { applyDayLog, createDayRecord } from '../src/domain/dayRecord';
import { drawCard } from '../src/domain/draw';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { DayRecord, Rating, SpreadRecord } from '../src/types/journal';
import type { Settings } from '../src/types/settings';
import type { DayKey } from '../src/types/time';
import { createSeededRandom } from './seededRandom';

const SAMPLE_RATINGS: readonly (Rating | null)[] = [
  'good',
  'good',
  'good',
  'good',
  'good',
  'good',
  'ok',
  'ok',
  'ok',
  'meh',
  'meh',
  null,
];

const SAMPLE_NOTES = [
  null,
  null,
  'Finished the draft before lunch.',
  'Rain all day, and I did not mind.',
  'Missed the train, caught the sunset.',
  'A long call with my sister.',
  'Slept badly. Early night.',
  'Nothing much, in a good way.',
  'Cooked something new and it worked.',
  'Said no to one more thing.',
];

type DayFields = Partial<Pick<DayRecord, 'cardId' | 'reversed' | 'rating' | 'note'>>;

/** Returns a valid record. It is The Star, upright and unrated, unless `fields` says otherwise. */
export function buildDay(dayKey: DayKey, fields: DayFields = {}): DayRecord {
  const { cardId = 17, reversed = false, rating, note } = fields;
  const record = createDayRecord(dayKey, { cardId, reversed }, Date.parse(`${dayKey}T07:30Z`));
  return rating
    ? applyDayLog(record, { rating, note: note ?? '' }, Date.parse(`${dayKey}T21:05Z`))
    : record;
}

/** Returns The Sun, Three of Swords reversed and The Hermit, unless `fields` says otherwise. */
export function buildSpread(dayKey: DayKey, fields: Partial<SpreadRecord> = {}): SpreadRecord {
  return {
    dayKey,
    morningCardId: 19,
    morningReversed: false,
    noonCardId: 52,
    noonReversed: true,
    nightCardId: 9,
    nightReversed: false,
    drawnAt: `${dayKey}T07:35:00.000Z`,
    ...fields,
  };
}

/** Returns `dayCount` consecutive random days that end at `lastDayKey`, oldest first. */
export function generateDays(dayCount: number, lastDayKey: DayKey, seed = 1): DayRecord[] {
  const getRandom = createSeededRandom(seed);
  const pickElement = <T>(elements: readonly T[]): T | undefined =>
    elements[Math.floor(getRandom() * elements.length)];
  return Array.from({ length: dayCount }, (_, index) =>
    buildDay(addDays(lastDayKey, index + 1 - dayCount), {
      ...drawCard(getRandom, true),
      rating: pickElement(SAMPLE_RATINGS),
      note: pickElement(SAMPLE_NOTES),
    }),
  );
}

/** Returns the content of the journal database. A later record replaces one with the same key. */
export function serializeJournal(
  days: readonly DayRecord[],
  spreads: readonly SpreadRecord[] = [],
): Record<string, string> {
  return Object.fromEntries([
    ...days.map(day => [`day:${day.dayKey}`, JSON.stringify(day)]),
    ...spreads.map(spread => [`spread:${spread.dayKey}`, JSON.stringify(spread)]),
  ]);
}

/** Returns the content of the settings database after onboarding. */
export function serializeSettings(changes: Partial<Settings> = {}): Record<string, string> {
  return { settings: JSON.stringify({ ...DEFAULT_SETTINGS, onboarded: true, ...changes }) };
}
