import { deepStrictEqual, notStrictEqual, strictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import type { Query } from '@tanstack/react-query';
import { getCurrentStreak } from '../../src/domain/streaks';
import { HISTORY_QUERY_KEY, JOURNAL_QUERY_KEY } from '../../src/state/queryClient';
import type { JournalHistory } from '../../src/types/statistics';
import { getDayList, getStored, listKeys, type Content } from './DatabaseModel';
import {
  getExpectedCards,
  getExpectedCurrentStreak,
  getExpectedSuitCounts,
  getExpectedTotals,
  isReminderUpcoming,
} from './reference';
import type { Simulation } from './Simulation';

// These run after every step, so they use node:assert, which costs less than Jest's matchers.

const verifiedHistories = new WeakSet<JournalHistory>();

function listJournalQueries({ app }: Simulation): Query[] {
  return app.runtime.queryClient.getQueryCache().findAll({ queryKey: JOURNAL_QUERY_KEY });
}

/**
 * Storage holds every acknowledged write and no failed one. No transition of the model replaces a
 * card or an unreadable record, so this also asserts that neither has changed.
 */
function assertStorage({ journal, settings }: Simulation): void {
  for (const database of [journal, settings]) {
    deepStrictEqual(database.violations, []);
    deepStrictEqual(database.readStoredContent(), database.getExpectedContent());
  }
}

function assertStore(simulation: Simulation): void {
  const { app, journal } = simulation;
  const { settings, settingsStatus, todayDraw, todayKey } = app.runtime.store.getState();
  if (todayDraw.status !== 'loading' && todayDraw.status !== 'failed') {
    deepStrictEqual(todayDraw, getStored(journal.acknowledgedContent, `day:${todayKey}`));
  }
  if (settingsStatus !== 'loading' && settingsStatus !== 'failed') {
    const { status } = getStored(simulation.settings.acknowledgedContent, 'settings');
    strictEqual(settingsStatus, status);
    deepStrictEqual(settings, simulation.getSettings());
  }
}

function countRecords(content: Content) {
  return {
    dayCount: listKeys(content, 'day:').length,
    spreadCount: listKeys(content, 'spread:').length,
  };
}

/** A bulk read bypasses the write queue, so it may include a stored, unacknowledged write. */
function assertBulkRead(
  { journal }: Simulation,
  actual: unknown,
  getExpected: (content: Content) => unknown,
): void {
  if (!isDeepStrictEqual(actual, getExpected(journal.acknowledgedContent))) {
    deepStrictEqual(actual, getExpected(journal.getExpectedContent()));
  }
}

/** Includes inactive queries, whose data the next screen to mount would show. */
function assertQueryCache(simulation: Simulation): void {
  for (const { queryKey, state } of listJournalQueries(simulation)) {
    const [, resource, dayKey] = queryKey;
    if (state.data === undefined) {
      continue;
    }
    if (resource === 'history') {
      const { days, unreadableDayKeys } = state.data as JournalHistory;
      assertBulkRead(simulation, { days, unreadableDayKeys }, getDayList);
    } else if (resource === 'recordCounts') {
      assertBulkRead(simulation, state.data, countRecords);
    } else {
      const { acknowledgedContent } = simulation.journal;
      deepStrictEqual(state.data, getStored(acknowledgedContent, `${resource}:${dayKey}`));
    }
  }
}

/** Relies on assertQueryCache, which compares the history's days with the model's. */
function assertStatistics({ app }: Simulation): void {
  const history = app.runtime.queryClient.getQueryData<JournalHistory>(HISTORY_QUERY_KEY);
  if (!history) {
    return;
  }
  const { todayKey } = app.runtime.store.getState();
  const { days, statistics } = history;
  const { cards, suits, streaks, ...totals } = statistics;
  strictEqual(getCurrentStreak(streaks, todayKey), getExpectedCurrentStreak(days, todayKey));
  if (verifiedHistories.has(history)) {
    return;
  }
  const suitCounts = suits.map(({ suit, count }) => ({ suit, count }));
  deepStrictEqual(totals, getExpectedTotals(days));
  deepStrictEqual(cards, getExpectedCards(days));
  deepStrictEqual(suitCounts, getExpectedSuitCounts(days));
  verifiedHistories.add(history);
}

function assertNothingPending(simulation: Simulation): void {
  const { settingsStatus, todayDraw } = simulation.app.runtime.store.getState();
  const pendingQueryHashes = listJournalQueries(simulation)
    .filter(query => query.isActive() && query.state.status === 'pending')
    .map(query => query.queryHash);
  strictEqual(simulation.journal.pendingWriteCount + simulation.settings.pendingWriteCount, 0);
  notStrictEqual(settingsStatus, 'loading');
  notStrictEqual(todayDraw.status, 'loading');
  strictEqual(pendingQueryHashes.join(), '');
}

function assertCurrentDay(simulation: Simulation): void {
  if (!simulation.expectsCurrentDay) {
    return;
  }
  const { todayKey, isEvening } = simulation.app.runtime.store.getState();
  const now = simulation.getLocalTime();
  deepStrictEqual({ todayKey, isEvening }, { todayKey: now.dayKey, isEvening: now.isEvening });
}

function assertReminders(simulation: Simulation): void {
  const { app, journal, notifier } = simulation;
  const canSchedule =
    app.runtime.store.getState().settings.onboarded && notifier.permission === 'granted';
  if (!simulation.expectsCurrentReminders || !canSchedule) {
    return;
  }
  const { morningOn, morningTime, eveningOn, eveningTime } = simulation.getSettings();
  const evening = notifier.scheduled.get('evening');
  strictEqual(notifier.scheduled.get('morning')?.time, morningOn ? morningTime : undefined);
  strictEqual(evening?.time, eveningOn ? eveningTime : undefined);
  if (evening) {
    const now = simulation.getLocalTime();
    const isUpcoming = (dayKey: string) => isReminderUpcoming(dayKey, eveningTime, now);
    const { days } = getDayList(journal.acknowledgedContent);
    const ratedDayKeys = days.filter(day => day.rating !== null).map(day => day.dayKey);
    deepStrictEqual(evening.skippedDayKeys.filter(isUpcoming), ratedDayKeys.filter(isUpcoming));
  }
}

export function assertInvariants(simulation: Simulation): void {
  assertStorage(simulation);
  assertStore(simulation);
  assertQueryCache(simulation);
  assertStatistics(simulation);
  if (simulation.scheduler.isIdle) {
    assertNothingPending(simulation);
    assertCurrentDay(simulation);
    assertReminders(simulation);
  }
}

export function assertNoFailedRead(simulation: Simulation): void {
  const { settingsStatus, todayDraw } = simulation.app.runtime.store.getState();
  notStrictEqual(settingsStatus, 'failed');
  notStrictEqual(todayDraw.status, 'failed');
  for (const query of listJournalQueries(simulation)) {
    notStrictEqual(query.state.status, 'error', `Query ${query.queryHash} has status error`);
  }
}
