import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { revealSpread } from '../state/journalActions';
import { getSpreadQueryOptions } from '../state/queries';
import type { SpreadRecord } from '../types/journal';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import { useServices } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useSpread(dayKey: DayKey): UseQueryResult<Stored<SpreadRecord>> {
  const { journalRepository } = useServices();
  return useQuery(getSpreadQueryOptions(journalRepository, dayKey));
}

export function useRevealSpread(dayKey: DayKey): WriteMutation {
  return useWriteMutation('revealSpread', async runtime => {
    await revealSpread(runtime, dayKey);
    runtime.services.haptics.triggerImpact();
    AccessibilityInfo.announceForAccessibility('Your three cards are revealed');
  });
}
