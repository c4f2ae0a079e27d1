import { fireEvent, screen } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  FlatList,
  Modal,
  Platform,
  ScrollView,
  type AppStateStatus,
} from 'react-native';
import type { ReminderPress } from '../../src/types/reminder';
import { advanceTimers, applyEvent } from './renderApp';
import type { TestEnvironment } from './testEnvironment';

/** The time within which an open app must respond to a change of the clock. */
const CLOCK_CHANGE_TIMEOUT_MS = 30_000;
const LIST_RENDER_TIMEOUT_MS = 100;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(status: 'active' | 'background'): Promise<void> {
  await applyEvent(() => appStateListeners.forEach(listener => listener(status)));
}

/** Changes the clock while the app is open. `localTime` is `YYYY-MM-DDTHH:mm`. */
export async function changeLocalTime(
  { clock }: TestEnvironment,
  localTime: string,
): Promise<void> {
  clock.setLocalTime(localTime);
  await advanceTimers(CLOCK_CHANGE_TIMEOUT_MS);
}

export async function changeTimeZone({ clock }: TestEnvironment, timeZone: string): Promise<void> {
  clock.setTimeZone(timeZone);
  await advanceTimers(CLOCK_CHANGE_TIMEOUT_MS);
}

/** Like Android, sends the press to an open Modal, and to BackHandler only if there is none. */
export async function pressAndroidBack(): Promise<void> {
  const modal = screen.UNSAFE_queryByType(Modal);
  await applyEvent(() =>
    modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Sends the event that react-native-screens emits when an iOS sheet is swiped down. */
async function swipeSheetDown(): Promise<void> {
  const [sheet] = screen.UNSAFE_getAllByProps({ stackPresentation: 'modal' });
  const eventName = sheet!.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await applyEvent(() => fireEvent(sheet!, eventName, { nativeEvent: { dismissCount: 1 } }));
}

/** Leaves a modal screen with the platform's gesture: a swipe down on iOS, back on Android. */
export async function dismissModalScreen(): Promise<void> {
  await (Platform.OS === 'ios' ? swipeSheetDown() : pressAndroidBack());
}

export async function pressReminder(
  { notifier }: TestEnvironment,
  press: ReminderPress,
): Promise<void> {
  await applyEvent(() => notifier.emitPress(press));
}

/** Gives the topmost FlatList a size, without which it renders only its initial rows. */
export async function layOutList(): Promise<void> {
  const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1)!.findByType(ScrollView);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(scrollView, 'layout', { nativeEvent: { layout } });
  fireEvent(scrollView, 'contentSizeChange', layout.width, layout.height);
  await advanceTimers(LIST_RENDER_TIMEOUT_MS);
}
