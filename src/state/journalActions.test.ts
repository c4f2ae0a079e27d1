import {
  flushPromises,
  launchTestRuntime,
  observeQuery,
} from '../../__tests__/fixtures/testRuntime';
import { buildDay, serializeJournal, serializeSettings } from '../../dev/sampleJournal';
import { deleteDay, drawDailyCard, eraseJournal, revealSpread, saveDayLog } from './journalActions';
import { getHistoryQueryOptions, getRecordCountsQueryOptions } from './queries';
import { refreshToday } from './lifecycleActions';

const DAY_KEY = '2027-01-23';
const journal = serializeJournal([buildDay(DAY_KEY)]);

describe('drawDailyCard', () => {
  it('shows no card until the write completes', async () => {
    const { runtime, databases } = await launchTestRuntime();
    databases.journal.writes.setMode('paused');

    drawDailyCard(runtime);
    await flushPromises();

    expect(runtime.store.getState().todayDraw).toEqual({ status: 'missing' });
  });

  it('shows the stored card after two concurrent draws', async () => {
    const { runtime, journalRepository } = await launchTestRuntime();

    await Promise.all([drawDailyCard(runtime), drawDailyCard(runtime)]);

    expect(runtime.store.getState().todayDraw).toEqual(await journalRepository.getDay(DAY_KEY));
  });

  it('draws for the new day when the boundary has passed since the last refresh', async () => {
    const { runtime, clock } = await launchTestRuntime({ localTime: '2027-01-24T03:59' });
    clock.setLocalTime('2027-01-24T04:00');

    await drawDailyCard(runtime);

    expect(runtime.store.getState()).toMatchObject({
      todayKey: '2027-01-24',
      todayDraw: { value: { dayKey: '2027-01-24' } },
    });
  });

  it('does not undo the start of the evening when the write is slow', async () => {
    const { runtime, clock, databases } = await launchTestRuntime({
      localTime: '2027-01-23T16:59',
    });
    databases.journal.writes.setMode('paused');
    const draw = drawDailyCard(runtime);
    clock.setLocalTime('2027-01-23T17:00');
    await refreshToday(runtime);

    databases.journal.writes.setMode('working');
    await draw;

    expect(runtime.store.getState().isEvening).toBe(true);
  });
});

describe('saveDayLog', () => {
  it('saves to the given day after the boundary has passed', async () => {
    const { runtime, journalRepository } = await launchTestRuntime({
      journal,
      localTime: '2027-01-24T04:02',
    });

    await saveDayLog(runtime, DAY_KEY, { rating: 'ok', note: '' });

    expect(await journalRepository.getDay(DAY_KEY)).toMatchObject({ value: { rating: 'ok' } });
  });

  it('updates the statistics without reading the journal again', async () => {
    const { runtime, journalRepository } = await launchTestRuntime({ journal });
    const getHistory = observeQuery(runtime, getHistoryQueryOptions(journalRepository));
    await flushPromises();
    const listAllDays = jest.spyOn(journalRepository, 'listAllDays');

    await saveDayLog(runtime, DAY_KEY, { rating: 'good', note: '' });
    await flushPromises();

    expect(getHistory()?.statistics.goodRate).toBe(100);
    expect(listAllDays).not.toHaveBeenCalled();
  });
});

describe('revealSpread', () => {
  it('stores under the given day after the boundary has passed', async () => {
    const { runtime, readJournalValues } = await launchTestRuntime({
      journal,
      localTime: '2027-01-24T04:02',
    });

    await revealSpread(runtime, DAY_KEY);

    expect(Object.keys(readJournalValues())).toEqual(['day:2027-01-23', 'spread:2027-01-23']);
  });
});

describe('deleteDay', () => {
  it('makes the draw available again for today', async () => {
    const { runtime } = await launchTestRuntime({ journal });

    await deleteDay(runtime, DAY_KEY);

    expect(runtime.store.getState().todayDraw).toEqual({ status: 'missing' });
  });

  it('updates the record counts', async () => {
    const { runtime, journalRepository } = await launchTestRuntime({ journal });
    const getCounts = observeQuery(runtime, getRecordCountsQueryOptions(journalRepository));
    await flushPromises();

    await deleteDay(runtime, DAY_KEY);
    await flushPromises();

    expect(getCounts()).toEqual({ dayCount: 0, spreadCount: 0 });
  });
});

describe('eraseJournal', () => {
  it('clears the journal but not the settings', async () => {
    const settings = serializeSettings({ reversalsEnabled: false });
    const { runtime, readJournalValues, readSettingsValues } = await launchTestRuntime({
      journal,
      settings,
    });

    await eraseJournal(runtime);

    expect(readJournalValues()).toEqual({});
    expect(readSettingsValues()).toEqual(settings);
  });
});
