import { MemoryStorage } from '../../dev/MemoryStorage';
import { createRepositories } from '../../src/services/createRepositories';
import { saveDayLog } from '../../src/state/journalActions';
import { getHistoryQueryOptions } from '../../src/state/queries';
import type { DayRecord, SpreadRecord } from '../../src/types/journal';
import { FORMAT_1_JOURNAL, FORMAT_1_SETTINGS } from '../fixtures/storageFormat1';
import { launchTestRuntime } from '../fixtures/testRuntime';

const EXPECTED_DAYS: DayRecord[] = [
  {
    dayKey: '2026-12-31',
    cardId: 77,
    reversed: true,
    drawnAt: '2027-01-01T01:30:00.000Z',
    rating: 'meh',
    note: null,
    ratedAt: '2027-01-01T01:45:00.000Z',
    updatedAt: '2027-01-01T01:45:00.000Z',
  },
  {
    dayKey: '2027-01-20',
    cardId: 17,
    reversed: false,
    drawnAt: '2027-01-20T07:12:03.481Z',
    rating: 'good',
    note: '雨上がりに母とお茶を飲んだ。',
    ratedAt: '2027-01-20T21:04:10.007Z',
    updatedAt: '2027-01-20T21:04:10.007Z',
  },
  {
    dayKey: '2027-01-21',
    cardId: 17,
    reversed: true,
    drawnAt: '2027-01-21T08:00:00.000Z',
    rating: 'good',
    note: 'Picnic 👨‍👩‍👧‍👦🇯🇵👍🏽',
    ratedAt: '2027-01-21T20:00:00.000Z',
    updatedAt: '2027-01-22T09:30:00.000Z',
  },
  {
    dayKey: '2027-01-22',
    cardId: 36,
    reversed: false,
    drawnAt: '2027-01-22T06:45:00.000Z',
    rating: 'ok',
    note: 'Said "maybe" \\o/',
    ratedAt: '2027-01-23T00:20:00.000Z',
    updatedAt: '2027-01-23T00:20:00.000Z',
  },
  {
    dayKey: '2027-01-23',
    cardId: 0,
    reversed: false,
    drawnAt: '2027-01-23T07:30:00.000Z',
    rating: null,
    note: null,
    ratedAt: null,
    updatedAt: '2027-01-23T07:30:00.000Z',
  },
];

const EXPECTED_SPREADS: SpreadRecord[] = [
  {
    dayKey: '2027-01-20',
    morningCardId: 19,
    morningReversed: false,
    noonCardId: 52,
    noonReversed: true,
    nightCardId: 9,
    nightReversed: false,
    drawnAt: '2027-01-20T07:13:00.250Z',
  },
  {
    dayKey: '2027-01-23',
    morningCardId: 0,
    morningReversed: true,
    noonCardId: 77,
    noonReversed: false,
    nightCardId: 22,
    nightReversed: true,
    drawnAt: '2027-01-23T07:35:00.000Z',
  },
];

function launchWithFixture() {
  return launchTestRuntime({
    journal: FORMAT_1_JOURNAL,
    settings: FORMAT_1_SETTINGS,
    localTime: '2027-01-23T10:00',
  });
}

describe('storage format 1', () => {
  it('opens the databases journal and settings', () => {
    const openDatabase = jest.fn(() => new MemoryStorage());

    createRepositories(openDatabase);

    expect(openDatabase.mock.calls).toEqual([['journal'], ['settings']]);
  });

  it('loads every day', async () => {
    const { journalRepository } = await launchWithFixture();

    expect(await journalRepository.listAllDays()).toEqual({
      days: EXPECTED_DAYS,
      unreadableDayKeys: [],
    });
  });

  it.each(EXPECTED_SPREADS)('loads the spread of $dayKey', async value => {
    const { journalRepository } = await launchWithFixture();

    expect(await journalRepository.getSpread(value.dayKey)).toEqual({ status: 'valid', value });
  });

  it('loads the settings', async () => {
    const { runtime } = await launchWithFixture();

    expect(runtime.store.getState().settings).toEqual({
      reversalsEnabled: false,
      morningOn: false,
      morningTime: '06:15',
      eveningOn: true,
      eveningTime: '01:00',
      onboarded: true,
      dayBoundaryHour: 4,
    });
  });

  it("loads today's draw at launch", async () => {
    const { runtime } = await launchWithFixture();

    expect(runtime.store.getState().todayDraw).toEqual({
      status: 'valid',
      value: EXPECTED_DAYS.at(-1),
    });
  });

  it('derives the statistics from the daily draws only', async () => {
    const { runtime, journalRepository } = await launchWithFixture();

    const history = await runtime.queryClient.fetchQuery(getHistoryQueryOptions(journalRepository));

    expect(history.statistics).toMatchObject({
      drawCount: 5,
      daysRecorded: 4,
      goodRate: 50,
      metCount: 4,
      longestStreak: 4,
    });
  });

  it('changes no stored string by loading it', async () => {
    const { runtime, journalRepository, readJournalValues, readSettingsValues } =
      await launchWithFixture();

    await journalRepository.listAllDays();
    await runtime.syncReminders();

    expect(readJournalValues()).toEqual(FORMAT_1_JOURNAL);
    expect(readSettingsValues()).toEqual(FORMAT_1_SETTINGS);
  });

  it('writes a log in the same format', async () => {
    const { runtime, readJournalValues } = await launchWithFixture();

    await saveDayLog(runtime, '2027-01-23', { rating: 'ok', note: '晴れ' });

    expect(readJournalValues()).toEqual({
      ...FORMAT_1_JOURNAL,
      'day:2027-01-23':
        '{"dayKey":"2027-01-23","cardId":0,"reversed":false,"drawnAt":"2027-01-23T07:30:00.000Z","rating":"ok","note":"晴れ","ratedAt":"2027-01-23T10:00:00.000Z","updatedAt":"2027-01-23T10:00:00.000Z"}',
    });
  });
});
