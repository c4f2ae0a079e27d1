import { screen } from '@testing-library/react-native';
import type { FaultMode } from '../../dev/FaultSwitch';
import { buildDay } from '../../dev/sampleJournal';
import {
  getButton,
  getNoteField,
  getRadio,
  getToast,
  listAnnouncements,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import {
  getScheduledTimes,
  TODAY_KEY,
  type EnvironmentOptions,
  type TestEnvironment,
} from '../support/testEnvironment';
import {
  drawCard,
  enterConfirmationWord,
  eraseAllRecords,
  logToday,
  openDayDetail,
  openEraseDialog,
  openTab,
  pressButton,
  revealSpread,
  selectRadio,
  setReminderTime,
  toggleSwitch,
} from '../support/userActions';

interface WriteCase {
  operation: string;
  options: EnvironmentOptions;
  /** Opens the screen and enters the input, which `requestWrite` does not enter again. */
  prepareInput?: () => Promise<void>;
  requestWrite: () => Promise<void>;
  isShownAsSaved: () => boolean;
}

const SAVE_FAILURE_MESSAGE = "Couldn't save — try again";
const DRAWN_TODAY = { days: [buildDay(TODAY_KEY)] };

const WRITE_CASES: WriteCase[] = [
  {
    operation: 'a draw',
    options: {},
    requestWrite: drawCard,
    isShownAsSaved: () => queryButton('Draw') === null,
  },
  {
    operation: 'a reveal',
    options: DRAWN_TODAY,
    prepareInput: () => pressButton(/^Three-card draw/),
    requestWrite: revealSpread,
    isShownAsSaved: () => screen.queryAllByRole('img').length > 0,
  },
  {
    operation: 'a log',
    options: DRAWN_TODAY,
    prepareInput: async () => {
      await pressButton('Log today');
      await selectRadio('Good');
    },
    requestWrite: () => pressButton('Save'),
    isShownAsSaved: () => queryButton('Save') === null,
  },
  {
    operation: 'a deletion',
    options: DRAWN_TODAY,
    prepareInput: async () => {
      await openDayDetail('23 January');
      await pressButton('Delete this day');
    },
    requestWrite: () => pressButton('Delete'),
    isShownAsSaved: () => queryHeading('Delete this day?') === null,
  },
  {
    operation: 'erasing all records',
    options: DRAWN_TODAY,
    prepareInput: async () => {
      await openEraseDialog();
      enterConfirmationWord('ERASE');
    },
    requestWrite: () => pressButton('Erase'),
    isShownAsSaved: () => queryHeading('Erase all records?') === null,
  },
  {
    operation: 'a toggle',
    options: {},
    prepareInput: () => openTab('Settings'),
    requestWrite: () => toggleSwitch('Reversed cards'),
    isShownAsSaved: () => screen.queryByRole('switch', { checked: false }) !== null,
  },
  {
    operation: 'Onboarding',
    options: { settings: null },
    prepareInput: () => pressButton('Continue'),
    requestWrite: () => pressButton('Get started'),
    isShownAsSaved: () => queryButton('Draw') !== null,
  },
];

function setWriteMode({ databases }: TestEnvironment, mode: FaultMode) {
  databases.journal.writes.setMode(mode);
  databases.settings.writes.setMode(mode);
}

function listStoredEntries({ storage }: TestEnvironment) {
  return [...storage.journal.values, ...storage.settings.values];
}

async function renderWithFailingWrites(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  setWriteMode(app, 'failing');
  return app;
}

describe.each(WRITE_CASES)('a rejected write for $operation', writeCase => {
  let app: TestEnvironment;

  beforeEach(async () => {
    app = await renderWithFailingWrites(writeCase.options);
    await writeCase.prepareInput?.();
    await writeCase.requestWrite();
  });

  it('shows the failure instead of the result', () => {
    expect(getToast(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(writeCase.isShownAsSaved()).toBe(false);
  });

  it('succeeds on a retry with the same input', async () => {
    const entriesBeforeRetry = listStoredEntries(app);
    setWriteMode(app, 'working');

    await writeCase.requestWrite();

    expect(writeCase.isShownAsSaved()).toBe(true);
    expect(listStoredEntries(app)).not.toEqual(entriesBeforeRetry);
    expect(screen.queryByText(SAVE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});

it('announces the failure, and no card, after a rejected draw', async () => {
  await renderWithFailingWrites();

  await drawCard();

  expect(listAnnouncements()).toEqual([SAVE_FAILURE_MESSAGE]);
});

it('keeps the rating and the note after a rejected log', async () => {
  await renderWithFailingWrites(DRAWN_TODAY);

  await logToday('Ordinary', 'Quiet day');

  expect(getRadio('Ordinary')).toBeChecked();
  expect(getNoteField()).toHaveDisplayValue('Quiet day');
});

it('shows the failure inside an open dialog, which covers the screen', async () => {
  await renderWithFailingWrites(DRAWN_TODAY);

  await eraseAllRecords();

  expect(screen.getByLabelText('Erase all records?')).toContainElement(
    getToast(SAVE_FAILURE_MESSAGE),
  );
});

describe('a rejected reminder time', () => {
  let app: TestEnvironment;

  beforeEach(async () => {
    app = await renderWithFailingWrites();
    await openTab('Settings');
    await setReminderTime('Morning', '08:30');
  });

  it('is neither shown nor scheduled', () => {
    expect(getButton(/^Morning reminder time, 0?7:00/)).toBeOnTheScreen();
    expect(getScheduledTimes(app).morning).toBe('07:00');
  });

  it('is still selected when the picker reopens', async () => {
    await pressButton(/^Morning reminder time/);

    expect(getRadio('Hour 08')).toBeChecked();
    expect(getRadio('Minute 30')).toBeChecked();
  });
});
