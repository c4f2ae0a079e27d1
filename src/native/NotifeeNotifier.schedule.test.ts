import { notifeeDouble } from '../../__tests__/support/notifeeDouble';
import { AlarmType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { REMINDER_IDS } from '../domain/reminders';
import { NotifeeNotifier } from './NotifeeNotifier';

const BODY = 'Reminder text';

function createNotifier(timeZone = 'UTC') {
  const clock = { getNow: () => ({ timestamp: Date.now(), timeZone }) };
  return { clock, notifier: new NotifeeNotifier(clock, { logError: jest.fn() }) };
}

const { clock, notifier } = createNotifier();
const listDeliveryTimes = (idPrefix?: string) => notifeeDouble.triggers.listDeliveryTimes(idPrefix);
const advanceTimeTo = (isoTime: string) => notifeeDouble.triggers.advanceTimeTo(isoTime);

/** Makes the first clock read return 1 ms before `isoTime`, and later reads `isoTime`. */
function reachTimeDuringNextCall(isoTime: string) {
  advanceTimeTo(isoTime);
  jest.spyOn(clock, 'getNow').mockReturnValueOnce({ timestamp: Date.now() - 1, timeZone: 'UTC' });
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00Z') });
  notifeeDouble.resetState();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the morning reminder', () => {
  it('is one trigger at the next occurrence of the local time', async () => {
    await createNotifier('Asia/Tokyo').notifier.schedule('morning', '07:00', BODY);

    expect(listDeliveryTimes()).toEqual(['2027-01-23T22:00Z']);
  });

  it('repeats daily without another call', async () => {
    await notifier.schedule('morning', '07:00', BODY);

    advanceTimeTo('2027-06-01T08:00Z');

    expect(listDeliveryTimes()).toEqual(['2027-06-02T07:00Z']);
  });

  it('starts tomorrow when its time elapses during the call', async () => {
    reachTimeDuringNextCall('2027-01-24T07:00Z');

    await notifier.schedule('morning', '07:00', BODY);

    expect(listDeliveryTimes()).toEqual(['2027-01-25T07:00Z']);
  });
});

describe('the evening reminder', () => {
  it('is a series of 45 triggers', async () => {
    await notifier.schedule('evening', '21:00', BODY);

    expect(listDeliveryTimes()).toHaveLength(45);
    expect(listDeliveryTimes().at(0)).toBe('2027-01-23T21:00Z');
    expect(listDeliveryTimes().at(-1)).toBe('2027-03-08T21:00Z');
  });

  it('resumes tomorrow when today becomes skipped', async () => {
    await notifier.schedule('evening', '21:00', BODY);

    await notifier.schedule('evening', '21:00', BODY, ['2027-01-23']);

    expect(listDeliveryTimes().at(0)).toBe('2027-01-24T21:00Z');
  });

  it('restores a day that is no longer skipped', async () => {
    await notifier.schedule('evening', '21:00', BODY, ['2027-01-23']);

    await notifier.schedule('evening', '21:00', BODY);

    expect(listDeliveryTimes().at(0)).toBe('2027-01-23T21:00Z');
  });

  it("cancels today's trigger when the new time has already elapsed", async () => {
    await notifier.schedule('evening', '21:00', BODY);
    advanceTimeTo('2027-01-23T20:00Z');

    await notifier.schedule('evening', '19:00', BODY);

    expect(listDeliveryTimes().at(0)).toBe('2027-01-24T19:00Z');
  });

  it('schedules the remaining occurrences when the first elapses during the call', async () => {
    reachTimeDuringNextCall('2027-01-23T21:00Z');

    await notifier.schedule('evening', '21:00', BODY);

    expect(listDeliveryTimes()).toHaveLength(44);
  });

  it('stays within the pending limit when every previous trigger is stale', async () => {
    await notifier.schedule('morning', '07:00', BODY);
    await notifier.schedule('evening', '21:00', BODY);
    jest.setSystemTime(Date.parse('2026-01-23T12:00Z'));

    await notifier.schedule('evening', '21:00', BODY);

    expect(listDeliveryTimes()).toHaveLength(46);
  });
});

