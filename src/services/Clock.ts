import type { ZonedTime } from '../types/time';

export interface Clock {
  getNow(): ZonedTime;
}

export const systemClock: Clock = {
  // Hermes caches the zone that Date uses. Only a new formatter asks the operating system.
  getNow: () => ({
    timestamp: Date.now(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
};
