import type { Settings } from '../types/settings';
import type { Stored } from '../types/storage';
import { DAY_BOUNDARY_HOUR } from './dayKey';

export const DEFAULT_SETTINGS: Settings = {
  reversalsEnabled: true,
  morningOn: true,
  morningTime: '07:00',
  eveningOn: true,
  eveningTime: '21:00',
  onboarded: false,
  dayBoundaryHour: DAY_BOUNDARY_HOUR,
};

/** Returns the settings in effect. Any stored value, even an unreadable one, implies onboarding. */
export function resolveSettings(stored: Stored<Settings>): Settings {
  return stored.status === 'valid'
    ? stored.value
    : { ...DEFAULT_SETTINGS, onboarded: stored.status === 'unreadable' };
}
