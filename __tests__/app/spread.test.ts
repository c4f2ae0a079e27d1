import { screen, within } from '@testing-library/react-native';
import { buildDay, buildSpread } from '../../dev/sampleJournal';
import { getCard, getOrientation } from '../../src/data/deck';
import { getButton, listAnnouncements, listLabels, queryButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import {
  readStoredSpread,
  TODAY_KEY,
  YESTERDAY_KEY,
  type EnvironmentOptions,
} from '../support/testEnvironment';
import {
  doublePressElement,
  pressButton,
  revealSpread,
  waitForReveal,
} from '../support/userActions';

const CARD_LABEL = /, (upright|reversed)$/;

async function renderSpread(options: EnvironmentOptions = {}) {
  const app = await renderApp({ days: [buildDay(TODAY_KEY)], ...options });
  await pressButton(/^Three-card draw/);
  return app;
}

it('starts with three labelled slots and draws nothing until Reveal', async () => {
  const app = await renderSpread();

  expect(screen.getAllByText(/^(Morning|Noon|Night)$/)).toHaveLength(3);
  expect(listLabels(CARD_LABEL)).toEqual([]);
  expect(readStoredSpread(app, TODAY_KEY)).toBeNull();
});

it.each([
  { position: 'Morning', label: 'The Sun, upright', cardId: 19, reversed: false },
  { position: 'Noon', label: 'Three of Swords, reversed', cardId: 52, reversed: true },
  { position: 'Night', label: 'The Hermit, upright', cardId: 9, reversed: false },
])('shows the card, meaning and lucky pair for $position', async ({ position, label, ...card }) => {
  const { meaning, luckyColorName, luckyColorHex, luckyItem } = getOrientation(card);

  await renderSpread({ spreads: [buildSpread(TODAY_KEY)] });

  const page = within(screen.getByLabelText(position));
  expect(page.getByRole('img', { name: label })).toBeOnTheScreen();
  for (const text of [meaning, luckyColorName, luckyColorHex, luckyItem]) {
    expect(page.getByText(text)).toBeOnTheScreen();
  }
});

it('offers no second draw on the same day', async () => {
  await renderSpread();
  await revealSpread();

  await pressButton('Back');
  await pressButton(/^Three-card draw/);

  expect(listLabels(CARD_LABEL)).toHaveLength(3);
  expect(queryButton('Reveal')).not.toBeOnTheScreen();
});

it("offers a draw although yesterday's spread exists", async () => {
  await renderSpread({
    days: [buildDay(YESTERDAY_KEY), buildDay(TODAY_KEY)],
    spreads: [buildSpread(YESTERDAY_KEY)],
  });

  expect(getButton('Reveal')).toBeEnabled();
});

it('stores one spread, the one shown, when Reveal is pressed twice quickly', async () => {
  const app = await renderSpread();
  const setItem = jest.spyOn(app.storage.journal, 'setItem');

  await doublePressElement(getButton('Reveal'));
  await waitForReveal();

  const { morningCardId, noonCardId, nightCardId } = readStoredSpread(app, TODAY_KEY)!;
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(listLabels(CARD_LABEL).map(label => label.replace(CARD_LABEL, ''))).toEqual(
    [morningCardId, noonCardId, nightCardId].map(cardId => getCard(cardId).name),
  );
});

it("can draw today's daily card, also reversed", async () => {
  const app = await renderSpread({ firstDraw: { cardId: 17, reversed: true } });

  await revealSpread();

  expect(readStoredSpread(app, TODAY_KEY)).toMatchObject({
    morningCardId: 17,
    morningReversed: true,
  });
});

it('draws only upright cards with reversals off', async () => {
  const app = await renderSpread({
    settings: { reversalsEnabled: false },
    firstDraw: { cardId: 17, reversed: true },
  });

  await revealSpread();

  expect(readStoredSpread(app, TODAY_KEY)).toMatchObject({
    morningReversed: false,
    noonReversed: false,
    nightReversed: false,
  });
});

it('signals the reveal with one haptic and one announcement', async () => {
  const app = await renderSpread();

  await revealSpread();

  expect(app.haptics.triggerImpact).toHaveBeenCalledTimes(1);
  expect(listAnnouncements()).toEqual(['Your three cards are revealed']);
});
