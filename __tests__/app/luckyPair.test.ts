import { screen } from '@testing-library/react-native';
import { buildDay, buildSpread } from '../../dev/sampleJournal';
import { getOrientation, ORIENTATIONS } from '../../src/data/deck';
import { getButton, getHeading, getToast, listAnnouncements, listLabels } from '../support/queries';
import { advanceTimers, renderApp } from '../support/renderApp';
import { TODAY_KEY, type EnvironmentOptions } from '../support/testEnvironment';
import { pressButton } from '../support/userActions';

async function renderLuckyPair(options: EnvironmentOptions = {}) {
  const app = await renderApp({ days: [buildDay(TODAY_KEY)], ...options });
  await pressButton(/^Lucky colour/);
  return app;
}

async function renderPalette(options?: EnvironmentOptions) {
  await renderLuckyPair(options);
  await pressButton(/^Your colours/);
}

describe('a lucky pair', () => {
  it('reads as one sentence to a screen reader', async () => {
    await renderApp({ days: [buildDay(TODAY_KEY)] });

    expect(getButton(/^Lucky colour/)).toHaveAccessibleName(
      'Lucky colour Pale sky, light blue, #A8C8E8, and lucky item Glass of water.',
    );
  });

  it('opens with the name, description, hex, RGB, item and both notes', async () => {
    const { luckyColorNote, luckyItemNote } = getOrientation({ cardId: 17, reversed: false });

    await renderLuckyPair();

    expect(getHeading('Pale sky')).toBeOnTheScreen();
    expect(getHeading('Glass of water')).toBeOnTheScreen();
    for (const text of [
      'Light blue',
      '#A8C8E8',
      /168\D+200\D+232/,
      luckyColorNote,
      luckyItemNote,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('switches to the other orientation', async () => {
    const reversedPair = getOrientation({ cardId: 17, reversed: true });
    await renderLuckyPair();

    await pressButton(/^The Star, reversed/);

    expect(getHeading(reversedPair.luckyColorName)).toBeOnTheScreen();
    expect(getHeading(reversedPair.luckyItem)).toBeOnTheScreen();
    expect(getButton('The Star, upright: Pale sky #A8C8E8')).toBeOnTheScreen();
  });

  it('returns to Today with one Back after switching orientation', async () => {
    await renderLuckyPair();
    await pressButton(/^The Star, reversed/);

    await pressButton('Back');

    expect(getHeading('Saturday 23 January')).toBeOnTheScreen();
  });
});

describe('Copy hex', () => {
  it('copies the hex and confirms it', async () => {
    const app = await renderLuckyPair();

    await pressButton('Copy hex');

    expect(app.clipboard.copyText.mock.calls).toEqual([['#A8C8E8']]);
    expect(getToast('Copied #A8C8E8')).toBeOnTheScreen();
  });

  it('announces the confirmation', async () => {
    await renderLuckyPair();

    await pressButton('Copy hex');

    expect(listAnnouncements()).toEqual(['Copied #A8C8E8']);
  });

  it('removes the confirmation without a press', async () => {
    await renderLuckyPair();
    await pressButton('Copy hex');

    await advanceTimers(10_000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    const app = await renderLuckyPair();
    app.clipboard.copyText.mockRejectedValue(new Error('Simulated clipboard failure'));

    await pressButton('Copy hex');

    expect(getToast("Couldn't copy — try again")).toBeOnTheScreen();
  });
});

describe('the day count of a colour', () => {
  it('counts only the days with the same card and orientation', async () => {
    await renderLuckyPair({
      days: [
        buildDay('2027-01-02'),
        buildDay('2027-01-03', { reversed: true }),
        buildDay('2027-01-04', { cardId: 19 }),
        buildDay(TODAY_KEY),
      ],
    });

    expect(screen.getByText('Your colour on 2 days, last on 23 Jan')).toBeOnTheScreen();
  });

  it('names the date of a single day', async () => {
    await renderLuckyPair();

    expect(screen.getByText('Your colour on 23 Jan')).toBeOnTheScreen();
  });

  it('says when there is no day yet', async () => {
    await renderLuckyPair();

    await pressButton(/^The Star, reversed/);

    expect(screen.getByText('Not one of your colours yet')).toBeOnTheScreen();
  });
});

describe('Your colours', () => {
  const REVERSALS_OFF_TEXT = /^Reversed colours need reversed cards/;

  it('counts each drawn orientation once', async () => {
    await renderPalette({
      days: [
        buildDay('2027-01-02'),
        buildDay('2027-01-03', { reversed: true }),
        buildDay(TODAY_KEY),
      ],
    });

    expect(getHeading('2 of 156 colours')).toBeOnTheScreen();
  });

  it('does not count the cards of a spread', async () => {
    await renderPalette({ spreads: [buildSpread(TODAY_KEY)] });

    expect(getHeading('1 of 156 colours')).toBeOnTheScreen();
  });

  it('marks only the drawn colour as drawn', async () => {
    const redPair = ORIENTATIONS.find(pair => pair.luckyColorFamily === 'red')!;

    await renderPalette({ days: [buildDay(TODAY_KEY, redPair)] });

    expect(listLabels(/, drawn$/)).toEqual([expect.stringContaining(redPair.luckyColorName)]);
  });

  it('opens the pair of a colour that has not been drawn', async () => {
    const redPair = ORIENTATIONS.find(pair => pair.luckyColorFamily === 'red')!;
    await renderPalette();

    await pressButton(new RegExp(`^${redPair.luckyColorName}, .*not drawn yet$`));

    expect(getHeading(redPair.luckyItem)).toBeOnTheScreen();
  });

  it('says that reversed colours need reversed cards while reversals are off', async () => {
    await renderPalette({ settings: { reversalsEnabled: false } });

    expect(screen.getByText(REVERSALS_OFF_TEXT)).toBeOnTheScreen();
  });

  it('does not mention the setting while reversals are on', async () => {
    await renderPalette();

    expect(screen.queryByText(REVERSALS_OFF_TEXT)).not.toBeOnTheScreen();
  });
});