describe.each(REMINDER_IDS)('schedule(%s)', id => {
  it('replaces the previous time', async () => {
    await notifier.schedule(id, '13:00', BODY);
    const expectedTimes = listDeliveryTimes().map(time => time.replace('T13:00', 'T14:30'));

    await notifier.schedule(id, '14:30', BODY);

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });

  it('replaces the previous body', async () => {
    await notifier.schedule(id, '13:00', BODY);

    await notifier.schedule(id, '13:00', 'New text');

    expect(notifeeDouble.triggers.listPending()[0]?.notification.body).toBe('New text');
  });

  it('uses the new zone after a zone change', async () => {
    await notifier.schedule(id, '13:00', BODY);

    await createNotifier('America/New_York').notifier.schedule(id, '13:00', BODY);

    expect(listDeliveryTimes().at(0)).toBe('2027-01-23T18:00Z');
  });

  it('keeps a delivered reminder in the tray', async () => {
    await notifier.schedule(id, '13:00', BODY);
    advanceTimeTo('2027-01-23T13:05Z');

    await notifier.schedule(id, '13:00', BODY);

    expect(notifeeDouble.triggers.displayedIds.size).toBe(1);
  });

  it('keeps the previous triggers when the app is suspended during the call', async () => {
    await notifier.schedule(id, '13:00', BODY);
    const expectedTimes = listDeliveryTimes();
    const suspension = new Promise<void>(resolve => {
      jest.spyOn(notifeeDouble.nativeModule, 'createTriggerNotification').mockImplementation(() => {
        resolve();
        return new Promise(() => {});
      });
    });

    notifier.schedule(id, '14:30', BODY);
    await suspension;

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });

  it('restores the alarms after a force stop', async () => {
    await notifier.schedule(id, '13:00', BODY);
    const expectedTimes = listDeliveryTimes();
    notifeeDouble.triggers.forceStopApp();

    await notifier.schedule(id, '13:00', BODY);

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });

  it('rejects when the native call fails', async () => {
    const error = new Error('Native failure');
    jest.spyOn(notifeeDouble.nativeModule, 'createTriggerNotification').mockRejectedValue(error);

    await expect(notifier.schedule(id, '13:00', BODY)).rejects.toBe(error);
  });

  it('sets the default sound', async () => {
    await notifier.schedule(id, '13:00', BODY);

    const { ios, android } = notifeeDouble.triggers.listPending()[0]!.notification;
    const channel = notifeeDouble.channelsById.get(android?.channelId ?? '');
    expect(Platform.select({ ios: ios?.sound, android: channel?.sound })).toBe('default');
  });

  if (Platform.OS === 'android') {
    it.each([
      [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      [false, 'SET_AND_ALLOW_WHILE_IDLE'],
    ] as const)('with exact-alarm permission %s uses %s', async (isPermitted, expectedType) => {
      notifeeDouble.triggers.hasExactAlarmPermission = isPermitted;

      await notifier.schedule(id, '13:00', BODY);

      const [entry] = notifeeDouble.triggers.listPending();
      expect(entry?.trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
    });

    it('sets the small icon', async () => {
      await notifier.schedule(id, '13:00', BODY);

      const [entry] = notifeeDouble.triggers.listPending();
      expect(entry?.notification.android?.smallIcon).toBe('ic_notification');
    });

    it('makes a press launch the app', async () => {
      await notifier.schedule(id, '13:00', BODY);

      const [entry] = notifeeDouble.triggers.listPending();
      expect(entry?.notification.android?.pressAction?.launchActivity).toBe('default');
    });
  }
});

describe('cancel', () => {
  it.each([
    ['morning', 'evening'],
    ['evening', 'morning'],
  ] as const)('removes the %s triggers and keeps the %s triggers', async (id, retainedId) => {
    await notifier.schedule('morning', '07:00', BODY);
    await notifier.schedule('evening', '21:00', BODY);
    const expectedTimes = listDeliveryTimes(retainedId);

    await notifier.cancel(id);

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });

  it.each(REMINDER_IDS)('keeps a delivered %s reminder in the tray', async id => {
    await notifier.schedule(id, '13:00', BODY);
    advanceTimeTo('2027-01-23T13:05Z');

    await notifier.cancel(id);

    expect(notifeeDouble.triggers.displayedIds.size).toBe(1);
  });
});
