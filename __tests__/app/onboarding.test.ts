import { screen } from '@testing-library/react-native';
import { getButton, getHeading } from '../support/queries';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getScheduledTimes, readStoredSettings } from '../support/testEnvironment';
import { pressButton, setReminderTime } from '../support/userActions';

async function renderRemindersStep() {
  const app = await renderApp({ settings: null });
  await pressButton('Continue');
  return app;
}

it('states the stance, the disclaimer and that records stay on the phone', async () => {
  await renderApp({ settings: null });

  expect(getHeading('Dawncard')).toBeOnTheScreen();
  expect(screen.getByText('No fortune-telling')).toBeOnTheScreen();
  expect(screen.getByText('For entertainment')).toBeOnTheScreen();
  expect(screen.getByText(/medical, legal or money decisions, consult a/)).toBeOnTheScreen();
  expect(screen.getByText(/no backup.*never leave this phone/)).toBeOnTheScreen();
});

it('proposes 07:00 and 21:00', async () => {
  await renderRemindersStep();

  expect(getButton(/^Morning reminder time, (07:00|7:00\sAM)$/i)).toBeOnTheScreen();
  expect(getButton(/^Evening reminder time, (21:00|9:00\sPM)$/i)).toBeOnTheScreen();
});

it('asks for permission only on Get started', async () => {
  const app = await renderRemindersStep();
  expect(app.notifier.permission).toBe('undetermined');

  await pressButton('Get started');

  expect(app.notifier.permission).toBe('granted');
});

it('stores the default settings', async () => {
  const app = await renderRemindersStep();

  await pressButton('Get started');

  expect(readStoredSettings(app)).toEqual({
    reversalsEnabled: true,
    morningOn: true,
    morningTime: '07:00',
    eveningOn: true,
    eveningTime: '21:00',
    onboarded: true,
    dayBoundaryHour: 4,
  });
});

it('schedules both reminders at the chosen times', async () => {
  const app = await renderRemindersStep();
  await setReminderTime('Morning', '06:15');
  await setReminderTime('Evening', '22:45');

  await pressButton('Get started');

  expect(getScheduledTimes(app)).toEqual({ morning: '06:15', evening: '22:45' });
});

it.each(['granted', 'denied'] as const)('opens Today when permission is %s', async promptResult => {
  const app = await renderRemindersStep();
  app.notifier.promptResult = promptResult;

  await pressButton('Get started');

  expect(getButton('Draw')).toBeOnTheScreen();
});

it.each(['failing', 'paused'] as const)(
  'opens Today when the permission request is %s',
  async mode => {
    const app = await renderRemindersStep();
    app.notifier.permissionRequests.setMode(mode);

    await pressButton('Get started');

    expect(getButton('Draw')).toBeOnTheScreen();
  },
);

it('is not shown on the next launch', async () => {
  const app = await renderRemindersStep();
  await pressButton('Get started');

  await relaunchApp(app);

  expect(getButton('Draw')).toBeOnTheScreen();
});

it('is shown again if the app was closed before Get started', async () => {
  const app = await renderRemindersStep();

  await relaunchApp(app);

  expect(getButton('Continue')).toBeOnTheScreen();
});
