import { screen } from '@testing-library/react-native';
import { getButton, queryButton } from '../support/queries';
import { launchApp, relaunchApp, renderApp } from '../support/renderApp';
import { setAppState } from '../support/systemEvents';
import {
  createTestEnvironment,
  getScheduledTimes,
  readStoredSettings,
  type EnvironmentOptions,
} from '../support/testEnvironment';
import {
  openTab,
  pressButton,
  selectRadio,
  setReminderTime,
  toggleSwitch,
} from '../support/userActions';

const PERMISSION_WARNING = 'Notifications are off in system settings';

async function renderSettings(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it('shows the disclaimer, the privacy line, the image credit and the version', async () => {
  await renderSettings();

  expect(screen.getByText(/for entertainment.*medical, legal or money/)).toBeOnTheScreen();
  expect(screen.getByText(/No account and no backup/)).toBeOnTheScreen();
  expect(screen.getByText(/public-domain 1909 deck art by Pamela Colman Smith/)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it.each(['Reversed cards', 'Morning reminder', 'Evening reminder'])(
  'keeps only "%s" off after it is toggled and the app is relaunched',
  async label => {
    const app = await renderSettings();

    await toggleSwitch(label);
    await relaunchApp(app);

    await openTab('Settings');
    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(label);
  },
);

describe('the time picker', () => {
  it('stores and shows the chosen time', async () => {
    const app = await renderSettings();

    await setReminderTime('Evening', '22:30');

    expect(readStoredSettings(app)?.eveningTime).toBe('22:30');
    expect(getButton(/^Evening reminder time, (22:30|10:30\sPM)$/i)).toBeOnTheScreen();
  });

  it('keeps the time when it is cancelled', async () => {
    const app = await renderSettings();
    await pressButton(/^Evening reminder time/);
    await selectRadio('Hour 22');

    await pressButton('Cancel');

    expect(readStoredSettings(app)?.eveningTime).toBe('21:00');
  });
});

describe('the notification permission', () => {
  it('has no warning while it is granted', async () => {
    await renderSettings();

    expect(screen.queryByText(PERMISSION_WARNING)).not.toBeOnTheScreen();
  });

  it('links to the system settings while it is denied', async () => {
    const app = await renderSettings({ permission: 'denied' });

    await pressButton(/^Open system settings/);

    expect(app.notifier.openedSettings).toEqual(['notifications']);
  });

  it('takes effect on return from the system settings where it was granted', async () => {
    const app = await renderSettings({ permission: 'denied' });
    await setAppState('background');
    app.notifier.permission = 'granted';

    await setAppState('active');

    expect(screen.queryByText(PERMISSION_WARNING)).not.toBeOnTheScreen();
    expect(getScheduledTimes(app)).toEqual({ morning: '07:00', evening: '21:00' });
  });

  it('has a warning on return from the system settings where it was revoked', async () => {
    const app = await renderSettings();
    await setAppState('background');
    app.notifier.permission = 'denied';

    await setAppState('active');

    expect(screen.getByText(PERMISSION_WARNING)).toBeOnTheScreen();
  });

  it('can be requested if the system has never asked', async () => {
    const app = await renderSettings({ permission: 'undetermined' });

    await pressButton(/^Allow notifications/);

    expect(queryButton(/^Allow notifications/)).not.toBeOnTheScreen();
    expect(getScheduledTimes(app)).toEqual({ morning: '07:00', evening: '21:00' });
  });
});

describe('a missing exact-alarm permission', () => {
  async function renderWithoutExactAlarms() {
    const app = createTestEnvironment();
    app.notifier.allowsExactAlarms = false;
    await launchApp(app);
    await openTab('Settings');
    return app;
  }

  it('has a row that opens its system settings', async () => {
    const app = await renderWithoutExactAlarms();

    await pressButton(/^Allow on-time reminders/);

    expect(app.notifier.openedSettings).toEqual(['exactAlarms']);
  });

  it('has no row after it is granted', async () => {
    const app = await renderWithoutExactAlarms();
    app.notifier.allowsExactAlarms = true;

    await setAppState('active');

    expect(queryButton(/^Allow on-time reminders/)).not.toBeOnTheScreen();
  });
});
