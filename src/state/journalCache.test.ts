import {
  flushPromises,
  launchTestRuntime,
  observeQuery,
} from '../../__tests__/fixtures/testRuntime';
import { buildDay } from '../../dev/sampleJournal';
import { cacheDay, clearJournalCache } from './journalCache';
import { getHistoryQueryOptions } from './queries';
import type { Runtime } from './runtime';

const DAY = buildDay('2027-01-23');

/** Covers every microtask between the result of a load and its publication. */
const MAX_TICK_COUNT = 12;

async function waitForMicrotasks(tickCount: number): Promise<void> {
  for (let index = 0; index < tickCount; index += 1) {
    await Promise.resolve();
  }
}

it.each([
  ['a deletion', (runtime: Runtime) => cacheDay(runtime, DAY.dayKey, { status: 'missing' })],
  ['an erase', clearJournalCache],
])('discards a history load that read storage before %s', async (_, updateCache) => {
  for (let tickCount = 0; tickCount <= MAX_TICK_COUNT; tickCount += 1) {
    const { runtime, journalRepository, databases } = await launchTestRuntime();
    jest
      .spyOn(journalRepository, 'listAllDays')
      .mockResolvedValueOnce({ days: [DAY], unreadableDayKeys: [] });
    databases.journal.bulkReads.setMode('paused');
    const getHistory = observeQuery(runtime, getHistoryQueryOptions(journalRepository));

    await waitForMicrotasks(tickCount);
    updateCache(runtime);
    await flushPromises();

    expect(getHistory()?.days ?? []).toEqual([]);
  }
});
