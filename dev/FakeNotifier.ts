import { getDayKey } from '../src/domain/dayKey';
import type { Clock } from '../src/services/Clock';
import type { Notifier } from '../src/services/Notifier';
import type { NotificationPermission, ReminderId, ReminderPress } from '../src/types/reminder';
import type { DayKey, TimeOfDay } from '../src/types/time';
import { FaultSwitch } from './FaultSwitch';

export interface ScheduledReminder {
  time: TimeOfDay;
  body: string;
  skippedDayKeys: readonly DayKey[];
}

export interface DeliveredReminder {
  body: string;
  press: () => void;
}

export class FakeNotifier implements Notifier {
  readonly scheduled = new Map<ReminderId, ScheduledReminder>();
  readonly scheduleCalls = new FaultSwitch('schedule');
  readonly permissionRequests = new FaultSwitch('permission request');
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  permission: NotificationPermission = 'granted';
  /** The user's answer when the permission is `undetermined`. */
  promptResult: 'granted' | 'denied' = 'granted';
  allowsExactAlarms = true;
  private pressListener: ((press: ReminderPress) => void) | null = null;
  private readonly pendingPresses: ReminderPress[] = [];

  constructor(private readonly clock: Clock) {}

  async requestPermission(): Promise<'granted' | 'denied'> {
    await this.permissionRequests.applyMode();
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  /** Like iOS, keeps nothing that is scheduled without permission. */
  async schedule(
    id: ReminderId,
    time: TimeOfDay,
    body: string,
    skippedDayKeys: readonly DayKey[] = [],
  ): Promise<void> {
    await this.scheduleCalls.applyMode();
    if (this.permission === 'granted') {
      this.scheduled.set(id, {
        time,
        body,
        skippedDayKeys: id === 'evening' ? skippedDayKeys : [],
      });
    }
  }

  async cancel(id: ReminderId): Promise<void> {
    await this.scheduleCalls.applyMode();
    this.scheduled.delete(id);
  }

  async openSystemSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.allowsExactAlarms;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  subscribeToPress(listener: (press: ReminderPress) => void): () => void {
    this.pressListener = listener;
    this.pendingPresses.splice(0).forEach(listener);
    return () => {
      this.pressListener = null;
    };
  }

  /** Delivers the current day's occurrence of `id`. Returns null if none is scheduled for that day. */
  fire(id: ReminderId): DeliveredReminder | null {
    const dayKey = getDayKey(this.clock.getNow());
    const reminder = this.scheduled.get(id);
    if (!reminder || this.permission !== 'granted' || reminder.skippedDayKeys.includes(dayKey)) {
      return null;
    }
    return {
      body: reminder.body,
      press: () => this.emitPress(id === 'morning' ? { id } : { id, dayKey }),
    };
  }

  emitPress(press: ReminderPress): void {
    if (this.pressListener) {
      this.pressListener(press);
    } else {
      this.pendingPresses.push(press);
    }
  }
}
