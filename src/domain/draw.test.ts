import { expectUniformDistribution } from '../../__tests__/fixtures/distribution';
import { createSeededRandom } from '../../dev/seededRandom';
import { drawCard } from './draw';

function drawSample(reversalsEnabled: boolean, excludedCardIds?: number[]) {
  const getRandom = createSeededRandom(1);
  return Array.from({ length: 20_000 }, () =>
    drawCard(getRandom, reversalsEnabled, excludedCardIds),
  );
}

describe('drawCard', () => {
  const cards = drawSample(true);

  it.each([
    [0, 0],
    [1 - Number.EPSILON / 2, 77],
  ])('maps the random value %p to card %i', (randomValue, expectedCardId) => {
    expect(drawCard(() => randomValue, false).cardId).toBe(expectedCardId);
  });

  it('draws the 78 cards uniformly', () => {
    expectUniformDistribution(
      cards.map(card => card.cardId),
      78,
    );
  });

  it('reverses half of the cards', () => {
    expectUniformDistribution(
      cards.map(card => card.reversed),
      2,
    );
  });

  it('draws the orientation independently of the card', () => {
    expectUniformDistribution(
      cards.map(card => `${card.cardId} ${card.reversed}`),
      156,
    );
  });

  it('reverses no card when reversals are off', () => {
    expect(drawSample(false).some(card => card.reversed)).toBe(false);
  });

  it('never draws an excluded card', () => {
    const excludedIds = [0, 40, 77];

    expect(drawSample(true, excludedIds).some(card => excludedIds.includes(card.cardId))).toBe(
      false,
    );
  });

  it.each([1, -0.1, NaN])('throws for the random value %p', randomValue => {
    expect(() => drawCard(() => randomValue, true)).toThrow(RangeError);
  });
});
