import type { QueryObserverOptions } from '@tanstack/react-query';
import { createHistory } from '../domain/history';
import type { JournalRepository } from '../services/JournalRepository';
import type { DayRecord, RecordCounts, SpreadRecord } from '../types/journal';
import type { JournalHistory } from '../types/statistics';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import {
  getDayQueryKey,
  getSpreadQueryKey,
  HISTORY_QUERY_KEY,
  RECORD_COUNTS_QUERY_KEY,
} from './queryClient';

export function getDayQueryOptions(
  repository: JournalRepository,
  dayKey: DayKey,
): QueryObserverOptions<Stored<DayRecord>> {
  return { queryKey: getDayQueryKey(dayKey), queryFn: () => repository.getDay(dayKey) };
}

export function getSpreadQueryOptions(
  repository: JournalRepository,
  dayKey: DayKey,
): QueryObserverOptions<Stored<SpreadRecord>> {
  return { queryKey: getSpreadQueryKey(dayKey), queryFn: () => repository.getSpread(dayKey) };
}

export function getHistoryQueryOptions(
  repository: JournalRepository,
): QueryObserverOptions<JournalHistory> {
  return {
    queryKey: HISTORY_QUERY_KEY,
    queryFn: async () => createHistory(await repository.listAllDays()),
  };
}

export function getRecordCountsQueryOptions(
  repository: JournalRepository,
): QueryObserverOptions<RecordCounts> {
  return { queryKey: RECORD_COUNTS_QUERY_KEY, queryFn: () => repository.countRecords() };
}
