import type { Clock } from '../services/Clock';
import type { ReminderPress } from '../types/reminder';
import { parseTriggerId } from './triggerIds';

type PressListener = (press: ReminderPress) => void;

// A report has no delivery time and every morning has the same trigger ID, so only the interval
// between two reports distinguishes a duplicate from a new press.
const DEDUPLICATION_WINDOW_MS = 30_000;

/** Deduplicates reports of a press, and buffers presses while there is no listener. */
export class ReminderPressQueue {
  private readonly listeners = new Set<PressListener>();
  private readonly bufferedPresses: ReminderPress[] = [];
  private readonly pressTimestampByTriggerId = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  reportPress(triggerId: string): void {
    const press = parseTriggerId(triggerId);
    const { timestamp } = this.clock.getNow();
    if (press === null || this.isDuplicate(triggerId, timestamp)) {
      return;
    }
    this.pressTimestampByTriggerId.set(triggerId, timestamp);
    this.bufferedPresses.push(press);
    this.flushPresses();
  }

  /** Passes the buffered presses to `listener`. Returns the function that removes `listener`. */
  addListener(listener: PressListener): () => void {
    this.listeners.add(listener);
    this.flushPresses();
    return () => {
      this.listeners.delete(listener);
    };
  }

  private isDuplicate(triggerId: string, timestamp: number): boolean {
    const previousTimestamp = this.pressTimestampByTriggerId.get(triggerId);
    return (
      previousTimestamp !== undefined &&
      Math.abs(timestamp - previousTimestamp) < DEDUPLICATION_WINDOW_MS
    );
  }

  private flushPresses(): void {
    if (this.listeners.size === 0) {
      return;
    }
    for (const press of this.bufferedPresses.splice(0)) {
      this.listeners.forEach(listener => listener(press));
    }
  }
}
