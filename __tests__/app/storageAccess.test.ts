import { screen } from '@testing-library/react-native';
import { FaultSwitch } from '../../dev/FaultSwitch';
import { buildDay, generateDays } from '../../dev/sampleJournal';
import { getGroup, getHeading, queryHeading } from '../support/queries';
import { applyEvent, launchApp, renderApp } from '../support/renderApp';
import {
  createTestEnvironment,
  TODAY_KEY,
  YESTERDAY_KEY,
  type TestEnvironment,
} from '../support/testEnvironment';
import { drawCard, eraseAllRecords, logToday, openTab } from '../support/userActions';

/** Records the key of each value that is read while `isRecording` returns true. */
function recordReadKeys({ databases, storage }: TestEnvironment, isRecording: () => boolean) {
  const readKeys: string[] = [];
  for (const name of ['journal', 'settings'] as const) {
    jest.spyOn(databases[name], 'getItem').mockImplementation(key => {
      readKeys.push(...(isRecording() ? [key] : []));
      return storage[name].getItem(key);
    });
    jest.spyOn(databases[name], 'getMany').mockImplementation(keys => {
      readKeys.push(...(isRecording() ? keys : []));
      return storage[name].getMany(keys);
    });
  }
  return readKeys;
}

/** Returns a function that lists the size in bytes of each value written from now on. */
function recordWriteSizes({ storage }: TestEnvironment): () => number[] {
  const spies = [jest.spyOn(storage.journal, 'setItem'), jest.spyOn(storage.settings, 'setItem')];
  return () => spies.flatMap(spy => spy.mock.calls.map(([, value]) => Buffer.byteLength(value)));
}

function isCardRendered(): boolean {
  // The first reads start before `render` returns, while `screen` is still detached.
  return !screen.isDetached && queryHeading('The Star') !== null;
}

describe.each([30, 3_650])('with %i stored days', dayCount => {
  const earlierDays = generateDays(dayCount, YESTERDAY_KEY);

  it("reads at most 3 values before today's card renders", async () => {
    const app = createTestEnvironment({ days: [...earlierDays, buildDay(TODAY_KEY)] });
    const readKeys = recordReadKeys(app, () => !isCardRendered());

    await launchApp(app);

    expect(isCardRendered()).toBe(true);
    expect(readKeys).toContain(`day:${TODAY_KEY}`);
    expect(readKeys.length).toBeLessThanOrEqual(3);
  });

  it('writes 1 value under 1 kB for a draw', async () => {
    const app = await renderApp({ days: earlierDays });
    const listWriteSizes = recordWriteSizes(app);

    await drawCard();

    expect(listWriteSizes()).toHaveLength(1);
    expect(listWriteSizes()[0]).toBeLessThan(1_000);
  });

  it('writes 1 value under 1 kB for a log with a full note', async () => {
    const app = await renderApp({ days: [...earlierDays, buildDay(TODAY_KEY)] });
    const listWriteSizes = recordWriteSizes(app);

    await logToday('Good', '🌙'.repeat(60));

    expect(listWriteSizes()).toHaveLength(1);
    expect(listWriteSizes()[0]).toBeLessThan(1_000);
  });
});

it('loads all of 1,500 days from storage that rejects more than 999 keys in a batch', async () => {
  await renderApp({ days: generateDays(1_500, TODAY_KEY) });

  await openTab('Stats');

  expect(getGroup(/^Current streak: 1,?500$/)).toBeOnTheScreen();
});

describe('while the history read is paused', () => {
  const days = [buildDay(YESTERDAY_KEY, { rating: 'meh' })];

  it('draws and saves on Today', async () => {
    const app = createTestEnvironment({ days });
    app.databases.journal.bulkReads.setMode('paused');
    await launchApp(app);

    await drawCard();
    await logToday('Good', 'Did not wait');

    expect(getHeading('The Star')).toBeOnTheScreen();
    expect(screen.getByText('Did not wait')).toBeOnTheScreen();
  });

  /** Holds each batch after it has been read, so a later write makes the batch stale. */
  async function renderWithPausedResponses() {
    const app = createTestEnvironment({ days });
    const responses = new FaultSwitch('bulk read response');
    responses.setMode('paused');
    jest.spyOn(app.databases.journal, 'getMany').mockImplementation(async keys => {
      const values = await app.storage.journal.getMany(keys);
      await responses.applyMode();
      return values;
    });
    await launchApp(app);
    return responses;
  }

  it('includes a draw and a log in the history that then arrives', async () => {
    const responses = await renderWithPausedResponses();
    await drawCard();
    await logToday('Good');

    await applyEvent(() => responses.setMode('working'));

    await openTab('Stats');
    expect(getGroup('Current streak: 2')).toBeOnTheScreen();
    expect(getGroup('Good rate: 50%')).toBeOnTheScreen();
  });

  it('excludes erased days from the history that then arrives', async () => {
    const responses = await renderWithPausedResponses();
    await eraseAllRecords();

    await applyEvent(() => responses.setMode('working'));

    await openTab('Cards');
    expect(getGroup('Met 0 / 78')).toBeOnTheScreen();
  });
});
