import { CARDS, ORIENTATIONS } from './deck';

const TEXTS = [
  ...CARDS.map(card => card.depiction),
  ...ORIENTATIONS.flatMap(record => [
    record.meaning,
    record.luckyColorName,
    record.luckyColorDescription,
    record.luckyColorNote,
    record.luckyItem,
    record.luckyItemNote,
  ]),
];

function findMatchingTexts(pattern: RegExp): string[] {
  return TEXTS.filter(text => pattern.test(text));
}

describe('deck text', () => {
  it('contains no future-tense prediction', () => {
    expect(
      findMatchingTexts(/\b(will|won't|shall|going to|about to|soon|tomorrow)\b|'ll\b/i),
    ).toEqual([]);
  });

  it('contains no promise of luck', () => {
    expect(findMatchingTexts(/\b(luck|lucky|fortune|fate|destiny|destined)\b/i)).toEqual([]);
  });

  it('contains no curly quotation marks', () => {
    expect(findMatchingTexts(/[‘’“”]/)).toEqual([]);
  });
});
