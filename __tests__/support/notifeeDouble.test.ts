import { notifeeDouble } from './notifeeDouble';
import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

function createTrigger(id: string, overrides: Partial<TimestampTrigger> = {}) {
  return notifee.createTriggerNotification(
    { id, android: { channelId: 'channel' } },
    { type: TriggerType.TIMESTAMP, timestamp: Date.parse('2027-01-24T21:00Z'), ...overrides },
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00Z') });
  notifeeDouble.resetState();
});

afterEach(() => jest.useRealTimers());

it('throws synchronously for a timestamp that is not in the future', () => {
  expect(() => createTrigger('elapsed', { timestamp: Date.now() })).toThrow('in the future');
});

it("ignores a repeating trigger's date only on iOS", async () => {
  await createTrigger('daily', { repeatFrequency: RepeatFrequency.DAILY });

  expect(notifeeDouble.triggers.listDeliveryTimes()).toEqual([
    Platform.select({ ios: '2027-01-23T21:00Z', android: '2027-01-24T21:00Z' }),
  ]);
});

it('drops an exact alarm without the permission only on Android', async () => {
  notifeeDouble.triggers.hasExactAlarmPermission = false;

  await createTrigger('exact', {
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });

  expect(notifeeDouble.triggers.listPending()).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

it("rejects a trigger above the platform's pending limit", async () => {
  const pendingLimit = Platform.OS === 'ios' ? 64 : 50;
  await Promise.all(Array.from({ length: pendingLimit }, (_, index) => createTrigger(`${index}`)));

  await expect(createTrigger('excess')).rejects.toThrow('pending limit');
});
