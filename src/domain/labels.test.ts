import { formatArcana, formatCardLabel, formatCount, formatRating } from './labels';

describe('formatRating', () => {
  it.each([
    ['good', 'Good'],
    ['ok', 'Ordinary'],
    ['meh', 'Not great'],
    [null, 'Not logged'],
  ] as const)('formats %s as "%s"', (rating, expectedText) => {
    expect(formatRating(rating)).toBe(expectedText);
  });
});

describe('formatCardLabel', () => {
  it.each([
    [false, 'The Star, upright'],
    [true, 'The Star, reversed'],
  ])('formats reversed = %s as "%s"', (reversed, expectedText) => {
    expect(formatCardLabel('The Star', reversed)).toBe(expectedText);
  });
});

describe('formatArcana', () => {
  it.each([
    [0, '0'],
    [4, 'IV'],
    [10, 'X'],
    [19, 'XIX'],
    [21, 'XXI'],
  ])('numbers the major card of rank %i as %s', (rank, expectedNumeral) => {
    expect(formatArcana({ suit: 'major', rank })).toBe(`Major arcana · ${expectedNumeral}`);
  });

  it('names the suit of a minor card', () => {
    expect(formatArcana({ suit: 'cups', rank: 3 })).toBe('Minor arcana · Cups');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'day')).toBe(expectedText);
  });
});
