import { createFixedClock, type FakeClock } from '../../dev/FakeClock';
import { FakeNotifier } from '../../dev/FakeNotifier';
import { buildSpread, generateDays, serializeJournal } from '../../dev/sampleJournal';
import { createRepositories } from '../../src/services/createRepositories';
import type { Settings } from '../../src/types/settings';
import { INERT_SERVICES } from '../fixtures/testRuntime';
import { AppProcess } from './AppProcess';
import { CallScheduler, type CallName } from './CallScheduler';
import { DatabaseModel, getStored, UNREADABLE_TEXT, type Content } from './DatabaseModel';
import { Random } from './Random';
import { getLocalTime, type LocalTime } from './reference';

export const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Shortly before DST transitions, a new year and a leap day. */
const START_DATES = ['2027-03-12', '2027-03-26', '2027-11-05', '2027-12-29', '2028-02-26'];

const REMINDER_SYNC_CALLS: CallName[] = ['getMany', 'schedule', 'cancel'];

const INITIAL_SETTINGS: Settings = {
  reversalsEnabled: true,
  morningOn: true,
  morningTime: '07:00',
  eveningOn: true,
  eveningTime: '21:00',
  onboarded: false,
  dayBoundaryHour: 4,
};

export function getExpectedSettings(content: Content): Settings {
  const stored = getStored<Settings>(content, 'settings');
  return stored.status === 'valid'
    ? stored.value
    : { ...INITIAL_SETTINGS, onboarded: stored.status !== 'missing' };
}

function generateJournalValues(random: Random, lastDayKey: string): Record<string, string> {
  const days = generateDays(random.getInteger(0, 12), lastDayKey, random.getInteger(0, 1e9)).filter(
    () => random.getBoolean(0.8),
  );
  const spreads = days.filter(() => random.getBoolean(0.3)).map(day => buildSpread(day.dayKey));
  return Object.fromEntries(
    Object.entries(serializeJournal(days, spreads)).map(([key, text]) => [
      key,
      random.getBoolean(0.1) ? UNREADABLE_TEXT : text,
    ]),
  );
}

function generateSettingsValues(random: Random): Record<string, string> {
  return random.pickElement<Record<string, string>>([
    {},
    { settings: UNREADABLE_TEXT },
    { settings: JSON.stringify({ ...INITIAL_SETTINGS, onboarded: true }) },
  ]);
}

/** A device with the app running on it, and what the model expects of that app. */
export class Simulation {
  readonly random: Random;
  readonly clock: FakeClock;
  readonly notifier: FakeNotifier;
  readonly scheduler: CallScheduler;
  readonly journal: DatabaseModel;
  readonly settings: DatabaseModel;
  /** The values that the app's `getRandom` returns next. */
  queuedRandomValues: number[] = [];
  app: AppProcess;
  /** True if the app was prompted to read the clock after the clock last changed. */
  expectsCurrentDay = true;
  /** True if a reminder sync became due after the last clock change and the last failed sync. */
  expectsCurrentReminders = true;

  constructor(seed: number) {
    this.random = new Random(seed);
    const startDate = this.random.pickElement(START_DATES);
    this.clock = createFixedClock(`${startDate}T10:00`, this.random.pickElement(TIME_ZONES));
    this.journal = new DatabaseModel(generateJournalValues(this.random, startDate));
    this.settings = new DatabaseModel(generateSettingsValues(this.random));
    this.notifier = new FakeNotifier(this.clock);
    this.notifier.permission = this.getSettings().onboarded ? 'granted' : 'undetermined';
    this.scheduler = new CallScheduler(this.random, callName => {
      if (REMINDER_SYNC_CALLS.includes(callName)) {
        this.expectsCurrentReminders = false;
      }
    });
    this.app = this.startApp();
  }

  getSettings(): Settings {
    return getExpectedSettings(this.settings.acknowledgedContent);
  }

  getLocalTime(): LocalTime {
    return getLocalTime(this.clock.getNow());
  }

  relaunchApp(): void {
    jest.clearAllTimers();
    this.scheduler.discardCalls();
    this.journal.interruptWrites();
    this.settings.interruptWrites();
    this.expectsCurrentDay = true;
    this.expectsCurrentReminders = true;
    this.app = this.startApp();
  }

  private startApp(): AppProcess {
    return new AppProcess({
      ...INERT_SERVICES,
      ...createRepositories(name => this.scheduler.wrapStorage(this[name].storage)),
      notifier: this.scheduler.wrapNotifier(this.notifier),
      clock: this.clock,
      getRandom: () => this.queuedRandomValues.shift() ?? 0,
    });
  }
}
