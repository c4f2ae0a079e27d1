import type { UseQueryResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { getCard } from '../data/deck';
import { addDays } from '../domain/dayKey';
import { formatCardLabel } from '../domain/labels';
import type { TodayDraw } from '../state/appStore';
import { drawDailyCard } from '../state/journalActions';
import type { DayRecord } from '../types/journal';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import { useDay } from './useDay';
import { useAppStore } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useTodayKey(): DayKey {
  return useAppStore(state => state.todayKey);
}

export function useTodayDraw(): TodayDraw {
  return useAppStore(state => state.todayDraw);
}

export function useYesterday(): UseQueryResult<Stored<DayRecord>> {
  return useDay(addDays(useTodayKey(), -1));
}

export function useIsEvening(): boolean {
  return useAppStore(state => state.isEvening);
}

export function useDrawDailyCard(): WriteMutation {
  return useWriteMutation('drawDailyCard', async runtime => {
    const stored = await drawDailyCard(runtime);
    if (stored.status === 'valid') {
      const { cardId, reversed } = stored.value;
      runtime.services.haptics.triggerImpact();
      AccessibilityInfo.announceForAccessibility(
        `Today's card is ${formatCardLabel(getCard(cardId).name, reversed)}`,
      );
    }
  });
}
