import { refreshToday, resumeApp, retryFailedReads } from '../../src/state/lifecycleActions';
import { REMINDER_SYNC_TIMEOUT_MS } from '../../src/state/reminderSync';
import { flushPromises } from '../fixtures/testRuntime';
import { shiftDayKey } from './reference';
import { TIME_ZONES, type Simulation } from './Simulation';
import {
  pickDayKey,
  startDelete,
  startDraw,
  startErase,
  startLog,
  startOnboarding,
  startReveal,
  startSettingsChange,
} from './writeCommands';

export type Command = (simulation: Simulation) => void | Promise<void>;
type WeightedCommand = [command: Command, weight: number];

const MS_PER_MINUTE = 60_000;

function recordClockChange(simulation: Simulation): void {
  simulation.expectsCurrentDay = false;
  simulation.expectsCurrentReminders = false;
}

/** Moves the clock by up to 20 hours back or 30 hours forward. */
function shiftClock(simulation: Simulation): void {
  simulation.clock.advanceTime(simulation.random.getInteger(-20 * 60, 30 * 60) * MS_PER_MINUTE);
  recordClockChange(simulation);
}

function setClockToBoundary(simulation: Simulation): void {
  const { clock, random } = simulation;
  const date = shiftDayKey(simulation.getLocalTime().dayKey, random.getInteger(0, 1));
  clock.setLocalTime(`${date}T${random.pickElement(['03:59', '04:00', '16:59', '17:00'])}`);
  recordClockChange(simulation);
}

function changeTimeZone(simulation: Simulation): void {
  simulation.clock.setTimeZone(simulation.random.pickElement(TIME_ZONES));
  recordClockChange(simulation);
}

function pollClock(simulation: Simulation): void {
  simulation.expectsCurrentDay = true;
  refreshToday(simulation.app.runtime);
}

/** Returns from the system settings, with the notification permission granted. */
function enterForeground(simulation: Simulation): void {
  simulation.notifier.permission = 'granted';
  simulation.expectsCurrentDay = true;
  simulation.expectsCurrentReminders = true;
  resumeApp(simulation.app.runtime);
}

function relaunchApp(simulation: Simulation): void {
  simulation.relaunchApp();
}

function retryReads({ app }: Simulation): void {
  retryFailedReads(app.runtime);
}

function changeFaultRates({ random, scheduler }: Simulation): void {
  scheduler.failureRate = random.pickElement([0, 0, 0.05, 0.3]);
  scheduler.delayRate = random.pickElement([0, 0.05, 0.2, 0.6]);
}

/** Resumes calls a few microtasks apart, so that their continuations interleave. */
async function resumeCalls({ random, scheduler }: Simulation): Promise<void> {
  for (let callCount = random.getInteger(1, 4); callCount > 0; callCount -= 1) {
    scheduler.resumeRandomCall();
    for (let tickCount = random.getInteger(0, 8); tickCount > 0; tickCount -= 1) {
      await Promise.resolve();
    }
  }
}

async function resumeAllCalls(simulation: Simulation): Promise<void> {
  while (!simulation.scheduler.isIdle) {
    await resumeCalls(simulation);
    await flushPromises();
  }
}

function expireSyncTimeout(): void {
  jest.advanceTimersByTime(REMINDER_SYNC_TIMEOUT_MS);
}

function openDayDetail(simulation: Simulation): void {
  simulation.app.mountDayDetail(pickDayKey(simulation));
}

function openEraseDialog({ app }: Simulation): void {
  app.mountEraseDialog();
}

function closeScreen({ app, random }: Simulation): void {
  app.unmountScreen(random.pickElement(['dayDetail', 'eraseDialog']));
}

const DEVICE_COMMANDS: WeightedCommand[] = [
  [resumeCalls, 40],
  [resumeAllCalls, 12],
  [changeFaultRates, 6],
  [expireSyncTimeout, 6],
  [shiftClock, 8],
  [setClockToBoundary, 4],
  [changeTimeZone, 3],
  [pollClock, 10],
  [enterForeground, 8],
  [relaunchApp, 5],
  [retryReads, 6],
];

const MAIN_SCREEN_COMMANDS: WeightedCommand[] = [
  [startDraw, 20],
  [startLog, 20],
  [startReveal, 8],
  [startDelete, 5],
  [startErase, 1],
  [startSettingsChange, 10],
  [openDayDetail, 6],
  [openEraseDialog, 2],
  [closeScreen, 4],
];

/** Returns the commands that the visible screen offers. */
function listScreenCommands({ app }: Simulation): WeightedCommand[] {
  const { settings, settingsStatus } = app.runtime.store.getState();
  if (settingsStatus === 'loading') {
    return [];
  }
  if (settingsStatus === 'failed') {
    return [[retryReads, 40]];
  }
  return settings.onboarded ? MAIN_SCREEN_COMMANDS : [[startOnboarding, 40]];
}

export function pickCommand(simulation: Simulation): Command {
  const commands = [...DEVICE_COMMANDS, ...listScreenCommands(simulation)];
  return simulation.random.pickElement(
    commands.flatMap(([command, weight]) => Array<Command>(weight).fill(command)),
  );
}

/** Ends every fault, presses "Try again" and returns to the foreground. */
export async function recoverFromFaults(simulation: Simulation): Promise<void> {
  simulation.scheduler.failureRate = 0;
  simulation.scheduler.delayRate = 0;
  await resumeAllCalls(simulation);
  retryReads(simulation);
  enterForeground(simulation);
}
