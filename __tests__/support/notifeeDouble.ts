/**
 * Installs a double of Notifee's native module. Import this file before any module that imports
 * Notifee. The library's JavaScript runs unchanged, so its own validators reject past timestamps.
 */
import type { AndroidChannel, Event, EventDetail, Notification } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { NotifeeTriggerStore, type NativeTrigger } from './NotifeeTriggerStore';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

// Values of Notifee's enums, which cannot be imported before its native module exists.
const AUTHORIZED = 1;
const CANCEL_SCOPE = { all: 0, displayed: 1, trigger: 2 };

function createInitialState() {
  return {
    triggers: new NotifeeTriggerStore(),
    authorizationStatus: AUTHORIZED,
    /** The authorizationStatus after the permission prompt. */
    promptResult: AUTHORIZED,
    channelsById: new Map<string, AndroidChannel>(),
    areChannelsBlocked: false,
    initialNotification: null as EventDetail | null,
  };
}

const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  async openNotificationSettings() {},
  async openAlarmPermissionSettings() {},

  async getNotificationSettings(): Promise<object> {
    return {
      authorizationStatus: notifeeDouble.authorizationStatus,
      android: { alarm: Number(notifeeDouble.triggers.hasExactAlarmPermission) },
    };
  },
  async requestPermission(): Promise<object> {
    notifeeDouble.authorizationStatus = notifeeDouble.promptResult;
    return nativeModule.getNotificationSettings();
  },
  async createChannel(channel: AndroidChannel): Promise<void> {
    notifeeDouble.channelsById.set(channel.id, channel);
  },
  async isChannelBlocked(channelId: string): Promise<boolean> {
    return notifeeDouble.channelsById.has(channelId) && notifeeDouble.areChannelsBlocked;
  },
  async getInitialNotification(): Promise<EventDetail | null> {
    return notifeeDouble.initialNotification;
  },

  async createTriggerNotification(
    notification: Notification & { id: string },
    trigger: NativeTrigger,
  ): Promise<void> {
    notifeeDouble.triggers.addTrigger(notification, trigger);
  },
  async getTriggerNotificationIds(): Promise<string[]> {
    return [...notifeeDouble.triggers.entriesById.keys()];
  },
  async getTriggerNotifications(): Promise<object[]> {
    return [...notifeeDouble.triggers.entriesById.values()];
  },
  async cancelTriggerNotificationsWithIds(ids: string[]): Promise<void> {
    notifeeDouble.triggers.removeTriggers(ids);
  },
  async cancelAllNotificationsWithIds(ids: string[], scope = CANCEL_SCOPE.all): Promise<void> {
    if (scope !== CANCEL_SCOPE.displayed) {
      notifeeDouble.triggers.removeTriggers(ids);
    }
    if (scope !== CANCEL_SCOPE.trigger) {
      notifeeDouble.triggers.removeDisplayed(ids);
    }
  },
};

export const notifeeDouble = {
  ...createInitialState(),
  nativeModule,

  resetState(): void {
    Object.assign(notifeeDouble, createInitialState());
  },
  emitForegroundEvent(event: Event): void {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  },
  emitBackgroundEvent(event: Event): void {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
    } else {
      AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
    }
  },
};

NativeModules.NotifeeApiModule = nativeModule;
