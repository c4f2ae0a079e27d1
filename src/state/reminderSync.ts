import pLimit from 'p-limit';
import pTimeout, { TimeoutError } from 'p-timeout';
import { listSeriesDayKeys, REMINDER_BODIES, REMINDER_IDS } from '../domain/reminders';
import type { Services } from '../services/Services';
import type { ReminderId } from '../types/reminder';
import type { Settings } from '../types/settings';
import type { DayKey, TimeOfDay } from '../types/time';
import type { AppStore } from './appStore';

/** Without a timeout, one native call that never settles would block every later sync. */
export const REMINDER_SYNC_TIMEOUT_MS = 20_000;

async function listRatedDayKeys(services: Services, time: TimeOfDay): Promise<DayKey[]> {
  const seriesDayKeys = listSeriesDayKeys(services.clock.getNow(), time);
  const { days } = await services.journalRepository.listDays(seriesDayKeys);
  return days.filter(day => day.rating !== null).map(day => day.dayKey);
}

async function syncReminder(services: Services, settings: Settings, id: ReminderId): Promise<void> {
  if (!settings[`${id}On`]) {
    return services.notifier.cancel(id);
  }
  const time = settings[`${id}Time`];
  const skippedDayKeys = id === 'evening' ? await listRatedDayKeys(services, time) : [];
  return services.notifier.schedule(id, time, REMINDER_BODIES[id], skippedDayKeys);
}

/**
 * Returns a function that rebuilds both reminders from the saved settings and ratings. Calls run
 * one at a time, and each reads the state when it runs, so the last call leaves the final state.
 */
export function createReminderSync(services: Services, store: AppStore): () => Promise<void> {
  const enqueue = pLimit(1);
  let requestCount = 0;

  async function syncWithTimeout(id: ReminderId): Promise<void> {
    const { settings } = store.getState();
    // Also false until the settings have been read, so a failed read leaves reminders unchanged.
    if (!settings.onboarded) {
      return;
    }
    const initialRequestCount = requestCount;
    const repeatIfStale = (): void => {
      if (requestCount !== initialRequestCount) {
        enqueue(syncWithTimeout, id);
      }
    };
    const attempt = syncReminder(services, settings, id);
    try {
      await pTimeout(attempt, { milliseconds: REMINDER_SYNC_TIMEOUT_MS });
    } catch (error) {
      services.logger.logError(`Failed to sync the ${id} reminder`, error);
      if (error instanceof TimeoutError) {
        // The attempt is still running, so it can overwrite the result of a later request.
        attempt.then(repeatIfStale, repeatIfStale);
      }
    }
  }

  return async () => {
    requestCount += 1;
    await Promise.all(REMINDER_IDS.map(id => enqueue(syncWithTimeout, id)));
  };
}
