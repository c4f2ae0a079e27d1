import { isDayKey } from '../domain/dayKey';
import type { ReminderPress } from '../types/reminder';
import type { DayKey } from '../types/time';

export const MORNING_TRIGGER_ID = 'morning';

export function getEveningTriggerId(dayKey: DayKey): string {
  return `evening:${dayKey}`;
}

/** Returns the reminder that `triggerId` identifies, or null if it has neither format above. */
export function parseTriggerId(triggerId: string): ReminderPress | null {
  if (triggerId === MORNING_TRIGGER_ID) {
    return { id: 'morning' };
  }
  const [id, dayKey] = triggerId.split(':');
  return id === 'evening' && isDayKey(dayKey) ? { id, dayKey } : null;
}
