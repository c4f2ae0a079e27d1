import { notifeeDouble } from '../../__tests__/support/notifeeDouble';
import { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { systemClock } from '../services/Clock';
import { NotifeeNotifier } from './NotifeeNotifier';

const notifier = new NotifeeNotifier(systemClock, { logError: jest.fn() });

beforeEach(() => notifeeDouble.resetState());

describe('getPermission', () => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'undetermined'],
  ] as const)('maps %s to %s', async (status, expected) => {
    notifeeDouble.authorizationStatus = AuthorizationStatus[status];

    expect(await notifier.getPermission()).toBe(expected);
  });

  it('does not prompt', async () => {
    const requestPermission = jest.spyOn(notifeeDouble.nativeModule, 'requestPermission');

    await notifier.getPermission();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('resolves denied while the reminder channel is blocked', async () => {
      await notifier.schedule('morning', '07:00', 'Reminder text');
      notifeeDouble.areChannelsBlocked = true;

      expect(await notifier.getPermission()).toBe('denied');
    });
  }
});

describe('requestPermission', () => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ] as const)('maps the prompt result %s to %s', async (promptResult, expected) => {
    notifeeDouble.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    notifeeDouble.promptResult = AuthorizationStatus[promptResult];

    expect(await notifier.requestPermission()).toBe(expected);
  });
});

describe('openSystemSettings', () => {
  it("opens the platform's settings for the app", async () => {
    const openSettings =
      Platform.OS === 'ios'
        ? jest.spyOn(Linking, 'openSettings')
        : jest.spyOn(notifeeDouble.nativeModule, 'openNotificationSettings');

    await notifier.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('exact alarms', () => {
  it('are available with the permission', async () => {
    expect(await notifier.canScheduleExactAlarms()).toBe(true);
  });

  it('are available without the permission only on iOS', async () => {
    notifeeDouble.triggers.hasExactAlarmPermission = false;

    expect(await notifier.canScheduleExactAlarms()).toBe(Platform.OS === 'ios');
  });

  it('have a settings screen only on Android', async () => {
    const openSettings = jest.spyOn(notifeeDouble.nativeModule, 'openAlarmPermissionSettings');

    await notifier.openExactAlarmSettings();

    expect(openSettings).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
