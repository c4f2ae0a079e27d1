import { JournalRepository } from './JournalRepository';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Services } from './Services';
import { SettingsRepository } from './SettingsRepository';

/** The names are part of the storage format. */
export type DatabaseName = 'journal' | 'settings';

export function createRepositories(
  openDatabase: (name: DatabaseName) => KeyValueStorage,
): Pick<Services, 'journalRepository' | 'settingsRepository'> {
  return {
    journalRepository: new JournalRepository(openDatabase('journal')),
    settingsRepository: new SettingsRepository(openDatabase('settings')),
  };
}
