import { getDayKey, isEveningTime } from '../domain/dayKey';
import type { ReminderPress } from '../types/reminder';
import type { DayKey } from '../types/time';
import { setTodayIfCurrent, type TodayDraw } from './appStore';
import { PERMISSIONS_QUERY_KEY } from './queryClient';
import type { Runtime } from './runtime';
import { loadSettings } from './settingsActions';

async function readDraw({ services }: Runtime, dayKey: DayKey): Promise<TodayDraw> {
  try {
    return await services.journalRepository.getDay(dayKey);
  } catch (error) {
    services.logger.logError(`Failed to read the day record for dayKey ${dayKey}`, error);
    return { status: 'failed' };
  }
}

/** Aligns the store with the clock, and reads today's record unless it is loaded. Never rejects. */
export async function refreshToday(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  const now = services.clock.getNow();
  const todayKey = getDayKey(now);
  const state = store.getState();
  const isLoaded = state.todayDraw.status !== 'loading' && state.todayDraw.status !== 'failed';
  if (state.todayKey === todayKey && isLoaded) {
    store.setState({ isEvening: isEveningTime(now) });
    return;
  }

  const todayDraw = await readDraw(runtime, todayKey);
  if (!setTodayIfCurrent(store, services.clock.getNow(), todayKey, todayDraw)) {
    // The day changed during the read.
    await refreshToday(runtime);
  }
}

/** Reads the two values that the first screen needs. Never rejects. */
export async function launchApp(runtime: Runtime): Promise<void> {
  await Promise.all([refreshToday(runtime), loadSettings(runtime)]);
}

/** The day, the zone and the permissions can all change while the app is in the background. */
export async function resumeApp(runtime: Runtime): Promise<void> {
  runtime.queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY });
  runtime.syncReminders();
  await refreshToday(runtime);
}

/** One storage fault usually fails several reads, so one retry repeats them all. */
export async function retryFailedReads(runtime: Runtime): Promise<void> {
  if (runtime.store.getState().settingsStatus === 'failed') {
    await loadSettings(runtime);
  }
  await refreshToday(runtime);
  await runtime.queryClient.refetchQueries({ predicate: query => query.state.status === 'error' });
}

/** Returns the day that `press` should open Log day for, or null to open Today. Never rejects. */
export async function findDayToLog(runtime: Runtime, press: ReminderPress): Promise<DayKey | null> {
  if (press.id === 'morning') {
    return null;
  }
  const draw = await readDraw(runtime, press.dayKey);
  return draw.status === 'valid' ? press.dayKey : null;
}
