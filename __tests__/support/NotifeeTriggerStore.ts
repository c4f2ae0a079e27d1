import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

const MS_PER_DAY = 86_400_000;
const PENDING_LIMIT = Platform.OS === 'ios' ? 64 : 50;

// Values of Notifee's enums, which cannot be imported before its native module exists.
const REPEAT_DAILY = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];

/** A timestamp trigger after Notifee's validation. */
export interface NativeTrigger {
  timestamp: number;
  repeatFrequency: number;
  alarmManager?: { type: number };
}

interface TriggerEntry {
  notification: Notification & { id: string };
  trigger: NativeTrigger;
  deliveryTimestamp: number;
  /** False if Android lists the trigger but has no alarm for it. */
  isArmed: boolean;
}

/** Simulates the operating system's pending triggers and notification tray. */
export class NotifeeTriggerStore {
  readonly entriesById = new Map<string, TriggerEntry>();
  readonly displayedIds = new Set<string>();
  hasExactAlarmPermission = true;

  addTrigger(notification: TriggerEntry['notification'], trigger: NativeTrigger): void {
    if (!this.entriesById.has(notification.id) && this.entriesById.size >= PENDING_LIMIT) {
      throw new Error(`Trigger ${notification.id} exceeds the pending limit of ${PENDING_LIMIT}`);
    }
    const entry = { notification, trigger, deliveryTimestamp: trigger.timestamp, isArmed: true };

    if (Platform.OS === 'ios') {
      // Apple does not document when a request replaces a delivered notification with its ID.
      this.displayedIds.delete(notification.id);
      if (trigger.repeatFrequency === REPEAT_DAILY) {
        const delay = (trigger.timestamp - Date.now()) % MS_PER_DAY;
        entry.deliveryTimestamp = Date.now() + (delay || MS_PER_DAY);
      }
    } else if (trigger.alarmManager && EXACT_ALARM_TYPES.includes(trigger.alarmManager.type)) {
      entry.isArmed = this.hasExactAlarmPermission;
    }
    this.entriesById.set(notification.id, entry);
  }

  removeTriggers(ids: string[]): void {
    ids.forEach(id => this.entriesById.delete(id));
  }

  removeDisplayed(ids: string[]): void {
    ids.forEach(id => this.displayedIds.delete(id));
  }

  /** Android clears the alarms of a force-stopped app, but Notifee still lists its triggers. */
  forceStopApp(): void {
    for (const entry of this.entriesById.values()) {
      entry.isArmed = Platform.OS === 'ios';
    }
  }

  /** Returns the triggers that will be delivered and whose ID starts with `idPrefix`, in order. */
  listPending(idPrefix = ''): TriggerEntry[] {
    return [...this.entriesById.values()]
      .filter(entry => entry.isArmed && entry.notification.id.startsWith(idPrefix))
      .sort((first, second) => first.deliveryTimestamp - second.deliveryTimestamp);
  }

  /** Returns the next delivery of each trigger of `listPending` as `YYYY-MM-DDTHH:mmZ`. */
  listDeliveryTimes(idPrefix = ''): string[] {
    return this.listPending(idPrefix).map(entry =>
      new Date(entry.deliveryTimestamp).toISOString().replace(':00.000Z', 'Z'),
    );
  }

  /** Sets Jest's fake clock to `isoTime` and delivers the triggers that are due. */
  advanceTimeTo(isoTime: string): void {
    jest.setSystemTime(Date.parse(isoTime));
    const dueEntries = this.listPending().filter(entry => entry.deliveryTimestamp <= Date.now());

    for (const entry of dueEntries) {
      this.displayedIds.add(entry.notification.id);
      if (entry.trigger.repeatFrequency === REPEAT_DAILY) {
        const elapsedDayCount = Math.floor((Date.now() - entry.deliveryTimestamp) / MS_PER_DAY);
        entry.deliveryTimestamp += (elapsedDayCount + 1) * MS_PER_DAY;
      } else {
        this.entriesById.delete(entry.notification.id);
      }
    }
  }
}
