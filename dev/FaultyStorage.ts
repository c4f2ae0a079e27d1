import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { FaultSwitch } from './FaultSwitch';

/** Wraps a database with switches that fail or pause its calls. */
export class FaultyStorage implements KeyValueStorage {
  readonly singleReads = new FaultSwitch('single read');
  readonly bulkReads = new FaultSwitch('bulk read');
  readonly writes = new FaultSwitch('write');

  constructor(private readonly storage: KeyValueStorage) {}

  async getItem(key: string): Promise<string | null> {
    await this.singleReads.applyMode();
    return this.storage.getItem(key);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.bulkReads.applyMode();
    return this.storage.getMany(keys);
  }

  async getAllKeys(): Promise<string[]> {
    await this.bulkReads.applyMode();
    return this.storage.getAllKeys();
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.writes.applyMode();
    return this.storage.setItem(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.writes.applyMode();
    return this.storage.removeMany(keys);
  }

  async clear(): Promise<void> {
    await this.writes.applyMode();
    return this.storage.clear();
  }
}
