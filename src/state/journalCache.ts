import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { replaceHistoryDay } from '../domain/history';
import type { DayRecord, SpreadRecord } from '../types/journal';
import type { JournalHistory } from '../types/statistics';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import {
  getDayQueryKey,
  getSpreadQueryKey,
  HISTORY_QUERY_KEY,
  JOURNAL_QUERY_KEY,
  RECORD_COUNTS_QUERY_KEY,
} from './queryClient';
import type { Runtime } from './runtime';

// The exported functions copy a completed write into memory. They are synchronous, so the copies
// are applied in the order in which the repository completed the writes.

/**
 * Discards the queries' data and reloads the active ones. A load that has already resolved cannot
 * be cancelled and still publishes its result, so the reset waits for the cancellation.
 */
async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.resetQueries({ queryKey });
}

function cacheRecord<T>(queryClient: QueryClient, queryKey: QueryKey, data: Stored<T>): void {
  // A read that started before the write would otherwise overwrite `data`.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
  reloadQueries(queryClient, RECORD_COUNTS_QUERY_KEY);
}

export function cacheDay(
  { store, queryClient }: Runtime,
  dayKey: DayKey,
  stored: Stored<DayRecord>,
): void {
  if (store.getState().todayKey === dayKey) {
    store.setState({ todayDraw: stored });
  }
  cacheRecord(queryClient, getDayQueryKey(dayKey), stored);

  const history = queryClient.getQueryData<JournalHistory>(HISTORY_QUERY_KEY);
  if (history) {
    queryClient.setQueryData(HISTORY_QUERY_KEY, replaceHistoryDay(history, dayKey, stored));
  } else {
    // A load in progress may already have passed `dayKey`, so it restarts.
    reloadQueries(queryClient, HISTORY_QUERY_KEY);
  }
}

export function cacheSpread(
  { queryClient }: Runtime,
  dayKey: DayKey,
  stored: Stored<SpreadRecord>,
): void {
  cacheRecord(queryClient, getSpreadQueryKey(dayKey), stored);
}

export function clearJournalCache({ store, queryClient }: Runtime): void {
  store.setState({ todayDraw: { status: 'missing' } });
  reloadQueries(queryClient, JOURNAL_QUERY_KEY);
}
