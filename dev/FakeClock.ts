import { fromWallTime } from '../src/domain/zonedTime';
import type { Clock } from '../src/services/Clock';
import type { ZonedTime } from '../src/types/time';

/** Adds an adjustable offset and zone to `baseClock`. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private timeZone: string | undefined;

  constructor(private readonly baseClock: Clock) {}

  getNow(): ZonedTime {
    const now = this.baseClock.getNow();
    return { timestamp: now.timestamp + this.offsetMs, timeZone: this.timeZone ?? now.timeZone };
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** `localTime` is `YYYY-MM-DDTHH:mm` in the clock's zone. */
  setLocalTime(localTime: string): void {
    const now = this.getNow();
    this.advanceTime(fromWallTime(Date.parse(`${localTime}Z`), now.timeZone) - now.timestamp);
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }
}

/** Returns a clock that stays at `localTime` until it is changed. */
export function createFixedClock(localTime: string, timeZone = 'Europe/London'): FakeClock {
  const clock = new FakeClock({ getNow: () => ({ timestamp: 0, timeZone }) });
  clock.setLocalTime(localTime);
  return clock;
}
