import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDayKey, isEveningTime } from '../domain/dayKey';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { DayRecord } from '../types/journal';
import type { Settings } from '../types/settings';
import type { Stored } from '../types/storage';
import type { DayKey, ZonedTime } from '../types/time';

export type SettingsStatus = 'loading' | 'failed' | Stored<Settings>['status'];

export type TodayDraw = { status: 'loading' } | { status: 'failed' } | Stored<DayRecord>;

export interface AppState {
  settingsStatus: SettingsStatus;
  settings: Settings;
  todayKey: DayKey;
  /** Always describes `todayKey`: the two change in one update. */
  todayDraw: TodayDraw;
  isEvening: boolean;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(now: ZonedTime): AppStore {
  return createStore<AppState>(() => ({
    settingsStatus: 'loading',
    settings: DEFAULT_SETTINGS,
    todayKey: getDayKey(now),
    todayDraw: { status: 'loading' },
    isEvening: isEveningTime(now),
  }));
}

/**
 * Makes `dayKey` today, unless `now` is in another day. Returns whether it did. The caller reads
 * `now` after the storage call that produced `todayDraw`, because the clock can change meanwhile.
 */
export function setTodayIfCurrent(
  store: AppStore,
  now: ZonedTime,
  dayKey: DayKey,
  todayDraw: TodayDraw,
): boolean {
  const isCurrent = getDayKey(now) === dayKey;
  if (isCurrent) {
    store.setState({ todayKey: dayKey, todayDraw, isEvening: isEveningTime(now) });
  }
  return isCurrent;
}
