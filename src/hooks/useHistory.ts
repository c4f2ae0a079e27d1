import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createHistory } from '../domain/history';
import { eraseJournal } from '../state/journalActions';
import { HISTORY_QUERY_KEY, RECORD_COUNTS_QUERY_KEY } from '../state/queryClient';
import type { RecordCounts } from '../types/journal';
import type { JournalHistory } from '../types/statistics';
import { useServices } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

/** Reads the whole journal once for each launch. Writes then update the cached result. */
export function useHistory(): UseQueryResult<JournalHistory> {
  const { journalRepository } = useServices();
  return useQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: async () => createHistory(await journalRepository.listAllDays()),
  });
}

/** Counts again on each mount, because writes do not update this query. */
export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { journalRepository } = useServices();
  return useQuery({
    queryKey: RECORD_COUNTS_QUERY_KEY,
    queryFn: () => journalRepository.countRecords(),
    gcTime: 0,
  });
}

export function useEraseJournal(): WriteMutation {
  return useWriteMutation('eraseJournal', eraseJournal);
}
