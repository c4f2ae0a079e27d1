import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { eraseJournal } from '../state/journalActions';
import { getHistoryQueryOptions, getRecordCountsQueryOptions } from '../state/queries';
import type { RecordCounts } from '../types/journal';
import type { JournalHistory } from '../types/statistics';
import { useServices } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

/** Reads the whole journal once for each launch. Writes then update the cached result. */
export function useHistory(): UseQueryResult<JournalHistory> {
  const { journalRepository } = useServices();
  return useQuery(getHistoryQueryOptions(journalRepository));
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { journalRepository } = useServices();
  return useQuery(getRecordCountsQueryOptions(journalRepository));
}

export function useEraseJournal(): WriteMutation {
  return useWriteMutation('eraseJournal', eraseJournal);
}
