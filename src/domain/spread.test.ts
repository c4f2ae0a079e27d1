import { expectUniformDistribution } from '../../__tests__/fixtures/distribution';
import { buildSpread } from '../../dev/sampleJournal';
import { createSeededRandom } from '../../dev/seededRandom';
import type { SpreadRecord } from '../types/journal';
import { drawSpread, getSpreadCard, SPREAD_POSITIONS } from './spread';

const listCardIds = (spread: SpreadRecord) => [
  spread.morningCardId,
  spread.noonCardId,
  spread.nightCardId,
];
const listReversals = (spread: SpreadRecord) => [
  spread.morningReversed,
  spread.noonReversed,
  spread.nightReversed,
];

describe('drawSpread', () => {
  const getRandom = createSeededRandom(1);
  const spreads = Array.from({ length: 10_000 }, () =>
    drawSpread('2027-01-23', getRandom, true, 0),
  );

  it('records the day key and the time', () => {
    const drawnAt = '2027-01-24T04:02:00.000Z';
    const spread = drawSpread('2027-01-23', () => 0, true, Date.parse(drawnAt));

    expect(spread).toMatchObject({ dayKey: '2027-01-23', drawnAt });
  });

  it('draws three distinct cards', () => {
    expect(spreads.filter(spread => new Set(listCardIds(spread)).size < 3)).toEqual([]);
  });

  it.each(SPREAD_POSITIONS)('draws the %s card uniformly', position => {
    expectUniformDistribution(
      spreads.map(spread => spread[`${position}CardId`]),
      78,
    );
  });

  it.each([
    ['noon', 'morning'],
    ['night', 'morning'],
    ['night', 'noon'],
  ] as const)('draws the %s card at a uniform offset from the %s card', (later, earlier) => {
    const offsets = spreads.map(
      spread => (spread[`${later}CardId`] - spread[`${earlier}CardId`] + 78) % 78,
    );

    expectUniformDistribution(offsets, 77);
  });

  it('draws the eight combinations of orientations uniformly', () => {
    expectUniformDistribution(
      spreads.map(spread => listReversals(spread).join()),
      8,
    );
  });

  it('reverses no card when reversals are off', () => {
    expect(listReversals(drawSpread('2027-01-23', () => 0, false, 0))).not.toContain(true);
  });
});

describe('getSpreadCard', () => {
  it('returns the card and orientation at a position', () => {
    const spread = buildSpread('2027-01-23', { noonCardId: 40, noonReversed: true });

    expect(getSpreadCard(spread, 'noon')).toEqual({ cardId: 40, reversed: true });
  });
});
