import { screen } from '@testing-library/react-native';
import { buildDay } from '../../dev/sampleJournal';
import { getButton, getGroup, getHeading, queryButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { changeLocalTime, changeTimeZone, setAppState } from '../support/systemEvents';
import {
  listJournalKeys,
  readStoredDay,
  TODAY_KEY,
  TOMORROW_KEY,
  YESTERDAY_KEY,
} from '../support/testEnvironment';
import {
  drawCard,
  enterNote,
  openTab,
  pressButton,
  revealSpread,
  submitLog,
} from '../support/userActions';

it('starts the new day at exactly 04:00 while the app is open', async () => {
  const app = await renderApp({ localTime: `${TOMORROW_KEY}T03:59`, days: [buildDay(TODAY_KEY)] });

  await changeLocalTime(app, `${TOMORROW_KEY}T04:00`);

  expect(getHeading('Sunday 24 January')).toBeOnTheScreen();
  expect(getButton('Draw')).toBeOnTheScreen();
});

it('starts the new day on return to the foreground', async () => {
  const app = await renderApp({ days: [buildDay(TODAY_KEY)] });
  await setAppState('background');
  app.clock.setLocalTime(`${TOMORROW_KEY}T07:00`);

  await setAppState('active');

  expect(getHeading('Sunday 24 January')).toBeOnTheScreen();
  expect(getButton('Draw')).toBeOnTheScreen();
});

it('stores a draw at 01:30 under the previous day', async () => {
  const app = await renderApp({ localTime: '2027-01-24T01:30' });

  await drawCard();

  expect(listJournalKeys(app)).toEqual(['day:2027-01-23']);
});

it('draws for the new day when 04:00 has passed and Today still shows the old one', async () => {
  const app = await renderApp({ localTime: '2027-01-24T03:59' });
  app.clock.setLocalTime('2027-01-24T04:00');

  await drawCard();

  expect(listJournalKeys(app)).toEqual(['day:2027-01-24']);
  expect(getHeading('Sunday 24 January')).toBeOnTheScreen();
});

it('shows a log at 00:20 on 9 September as 8 September on every screen', async () => {
  await renderApp({ localTime: '2027-09-09T00:20', days: [buildDay('2027-09-08')] });

  await pressButton('Log today');
  expect(screen.getByText(/^Wednesday 8 September/)).toBeOnTheScreen();
  await submitLog('Good');
  expect(getHeading('Wednesday 8 September')).toBeOnTheScreen();
  await openTab('Stats');
  expect(getButton(/^8 September, today, .*Good$/)).toBeOnTheScreen();
  await openTab('Cards');
  await pressButton(/^The Star, .*Last drawn today$/);
  await pressButton('8 Sep 2027 · Upright · Good');
  expect(getHeading('Wednesday 8 September 2027')).toBeOnTheScreen();
});

it('displays day key 2027-01-23 as 23 January in Los Angeles', async () => {
  await renderApp({ localTime: '2027-01-23T22:00', timeZone: 'America/Los_Angeles' });

  expect(getHeading('Saturday 23 January')).toBeOnTheScreen();
});

it('uses a new time zone for the next draw and leaves earlier records unchanged', async () => {
  const today = buildDay(TODAY_KEY, { cardId: 19 });
  const app = await renderApp({
    localTime: `${TODAY_KEY}T22:00`,
    timeZone: 'Europe/London',
    days: [today],
  });

  await changeTimeZone(app, 'Asia/Tokyo');
  await drawCard();

  expect(readStoredDay(app, TOMORROW_KEY)?.cardId).toBe(17);
  expect(readStoredDay(app, TODAY_KEY)).toEqual(today);
});

describe('when the clock moves back to a recorded day', () => {
  beforeEach(async () => {
    const app = await renderApp({
      days: [
        buildDay('2027-01-20'),
        buildDay('2027-01-21', { cardId: 19 }),
        buildDay(YESTERDAY_KEY),
        buildDay(TODAY_KEY),
      ],
    });
    await changeLocalTime(app, '2027-01-21T10:00');
  });

  it("shows that day's card", () => {
    expect(getHeading('The Sun')).toBeOnTheScreen();
    expect(queryButton('Draw')).not.toBeOnTheScreen();
  });

  it('keeps the later records outside the current streak', async () => {
    await openTab('Stats');

    expect(getGroup('Current streak: 2')).toBeOnTheScreen();
    expect(getGroup('Longest streak: 4')).toBeOnTheScreen();
  });
});

describe('a screen that is opened at 03:58 and used at 04:02', () => {
  const options = { localTime: '2027-01-24T03:58', days: [buildDay('2027-01-23')] };

  it('saves the log to the day that Log day was opened for', async () => {
    const app = await renderApp(options);
    await pressButton('Log today');
    enterNote('Up late');
    await changeLocalTime(app, '2027-01-24T04:02');

    await submitLog('Good');

    expect(listJournalKeys(app)).toEqual(['day:2027-01-23']);
    expect(readStoredDay(app, '2027-01-23')).toMatchObject({ rating: 'good', note: 'Up late' });
  });

  it('stores the spread under the day that Spread was opened for', async () => {
    const app = await renderApp(options);
    await pressButton(/^Three-card draw/);
    await changeLocalTime(app, '2027-01-24T04:02');

    await revealSpread();

    expect(listJournalKeys(app)).toEqual(['day:2027-01-23', 'spread:2027-01-23']);
  });
});
