import { FaultyStorage } from '../../dev/FaultyStorage';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { serializeSettings } from '../../dev/sampleJournal';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { SettingsRepository } from './SettingsRepository';

function createRepository(initialValues: Record<string, string> = {}) {
  const storage = new FaultyStorage(new MemoryStorage(initialValues));
  return { repository: new SettingsRepository(storage), storage };
}

describe('getSettings', () => {
  it('returns missing on a fresh install', async () => {
    expect(await createRepository().repository.getSettings()).toEqual({ status: 'missing' });
  });

  it('rejects when the read fails', async () => {
    const { repository, storage } = createRepository();
    storage.singleReads.setMode('failing');

    await expect(repository.getSettings()).rejects.toThrow('read failure');
  });
});

describe('updateSettings', () => {
  it('merges the first change into the defaults', async () => {
    const { repository } = createRepository();

    await repository.updateSettings({ morningTime: '06:15' });

    expect(await repository.getSettings()).toEqual({
      status: 'valid',
      value: { ...DEFAULT_SETTINGS, morningTime: '06:15' },
    });
  });

  it('keeps both of two concurrent changes', async () => {
    const { repository } = createRepository(serializeSettings());

    await Promise.all([
      repository.updateSettings({ morningOn: false }),
      repository.updateSettings({ eveningOn: false }),
    ]);

    expect(await repository.getSettings()).toMatchObject({
      value: { morningOn: false, eveningOn: false },
    });
  });

  it('keeps onboarding complete when it replaces an unreadable value', async () => {
    const { repository } = createRepository({ settings: '{' });

    expect(await repository.updateSettings({})).toEqual({ ...DEFAULT_SETTINGS, onboarded: true });
  });

  it('writes nothing when it cannot read the existing value', async () => {
    const { repository, storage } = createRepository(serializeSettings());
    const setItem = jest.spyOn(storage, 'setItem');
    storage.singleReads.setMode('failing');

    await expect(repository.updateSettings({ morningOn: false })).rejects.toThrow('read failure');

    expect(setItem).not.toHaveBeenCalled();
  });
});
