import { screen } from '@testing-library/react-native';
import type { FaultMode } from '../../dev/FaultSwitch';
import { buildDay } from '../../dev/sampleJournal';
import { getButton, getSwitch } from '../support/queries';
import {
  advanceTimers,
  applyEvent,
  launchApp,
  quitApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { setAppState } from '../support/systemEvents';
import {
  createTestEnvironment,
  getScheduledTimes,
  readStoredSettings,
  TODAY_KEY,
  TOMORROW_KEY,
  YESTERDAY_KEY,
  type TestEnvironment,
} from '../support/testEnvironment';
import {
  deleteOpenDay,
  doublePressElement,
  eraseAllRecords,
  logToday,
  openDayDetail,
  openTab,
  pressButton,
  setReminderTime,
  submitLog,
  toggleSwitch,
} from '../support/userActions';

const DEFAULT_TIMES = { morning: '07:00', evening: '21:00' };

describe('on launch', () => {
  it('rebuilds the reminders from the settings', async () => {
    const app = createTestEnvironment({ settings: { morningOn: false, eveningTime: '22:10' } });
    await app.notifier.schedule('morning', '07:00', 'Stale reminder');

    await launchApp(app);

    expect(getScheduledTimes(app)).toEqual({ evening: '22:10' });
  });

  it('uses the two fixed texts, which contain no note', async () => {
    const app = await renderApp({
      days: [buildDay(YESTERDAY_KEY, { rating: 'ok', note: 'Private' })],
    });

    expect(app.notifier.fire('morning')?.body).toBe("Today's card is waiting.");
    expect(app.notifier.fire('evening')?.body).toBe('How was today? Log it in one tap.');
  });
});

describe('a change in Settings', () => {
  let app: TestEnvironment;

  beforeEach(async () => {
    app = await renderApp();
    await openTab('Settings');
  });

  it('cancels a reminder that is turned off, and schedules it when it is turned on', async () => {
    await toggleSwitch('Evening reminder');
    expect(getScheduledTimes(app)).toEqual({ morning: '07:00' });

    await toggleSwitch('Evening reminder');
    expect(getScheduledTimes(app)).toEqual(DEFAULT_TIMES);
  });

  it('reschedules a reminder at its new time', async () => {
    await setReminderTime('Morning', '08:30');

    expect(getScheduledTimes(app)).toEqual({ morning: '08:30', evening: '21:00' });
  });

  it('does not schedule a reminder that is off when its time changes', async () => {
    await toggleSwitch('Morning reminder');

    await setReminderTime('Morning', '08:30');

    expect(getScheduledTimes(app)).toEqual({ evening: '21:00' });
  });

  it('leaves the final reminders after several changes during a slow schedule call', async () => {
    app.notifier.scheduleCalls.setMode('paused');
    await toggleSwitch('Evening reminder');
    await setReminderTime('Morning', '08:30');
    await toggleSwitch('Evening reminder');
    await toggleSwitch('Morning reminder');
    await setReminderTime('Evening', '22:15');

    await applyEvent(() => app.notifier.scheduleCalls.setMode('working'));

    expect(getScheduledTimes(app)).toEqual({ evening: '22:15' });
  });

  it('leaves the final reminders after several changes during a slow write', async () => {
    app.databases.settings.writes.setMode('paused');
    await toggleSwitch('Morning reminder');
    await setReminderTime('Evening', '20:00');
    await setReminderTime('Evening', '22:15');

    await applyEvent(() => app.databases.settings.writes.setMode('working'));

    expect(readStoredSettings(app)).toMatchObject({ morningOn: false, eveningTime: '22:15' });
    expect(getScheduledTimes(app)).toEqual({ evening: '22:15' });
  });

  it('keeps the toggle, the setting and the reminder in agreement after a double press', async () => {
    await doublePressElement(getSwitch('Morning reminder'));

    const { morningOn } = readStoredSettings(app)!;
    expect(
      screen.getByRole('switch', { name: 'Morning reminder', checked: morningOn }),
    ).toBeOnTheScreen();
    expect(app.notifier.scheduled.has('morning')).toBe(morningOn);
  });
});

describe('the evening reminder', () => {
  const RATED_EVENING = {
    localTime: `${TODAY_KEY}T20:00`,
    days: [buildDay(TODAY_KEY, { rating: 'good' })],
  };

  function listSkippedDayKeys({ notifier }: TestEnvironment) {
    return notifier.scheduled.get('evening')?.skippedDayKeys;
  }

  it('skips only tonight after a rating at 20:00', async () => {
    const app = await renderApp({ localTime: `${TODAY_KEY}T20:00`, days: [buildDay(TODAY_KEY)] });
    expect(listSkippedDayKeys(app)).toEqual([]);

    await logToday('Good');

    expect(listSkippedDayKeys(app)).toEqual([TODAY_KEY]);
  });

  it('resumes the next day without the app being opened', async () => {
    const app = await renderApp(RATED_EVENING);
    await quitApp();

    app.clock.setLocalTime(`${TODAY_KEY}T21:00`);
    expect(app.notifier.fire('evening')).toBeNull();

    app.clock.setLocalTime(`${TOMORROW_KEY}T21:00`);
    expect(app.notifier.fire('evening')).not.toBeNull();
  });

  it('skips 01:00 that night after a rating at 22:00', async () => {
    const app = await renderApp({
      localTime: `${TODAY_KEY}T22:00`,
      days: [buildDay(TODAY_KEY)],
      settings: { eveningTime: '01:00' },
    });

    await logToday('Good');

    expect(app.notifier.scheduled.get('evening')).toMatchObject({
      time: '01:00',
      skippedDayKeys: [TODAY_KEY],
    });
  });

  it('is not skipped when yesterday is rated', async () => {
    const app = await renderApp({ days: [buildDay(YESTERDAY_KEY)] });

    await pressButton(/^Log yesterday/);
    await submitLog('Good');

    expect(listSkippedDayKeys(app)).toEqual([]);
  });

  it('is scheduled again for tonight when the rated day is deleted', async () => {
    const app = await renderApp(RATED_EVENING);
    await openDayDetail('23 January');

    await deleteOpenDay();

    expect(listSkippedDayKeys(app)).toEqual([]);
  });

  it('is scheduled again for tonight when all records are erased', async () => {
    const app = await renderApp(RATED_EVENING);

    await eraseAllRecords();

    expect(listSkippedDayKeys(app)).toEqual([]);
  });
});

describe('a slow or failed schedule call', () => {
  async function renderWithScheduleMode(mode: FaultMode) {
    const app = createTestEnvironment({ days: [buildDay(TODAY_KEY)] });
    app.notifier.scheduleCalls.setMode(mode);
    await launchApp(app);
    return app;
  }

  it.each(['paused', 'failing'] as const)('does not block a save while it is %s', async mode => {
    await renderWithScheduleMode(mode);

    await logToday('Good');

    expect(getButton('Edit')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each(['paused', 'failing'] as const)('is logged if it is %s for a minute', async mode => {
    const app = await renderWithScheduleMode(mode);

    await advanceTimers(60_000);

    expect(app.logger.logError).toHaveBeenCalledWith(
      expect.stringContaining('reminder'),
      expect.any(Error),
    );
  });

  it('is retried on the next launch', async () => {
    const app = await renderWithScheduleMode('failing');
    app.notifier.scheduleCalls.setMode('working');

    await relaunchApp(app);

    expect(getScheduledTimes(app)).toEqual(DEFAULT_TIMES);
  });

  it('is retried on return to the foreground', async () => {
    const app = await renderWithScheduleMode('failing');
    app.notifier.scheduleCalls.setMode('working');

    await setAppState('active');

    expect(getScheduledTimes(app)).toEqual(DEFAULT_TIMES);
  });
});
