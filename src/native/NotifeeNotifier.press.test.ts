import { notifeeDouble } from '../../__tests__/support/notifeeDouble';
import { EventType } from '@notifee/react-native';
import { systemClock } from '../services/Clock';
import type { ReminderPress } from '../types/reminder';
import { NotifeeNotifier } from './NotifeeNotifier';

function createPressEvent(triggerId: string) {
  const detail = { notification: { id: triggerId }, pressAction: { id: 'default' } };
  return { type: EventType.PRESS, detail };
}

const MORNING_EVENT = createPressEvent('morning');

async function startNotifier(logError = jest.fn()) {
  const notifier = new NotifeeNotifier(systemClock, { logError });
  notifier.registerBackgroundHandler();
  notifier.registerForegroundHandler();
  await jest.runAllTimersAsync();
  return notifier;
}

function collectPresses(notifier: NotifeeNotifier) {
  const presses: ReminderPress[] = [];
  notifier.subscribeToPress(press => presses.push(press));
  return presses;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-25T07:00') });
  notifeeDouble.resetState();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('reports a press in the foreground', async () => {
  const presses = collectPresses(await startNotifier());

  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  expect(presses).toEqual([{ id: 'morning' }]);
});

it('reports a press in the background', async () => {
  const presses = collectPresses(await startNotifier());

  notifeeDouble.emitBackgroundEvent(MORNING_EVENT);

  expect(presses).toEqual([{ id: 'morning' }]);
});

it('reports the press that launched the app', async () => {
  notifeeDouble.initialNotification = MORNING_EVENT.detail;

  expect(collectPresses(await startNotifier())).toEqual([{ id: 'morning' }]);
});

it("reports Monday's day key for Monday's evening reminder pressed on Tuesday", async () => {
  const notifier = await startNotifier();
  await notifier.schedule('evening', '21:00', 'Reminder text');
  const { notification } = notifeeDouble.triggers.listPending()[0]!;
  notifeeDouble.triggers.advanceTimeTo('2027-01-26T07:00');

  notifeeDouble.emitBackgroundEvent(createPressEvent(notification.id));

  expect(collectPresses(notifier)).toEqual([{ id: 'evening', dayKey: '2027-01-25' }]);
});

it('buffers presses in order until the subscription', async () => {
  const notifier = await startNotifier();

  notifeeDouble.emitBackgroundEvent(createPressEvent('evening:2027-01-24'));
  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  expect(collectPresses(notifier).map(press => press.id)).toEqual(['evening', 'morning']);
});

it('reports a press once when all three sources emit it', async () => {
  notifeeDouble.initialNotification = MORNING_EVENT.detail;
  const presses = collectPresses(await startNotifier());

  notifeeDouble.emitBackgroundEvent(MORNING_EVENT);
  jest.advanceTimersByTime(1000);
  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  expect(presses).toHaveLength(1);
});

it.each([
  ['on the next day', '2027-01-26T07:00'],
  ['after the clock moves back', '2027-01-24T07:00'],
])('reports a morning press %s as a new press', async (_, isoTime) => {
  const presses = collectPresses(await startNotifier());
  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  jest.setSystemTime(new Date(isoTime));
  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  expect(presses).toHaveLength(2);
});

it('does not repeat a press when the UI restarts in the same process', async () => {
  notifeeDouble.initialNotification = MORNING_EVENT.detail;
  const notifier = await startNotifier();
  const unsubscribe = notifier.subscribeToPress(jest.fn());
  unsubscribe();
  jest.setSystemTime(new Date('2027-01-25T12:00'));

  notifier.registerForegroundHandler();
  await jest.runAllTimersAsync();

  expect(collectPresses(notifier)).toEqual([]);
});

it('ignores the initial notification of a launch from Recents', async () => {
  notifeeDouble.initialNotification = { notification: { id: 'evening:2027-01-20' } };

  expect(collectPresses(await startNotifier())).toEqual([]);
});

it.each(['DELIVERED', 'DISMISSED'] as const)('ignores a %s event', async type => {
  const presses = collectPresses(await startNotifier());

  notifeeDouble.emitBackgroundEvent({ ...MORNING_EVENT, type: EventType[type] });

  expect(presses).toEqual([]);
});

it.each(['other', 'evening', 'evening:2027-02-30'])('ignores the trigger ID %s', async id => {
  const presses = collectPresses(await startNotifier());

  notifeeDouble.emitForegroundEvent(createPressEvent(id));

  expect(presses).toEqual([]);
});

it('does not call a listener that has unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = (await startNotifier()).subscribeToPress(listener);

  unsubscribe();
  notifeeDouble.emitForegroundEvent(MORNING_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

it('logs a failure to read the initial notification', async () => {
  const error = new Error('Native failure');
  jest.spyOn(notifeeDouble.nativeModule, 'getInitialNotification').mockRejectedValue(error);
  const logError = jest.fn();

  await startNotifier(logError);

  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
});
