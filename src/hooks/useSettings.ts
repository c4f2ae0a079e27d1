import type { SettingsStatus } from '../state/appStore';
import { completeOnboarding, updateSettings } from '../state/settingsActions';
import type { ReminderTimes, Settings } from '../types/settings';
import { useAppStore } from './useRuntime';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useSettings(): Settings {
  return useAppStore(state => state.settings);
}

export function useSettingsStatus(): SettingsStatus {
  return useAppStore(state => state.settingsStatus);
}

export function useUpdateSettings(): WriteMutation<Partial<Settings>> {
  return useWriteMutation('updateSettings', updateSettings);
}

export function useCompleteOnboarding(): WriteMutation<ReminderTimes> {
  return useWriteMutation('completeOnboarding', completeOnboarding);
}

export function useIsOnboarded(): boolean {
  return useAppStore(state => state.settings.onboarded);
}
