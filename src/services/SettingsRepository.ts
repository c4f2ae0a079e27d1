import pLimit from 'p-limit';
import { resolveSettings } from '../domain/settings';
import type { Settings } from '../types/settings';
import type { Stored } from '../types/storage';
import type { KeyValueStorage } from './KeyValueStorage';
import { parseSettings } from './storageFormat';

const SETTINGS_KEY = 'settings';

/** Stores the settings as one value. Calls run one at a time and reject if storage fails. */
export class SettingsRepository {
  private readonly enqueue = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {}

  getSettings(): Promise<Stored<Settings>> {
    return this.enqueue(() => this.readSettings());
  }

  /** Merges `changes` into the settings in effect, stores the result and returns it. */
  updateSettings(changes: Partial<Settings>): Promise<Settings> {
    return this.enqueue(async () => {
      const settings = { ...resolveSettings(await this.readSettings()), ...changes };
      await this.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      return settings;
    });
  }

  private async readSettings(): Promise<Stored<Settings>> {
    return parseSettings(await this.storage.getItem(SETTINGS_KEY));
  }
}
