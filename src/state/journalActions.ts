import { getDayKey } from '../domain/dayKey';
import { createDayRecord } from '../domain/dayRecord';
import { drawCard } from '../domain/draw';
import { drawSpread } from '../domain/spread';
import type { DayLog, DayRecord } from '../types/journal';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import { setTodayIfCurrent } from './appStore';
import { cacheDay, cacheSpread, clearJournalCache } from './journalCache';
import type { Runtime } from './runtime';

// Each action writes first and updates memory afterwards. If the write rejects, nothing changes.

/** Draws for the clock's current day key. Returns the existing value if that day has one. */
export async function drawDailyCard(runtime: Runtime): Promise<Stored<DayRecord>> {
  const { services, store } = runtime;
  const now = services.clock.getNow();
  const dayKey = getDayKey(now);
  const card = drawCard(services.getRandom, store.getState().settings.reversalsEnabled);
  const stored = await services.journalRepository.insertDay(
    createDayRecord(dayKey, card, now.timestamp),
  );
  // The day boundary may have passed since the last refreshToday.
  setTodayIfCurrent(store, services.clock.getNow(), dayKey, stored);
  cacheDay(runtime, dayKey, stored);
  return stored;
}

export async function revealSpread(runtime: Runtime, dayKey: DayKey): Promise<void> {
  const { clock, getRandom, journalRepository } = runtime.services;
  const { reversalsEnabled } = runtime.store.getState().settings;
  const spread = drawSpread(dayKey, getRandom, reversalsEnabled, clock.getNow().timestamp);
  cacheSpread(runtime, dayKey, await journalRepository.insertSpread(spread));
}

export async function saveDayLog(runtime: Runtime, dayKey: DayKey, log: DayLog): Promise<void> {
  const { clock, journalRepository } = runtime.services;
  const stored = await journalRepository.saveDayLog(dayKey, log, clock.getNow().timestamp);
  cacheDay(runtime, dayKey, stored);
  runtime.syncReminders();
}

export async function deleteDay(runtime: Runtime, dayKey: DayKey): Promise<void> {
  await runtime.services.journalRepository.deleteDay(dayKey);
  cacheDay(runtime, dayKey, { status: 'missing' });
  cacheSpread(runtime, dayKey, { status: 'missing' });
  runtime.syncReminders();
}

export async function eraseJournal(runtime: Runtime): Promise<void> {
  await runtime.services.journalRepository.eraseAll();
  clearJournalCache(runtime);
  runtime.syncReminders();
}
