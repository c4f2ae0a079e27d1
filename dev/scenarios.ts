import type { StandIns } from './createStandIns';
import {
  buildDay,
  buildSpread,
  generateDays,
  serializeJournal,
  serializeSettings,
} from './sampleJournal';
import type { DayRecord } from '../src/types/journal';

export interface Scenario {
  /** `YYYY-MM-DDTHH:mm`. Defaults to SCENARIO_MORNING. */
  localTime?: string;
  /** Defaults to an empty journal. */
  createJournal?: () => Record<string, string>;
  /** Defaults to the default settings after onboarding. */
  settings?: Record<string, string>;
  configureStandIns?: (standIns: StandIns) => void;
}

const TODAY_KEY = '2027-01-23';
export const SCENARIO_MORNING = `${TODAY_KEY}T07:42`;
const SCENARIO_EVENING = `${TODAY_KEY}T21:02`;
const LONGEST_DATE_KEY = '2027-09-29';
const LONGEST_NOTE = 'Wandered the whole museum, then dumplings with my old mentor';
const EVENING_CARD = { cardId: 76, reversed: true };

/** About three months that end with an unrated yesterday. The Star appears twice. */
function createSampleJournal(...laterDays: DayRecord[]): Record<string, string> {
  const days = [
    ...generateDays(48, '2026-11-28', 3),
    ...generateDays(33, '2027-01-03', 5),
    ...generateDays(6, '2027-01-10', 8),
    ...generateDays(10, '2027-01-21', 13),
  ];
  return serializeJournal(
    [
      ...days.filter(day => day.cardId !== 17),
      buildDay('2026-10-19', { reversed: true, rating: 'meh', note: 'Too many meetings.' }),
      buildDay('2026-12-02', { rating: 'good', note: 'Walked home the long way, by the river.' }),
      buildDay('2027-01-22', { cardId: 41 }),
      ...laterDays,
    ],
    [buildSpread('2026-12-02')],
  );
}

function createDrawnJournal(): Record<string, string> {
  return createSampleJournal(buildDay(TODAY_KEY));
}

function createLongTextJournal(): Record<string, string> {
  return serializeJournal(
    [
      ...generateDays(1200, LONGEST_DATE_KEY),
      buildDay(LONGEST_DATE_KEY, { cardId: 73, reversed: true, rating: 'meh', note: LONGEST_NOTE }),
    ],
    [buildSpread(LONGEST_DATE_KEY, { morningCardId: 2, noonCardId: 60, nightCardId: 76 })],
  );
}

export const SCENARIOS: Record<string, Scenario> = {
  onboarding: {
    settings: {},
    configureStandIns: ({ notifier }) => {
      notifier.permission = 'undetermined';
    },
  },
  empty: {},
  morning: { createJournal: createSampleJournal },
  drawn: { createJournal: createDrawnJournal },
  evening: {
    localTime: SCENARIO_EVENING,
    createJournal: () => createSampleJournal(buildDay(TODAY_KEY, EVENING_CARD)),
  },
  logged: {
    localTime: SCENARIO_EVENING,
    createJournal: () =>
      createSampleJournal(
        buildDay(TODAY_KEY, { ...EVENING_CARD, rating: 'good', note: 'Soup with an old friend.' }),
      ),
  },
  '1-day': { createJournal: () => serializeJournal(generateDays(1, TODAY_KEY)) },
  '30-days': { createJournal: () => serializeJournal(generateDays(30, TODAY_KEY)) },
  '3650-days': { createJournal: () => serializeJournal(generateDays(3650, TODAY_KEY)) },
  'long-text': { localTime: `${LONGEST_DATE_KEY}T21:02`, createJournal: createLongTextJournal },
  'reversals-off': {
    createJournal: createDrawnJournal,
    settings: serializeSettings({ reversalsEnabled: false }),
  },
  'permission-denied': {
    createJournal: createDrawnJournal,
    configureStandIns: ({ notifier }) => {
      notifier.permission = 'denied';
    },
  },
  'inexact-alarms': {
    configureStandIns: ({ notifier }) => {
      notifier.allowsExactAlarms = false;
    },
  },
  'unreadable-today': {
    createJournal: () => ({ ...createSampleJournal(), [`day:${TODAY_KEY}`]: '{' }),
  },
  'unreadable-spread': {
    createJournal: () => ({ ...createDrawnJournal(), [`spread:${TODAY_KEY}`]: '{' }),
  },
  'unreadable-settings': { createJournal: createDrawnJournal, settings: { settings: '{' } },
  'settings-loading': {
    configureStandIns: ({ databases }) => databases.settings.singleReads.setMode('paused'),
  },
  'settings-failure': {
    configureStandIns: ({ databases }) => databases.settings.singleReads.setMode('failing'),
  },
  'today-loading': {
    configureStandIns: ({ databases }) => databases.journal.singleReads.setMode('paused'),
  },
  'today-failure': {
    configureStandIns: ({ databases }) => databases.journal.singleReads.setMode('failing'),
  },
  'history-loading': {
    createJournal: createDrawnJournal,
    configureStandIns: ({ databases }) => databases.journal.bulkReads.setMode('paused'),
  },
  'history-failure': {
    createJournal: createDrawnJournal,
    configureStandIns: ({ databases }) => databases.journal.bulkReads.setMode('failing'),
  },
  'crash-in-settings': {
    configureStandIns: ({ services }) => {
      services.TimePicker = () => {
        throw new Error('Simulated render failure');
      };
    },
  },
};
