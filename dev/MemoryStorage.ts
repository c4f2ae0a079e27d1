import type { KeyValueStorage } from '../src/services/KeyValueStorage';

/** SQLite's limit on Android 11 and older. */
const MAX_BATCH_SIZE = 999;

function assertBatchSize(keys: readonly string[]): void {
  if (keys.length > MAX_BATCH_SIZE) {
    throw new RangeError(`keys.length must be at most ${MAX_BATCH_SIZE}, received ${keys.length}`);
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertBatchSize(keys);
    // Assigns each property, as AsyncStorage does. Object.fromEntries would distort the benchmark.
    const texts: Record<string, string | null> = {};
    for (const key of keys) {
      texts[key] = this.values.get(key) ?? null;
    }
    return texts;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    assertBatchSize(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async clear(): Promise<void> {
    this.values.clear();
  }
}
