import {
  deleteDay,
  drawDailyCard,
  eraseJournal,
  revealSpread,
  saveDayLog,
} from '../../src/state/journalActions';
import { completeOnboarding, updateSettings } from '../../src/state/settingsActions';
import type { DrawnCard } from '../../src/types/deck';
import type { DayRecord } from '../../src/types/journal';
import type { Settings } from '../../src/types/settings';
import type { DayKey } from '../../src/types/time';
import { getStored, type Content } from './DatabaseModel';
import { shiftDayKey } from './reference';
import { getExpectedSettings, type Simulation } from './Simulation';

// Each command starts an action without awaiting it, and gives the model the expected transition.

const REMINDER_TIMES = ['00:00', '01:00', '03:59', '04:00', '07:00', '18:30', '21:00'];

const NOTES = [
  { typed: '', stored: null },
  { typed: '   ', stored: null },
  { typed: '  tea\nwith Mum ', stored: 'tea with Mum' },
  { typed: '雨の日 "☔"', stored: '雨の日 "☔"' },
  { typed: '🌙'.repeat(70), stored: '🌙'.repeat(60) },
];

/** Returns today's key half of the time, and otherwise that of a nearby day. */
export function pickDayKey(simulation: Simulation): DayKey {
  const { random } = simulation;
  const dayOffset = random.getBoolean() ? 0 : random.getInteger(-5, 1);
  return shiftDayKey(simulation.getLocalTime().dayKey, dayOffset);
}

/** Picks distinct cards and queues the random values that make the app draw them. */
function queueCards(simulation: Simulation, cardCount: number): DrawnCard[] {
  const { random } = simulation;
  const { reversalsEnabled } = simulation.getSettings();
  const remainingIds = Array.from({ length: 78 }, (_, cardId) => cardId);
  simulation.queuedRandomValues = [];
  return Array.from({ length: cardCount }, () => {
    // The narrow range makes cards repeat in a short journal.
    const index = random.getInteger(0, random.getBoolean() ? 2 : remainingIds.length - 1);
    const reversed = reversalsEnabled && random.getBoolean();
    simulation.queuedRandomValues.push((index + 0.5) / remainingIds.length);
    if (reversalsEnabled) {
      simulation.queuedRandomValues.push(reversed ? 0.25 : 0.75);
    }
    return { cardId: remainingIds.splice(index, 1)[0]!, reversed };
  });
}

function getIsoTime(simulation: Simulation): string {
  return new Date(simulation.clock.getNow().timestamp).toISOString();
}

function insertIfMissing(content: Content, key: string, record: object): Content {
  return key in content ? content : { ...content, [key]: record };
}

async function expectSyncAfter(simulation: Simulation, isAcknowledged: Promise<boolean>) {
  if (await isAcknowledged) {
    simulation.expectsCurrentReminders = true;
  }
}

export function startDraw(simulation: Simulation): void {
  const { dayKey } = simulation.getLocalTime();
  const [card] = queueCards(simulation, 1);
  const drawnAt = getIsoTime(simulation);
  const record = {
    dayKey,
    ...card,
    drawnAt,
    rating: null,
    note: null,
    ratedAt: null,
    updatedAt: drawnAt,
  };
  simulation.journal.trackWrite(drawDailyCard(simulation.app.runtime), content =>
    insertIfMissing(content, `day:${dayKey}`, record),
  );
}

export function startReveal(simulation: Simulation): void {
  const dayKey = pickDayKey(simulation);
  const [morning, noon, night] = queueCards(simulation, 3);
  const record = {
    dayKey,
    morningCardId: morning?.cardId,
    morningReversed: morning?.reversed,
    noonCardId: noon?.cardId,
    noonReversed: noon?.reversed,
    nightCardId: night?.cardId,
    nightReversed: night?.reversed,
    drawnAt: getIsoTime(simulation),
  };
  simulation.journal.trackWrite(revealSpread(simulation.app.runtime, dayKey), content =>
    getStored(content, `day:${dayKey}`).status === 'valid'
      ? insertIfMissing(content, `spread:${dayKey}`, record)
      : null,
  );
}

/** Logs an unrated day or edits a rated one. */
export function startLog(simulation: Simulation): void {
  const { app, journal, random } = simulation;
  const dayKey = pickDayKey(simulation);
  const rating = random.pickElement(['good', 'ok', 'meh']);
  const note = random.pickElement(NOTES);
  const updatedAt = getIsoTime(simulation);
  const action = saveDayLog(app.runtime, dayKey, { rating, note: note.typed });
  const isAcknowledged = journal.trackWrite(action, content => {
    const day = getStored<DayRecord>(content, `day:${dayKey}`);
    if (day.status !== 'valid') {
      return null;
    }
    const ratedAt = day.value.ratedAt ?? updatedAt;
    const record = { ...day.value, rating, note: note.stored, ratedAt, updatedAt };
    return { ...content, [`day:${dayKey}`]: record };
  });
  expectSyncAfter(simulation, isAcknowledged);
}

export function startDelete(simulation: Simulation): void {
  const { app, journal } = simulation;
  const dayKey = pickDayKey(simulation);
  const isAcknowledged = journal.trackWrite(deleteDay(app.runtime, dayKey), content =>
    Object.fromEntries(Object.entries(content).filter(([key]) => !key.endsWith(dayKey))),
  );
  expectSyncAfter(simulation, isAcknowledged);
}

export function startErase(simulation: Simulation): void {
  const { app, journal } = simulation;
  const isAcknowledged = journal.trackWrite(eraseJournal(app.runtime), () => ({}));
  expectSyncAfter(simulation, isAcknowledged);
}

function trackSettingsWrite(
  simulation: Simulation,
  action: Promise<void>,
  changes: Partial<Settings>,
): void {
  const isAcknowledged = simulation.settings.trackWrite(action, content => ({
    settings: { ...getExpectedSettings(content), ...changes },
  }));
  expectSyncAfter(simulation, isAcknowledged);
}

export function startSettingsChange(simulation: Simulation): void {
  const { app, random } = simulation;
  const changes = random.pickElement<Partial<Settings>>([
    { reversalsEnabled: random.getBoolean() },
    { morningOn: random.getBoolean(0.7) },
    { eveningOn: random.getBoolean(0.7) },
    { morningTime: random.pickElement(REMINDER_TIMES) },
    { eveningTime: random.pickElement(REMINDER_TIMES) },
  ]);
  trackSettingsWrite(simulation, updateSettings(app.runtime, changes), changes);
}

export function startOnboarding(simulation: Simulation): void {
  const { app, random } = simulation;
  const times = {
    morningTime: random.pickElement(REMINDER_TIMES),
    eveningTime: random.pickElement(REMINDER_TIMES),
  };
  const action = completeOnboarding(app.runtime, times);
  trackSettingsWrite(simulation, action, { ...times, onboarded: true });
}
