import { flushPromises } from '../fixtures/testRuntime';
import { pickCommand, recoverFromFaults, type Command } from './commands';
import { assertInvariants, assertNoFailedRead } from './invariants';
import { Simulation } from './Simulation';

function readPositiveInteger(variableName: string, defaultValue: number): number {
  const text = process.env[variableName];
  const value = Number(text ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(`${variableName} must be a positive integer, received ${text}`);
  }
  return value;
}

const FIRST_SEED = readPositiveInteger('MODEL_SEED', 1);
const STEP_COUNT = readPositiveInteger('MODEL_STEP_COUNT', 4_000);

/** Each sequence starts on a new device with the next seed, so a failure replays quickly. */
const STEPS_PER_SEQUENCE = 200;
const TIMEOUT_MS = 120_000 + STEP_COUNT * 20;

async function runSequence(seed: number, stepCount: number): Promise<void> {
  const simulation = new Simulation(seed);
  const commandNames: string[] = [];

  async function runStep(command: Command): Promise<void> {
    commandNames.push(command.name);
    await command(simulation);
    await flushPromises();
    // Delivers react-query's notifications, which it schedules with a zero timeout.
    jest.advanceTimersByTime(0);
    assertInvariants(simulation);
  }

  try {
    await flushPromises();
    while (commandNames.length < stepCount) {
      await runStep(pickCommand(simulation));
    }
    await runStep(recoverFromFaults);
    assertNoFailedRead(simulation);
  } catch (error) {
    throw new Error(
      `Replay with MODEL_SEED=${seed} MODEL_STEP_COUNT=${stepCount}. ` +
        `Step ${commandNames.length} failed after ${commandNames.slice(-15).join(', ')}`,
      { cause: error },
    );
  } finally {
    jest.clearAllTimers();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it(
  `matches the model for ${STEP_COUNT} random steps from seed ${FIRST_SEED}`,
  async () => {
    for (let index = 0; index * STEPS_PER_SEQUENCE < STEP_COUNT; index += 1) {
      const remainingStepCount = STEP_COUNT - index * STEPS_PER_SEQUENCE;
      await runSequence(FIRST_SEED + index, Math.min(STEPS_PER_SEQUENCE, remainingStepCount));
    }
  },
  TIMEOUT_MS,
);
