import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from './testEnvironment';

const FRAME_DURATION_MS = 17;
/** A promise can start a timer without a render, and that timer fires one frame later. */
const REQUIRED_IDLE_FRAME_COUNT = 3;

let idleFrameCount = 0;

function resetIdleFrameCount(): void {
  idleFrameCount = 0;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  // The mock in react-native-worklets runs a frame every millisecond, which makes animations slow.
  globalThis.requestAnimationFrame = callback =>
    Number(setTimeout(() => callback(performance.now()), FRAME_DURATION_MS));
});

/** Runs promises and fake timers frame by frame until App stops rendering. */
export async function waitUntilIdle(): Promise<void> {
  resetIdleFrameCount();
  while (idleFrameCount < REQUIRED_IDLE_FRAME_COUNT) {
    idleFrameCount += 1;
    await act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
}

/** Runs `event`, such as a change to a stand-in, and waits until App has responded to it. */
export async function applyEvent(event: () => void): Promise<void> {
  await act(async () => event());
  await waitUntilIdle();
}

/** Advances the fake timers. The environment's clock does not move. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await applyEvent(() => jest.advanceTimersByTime(durationMs));
}

export async function launchApp({ services }: TestEnvironment): Promise<void> {
  render(
    <Profiler id="App" onRender={resetIdleFrameCount}>
      <App services={services} />
    </Profiler>,
  );
  await waitUntilIdle();
}

export async function quitApp(): Promise<void> {
  await screen.unmountAsync();
}

export async function relaunchApp(environment: TestEnvironment): Promise<void> {
  await quitApp();
  await launchApp(environment);
}

/** Launches App in a new environment and returns that environment. */
export async function renderApp(options?: EnvironmentOptions): Promise<TestEnvironment> {
  const environment = createTestEnvironment(options);
  await launchApp(environment);
  return environment;
}
