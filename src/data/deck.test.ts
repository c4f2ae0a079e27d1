import { CARD_IMAGES } from './cardImages';
import { getCard, getOrientation } from './deck';

const INVALID_CARD_IDS = [-1, 78, 0.5, NaN];

describe('getCard', () => {
  it.each([
    [0, 'The Fool'],
    [8, 'Strength'],
    [11, 'Justice'],
    [77, 'King of Pentacles'],
  ])('returns card %i as %s', (cardId, name) => {
    expect(getCard(cardId)).toMatchObject({ id: cardId, name });
  });

  it('attaches the image asset with the same ID', () => {
    expect(getCard(17).imageAsset).toBe(CARD_IMAGES[17]);
  });

  it.each(INVALID_CARD_IDS)('throws a RangeError for cardId %p', cardId => {
    expect(() => getCard(cardId)).toThrow(RangeError);
  });
});

describe('getOrientation', () => {
  it.each([
    { cardId: 0, reversed: false },
    { cardId: 0, reversed: true },
    { cardId: 77, reversed: false },
    { cardId: 77, reversed: true },
  ])('returns the record for cardId $cardId with reversed $reversed', drawnCard => {
    expect(getOrientation(drawnCard)).toMatchObject(drawnCard);
  });

  it.each(INVALID_CARD_IDS)('throws a RangeError for cardId %p', cardId => {
    expect(() => getOrientation({ cardId, reversed: false })).toThrow(RangeError);
  });
});
