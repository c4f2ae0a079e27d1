import { inspect } from 'node:util';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { deleteDay, drawDailyCard, revealSpread, saveDayLog } from '../../src/state/journalActions';
import { resumeApp } from '../../src/state/lifecycleActions';
import type { Runtime } from '../../src/state/runtime';
import type { DayLog, DayRecord } from '../../src/types/journal';
import { PROPERTY_OPTIONS } from '../fixtures/arbitraries';
import { FORMAT_1_JOURNAL, FORMAT_1_SETTINGS } from '../fixtures/storageFormat1';
import { flushPromises, launchTestRuntime } from '../fixtures/testRuntime';

const TODAY_KEY = '2027-01-23';
const LOG: DayLog = { rating: 'good', note: 'Tea' };
const ALL_DAYS: DayRecord[] = Object.entries(FORMAT_1_JOURNAL)
  .filter(([key]) => key.startsWith('day:'))
  .map(([, text]) => JSON.parse(text));

/** Generates any string, any JSON, truncations of `validText`, and copies with one invalid field. */
function createUnreadableTextArbitrary(validText: string): fc.Arbitrary<string> {
  const record = JSON.parse(validText);
  // No field of any record accepts one of these values.
  const invalidValueArbitrary = fc.oneof(
    fc.constantFrom(undefined, -1, 78, 0.5),
    fc.array(fc.jsonValue(), { maxLength: 2 }),
    fc.dictionary(fc.string(), fc.jsonValue(), { maxKeys: 2 }),
  );
  return fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.nat(validText.length - 1).map(length => validText.slice(0, length)),
    fc
      .tuple(fc.constantFrom(...Object.keys(record)), invalidValueArbitrary)
      .map(([fieldName, value]) => JSON.stringify({ ...record, [fieldName]: value })),
  );
}

function assertForAll<T>(arbitrary: fc.Arbitrary<T>, assertValue: (value: T) => Promise<void>) {
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), PROPERTY_OPTIONS);
}

function launchWithJournalValue(key: string, text: string) {
  return launchTestRuntime({
    // Babel's object spread would drop the key `__proto__`.
    journal: Object.fromEntries([...Object.entries(FORMAT_1_JOURNAL), [key, text]]),
    settings: FORMAT_1_SETTINGS,
  });
}

/** Attempts every action on today except deletion. */
async function attemptDailyActions(runtime: Runtime): Promise<void> {
  await Promise.allSettled([
    resumeApp(runtime),
    drawDailyCard(runtime),
    revealSpread(runtime, TODAY_KEY),
    saveDayLog(runtime, TODAY_KEY, LOG),
  ]);
  await flushPromises();
}

describe('an unreadable day', () => {
  const key = `day:${TODAY_KEY}`;
  const textArbitrary = createUnreadableTextArbitrary(FORMAT_1_JOURNAL[key]);

  it('is reported at launch', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime } = await launchWithJournalValue(key, text);

      expect(runtime.store.getState().todayDraw).toEqual({ status: 'unreadable' });
    }));

  it('does not affect the other days', () =>
    assertForAll(textArbitrary, async text => {
      const { journalRepository } = await launchWithJournalValue(key, text);

      expect(await journalRepository.listAllDays()).toEqual({
        days: ALL_DAYS.filter(day => day.dayKey !== TODAY_KEY),
        unreadableDayKeys: [TODAY_KEY],
      });
    }));

  it('does not prevent the evening reminder', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime, notifier } = await launchWithJournalValue(key, text);

      await runtime.syncReminders();

      expect(notifier.scheduled.get('evening')?.skippedDayKeys).toEqual([]);
    }));

  it('is not overwritten', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime, readJournalValues } = await launchWithJournalValue(key, text);

      await attemptDailyActions(runtime);

      expect(readJournalValues()).toEqual({ ...FORMAT_1_JOURNAL, [key]: text });
    }));

  it('can be drawn again after it is deleted', async () => {
    const { runtime } = await launchWithJournalValue(key, '{');

    await deleteDay(runtime, TODAY_KEY);

    expect(await drawDailyCard(runtime)).toMatchObject({ status: 'valid' });
  });

  it('is not quoted in an error or a log', async () => {
    const { runtime, logError } = await launchWithJournalValue(key, 'Tea with Mum');

    const results = await Promise.allSettled([
      saveDayLog(runtime, TODAY_KEY, LOG),
      runtime.syncReminders(),
    ]);

    expect(inspect([results, logError.mock.calls], { depth: null })).not.toContain('Mum');
  });
});

