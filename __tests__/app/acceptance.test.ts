import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { buildDay } from '../../dev/sampleJournal';
import { allowConsoleError } from '../support/consoleGuard';
import {
  getButton,
  getGroup,
  getImage,
  getNoteField,
  listCardNames,
  listLabels,
  queryButton,
  queryHeading,
} from '../support/queries';
import { applyEvent, relaunchApp, renderApp } from '../support/renderApp';
import { changeLocalTime } from '../support/systemEvents';
import { readStoredDay, TODAY_KEY, TOMORROW_KEY, YESTERDAY_KEY } from '../support/testEnvironment';
import {
  deleteOpenDay,
  drawCard,
  enterNote,
  logToday,
  openDayDetail,
  openTab,
  pressButton,
  revealSpread,
  selectRadio,
  toggleSwitch,
} from '../support/userActions';

afterEach(() => onlineManager.setOnline(true));

it('shows the first card with its reading and lucky pair, and counts it as met', async () => {
  await renderApp();

  await drawCard();

  expect(getImage('The Star, upright')).toBeOnTheScreen();
  expect(screen.getByText('Quiet hope after strain; a clear view returns.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pale sky, light blue')).toHaveStyle({ backgroundColor: '#A8C8E8' });
  expect(screen.getByText('Glass of water')).toBeOnTheScreen();
  await openTab('Cards');
  expect(getGroup('Met 1 / 78')).toBeOnTheScreen();
});

it('shows the same card without Draw after a relaunch at 23:00', async () => {
  const app = await renderApp({ localTime: `${TODAY_KEY}T10:00` });
  await drawCard();

  app.clock.setLocalTime(`${TODAY_KEY}T23:00`);
  await relaunchApp(app);

  expect(getImage('The Star, upright')).toBeOnTheScreen();
  expect(queryButton('Draw')).not.toBeOnTheScreen();
});

it('keeps the card at 03:59 and offers a new draw at 04:01', async () => {
  const app = await renderApp({ localTime: `${TODAY_KEY}T10:00` });
  await drawCard();

  await changeLocalTime(app, `${TOMORROW_KEY}T03:59`);
  expect(getImage('The Star, upright')).toBeOnTheScreen();
  expect(queryButton('Draw')).not.toBeOnTheScreen();

  await changeLocalTime(app, `${TOMORROW_KEY}T04:01`);
  expect(queryHeading('The Star')).not.toBeOnTheScreen();
  expect(getButton('Draw')).toBeOnTheScreen();
});

it('draws only upright cards with reversals off, and keeps an earlier day reversed', async () => {
  const app = await renderApp({
    localTime: '2027-01-10T10:00',
    days: [buildDay('2027-01-09', { reversed: true })],
  });
  const dayKeys = Array.from({ length: 20 }, (_, index) => `2027-01-${10 + index}`);
  await openTab('Settings');
  await toggleSwitch('Reversed cards');
  await openTab('Today');

  for (const dayKey of dayKeys) {
    await changeLocalTime(app, `${dayKey}T10:00`);
    await pressButton('Draw');
  }

  expect(dayKeys.map(dayKey => readStoredDay(app, dayKey)?.reversed)).toEqual(
    Array(20).fill(false),
  );
  await openDayDetail('9 January');
  expect(getImage('The Star, reversed')).toBeOnTheScreen();
});

