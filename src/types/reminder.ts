import type { DayKey } from './time';

export type ReminderId = 'morning' | 'evening';

/** `undetermined` means that the system has not yet shown its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderOccurrence {
  dayKey: DayKey;
  timestamp: number;
}

/** `dayKey` is the day that the evening reminder was scheduled for. */
export type ReminderPress = { id: 'morning' } | { id: 'evening'; dayKey: DayKey };
