import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildDay, buildSpread } from '../../dev/sampleJournal';
import {
  getButton,
  getGroup,
  getHeading,
  getImage,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import { pressAndroidBack } from '../support/systemEvents';
import {
  listJournalKeys,
  readStoredDay,
  type EnvironmentOptions,
} from '../support/testEnvironment';
import {
  deleteOpenDay,
  doublePressElement,
  openDayDetail,
  openTab,
  pressButton,
  submitLog,
} from '../support/userActions';

const RATED_DAY = buildDay('2027-01-20', { rating: 'good', note: 'Lunch with Sam' });
const DELETE_TITLE = 'Delete this day?';

async function renderDayDetail(options: EnvironmentOptions = {}) {
  const app = await renderApp({ days: [RATED_DAY], ...options });
  await openDayDetail('20 January');
  return app;
}

describe('the content', () => {
  it('has the date, card, lucky pair, rating and note', async () => {
    await renderDayDetail();

    expect(getHeading('Wednesday 20 January 2027')).toBeOnTheScreen();
    expect(getImage('The Star, upright')).toBeOnTheScreen();
    expect(getButton(/^Lucky colour Pale sky/)).toBeOnTheScreen();
    expect(screen.getByText('Good')).toBeOnTheScreen();
    expect(screen.getByText('Lunch with Sam')).toBeOnTheScreen();
  });

  it('has no three-card draw for a day without a spread', async () => {
    await renderDayDetail();

    expect(queryButton(/^Three-card draw/)).not.toBeOnTheScreen();
  });

  it("opens the readings of that day's spread", async () => {
    await renderDayDetail({ spreads: [buildSpread(RATED_DAY.dayKey)] });

    await pressButton(/^Three-card draw/);

    expect(getHeading('The Sun')).toBeOnTheScreen();
    expect(getHeading('Three of Swords')).toBeOnTheScreen();
    expect(getHeading('The Hermit')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('logs an unrated past day', async () => {
    const app = await renderDayDetail({ days: [buildDay('2027-01-20')] });

    await pressButton('Log this day');
    await submitLog('Ordinary');

    expect(readStoredDay(app, '2027-01-20')?.rating).toBe('ok');
  });

  it('returns to Day detail with the new rating and note', async () => {
    await renderDayDetail();

    await pressButton('Edit');
    await submitLog('Not great', 'Sam cancelled');

    expect(getHeading('Wednesday 20 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('Not great')).toBeOnTheScreen();
    expect(screen.getByText('Sam cancelled')).toBeOnTheScreen();
  });

  it('closes only Log day when Save is pressed twice quickly', async () => {
    await renderDayDetail();
    await pressButton('Edit');

    await doublePressElement(getButton('Save'));

    expect(getHeading('Wednesday 20 January 2027')).toBeOnTheScreen();
  });

  it('updates the figures on Stats and Cards', async () => {
    await renderDayDetail();

    await pressButton('Edit');
    await submitLog('Not great');

    await pressButton('Back');
    expect(getGroup('Good rate: 0%')).toBeOnTheScreen();
    expect(getButton(/^20 January, .*Not great$/)).toBeOnTheScreen();
    await openTab('Cards');
    expect(getButton(/^The Star, 1 time, Good 0, Ordinary 0, Not great 1/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the day and its spread, and no other day', async () => {
    const app = await renderDayDetail({
      days: [RATED_DAY, buildDay('2027-01-21')],
      spreads: [buildSpread(RATED_DAY.dayKey), buildSpread('2027-01-21')],
    });

    await deleteOpenDay();

    expect(listJournalKeys(app)).toEqual(['day:2027-01-21', 'spread:2027-01-21']);
  });

  it('returns to Stats with the new figures', async () => {
    await renderDayDetail({
      days: [RATED_DAY, buildDay('2027-01-21', { cardId: 19, rating: 'ok' })],
    });

    await deleteOpenDay();

    for (const label of [
      '20 January, no card',
      'Day recorded: 1',
      'Longest streak: 1',
      'Good rate: 0%',
      'Cards met: 1 of 78',
    ]) {
      expect(getGroup(label)).toBeOnTheScreen();
    }
  });

  it('keeps the day if the confirmation is cancelled', async () => {
    const app = await renderDayDetail();
    await pressButton('Delete this day');

    await pressButton('Cancel');

    expect(queryHeading(DELETE_TITLE)).not.toBeOnTheScreen();
    expect(readStoredDay(app, RATED_DAY.dayKey)).toEqual(RATED_DAY);
  });

  it('does not offer a new draw in the confirmation for a past day', async () => {
    await renderDayDetail();

    await pressButton('Delete this day');

    expect(getHeading(DELETE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/draw again/)).not.toBeOnTheScreen();
  });

  it('makes Draw available again for today, as the confirmation says', async () => {
    await renderDayDetail({ localTime: '2027-01-20T20:00' });

    await pressButton('Delete this day');
    expect(screen.getByText(/draw again today/)).toBeOnTheScreen();
    await pressButton('Delete');

    await openTab('Today');
    expect(getButton('Draw')).toBeEnabled();
  });

  if (Platform.OS === 'android') {
    it('closes the confirmation before the screen on Android back', async () => {
      await renderDayDetail();
      await pressButton('Delete this day');

      await pressAndroidBack();
      expect(queryHeading(DELETE_TITLE)).not.toBeOnTheScreen();
      expect(getHeading('Wednesday 20 January 2027')).toBeOnTheScreen();

      await pressAndroidBack();
      expect(getHeading('Stats')).toBeOnTheScreen();
    });
  }
});
