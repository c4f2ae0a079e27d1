import './support/nativeLibraryMocks';
import { notifeeDouble } from './support/notifeeDouble';
import notifee, { EventType } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const TODAY_KEY = '2027-01-23';

const journalStorage = createAsyncStorage('journal');
const settingsStorage = createAsyncStorage('settings');

/** Evaluates index.js and returns what it registered at module scope. */
function loadEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  require('../index');

  const [appName, getRootComponent] = registerComponent.mock.lastCall!;
  return {
    appName,
    getRootComponent,
    handlerCounts: {
      background: onBackgroundEvent.mock.calls.length,
      foreground: onForegroundEvent.mock.calls.length,
    },
  };
}

const entryPoint = loadEntryPoint();

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function completeOnboarding() {
  const Root = entryPoint.getRootComponent();
  render(<Root />);
  await pressButton('Continue');
  await pressButton('Get started');
}

async function drawCard() {
  await pressButton('Draw');
  await screen.findByText('Three-card draw');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY_KEY}T12:00`) });
  notifeeDouble.resetState();
  await Promise.all([journalStorage.clear(), settingsStorage.clear()]);
});

it('registers the component name that the native projects load', () => {
  expect(entryPoint.appName).toBe('Dawncard');
});

it("registers only Notifee's background handler at module scope", () => {
  expect(entryPoint.handlerCounts).toEqual({ background: 1, foreground: 0 });
});

it('opens Today after Onboarding', async () => {
  await completeOnboarding();

  expect(await screen.findByRole('button', { name: 'Draw' })).toBeOnTheScreen();
});

it('stores a draw in the journal database', async () => {
  await completeOnboarding();

  await drawCard();

  expect(await journalStorage.getAllKeys()).toEqual([`day:${TODAY_KEY}`]);
});

it('schedules both reminders after Onboarding', async () => {
  await completeOnboarding();

  await waitFor(() => {
    expect(notifeeDouble.triggers.listPending('morning')).toHaveLength(1);
    expect(notifeeDouble.triggers.listPending('evening')).toHaveLength(45);
  });
});

it('opens Log day when the evening reminder is pressed in the background', async () => {
  await completeOnboarding();
  await drawCard();
  const detail = { notification: { id: `evening:${TODAY_KEY}` }, pressAction: { id: 'default' } };

  await act(async () => notifeeDouble.emitBackgroundEvent({ type: EventType.PRESS, detail }));

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
