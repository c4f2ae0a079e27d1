import { screen } from '@testing-library/react-native';
import { buildDay } from '../../dev/sampleJournal';
import type { ReminderPress } from '../../src/types/reminder';
import { getHeading, getNoteField } from '../support/queries';
import { applyEvent, launchApp, renderApp } from '../support/renderApp';
import { dismissModalScreen, pressReminder, setAppState } from '../support/systemEvents';
import {
  createTestEnvironment,
  readStoredDay,
  TODAY_KEY,
  YESTERDAY_KEY,
  type TestEnvironment,
} from '../support/testEnvironment';
import {
  enterNote,
  openDayDetail,
  openEraseDialog,
  openTab,
  pressButton,
  submitLog,
} from '../support/userActions';

const MORNING_PRESS: ReminderPress = { id: 'morning' };
const EVENING_PRESS: ReminderPress = { id: 'evening', dayKey: TODAY_KEY };
const TODAY_TITLE = 'Saturday 23 January';

describe.each([
  {
    reminder: 'the morning reminder',
    press: MORNING_PRESS,
    days: [buildDay(TODAY_KEY)],
    expectedTitle: TODAY_TITLE,
  },
  {
    reminder: 'the evening reminder',
    press: EVENING_PRESS,
    days: [buildDay(TODAY_KEY)],
    expectedTitle: 'How was today?',
  },
  {
    reminder: 'the evening reminder of a day without a draw',
    press: EVENING_PRESS,
    days: [],
    expectedTitle: TODAY_TITLE,
  },
])('$reminder opens "$expectedTitle"', ({ press, days, expectedTitle }) => {
  it('from a cold start', async () => {
    const app = createTestEnvironment({ days });
    app.notifier.emitPress(press);

    await launchApp(app);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('from the background, with another tab open', async () => {
    const app = await renderApp({ days });
    await openTab('Settings');
    await setAppState('background');

    await pressReminder(app, press);
    await setAppState('active');

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('from the foreground, with Card detail open', async () => {
    const app = await renderApp({ days });
    await openTab('Cards');
    await pressButton(/^The Fool,/);

    await pressReminder(app, press);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });
});

it("logs Monday when Monday's evening reminder is pressed on Tuesday at 07:00", async () => {
  const app = await renderApp({ localTime: '2027-01-25T21:00', days: [buildDay('2027-01-25')] });
  const reminder = app.notifier.fire('evening')!;
  await setAppState('background');
  app.clock.setLocalTime('2027-01-26T07:00');

  await applyEvent(reminder.press);
  await setAppState('active');

  expect(getHeading('How was yesterday?')).toBeOnTheScreen();
  await submitLog('Good');
  expect(readStoredDay(app, '2027-01-25')?.rating).toBe('good');
});

it('returns to Today after saving a Log day that was opened from a cold start', async () => {
  const app = createTestEnvironment({ days: [buildDay(TODAY_KEY)] });
  app.notifier.emitPress(EVENING_PRESS);
  await launchApp(app);

  await submitLog('Good');

  expect(getHeading(TODAY_TITLE)).toBeOnTheScreen();
});

it.each([MORNING_PRESS, EVENING_PRESS])(
  'closes an open dialog, which would cover the screen that the $id reminder opens',
  async press => {
    const app = await renderApp({ days: [buildDay(TODAY_KEY)] });
    await openEraseDialog();

    await pressReminder(app, press);

    // A Modal has its own window, so hiding the screen that mounted it does not hide it.
    expect(
      screen.queryByText('Erase all records?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  },
);

describe("while yesterday's Log day has an unsaved note", () => {
  let app: TestEnvironment;

  beforeEach(async () => {
    app = await renderApp({ days: [buildDay(YESTERDAY_KEY), buildDay(TODAY_KEY)] });
    await openDayDetail('22 January');
    await pressButton('Log this day');
    enterNote('About yesterday');
  });

  it("saves today's log without that note after today's evening reminder", async () => {
    await pressReminder(app, EVENING_PRESS);

    await submitLog('Good');

    expect(readStoredDay(app, TODAY_KEY)).toMatchObject({ rating: 'good', note: null });
    expect(readStoredDay(app, YESTERDAY_KEY)).toEqual(buildDay(YESTERDAY_KEY));
  });

  it("returns to the note when today's Log day closes", async () => {
    await pressReminder(app, EVENING_PRESS);

    await pressButton('Cancel');

    expect(getNoteField()).toHaveDisplayValue('About yesterday');
  });

  it("keeps the note after yesterday's evening reminder", async () => {
    await pressReminder(app, { id: 'evening', dayKey: YESTERDAY_KEY });

    expect(getNoteField()).toHaveDisplayValue('About yesterday');
  });

  it('opens Today after the morning reminder once the note is discarded', async () => {
    await pressReminder(app, MORNING_PRESS);

    await pressButton('Discard');

    expect(getHeading(TODAY_TITLE)).toBeOnTheScreen();
  });

  it('keeps an open discard confirmation when the morning reminder is pressed', async () => {
    await dismissModalScreen();

    await pressReminder(app, MORNING_PRESS);

    await pressButton('Discard');
    expect(getHeading(TODAY_TITLE)).toBeOnTheScreen();
  });
});
