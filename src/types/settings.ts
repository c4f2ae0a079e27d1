import type { TimeOfDay } from './time';

export interface Settings {
  reversalsEnabled: boolean;
  morningOn: boolean;
  morningTime: TimeOfDay;
  eveningOn: boolean;
  eveningTime: TimeOfDay;
  onboarded: boolean;
  dayBoundaryHour: 4;
}

export type ReminderTimes = Pick<Settings, 'morningTime' | 'eveningTime'>;
