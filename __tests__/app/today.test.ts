import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildDay } from '../../dev/sampleJournal';
import { getButton, getGroup, getHeading, listLabels, queryButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { changeLocalTime } from '../support/systemEvents';
import { readStoredDay, TODAY_KEY, TOMORROW_KEY, YESTERDAY_KEY } from '../support/testEnvironment';
import { drawCard, pressButton, submitLog } from '../support/userActions';

describe('the evening section', () => {
  const CARD_OR_LOG_BUTTON = /^(The Star, upright|Log today)$/;

  it('moves above the card at 17:00', async () => {
    const app = await renderApp({ localTime: `${TODAY_KEY}T16:59`, days: [buildDay(TODAY_KEY)] });
    expect(listLabels(CARD_OR_LOG_BUTTON)).toEqual(['The Star, upright', 'Log today']);

    await changeLocalTime(app, `${TODAY_KEY}T17:00`);

    expect(listLabels(CARD_OR_LOG_BUTTON)).toEqual(['Log today', 'The Star, upright']);
  });

  it('is still above the card at 03:59', async () => {
    await renderApp({ localTime: `${TOMORROW_KEY}T03:59`, days: [buildDay(TODAY_KEY)] });

    expect(listLabels(CARD_OR_LOG_BUTTON)).toEqual(['Log today', 'The Star, upright']);
  });

  it('offers Edit instead of Log today for a rated day', async () => {
    await renderApp({ days: [buildDay(TODAY_KEY, { rating: 'good' })] });

    expect(getButton('Edit')).toBeOnTheScreen();
    expect(queryButton('Log today')).not.toBeOnTheScreen();
  });
});

describe('Log yesterday', () => {
  it('is shown before and after the draw', async () => {
    await renderApp({ localTime: `${TODAY_KEY}T16:59`, days: [buildDay(YESTERDAY_KEY)] });
    expect(getButton(/^Log yesterday/)).toBeOnTheScreen();

    await drawCard();

    expect(getButton(/^Log yesterday/)).toBeOnTheScreen();
  });

  it.each([
    ['from 17:00', { localTime: `${TODAY_KEY}T17:00`, days: [buildDay(YESTERDAY_KEY)] }],
    ['if yesterday is rated', { days: [buildDay(YESTERDAY_KEY, { rating: 'ok' })] }],
    ['if yesterday has no card', { days: [buildDay('2027-01-21')] }],
  ])('is hidden %s', async (_condition, options) => {
    await renderApp(options);

    expect(queryButton(/^Log yesterday/)).not.toBeOnTheScreen();
  });

  it('rates yesterday and then disappears', async () => {
    const app = await renderApp({ days: [buildDay(YESTERDAY_KEY)] });

    await pressButton(/^Log yesterday/);
    await submitLog('Not great');

    expect(readStoredDay(app, YESTERDAY_KEY)?.rating).toBe('meh');
    expect(getButton('Draw')).toBeOnTheScreen();
    expect(queryButton(/^Log yesterday/)).not.toBeOnTheScreen();
  });
});

describe('This card before', () => {
  const days = [
    buildDay('2027-01-02', { rating: 'good' }),
    buildDay('2027-01-05', { rating: 'meh', note: 'Flat tyre' }),
    buildDay('2027-01-08', { rating: 'ok', reversed: true }),
    buildDay('2027-01-11'),
    buildDay('2027-01-12', { cardId: 19 }),
    buildDay(TODAY_KEY),
  ];

  it('is hidden when a card is drawn for the first time', async () => {
    await renderApp({ days: [buildDay('2027-01-12', { cardId: 19 }), buildDay(TODAY_KEY)] });

    expect(queryButton(/^This card before/)).not.toBeOnTheScreen();
  });

  it('counts earlier days of both orientations, and neither today nor a later day', async () => {
    await renderApp({ days: [...days, buildDay(TOMORROW_KEY)] });

    expect(getButton('This card before (4)')).toBeOnTheScreen();
  });

  it('previews the latest three days', async () => {
    await renderApp({ days });

    expect(listLabels(/^\d+ Jan 2027/)).toEqual([
      '11 Jan 2027 · Upright · Not logged',
      '8 Jan 2027 · Reversed · Ordinary',
      '5 Jan 2027 · Upright · Not great. Flat tyre',
    ]);
  });

  it('opens Card detail scrolled to its history', async () => {
    await renderApp({ days });
    await pressButton('This card before (4)');
    const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');

    fireEvent(getHeading('Your record'), 'layout', { nativeEvent: { layout: { y: 900 } } });

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 900, animated: false });
  });

  it('opens Day detail from a previewed day', async () => {
    await renderApp({ days });

    await pressButton(/^8 Jan 2027/);

    expect(getHeading('Friday 8 January 2027')).toBeOnTheScreen();
  });
});

describe('the streak pill', () => {
  it('is hidden after a missed day', async () => {
    await renderApp({ days: [buildDay('2027-01-21')] });

    expect(listLabels(/in a row$/)).toEqual([]);
  });

  it('counts from yesterday until the draw, and then includes today', async () => {
    await renderApp({ days: [buildDay(YESTERDAY_KEY)] });
    expect(getGroup('1 day in a row')).toBeOnTheScreen();

    await drawCard();

    expect(getGroup('2 days in a row')).toBeOnTheScreen();
  });
});
