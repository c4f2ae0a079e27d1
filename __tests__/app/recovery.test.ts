import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import { buildDay } from '../../dev/sampleJournal';
import { allowConsoleError } from '../support/consoleGuard';
import { getGroup, getHeading, getSwitch, listLabels, queryButton } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';
import {
  createTestEnvironment,
  getScheduledTimes,
  readStoredDay,
  readStoredSettings,
  TODAY_KEY,
  type TestEnvironment,
} from '../support/testEnvironment';
import {
  deleteOpenDay,
  drawCard,
  logToday,
  openDayDetail,
  openTab,
  pressButton,
} from '../support/userActions';

describe('an unreadable past day', () => {
  const options = {
    days: [buildDay('2027-01-19', { rating: 'good' }), buildDay('2027-01-21', { rating: 'ok' })],
    rawJournalValues: { 'day:2027-01-20': '{' },
  };

  it('does not hide the other days', async () => {
    await renderApp(options);

    await openTab('Stats');

    expect(getGroup('Days recorded: 2')).toBeOnTheScreen();
    expect(listLabels(/^(19|21) January, The Star/)).toHaveLength(2);
  });

  it.each([
    ['1 day', { 'day:2027-01-20': '{' }],
    ['2 days', { 'day:2027-01-20': '{', 'day:2027-01-05': '{"cardId":99}' }],
  ])('is reported on Stats as %s', async (expectedCount, rawJournalValues) => {
    await renderApp({ ...options, rawJournalValues });

    await openTab('Stats');

    expect(screen.getByText(new RegExp(`^${expectedCount} couldn't be read`))).toBeOnTheScreen();
  });

  it('stays unchanged in storage after a draw and a log', async () => {
    const app = await renderApp(options);

    await drawCard();
    await logToday('Good');

    expect(app.storage.journal.values.get('day:2027-01-20')).toBe('{');
  });
});

describe('an unreadable record for today', () => {
  const options = { rawJournalValues: { [`day:${TODAY_KEY}`]: '{' } };

  it('is reported on Today instead of Draw', async () => {
    await renderApp(options);

    expect(getHeading("Couldn't read today's card")).toBeOnTheScreen();
    expect(queryButton('Draw')).not.toBeOnTheScreen();
  });

  it('can be deleted to draw again', async () => {
    const app = await renderApp(options);

    await deleteOpenDay();
    await drawCard();

    expect(readStoredDay(app, TODAY_KEY)?.cardId).toBe(17);
  });

  it('is no longer reported on Stats after it is deleted', async () => {
    await renderApp(options);

    await deleteOpenDay();

    await openTab('Stats');
    expect(screen.queryByText(/couldn't be read/)).not.toBeOnTheScreen();
  });
});

describe('an unreadable spread', () => {
  beforeEach(() =>
    renderApp({ days: [buildDay(TODAY_KEY)], rawJournalValues: { [`spread:${TODAY_KEY}`]: '{' } }),
  );

  it('is reported on Spread instead of Reveal', async () => {
    await pressButton(/^Three-card draw/);

    expect(getHeading("Couldn't read this draw")).toBeOnTheScreen();
    expect(queryButton('Reveal')).not.toBeOnTheScreen();
  });

  it("is reported on Day detail beside the day's card", async () => {
    await openDayDetail('23 January');

    expect(screen.getByText(/three-card draw couldn't be read/)).toBeOnTheScreen();
    expect(getHeading('The Star')).toBeOnTheScreen();
  });
});

describe('unreadable settings', () => {
  const NOTICE = /settings couldn't be read/;
  let app: TestEnvironment;

  beforeEach(async () => {
    app = createTestEnvironment({ days: [buildDay(TODAY_KEY)] });
    app.storage.settings.values.set('settings', '{');
    await launchApp(app);
  });

  it("show today's card with a notice instead of Onboarding", () => {
    expect(getHeading('The Star')).toBeOnTheScreen();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('fall back to the defaults', async () => {
    await openTab('Settings');

    expect(getSwitch('Reversed cards')).toBeChecked();
    expect(getScheduledTimes(app)).toEqual({ morning: '07:00', evening: '21:00' });
  });

  it('are replaced on Keep the defaults, without a change to the records', async () => {
    await pressButton(/^Keep the defaults/);

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
    expect(readStoredSettings(app)?.onboarded).toBe(true);
    expect(readStoredDay(app, TODAY_KEY)).toEqual(buildDay(TODAY_KEY));
  });
});

describe('a rendering error', () => {
  const renderError = new Error('Simulated rendering failure');
  let app: TestEnvironment;

  beforeEach(async () => {
    allowConsoleError(/Simulated rendering failure/);
    app = createTestEnvironment({ days: [buildDay(TODAY_KEY)] });
    app.services.TimePicker = () => {
      throw renderError;
    };
    await launchApp(app);
    await openTab('Settings');
  });

  it('shows the crash screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('is logged', () => {
    expect(app.logger.logError).toHaveBeenCalledWith(expect.any(String), renderError);
  });

  it("returns to today's card on Try again", async () => {
    await pressButton('Try again');

    expect(getHeading('The Star')).toBeOnTheScreen();
  });
});

describe('the logger', () => {
  const NOTE = 'Secret';

  function formatLoggedErrors({ logger }: TestEnvironment): string {
    return inspect(logger.logError.mock.calls, { depth: null });
  }

  it('receives a failed save without its note', async () => {
    const app = await renderApp({ days: [buildDay(TODAY_KEY)] });
    app.databases.journal.writes.setMode('failing');

    await logToday('Good', NOTE);

    expect(formatLoggedErrors(app)).toContain('Simulated write failure');
    expect(formatLoggedErrors(app)).not.toContain(NOTE);
  });

  it.each([
    ['malformed JSON', `{"note":${NOTE}}`],
    ['an invalid record', `{"note":"${NOTE}"}`],
  ])('receives no note from %s', async (_description, storedValue) => {
    const app = await renderApp({ rawJournalValues: { [`day:${TODAY_KEY}`]: storedValue } });

    expect(formatLoggedErrors(app)).not.toContain(NOTE);
  });
});
