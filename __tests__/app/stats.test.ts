import { buildDay } from '../../dev/sampleJournal';
import { addDays } from '../../src/domain/dayKey';
import type { DayRecord } from '../../src/types/journal';
import { getButton, getGroup, getHeading, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { TODAY_KEY, YESTERDAY_KEY } from '../support/testEnvironment';
import { openTab, pressButton } from '../support/userActions';

const [MAJOR_CARD_ID, WANDS_CARD_ID, CUPS_CARD_ID] = [0, 22, 36];

async function renderStats(days: DayRecord[]) {
  await renderApp({ days });
  await openTab('Stats');
}

/** Returns consecutive days from 1 December 2026 with `drawCount` draws of each `cardId`. */
function buildDraws(...entries: [cardId: number, drawCount: number][]): DayRecord[] {
  return entries
    .flatMap(([cardId, drawCount]) => Array<number>(drawCount).fill(cardId))
    .map((cardId, index) => buildDay(addDays('2026-12-01', index), { cardId }));
}

describe('the summary', () => {
  it('shows dashes before any draw', async () => {
    await renderStats([]);

    for (const label of [/^Days recorded/, /^Current streak/, /^Longest streak/, /^Good rate/]) {
      expect(getGroup(label)).toHaveTextContent(/^—/);
    }
  });

  it('opens Today from the prompt to draw', async () => {
    await renderStats([]);

    await pressButton("Draw today's card");

    expect(getButton('Draw')).toBeOnTheScreen();
  });

  it('shows a dash for the good rate while no day is rated', async () => {
    await renderStats([buildDay(TODAY_KEY)]);

    expect(getGroup('Days recorded: 0')).toBeOnTheScreen();
    expect(getGroup(/^Good rate/)).toHaveTextContent(/^—/);
  });

  it('keeps the longest streak after a gap', async () => {
    await renderStats(
      ['2026-12-30', '2026-12-31', '2027-01-01', YESTERDAY_KEY].map(dayKey => buildDay(dayKey)),
    );

    expect(getGroup('Current streak: 1')).toBeOnTheScreen();
    expect(getGroup('Longest streak: 3')).toBeOnTheScreen();
  });

  it('continues a streak across the start of daylight saving time', async () => {
    await renderApp({
      localTime: '2027-03-15T10:00',
      timeZone: 'America/New_York',
      days: ['2027-03-13', '2027-03-14', '2027-03-15'].map(dayKey => buildDay(dayKey)),
    });

    await openTab('Stats');

    expect(getGroup('Longest streak: 3')).toBeOnTheScreen();
  });

  it('counts both orientations of a card as one card and two colours', async () => {
    await renderStats([buildDay(YESTERDAY_KEY, { reversed: true }), buildDay(TODAY_KEY)]);

    expect(getGroup('Cards met: 1 of 78')).toBeOnTheScreen();
    expect(getButton('Your colours: 2 of 156')).toBeOnTheScreen();
  });

  it('links to Your colours', async () => {
    await renderStats([buildDay(TODAY_KEY)]);

    await pressButton(/^Your colours/);

    expect(getHeading('1 of 156 colours')).toBeOnTheScreen();
  });
});

describe('the suit chart', () => {
  it('states the actual and the expected share of each suit', async () => {
    await renderStats(buildDraws([MAJOR_CARD_ID, 1], [CUPS_CARD_ID, 3]));

    expect(listLabels(/expected$/)).toEqual([
      'Major: 1 draw, 25% of your draws, 28% expected',
      'Wands: 0 draws, 0% of your draws, 18% expected',
      'Cups: 3 draws, 75% of your draws, 18% expected',
      'Swords: 0 draws, 0% of your draws, 18% expected',
      'Pentacles: 0 draws, 0% of your draws, 18% expected',
    ]);
  });

  it('is titled "Suits" below 20 draws', async () => {
    await renderStats(buildDraws([CUPS_CARD_ID, 19]));

    expect(getHeading('Suits')).toBeOnTheScreen();
  });

  it('is titled "Suits" on a tie', async () => {
    await renderStats(buildDraws([WANDS_CARD_ID, 10], [CUPS_CARD_ID, 10]));

    expect(getHeading('Suits')).toBeOnTheScreen();
  });

  it('names the suit that most exceeds its share, even if another has more draws', async () => {
    await renderStats(buildDraws([MAJOR_CARD_ID, 9], [CUPS_CARD_ID, 8], [WANDS_CARD_ID, 3]));

    expect(getHeading('More Cups than expected')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  beforeEach(() =>
    renderStats([
      buildDay('2025-10-14'),
      buildDay('2026-12-02'),
      buildDay(YESTERDAY_KEY, { rating: 'good' }),
    ]),
  );

  it("describes each day's card, colour and rating", () => {
    expect(listLabels(/^2[123] January/)).toEqual([
      '21 January, no card',
      '22 January, The Star, upright, Pale sky, Good',
      '23 January, today, no card',
    ]);
  });

  it('starts at the current month and cannot page past it', () => {
    expect(getHeading('January 2027')).toBeOnTheScreen();
    expect(getButton('Next month')).toBeDisabled();
    expect(getButton('Next year')).toBeDisabled();
  });

  it('pages by month', async () => {
    await pressButton('Previous month');
    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(getButton(/^2 December, The Star/)).toBeOnTheScreen();

    await pressButton('Next month');
    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  it('pages by year', async () => {
    await pressButton('Previous year');
    expect(getHeading('January 2026')).toBeOnTheScreen();

    await pressButton('Next year');
    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  it('stops at the first recorded month', async () => {
    await pressButton('Previous year');
    await pressButton('Previous year');

    expect(getHeading('October 2025')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
    expect(getButton('Previous year')).toBeDisabled();
  });
});
