import type { NotificationPermission, ReminderId, ReminderPress } from '../types/reminder';
import type { DayKey, TimeOfDay } from '../types/time';

export interface Notifier {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Reads the permission without prompting. */
  getPermission(): Promise<NotificationPermission>;
  /** Replaces every pending occurrence of `id` with daily ones at `time`, except `skippedDayKeys`. */
  schedule(
    id: ReminderId,
    time: TimeOfDay,
    body: string,
    skippedDayKeys?: readonly DayKey[],
  ): Promise<void>;
  cancel(id: ReminderId): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves false only on Android, while the exact-alarm permission is missing. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Calls `listener` once for each press, including a press that preceded the subscription, such
   * as the one that launched the app. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: (press: ReminderPress) => void): () => void;
}
