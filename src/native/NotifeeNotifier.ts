import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Event,
  type EventDetail,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { getNextOccurrence, listReminderOccurrences } from '../domain/reminders';
import type { Clock } from '../services/Clock';
import type { Notifier } from '../services/Notifier';
import type { Logger } from '../services/Services';
import type { NotificationPermission, ReminderId, ReminderPress } from '../types/reminder';
import type { DayKey, TimeOfDay } from '../types/time';
import { ReminderPressQueue } from './ReminderPressQueue';
import { getEveningTriggerId, MORNING_TRIGGER_ID, parseTriggerId } from './triggerIds';

const CHANNEL: AndroidChannel = { id: 'reminders', name: 'Daily reminders', sound: 'default' };

// Without `sound` a notification is silent. Without `pressAction` Android does not open the app.
const PLATFORM_OPTIONS: Notification = {
  android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  ios: { sound: 'default' },
};

/** The only module that imports Notifee. docs/reminders.md describes the design and its limits. */
export class NotifeeNotifier implements Notifier {
  private readonly pressQueue: ReminderPressQueue;
  private hasForegroundHandler = false;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.pressQueue = new ReminderPressQueue(clock);
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    return (await this.getPermission()) === 'granted' ? 'granted' : 'denied';
  }

  async getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
    }
  }

  openSystemSettings(): Promise<void> {
    // openNotificationSettings is a no-op on iOS.
    return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  openExactAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  /** `skippedDayKeys` applies only to the evening: a repeating trigger cannot skip a day. */
  async schedule(
    id: ReminderId,
    time: TimeOfDay,
    body: string,
    skippedDayKeys: readonly DayKey[] = [],
  ): Promise<void> {
    await notifee.createChannel(CHANNEL);
    // Without the permission, Notifee accepts an exact alarm but does not set it.
    const alarmType = (await this.canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    if (id === 'morning') {
      await this.scheduleMorning(time, body, alarmType);
    } else {
      await this.scheduleEvening(time, body, alarmType, skippedDayKeys);
    }
  }

  cancel(id: ReminderId): Promise<void> {
    return this.cancelTriggersExcept(id, []);
  }

  /** Must run at module scope, because Android delivers events to a bundle that has no UI. */
  registerBackgroundHandler(): void {
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  /**
   * Must run when the UI starts: iOS emits the launching press as a foreground event, and Notifee
   * discards an event that has no handler. Idempotent, because Android can restart the UI in the
   * same process, where getInitialNotification would return a press that was already handled.
   */
  registerForegroundHandler(): void {
    if (this.hasForegroundHandler) {
      return;
    }
    this.hasForegroundHandler = true;
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee
      .getInitialNotification()
      .then(detail => this.handlePress(detail ?? {}))
      .catch(error => this.logger.logError('Failed to read the initial notification', error));
  }

  subscribeToPress(listener: (press: ReminderPress) => void): () => void {
    return this.pressQueue.addListener(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.handlePress(detail);
    }
  }

  private handlePress({ notification, pressAction }: EventDetail): void {
    // An Android launch from Recents repeats the task's first notification, without pressAction.
    if (notification?.id && pressAction) {
      this.pressQueue.reportPress(notification.id);
    }
  }

  private async scheduleMorning(
    time: TimeOfDay,
    body: string,
    alarmType: AlarmType,
  ): Promise<void> {
    const now = this.clock.getNow();
    const signature = JSON.stringify([time, now.timeZone, body]);
    // On iOS a request replaces the delivered notification that has its ID. Android needs the
    // request each time, because a force stop clears the alarm but leaves the trigger listed.
    if (Platform.OS === 'ios' && (await this.hasTriggerWithSignature(signature))) {
      return;
    }

    const isCreated = await this.createTriggerUnlessElapsed(
      { id: MORNING_TRIGGER_ID, body, data: { signature } },
      {
        timestamp: getNextOccurrence(now, time).timestamp,
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: { type: alarmType },
      },
    );
    if (!isCreated) {
      await this.scheduleMorning(time, body, alarmType);
    }
  }

  private async scheduleEvening(
    time: TimeOfDay,
    body: string,
    alarmType: AlarmType,
    skippedDayKeys: readonly DayKey[],
  ): Promise<void> {
    const occurrences = listReminderOccurrences(this.clock.getNow(), time, skippedDayKeys);
    // Cancelling first respects the pending limit. Retained IDs are overwritten in place, so an
    // interrupted call leaves them pending.
    const retainedIds = occurrences.map(({ dayKey }) => getEveningTriggerId(dayKey));
    await this.cancelTriggersExcept('evening', retainedIds);

    for (const { dayKey, timestamp } of occurrences) {
      await this.createTriggerUnlessElapsed(
        { id: getEveningTriggerId(dayKey), body },
        { timestamp, alarmManager: { type: alarmType } },
      );
    }
  }

  private async hasTriggerWithSignature(signature: string): Promise<boolean> {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.some(({ notification }) => notification.data?.signature === signature);
  }

  /** Resolves false if `trigger.timestamp` is no longer in the future, for which Notifee throws. */
  private async createTriggerUnlessElapsed(
    notification: Notification,
    trigger: Omit<TimestampTrigger, 'type'>,
  ): Promise<boolean> {
    try {
      await notifee.createTriggerNotification(
        { ...PLATFORM_OPTIONS, ...notification },
        { type: TriggerType.TIMESTAMP, ...trigger },
      );
      return true;
    } catch (error) {
      if (trigger.timestamp > this.clock.getNow().timestamp) {
        throw error;
      }
      return false;
    }
  }

  private async cancelTriggersExcept(id: ReminderId, retainedIds: string[]): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const staleIds = pendingIds.filter(
      triggerId => parseTriggerId(triggerId)?.id === id && !retainedIds.includes(triggerId),
    );
    // Unlike cancelNotification, this keeps delivered notifications in the tray.
    await notifee.cancelTriggerNotifications(staleIds);
  }
}
