import { flushPromises } from '../../__tests__/fixtures/testRuntime';
import { FaultyStorage } from '../../dev/FaultyStorage';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { buildDay, buildSpread, generateDays, serializeJournal } from '../../dev/sampleJournal';
import type { DayLog } from '../types/journal';
import { JournalRepository } from './JournalRepository';

const DAY_KEY = '2027-01-23';
const DAY = buildDay(DAY_KEY);
const SPREAD = buildSpread(DAY_KEY);
const EARLIER_DAY = buildDay('2027-01-22');
const LOG: DayLog = { rating: 'ok', note: 'Tea' };

function createRepository(initialValues: Record<string, string> = {}) {
  const memoryStorage = new MemoryStorage(initialValues);
  const storage = new FaultyStorage(memoryStorage);
  const readValues = () => Object.fromEntries(memoryStorage.values);
  return { repository: new JournalRepository(storage), storage, readValues };
}

describe('insertDay', () => {
  it('stores the record as JSON under its day key', async () => {
    const { repository, readValues } = createRepository();

    await repository.insertDay(DAY);

    expect(readValues()).toEqual({ 'day:2027-01-23': JSON.stringify(DAY) });
  });

  it('returns the first record to both of two concurrent calls', async () => {
    const { repository } = createRepository();

    const results = await Promise.all([
      repository.insertDay(DAY),
      repository.insertDay({ ...DAY, cardId: 0 }),
    ]);

    expect(results).toEqual(Array(2).fill({ status: 'valid', value: DAY }));
  });

  it('writes nothing when it cannot read the existing value', async () => {
    const { repository, storage, readValues } = createRepository(serializeJournal([DAY]));
    storage.singleReads.setMode('failing');

    await expect(repository.insertDay({ ...DAY, cardId: 0 })).rejects.toThrow('read failure');

    expect(readValues()).toEqual(serializeJournal([DAY]));
  });
});

describe('insertSpread', () => {
  it('stores only the first of two concurrent spreads', async () => {
    const { repository, readValues } = createRepository(serializeJournal([DAY]));

    await Promise.all([
      repository.insertSpread(SPREAD),
      repository.insertSpread({ ...SPREAD, noonCardId: 0 }),
    ]);

    expect(readValues()).toEqual(serializeJournal([DAY], [SPREAD]));
  });

  it('rejects for a day without a draw', async () => {
    await expect(createRepository().repository.insertSpread(SPREAD)).rejects.toThrow('missing');
  });
});

describe('saveDayLog', () => {
  it('stores the log with the existing card', async () => {
    const { repository } = createRepository(serializeJournal([DAY]));

    await repository.saveDayLog(DAY_KEY, LOG, 0);

    expect(await repository.getDay(DAY_KEY)).toMatchObject({
      value: { cardId: DAY.cardId, ...LOG },
    });
  });

  it('writes one value in a long journal', async () => {
    const { repository, storage } = createRepository(serializeJournal(generateDays(365, DAY_KEY)));
    const setItem = jest.spyOn(storage, 'setItem');

    await repository.saveDayLog(DAY_KEY, LOG, 0);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('rejects for a day without a draw', async () => {
    await expect(createRepository().repository.saveDayLog(DAY_KEY, LOG, 0)).rejects.toThrow(
      'missing',
    );
  });
});

describe('deleteDay', () => {
  it('removes only the day and its spread, in one call', async () => {
    const { repository, storage, readValues } = createRepository(
      serializeJournal([EARLIER_DAY, DAY], [SPREAD]),
    );
    const removeMany = jest.spyOn(storage, 'removeMany');

    await repository.deleteDay(DAY_KEY);

    expect(readValues()).toEqual(serializeJournal([EARLIER_DAY]));
    expect(removeMany).toHaveBeenCalledTimes(1);
  });

  it('removes an unreadable day', async () => {
    const { repository, readValues } = createRepository({ 'day:2027-01-23': '{' });

    await repository.deleteDay(DAY_KEY);

    expect(readValues()).toEqual({});
  });
});

describe('eraseAll', () => {
  it('removes more values than one batch can hold', async () => {
    const { repository, readValues } = createRepository(
      serializeJournal(generateDays(1_500, DAY_KEY), [SPREAD]),
    );

    await repository.eraseAll();

    expect(readValues()).toEqual({});
  });
});

describe('listAllDays', () => {
  it('returns only days, oldest first', async () => {
    const { repository } = createRepository(serializeJournal([DAY, EARLIER_DAY], [SPREAD]));

    expect(await repository.listAllDays()).toEqual({
      days: [EARLIER_DAY, DAY],
      unreadableDayKeys: [],
    });
  });

  it.each([0, 500, 501, 1_500])(
    'loads %i days from storage that rejects over 999 keys',
    async dayCount => {
      const days = generateDays(dayCount, DAY_KEY);
      const { repository } = createRepository(serializeJournal(days));

      expect((await repository.listAllDays()).days).toEqual(days);
    },
  );

  it('rejects instead of returning part of the journal when a batch fails', async () => {
    const { repository, storage } = createRepository(serializeJournal(generateDays(600, DAY_KEY)));
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Simulated batch failure'));

    await expect(repository.listAllDays()).rejects.toThrow('batch failure');
  });
});

describe('listDays', () => {
  it('omits a day key without a value', async () => {
    const { repository } = createRepository(serializeJournal([EARLIER_DAY, DAY]));

    expect(await repository.listDays([DAY_KEY, '2027-01-24'])).toEqual({
      days: [DAY],
      unreadableDayKeys: [],
    });
  });
});

describe('countRecords', () => {
  it('counts days and spreads, including unreadable ones', async () => {
    const { repository } = createRepository({
      ...serializeJournal([DAY], [SPREAD]),
      'day:2027-01-01': '{',
    });

    expect(await repository.countRecords()).toEqual({ dayCount: 2, spreadCount: 1 });
  });
});

describe('ordering', () => {
  it('does not let a slow save restore a day that was deleted after it', async () => {
    const { repository, storage, readValues } = createRepository(serializeJournal([DAY]));
    storage.writes.setMode('paused');
    const writes = [repository.saveDayLog(DAY_KEY, LOG, 0), repository.deleteDay(DAY_KEY)];
    await flushPromises();

    storage.writes.setMode('working');
    await Promise.all(writes);

    expect(readValues()).toEqual({});
  });

  it('reads a day after the writes that started earlier', async () => {
    const { repository } = createRepository();

    repository.insertDay(DAY);

    expect(await repository.getDay(DAY_KEY)).toEqual({ status: 'valid', value: DAY });
  });

  it('accepts a retry after a failed write', async () => {
    const { repository, storage, readValues } = createRepository();
    storage.writes.setMode('failing');
    await expect(repository.insertDay(DAY)).rejects.toThrow('write failure');

    storage.writes.setMode('working');
    await repository.insertDay(DAY);

    expect(readValues()).toEqual(serializeJournal([DAY]));
  });

  it('writes while the history is loading', async () => {
    const { repository, storage } = createRepository();
    storage.bulkReads.setMode('paused');
    repository.listAllDays();

    expect(await repository.insertDay(DAY)).toEqual({ status: 'valid', value: DAY });
  });
});
