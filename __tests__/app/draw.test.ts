import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { buildDay } from '../../dev/sampleJournal';
import { getCard } from '../../src/data/deck';
import {
  getButton,
  getHeading,
  getImage,
  listAnnouncements,
  queryButton,
  queryHeading,
} from '../support/queries';
import { applyEvent, renderApp } from '../support/renderApp';
import { readStoredDay, TODAY_KEY } from '../support/testEnvironment';
import { doublePressElement, drawCard, pressButton } from '../support/userActions';

describe('before the draw', () => {
  it('offers Draw without the evening section or the three-card draw', async () => {
    await renderApp();

    expect(getButton('Draw')).toBeEnabled();
    expect(queryButton('Log today')).not.toBeOnTheScreen();
    expect(queryButton(/^Three-card draw/)).not.toBeOnTheScreen();
  });
});

describe('pressing Draw', () => {
  it('stores an unrated record for today', async () => {
    const app = await renderApp({ firstDraw: { cardId: 41, reversed: true } });

    await drawCard();

    expect(readStoredDay(app, TODAY_KEY)).toEqual({
      dayKey: '2027-01-23',
      cardId: 41,
      reversed: true,
      drawnAt: '2027-01-23T10:00:00.000Z',
      rating: null,
      note: null,
      ratedAt: null,
      updatedAt: '2027-01-23T10:00:00.000Z',
    });
  });

  it('shows the name, orientation, depiction, colour name and hex', async () => {
    await renderApp();

    await drawCard();

    for (const text of ['The Star', 'Upright', getCard(17).depiction, 'Pale sky', '#A8C8E8']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the card only after it is stored', async () => {
    const app = await renderApp();
    app.databases.journal.writes.setMode('paused');

    await drawCard();
    expect(queryHeading('The Star')).not.toBeOnTheScreen();

    await applyEvent(() => app.databases.journal.writes.setMode('working'));
    expect(getHeading('The Star')).toBeOnTheScreen();
  });

  it('stores one record, the one shown, when pressed twice quickly', async () => {
    const app = await renderApp();
    const setItem = jest.spyOn(app.storage.journal, 'setItem');

    await doublePressElement(getButton('Draw'));

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(readStoredDay(app, TODAY_KEY)).toMatchObject({ cardId: 17, reversed: false });
    expect(getImage('The Star, upright')).toBeOnTheScreen();
  });

  it('ignores a press on the lucky pair during the reveal', async () => {
    await renderApp();
    await pressButton('Draw');

    await pressButton(/^Lucky colour/);

    expect(queryHeading('Lucky colour and item')).not.toBeOnTheScreen();
  });

  it('triggers one impact haptic', async () => {
    const app = await renderApp();

    await drawCard();

    expect(app.haptics.triggerImpact).toHaveBeenCalledTimes(1);
  });

  it('announces the card and its orientation', async () => {
    await renderApp({ firstDraw: { cardId: 41, reversed: true } });

    await drawCard();

    expect(listAnnouncements()).toEqual(["Today's card is Six of Cups, reversed"]);
  });
});

describe('a card that was drawn earlier today', () => {
  it('appears without a haptic or an announcement', async () => {
    const app = await renderApp({ days: [buildDay(TODAY_KEY)] });

    expect(app.haptics.triggerImpact).not.toHaveBeenCalled();
    expect(listAnnouncements()).toEqual([]);
  });

  it.each([
    { orientation: 'reversed', expectedTransform: [{ rotate: '180deg' }] },
    { orientation: 'upright', expectedTransform: undefined },
  ])('has its image turned to $orientation', async ({ orientation, expectedTransform }) => {
    await renderApp({ days: [buildDay(TODAY_KEY, { reversed: orientation === 'reversed' })] });

    const image = within(getImage(`The Star, ${orientation}`)).UNSAFE_getByType(Image);

    expect(StyleSheet.flatten(image.props.style).transform).toEqual(expectedTransform);
  });
});