describe('an unreadable spread', () => {
  const key = `spread:${TODAY_KEY}`;
  const textArbitrary = createUnreadableTextArbitrary(FORMAT_1_JOURNAL[key]);

  it('is reported', () =>
    assertForAll(textArbitrary, async text => {
      const { journalRepository } = await launchWithJournalValue(key, text);

      expect(await journalRepository.getSpread(TODAY_KEY)).toEqual({ status: 'unreadable' });
    }));

  it('does not affect any other record', () =>
    assertForAll(textArbitrary, async text => {
      const { journalRepository } = await launchWithJournalValue(key, text);

      expect(await journalRepository.listAllDays()).toEqual({
        days: ALL_DAYS,
        unreadableDayKeys: [],
      });
      expect(await journalRepository.getSpread('2027-01-20')).toMatchObject({ status: 'valid' });
    }));

  it('is not overwritten', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime, readJournalValues } = await launchWithJournalValue(key, text);

      await attemptDailyActions(runtime);

      expect(readJournalValues()[key]).toBe(text);
    }));
});

describe('an unreadable settings value', () => {
  const textArbitrary = createUnreadableTextArbitrary(FORMAT_1_SETTINGS.settings);
  const launchWithSettings = (text: string) =>
    launchTestRuntime({ journal: FORMAT_1_JOURNAL, settings: { settings: text } });

  it('falls back to the defaults without repeating onboarding', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime } = await launchWithSettings(text);

      expect(runtime.store.getState()).toMatchObject({
        settingsStatus: 'unreadable',
        settings: { ...DEFAULT_SETTINGS, onboarded: true },
      });
    }));

  it('does not affect the journal', () =>
    assertForAll(textArbitrary, async text => {
      const { journalRepository, readJournalValues } = await launchWithSettings(text);

      expect((await journalRepository.listAllDays()).days).toEqual(ALL_DAYS);
      expect(readJournalValues()).toEqual(FORMAT_1_JOURNAL);
    }));

  it('is not overwritten without a settings change', () =>
    assertForAll(textArbitrary, async text => {
      const { runtime, readSettingsValues } = await launchWithSettings(text);

      await attemptDailyActions(runtime);

      expect(readSettingsValues()).toEqual({ settings: text });
    }));
});

describe('a day key that is not a date', () => {
  it.each(['', '2027-02-30', '2027-1-5', '__proto__'])('reports %j as unreadable', async dayKey => {
    const text = JSON.stringify({ ...ALL_DAYS[0], dayKey });
    const { journalRepository } = await launchWithJournalValue(`day:${dayKey}`, text);

    expect(await journalRepository.listAllDays()).toEqual({
      days: ALL_DAYS,
      unreadableDayKeys: [dayKey],
    });
  });
});

describe('a key with an unknown prefix', () => {
  const keyArbitrary = fc.string().filter(key => !/^(day|spread):/.test(key));
  const entryArbitrary = fc.tuple(keyArbitrary, fc.oneof(fc.string(), fc.json()));

  it('is ignored', () =>
    assertForAll(entryArbitrary, async ([key, text]) => {
      const { journalRepository } = await launchWithJournalValue(key, text);

      expect(await journalRepository.listAllDays()).toEqual({
        days: ALL_DAYS,
        unreadableDayKeys: [],
      });
    }));

  it('is not overwritten', () =>
    assertForAll(entryArbitrary, async ([key, text]) => {
      const { runtime, readJournalValues } = await launchWithJournalValue(key, text);

      await attemptDailyActions(runtime);

      expect(readJournalValues()[key]).toBe(text);
    }));
});
