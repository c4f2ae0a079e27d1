import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Logger } from '../services/Services';
import type { DayKey } from '../types/time';

/** The prefix of every query that reads the journal. */
export const JOURNAL_QUERY_KEY: QueryKey = ['journal'];
export const HISTORY_QUERY_KEY: QueryKey = [...JOURNAL_QUERY_KEY, 'history'];
export const RECORD_COUNTS_QUERY_KEY: QueryKey = [...JOURNAL_QUERY_KEY, 'recordCounts'];
export const PERMISSIONS_QUERY_KEY: QueryKey = ['permissions'];

export function getDayQueryKey(dayKey: DayKey): QueryKey {
  return [...JOURNAL_QUERY_KEY, 'day', dayKey];
}

export function getSpreadQueryKey(dayKey: DayKey): QueryKey {
  return [...JOURNAL_QUERY_KEY, 'spread', dayKey];
}

/** Only this app writes its storage, so a cached value stays correct until a write replaces it. */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`Query ${query.queryHash} failed`, error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        // Structural sharing would compare the whole history field by field after each write.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
