import {
  createTestRuntime,
  flushPromises,
  launchTestRuntime,
  observeQuery,
} from '../../__tests__/fixtures/testRuntime';
import { buildDay, serializeJournal } from '../../dev/sampleJournal';
import { findDayToLog, launchApp, refreshToday, retryFailedReads } from './lifecycleActions';
import { getHistoryQueryOptions } from './queries';

const DAY = buildDay('2027-01-23');
const journal = serializeJournal([DAY]);

describe('launchApp', () => {
  it('reports a failed read of today as failed, not as missing', async () => {
    const { runtime, databases } = createTestRuntime({ journal });
    databases.journal.singleReads.setMode('failing');

    await launchApp(runtime);

    expect(runtime.store.getState().todayDraw).toEqual({ status: 'failed' });
  });

  it('reports a failed read of the settings as failed, not as missing', async () => {
    const { runtime, databases } = createTestRuntime();
    databases.settings.singleReads.setMode('failing');

    await launchApp(runtime);

    expect(runtime.store.getState().settingsStatus).toBe('failed');
  });
});

describe('refreshToday', () => {
  it.each([
    ['03:59', 'valid'],
    ['04:01', 'missing'],
  ])('at %s on the next date reports the draw as %s', async (time, expectedStatus) => {
    const { runtime, clock } = await launchTestRuntime({ journal });
    clock.setLocalTime(`2027-01-24T${time}`);

    await refreshToday(runtime);

    expect(runtime.store.getState().todayDraw.status).toBe(expectedStatus);
  });

  it('shows the recorded card when a zone change moves the day back', async () => {
    const { runtime, clock } = await launchTestRuntime({ journal, localTime: '2027-01-24T10:00' });
    clock.setTimeZone('America/Los_Angeles');

    await refreshToday(runtime);

    expect(runtime.store.getState().todayDraw).toEqual({ status: 'valid', value: DAY });
  });

  it.each([
    ['2027-01-23T17:00', { todayKey: '2027-01-23', isEvening: true }],
    ['2027-01-24T04:00', { todayKey: '2027-01-24', todayDraw: { status: 'missing' } }],
  ])('follows a clock that reaches %s during the read', async (localTime, expectedState) => {
    const { runtime, clock } = createTestRuntime({ journal });

    const refresh = refreshToday(runtime);
    clock.setLocalTime(localTime);
    await refresh;

    expect(runtime.store.getState()).toMatchObject(expectedState);
  });
});

describe('retryFailedReads', () => {
  it('loads a history whose read failed', async () => {
    const { runtime, databases, journalRepository } = await launchTestRuntime({ journal });
    databases.journal.bulkReads.setMode('failing');
    const getHistory = observeQuery(runtime, getHistoryQueryOptions(journalRepository));
    await flushPromises();

    databases.journal.bulkReads.setMode('working');
    await retryFailedReads(runtime);

    expect(getHistory()?.days).toEqual([DAY]);
  });
});

describe('findDayToLog', () => {
  it.each([
    [{ id: 'evening', dayKey: '2027-01-23' }, '2027-01-23'],
    [{ id: 'evening', dayKey: '2027-01-22' }, null],
    [{ id: 'morning' }, null],
  ] as const)(
    'maps the press %j to %p when only 2027-01-23 has a draw',
    async (press, expectedDayKey) => {
      const { runtime } = await launchTestRuntime({ journal, localTime: '2027-01-24T07:00' });

      expect(await findDayToLog(runtime, press)).toBe(expectedDayKey);
    },
  );
});
