import { getByCardId, isCardId } from './deckStructure';

describe('isCardId', () => {
  it.each([0, 77])('accepts %p', value => {
    expect(isCardId(value)).toBe(true);
  });

  it.each([-1, 78, 1.5, NaN, '5', null])('rejects %p', value => {
    expect(isCardId(value)).toBe(false);
  });
});

describe('getByCardId', () => {
  it('returns the element at the index cardId', () => {
    expect(getByCardId(['The Fool', 'The Magician'], 1)).toBe('The Magician');
  });

  it('throws for a cardId without an element', () => {
    expect(() => getByCardId(['The Fool'], 78)).toThrow('received 78');
  });
});
