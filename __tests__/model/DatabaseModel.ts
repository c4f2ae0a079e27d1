import { isDeepStrictEqual } from 'node:util';
import { MemoryStorage } from '../../dev/MemoryStorage';
import type { DayRecord } from '../../src/types/journal';
import type { DayList } from '../../src/types/statistics';
import type { Stored } from '../../src/types/storage';
import { InjectedError } from './CallScheduler';

export const UNREADABLE_TEXT = '{';

/** Maps each storage key to its record, or to UNREADABLE_TEXT. */
export type Content = Readonly<Record<string, unknown>>;

/** Returns the content after a write, or null if the rules require the write to be rejected. */
export type Transition = (content: Content) => Content | null;

export function getStored<T>(content: Content, key: string): Stored<T> {
  const value = content[key];
  if (value === undefined) {
    return { status: 'missing' };
  }
  return value === UNREADABLE_TEXT
    ? { status: 'unreadable' }
    : { status: 'valid', value: value as T };
}

export function listKeys(content: Content, prefix: string): string[] {
  return Object.keys(content)
    .filter(key => key.startsWith(prefix))
    .sort();
}

export function getDayList(content: Content): DayList {
  const keys = listKeys(content, 'day:');
  const isUnreadable = (key: string) => content[key] === UNREADABLE_TEXT;
  return {
    days: keys.filter(key => !isUnreadable(key)).map(key => content[key] as DayRecord),
    unreadableDayKeys: keys.filter(isUnreadable).map(key => key.replace('day:', '')),
  };
}

/** One database and its expected content. Writes must take effect in the order they started. */
export class DatabaseModel {
  readonly storage: MemoryStorage;
  /** The initial content with every acknowledged write applied. */
  acknowledgedContent: Content;
  readonly violations: string[] = [];
  private pendingWrites: Transition[] = [];

  constructor(initialValues: Record<string, string>) {
    this.storage = new MemoryStorage(initialValues);
    this.acknowledgedContent = this.readStoredContent();
  }

  get pendingWriteCount(): number {
    return this.pendingWrites.length;
  }

  readStoredContent(): Content {
    return Object.fromEntries(
      [...this.storage.values].map(([key, text]) => [
        key,
        text === UNREADABLE_TEXT ? text : JSON.parse(text),
      ]),
    );
  }

  /** The oldest pending write may be stored already, although its result has not arrived. */
  getExpectedContent(): Content {
    const nextContent = this.pendingWrites[0]?.(this.acknowledgedContent);
    return nextContent && isDeepStrictEqual(nextContent, this.readStoredContent())
      ? nextContent
      : this.acknowledgedContent;
  }

  /** Applies `transition` if `action` resolves. Returns whether it did. */
  async trackWrite(action: Promise<unknown>, transition: Transition): Promise<boolean> {
    this.pendingWrites.push(transition);
    try {
      await action;
      const nextContent = transition(this.acknowledgedContent);
      if (nextContent === null) {
        this.violations.push('An invalid write was acknowledged');
      }
      this.acknowledgedContent = nextContent ?? this.acknowledgedContent;
      return true;
    } catch (error) {
      if (!(error instanceof InjectedError) && transition(this.acknowledgedContent) !== null) {
        this.violations.push(`A valid write was rejected with ${error}`);
      }
      return false;
    } finally {
      if (this.pendingWrites.shift() !== transition) {
        this.violations.push('A write settled before one that started earlier');
      }
    }
  }

  /** A write that a relaunch interrupts is either stored whole or not stored. */
  interruptWrites(): void {
    this.acknowledgedContent = this.getExpectedContent();
    this.pendingWrites = [];
  }
}
