import { screen, within } from '@testing-library/react-native';
import { buildDay } from '../../dev/sampleJournal';
import { getOrientation } from '../../src/data/deck';
import type { DayRecord } from '../../src/types/journal';
import {
  getButton,
  getGroup,
  getHeading,
  getImage,
  getRadio,
  listCardNames,
  listLabels,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import { layOutList } from '../support/systemEvents';
import { TODAY_KEY, YESTERDAY_KEY } from '../support/testEnvironment';
import { openTab, pressButton, selectRadio } from '../support/userActions';

const STAR_DAYS = [
  buildDay('2026-12-02', { rating: 'good', note: 'Lunch with Sam' }),
  buildDay('2027-01-03', { rating: 'good', reversed: true }),
  buildDay('2027-01-04', { rating: 'meh' }),
  buildDay('2027-01-05'),
];

async function renderCards(days: DayRecord[]) {
  await renderApp({ days });
  await openTab('Cards');
}

describe('Cards', () => {
  it('prompts for a draw before any card is met', async () => {
    await renderCards([]);

    expect(getGroup('Met 0 / 78')).toBeOnTheScreen();
    expect(getHeading("No cards met yet — draw today's card")).toBeOnTheScreen();
  });

  it('opens Today from the empty state', async () => {
    await renderCards([]);

    await pressButton('Go to Today');

    expect(getButton('Draw')).toBeOnTheScreen();
  });

  it('counts a repeated card as met once', async () => {
    await renderCards([...STAR_DAYS, buildDay(TODAY_KEY, { cardId: 19 })]);

    expect(getGroup('Met 2 / 78')).toBeOnTheScreen();
  });

  it('shows the count, the ratings and the last date of each met card', async () => {
    await renderCards([
      ...STAR_DAYS,
      buildDay('2026-11-30', { cardId: 18 }),
      buildDay(YESTERDAY_KEY, { cardId: 19, rating: 'ok' }),
    ]);

    expect(listLabels(/Last drawn/)).toEqual([
      'The Star, 4 times, Good 2, Ordinary 0, Not great 1, Last drawn 5 Jan',
      'The Moon, 1 time, Good 0, Ordinary 0, Not great 0, Last drawn 30 Nov 2026',
      'The Sun, 1 time, Good 0, Ordinary 1, Not great 0, Last drawn yesterday',
    ]);
  });

  it('shows a thumbnail only for a met card', async () => {
    await renderCards(STAR_DAYS);

    // A thumbnail is hidden from screen readers, because its row already names the card.
    const queryThumbnail = (rowName: RegExp) =>
      within(getButton(rowName)).queryByLabelText(/, upright$/, { includeHiddenElements: true });
    expect(queryThumbnail(/^The Star, 4 times/)).toBeOnTheScreen();
    expect(queryThumbnail(/^The Fool, 0 times/)).not.toBeOnTheScreen();
  });
});

describe('the sort control', () => {
  const days = [
    buildDay('2027-01-01', { cardId: 36, rating: 'good' }),
    buildDay('2027-01-02', { cardId: 36, rating: 'good' }),
    buildDay('2027-01-03', { cardId: 36, rating: 'meh' }),
    buildDay('2027-01-04', { cardId: 17, rating: 'good' }),
    buildDay('2027-01-05', { cardId: 17, rating: 'meh' }),
    buildDay('2027-01-06', { cardId: 77, rating: 'good' }),
    buildDay('2027-01-07', { cardId: 22, rating: 'good' }),
  ];

  it.each([
    [
      'Count',
      'count, then deck order',
      ['Ace of Cups', 'The Star', 'Ace of Wands', 'King of Pentacles'],
    ],
    [
      'Good',
      'good days, then good share',
      ['Ace of Cups', 'Ace of Wands', 'King of Pentacles', 'The Star'],
    ],
    ['Recent', 'the last draw', ['Ace of Wands', 'King of Pentacles', 'The Star', 'Ace of Cups']],
    [
      'Deck order',
      'card number',
      ['The Fool', 'The Magician', 'The High Priestess', 'The Empress'],
    ],
  ])('%s sorts by %s', async (option, _criteria, expectedNames) => {
    await renderCards(days);

    await selectRadio(option);

    expect(getRadio(option)).toBeChecked();
    expect(listCardNames().slice(0, 4)).toEqual(expectedNames);
  });
});

describe('Card detail', () => {
  beforeEach(() => renderCards(STAR_DAYS));

  it('shows the meaning and the lucky pair of both orientations', async () => {
    await pressButton(/^The Star,/);

    for (const reversed of [false, true]) {
      const pair = getOrientation({ cardId: 17, reversed });
      for (const text of [pair.meaning, pair.luckyColorName, pair.luckyColorHex, pair.luckyItem]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
      }
    }
  });

  it('shows the totals by orientation and by rating', async () => {
    await pressButton(/^The Star,/);

    expect(listLabels(/: \d+$/)).toEqual([
      'Drawn: 4',
      'Upright: 3',
      'Reversed: 1',
      'Good: 2',
      'Ordinary: 0',
      'Not great: 1',
    ]);
  });

  it('lists the days newest first with orientation, rating and note', async () => {
    await pressButton(/^The Star,/);

    await layOutList();

    expect(listLabels(/^\d+ \w+ \d{4} ·/)).toEqual([
      '5 Jan 2027 · Upright · Not logged',
      '4 Jan 2027 · Upright · Not great',
      '3 Jan 2027 · Reversed · Good',
      '2 Dec 2026 · Upright · Good. Lunch with Sam',
    ]);
  });

  it('says "Not drawn yet" for an unmet card', async () => {
    await pressButton(/^The Fool,/);

    expect(getImage('The Fool, upright')).toBeOnTheScreen();
    expect(getHeading('Not drawn yet')).toBeOnTheScreen();
  });
});
