import pLimit from 'p-limit';
import { applyDayLog } from '../domain/dayRecord';
import type { DayLog, DayRecord, RecordCounts, SpreadRecord } from '../types/journal';
import type { DayList } from '../types/statistics';
import type { Stored } from '../types/storage';
import type { DayKey } from '../types/time';
import type { KeyValueStorage } from './KeyValueStorage';
import { parseDay, parseSpread } from './storageFormat';

const DAY_PREFIX = 'day:';
const SPREAD_PREFIX = 'spread:';

/** SQLite on Android 11 and older rejects a statement with more than 999 keys. */
const READ_BATCH_SIZE = 500;

/** Stores one value for each day and each spread. Every method rejects if storage fails. */
export class JournalRepository {
  /**
   * AsyncStorage does not order concurrent calls, so writes and single-record reads run one at a
   * time. Reads of many days bypass the queue, so that a write never waits for the history.
   */
  private readonly enqueue = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {}

  getDay(dayKey: DayKey): Promise<Stored<DayRecord>> {
    return this.enqueue(() => this.readDay(dayKey));
  }

  getSpread(dayKey: DayKey): Promise<Stored<SpreadRecord>> {
    return this.enqueue(() => this.readSpread(dayKey));
  }

  /** Returns the days stored under `dayKeys`, in the order of `dayKeys`. */
  async listDays(dayKeys: readonly DayKey[]): Promise<DayList> {
    const days: DayRecord[] = [];
    const unreadableDayKeys: DayKey[] = [];
    for (let start = 0; start < dayKeys.length; start += READ_BATCH_SIZE) {
      const keys = dayKeys.slice(start, start + READ_BATCH_SIZE).map(dayKey => DAY_PREFIX + dayKey);
      const texts = await this.storage.getMany(keys);
      for (const key of keys) {
        const dayKey = key.slice(DAY_PREFIX.length);
        const stored = parseDay(texts[key] ?? null, dayKey);
        if (stored.status === 'valid') {
          days.push(stored.value);
        } else if (stored.status === 'unreadable') {
          unreadableDayKeys.push(dayKey);
        }
      }
    }
    return { days, unreadableDayKeys };
  }

  async listAllDays(): Promise<DayList> {
    const keys = await this.storage.getAllKeys();
    const dayKeys = keys
      .filter(key => key.startsWith(DAY_PREFIX))
      .map(key => key.slice(DAY_PREFIX.length));
    return this.listDays(dayKeys.sort());
  }

  /** Counts stored values, including unreadable ones. */
  async countRecords(): Promise<RecordCounts> {
    const keys = await this.storage.getAllKeys();
    return {
      dayCount: keys.filter(key => key.startsWith(DAY_PREFIX)).length,
      spreadCount: keys.filter(key => key.startsWith(SPREAD_PREFIX)).length,
    };
  }

  /** Stores `record` unless its day already has a value. Returns what the day then holds. */
  insertDay(record: DayRecord): Promise<Stored<DayRecord>> {
    return this.enqueue(async () => {
      const existing = await this.readDay(record.dayKey);
      return existing.status === 'missing' ? this.writeRecord(DAY_PREFIX, record) : existing;
    });
  }

  /** Stores `record` unless its day already has a spread. Returns the day's spread. */
  insertSpread(record: SpreadRecord): Promise<Stored<SpreadRecord>> {
    return this.enqueue(async () => {
      await this.requireDay(record.dayKey);
      const existing = await this.readSpread(record.dayKey);
      return existing.status === 'missing' ? this.writeRecord(SPREAD_PREFIX, record) : existing;
    });
  }

  saveDayLog(dayKey: DayKey, log: DayLog, timestamp: number): Promise<Stored<DayRecord>> {
    return this.enqueue(async () => {
      const record = await this.requireDay(dayKey);
      return this.writeRecord(DAY_PREFIX, applyDayLog(record, log, timestamp));
    });
  }

  /** Removes the day and its spread in one transaction. */
  deleteDay(dayKey: DayKey): Promise<void> {
    return this.enqueue(() =>
      this.storage.removeMany([DAY_PREFIX + dayKey, SPREAD_PREFIX + dayKey]),
    );
  }

  eraseAll(): Promise<void> {
    return this.enqueue(() => this.storage.clear());
  }

  private async readDay(dayKey: DayKey): Promise<Stored<DayRecord>> {
    return parseDay(await this.storage.getItem(DAY_PREFIX + dayKey), dayKey);
  }

  private async readSpread(dayKey: DayKey): Promise<Stored<SpreadRecord>> {
    return parseSpread(await this.storage.getItem(SPREAD_PREFIX + dayKey), dayKey);
  }

  private async requireDay(dayKey: DayKey): Promise<DayRecord> {
    const stored = await this.readDay(dayKey);
    if (stored.status !== 'valid') {
      throw new Error(`The day record for dayKey ${dayKey} is ${stored.status}`);
    }
    return stored.value;
  }

  private async writeRecord<T extends { dayKey: DayKey }>(
    prefix: string,
    record: T,
  ): Promise<Stored<T>> {
    await this.storage.setItem(prefix + record.dayKey, JSON.stringify(record));
    return { status: 'valid', value: record };
  }
}
