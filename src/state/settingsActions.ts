import { resolveSettings } from '../domain/settings';
import type { ReminderTimes, Settings } from '../types/settings';
import { PERMISSIONS_QUERY_KEY } from './queryClient';
import type { Runtime } from './runtime';

/** Never rejects: a failed read sets `settingsStatus` to `failed`. */
export async function loadSettings({ services, store }: Runtime): Promise<void> {
  try {
    const stored = await services.settingsRepository.getSettings();
    store.setState({ settingsStatus: stored.status, settings: resolveSettings(stored) });
  } catch (error) {
    services.logger.logError('Failed to read the settings', error);
    store.setState({ settingsStatus: 'failed' });
  }
}

export async function updateSettings(runtime: Runtime, changes: Partial<Settings>): Promise<void> {
  const settings = await runtime.services.settingsRepository.updateSettings(changes);
  runtime.store.setState({ settingsStatus: 'valid', settings });
  runtime.syncReminders();
}

/** Shows the system prompt, then rebuilds the reminders. Never rejects. */
export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  try {
    await runtime.services.notifier.requestPermission();
  } catch (error) {
    runtime.services.logger.logError('Failed to request the notification permission', error);
  }
  runtime.queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY });
  runtime.syncReminders();
}

export async function completeOnboarding(runtime: Runtime, times: ReminderTimes): Promise<void> {
  await updateSettings(runtime, { ...times, onboarded: true });
  // Not awaited: onboarding is complete whatever the prompt returns and however long it takes.
  requestNotificationPermission(runtime);
}
