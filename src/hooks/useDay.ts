import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { deleteDay, saveDayLog } from '../state/journalActions';
import { getDayQueryOptions } from '../state/queries';
import type { DayLog, DayRecord } from '../types/journal';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import { useServices } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useDay(dayKey: DayKey): UseQueryResult<Stored<DayRecord>> {
  const { journalRepository } = useServices();
  return useQuery(getDayQueryOptions(journalRepository, dayKey));
}

export function useSaveDayLog(dayKey: DayKey): WriteMutation<DayLog> {
  return useWriteMutation('saveDayLog', (runtime, log: DayLog) => saveDayLog(runtime, dayKey, log));
}

export function useDeleteDay(dayKey: DayKey): WriteMutation {
  return useWriteMutation('deleteDay', runtime => deleteDay(runtime, dayKey));
}
