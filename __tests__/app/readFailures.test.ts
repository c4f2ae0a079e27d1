import { screen } from '@testing-library/react-native';
import type { FaultMode, FaultSwitch } from '../../dev/FaultSwitch';
import { buildDay } from '../../dev/sampleJournal';
import { getButton, getHeading, listLabels, queryButton, queryHeading } from '../support/queries';
import { applyEvent, launchApp } from '../support/renderApp';
import { createTestEnvironment, TODAY_KEY } from '../support/testEnvironment';
import { openTab, pressButton } from '../support/userActions';

const READ_FAILURE_TITLE = "Couldn't open your journal";

async function renderWithJournalFault(reads: 'singleReads' | 'bulkReads', mode: FaultMode) {
  const app = createTestEnvironment({ days: [buildDay('2027-01-20'), buildDay(TODAY_KEY)] });
  const faultSwitch = app.databases.journal[reads];
  faultSwitch.setMode(mode);
  await launchApp(app);
  return faultSwitch;
}

/** Launches normally, then applies `mode` to the read that a press on `buttonName` starts. */
async function openScreenWithFault(buttonName: RegExp, mode: FaultMode) {
  const faultSwitch = await renderWithJournalFault('singleReads', 'working');
  faultSwitch.setMode(mode);
  await pressButton(buttonName);
  return faultSwitch;
}

async function openTabWithFault(title: 'Cards' | 'Stats', mode: FaultMode) {
  const faultSwitch = await renderWithJournalFault('bulkReads', mode);
  await openTab(title);
  return faultSwitch;
}

interface ReadCase {
  screenName: string;
  /** Opens the screen with its read in `mode`, and returns the switch of that read. */
  openScreen: (mode: FaultMode) => Promise<FaultSwitch>;
  expectedLabel: string | RegExp;
}

const READ_CASES: ReadCase[] = [
  {
    screenName: 'the launch screen',
    openScreen: async mode => {
      const app = createTestEnvironment({ days: [buildDay(TODAY_KEY)] });
      app.databases.settings.singleReads.setMode(mode);
      await launchApp(app);
      return app.databases.settings.singleReads;
    },
    expectedLabel: 'The Star, upright',
  },
  {
    screenName: 'Today',
    openScreen: mode => renderWithJournalFault('singleReads', mode),
    expectedLabel: 'The Star, upright',
  },
  {
    screenName: 'Cards',
    openScreen: mode => openTabWithFault('Cards', mode),
    expectedLabel: 'Met 1 / 78',
  },
  {
    screenName: 'Stats',
    openScreen: mode => openTabWithFault('Stats', mode),
    expectedLabel: 'Current streak: 1',
  },
  {
    screenName: 'Day detail',
    openScreen: mode => openScreenWithFault(/^20 Jan 2027/, mode),
    expectedLabel: 'Log this day',
  },
  {
    screenName: 'Spread',
    openScreen: mode => openScreenWithFault(/^Three-card draw/, mode),
    expectedLabel: 'Reveal',
  },
  {
    screenName: 'Log day',
    openScreen: mode => openScreenWithFault(/^Log today/, mode),
    expectedLabel: 'Save',
  },
  {
    screenName: 'Your colours',
    openScreen: async mode => {
      const faultSwitch = await renderWithJournalFault('bulkReads', mode);
      await pressButton(/^Lucky colour/);
      await pressButton(/^Your colours/);
      return faultSwitch;
    },
    expectedLabel: /not drawn yet$/,
  },
];

/** The controls of Onboarding and of the empty states. */
const EMPTY_STATE_LABEL = /^(Continue|Draw|Reveal|Go to Today|Draw today's card)$/;

describe.each(READ_CASES)('$screenName', ({ openScreen, expectedLabel }) => {
  it('shows a loading state until its read completes', async () => {
    const faultSwitch = await openScreen('paused');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(listLabels(EMPTY_STATE_LABEL)).toEqual([]);

    await applyEvent(() => faultSwitch.setMode('working'));

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(screen.getAllByLabelText(expectedLabel)[0]).toBeOnTheScreen();
  });

  it('shows a failed read as an error until Try again succeeds', async () => {
    const faultSwitch = await openScreen('failing');
    expect(getHeading(READ_FAILURE_TITLE)).toBeOnTheScreen();
    expect(listLabels(EMPTY_STATE_LABEL)).toEqual([]);

    faultSwitch.setMode('working');
    await pressButton('Try again');

    expect(queryHeading(READ_FAILURE_TITLE)).not.toBeOnTheScreen();
    expect(screen.getAllByLabelText(expectedLabel)[0]).toBeOnTheScreen();
  });
});

it('keeps the error if the retry also fails', async () => {
  await renderWithJournalFault('singleReads', 'failing');

  await pressButton('Try again');

  expect(getHeading(READ_FAILURE_TITLE)).toBeOnTheScreen();
});

describe('a failed history read', () => {
  it("shows today's card with a notice until Try again succeeds", async () => {
    const faultSwitch = await renderWithJournalFault('bulkReads', 'failing');
    expect(getHeading('The Star')).toBeOnTheScreen();

    faultSwitch.setMode('working');
    await pressButton("Try again. Couldn't open your earlier days");

    expect(queryButton(/^Try again/)).not.toBeOnTheScreen();
    expect(getButton('This card before (1)')).toBeOnTheScreen();
  });

  it('is not shown as a colour with no days', async () => {
    await renderWithJournalFault('bulkReads', 'failing');

    await pressButton(/^Lucky colour/);

    expect(screen.getByText("Couldn't count your days")).toBeOnTheScreen();
  });
});