it('stops a note at 60 characters and shows it on Today with the rating', async () => {
  const expectedNote = '0123456789'.repeat(6);
  await renderApp({ days: [buildDay(TODAY_KEY)] });
  await pressButton('Log today');
  await selectRadio('Ordinary');

  enterNote('0123456789'.repeat(7));
  expect(getNoteField()).toHaveDisplayValue(expectedNote);

  await pressButton('Save');
  expect(queryButton('Save')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Ordinary')).toBeOnTheScreen();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

it('lists the earlier day with its rating and note when a card repeats', async () => {
  await renderApp({
    days: [buildDay('2026-12-02', { cardId: 5, rating: 'good', note: 'Lunch with Sam' })],
    firstDraw: { cardId: 5, reversed: false },
  });

  await drawCard();

  expect(getButton('This card before (1)')).toBeOnTheScreen();
  expect(getButton('2 Dec 2026 · Upright · Good. Lunch with Sam')).toBeOnTheScreen();
});

it('counts an unrated day in the streak, but not in days recorded or the good rate', async () => {
  await renderApp({
    days: [
      buildDay('2027-01-20', { rating: 'good' }),
      buildDay('2027-01-21', { rating: 'good' }),
      buildDay(YESTERDAY_KEY, { rating: 'meh' }),
      buildDay(TODAY_KEY),
    ],
  });

  await openTab('Stats');

  expect(getGroup('Current streak: 4')).toBeOnTheScreen();
  expect(getGroup('Days recorded: 3')).toBeOnTheScreen();
  expect(getGroup('Good rate: 67%')).toBeOnTheScreen();
});

it('sorts by Recent with the latest card first and unmet cards last in deck order', async () => {
  await renderApp({
    days: [
      buildDay('2026-12-30', { cardId: 19 }),
      buildDay('2027-01-05', { cardId: 1 }),
      buildDay('2027-01-20', { cardId: 77 }),
    ],
  });
  await openTab('Cards');

  await selectRadio('Recent');

  expect(listCardNames().slice(0, 6)).toEqual([
    'King of Pentacles',
    'The Magician',
    'The Sun',
    'The Fool',
    'The High Priestess',
    'The Empress',
  ]);
});

it('reveals three distinct cards that persist and do not change the card counts', async () => {
  const app = await renderApp({ days: [buildDay(TODAY_KEY)] });
  await pressButton(/^Three-card draw/);

  await revealSpread();
  const cardLabels = listLabels(/, (upright|reversed)$/);
  expect(new Set(cardLabels.map(label => label.split(',')[0])).size).toBe(3);
  expect(listLabels(/^(Morning|Noon|Night)$/)).toEqual(['Morning', 'Noon', 'Night']);

  await relaunchApp(app);
  await pressButton(/^Three-card draw/);
  expect(listLabels(/, (upright|reversed)$/)).toEqual(cardLabels);

  await pressButton('Back');
  await openTab('Cards');
  expect(getGroup('Met 1 / 78')).toBeOnTheScreen();
  expect(getButton(/^The Star, 1 time,/)).toBeOnTheScreen();
});

it('draws and saves offline, with an empty ad bar of unchanged height', async () => {
  allowConsoleError(/Simulated ad failure/);
  onlineManager.setOnline(false);
  const app = await renderApp();
  await applyEvent(() => app.adStatus.setState('failed'));

  await drawCard();

  expect(getImage('The Star, upright')).toBeOnTheScreen();
  expect(readStoredDay(app, TODAY_KEY)).toMatchObject({ cardId: 17, reversed: false });
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
  expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: 50 });
});

it('warns about a denied permission in Settings, and still draws and logs', async () => {
  const app = await renderApp({ permission: 'denied' });

  await openTab('Settings');
  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  expect(getButton(/^Open system settings/)).toBeOnTheScreen();

  await openTab('Today');
  await drawCard();
  await logToday('Good');
  expect(readStoredDay(app, TODAY_KEY)).toMatchObject({ cardId: 17, rating: 'good' });
});

it('removes a deleted day from Card detail, the counts and the streak', async () => {
  await renderApp({
    days: ['2027-01-21', YESTERDAY_KEY, TODAY_KEY].map(dayKey => buildDay(dayKey)),
  });
  await openTab('Cards');
  await pressButton(/^The Star, 3 times,/);
  await pressButton(/^22 Jan 2027/);

  await deleteOpenDay();

  expect(listLabels(/^\d+ Jan 2027/)).toEqual([
    '23 Jan 2027 · Upright · Not logged',
    '21 Jan 2027 · Upright · Not logged',
  ]);
  expect(getGroup('Drawn: 2')).toBeOnTheScreen();
  await pressButton('Back');
  expect(getButton(/^The Star, 2 times,/)).toBeOnTheScreen();
  await openTab('Stats');
  expect(getGroup('Current streak: 1')).toBeOnTheScreen();
});
