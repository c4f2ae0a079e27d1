import { existsSync } from 'node:fs';
import path from 'node:path';
import { CARDS } from './deck';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/cards');
const RANK_NAMES = 'Ace Two Three Four Five Six Seven Eight Nine Ten Page Knight Queen King'.split(
  ' ',
);

function createRange(start: number, length: number): number[] {
  return Array.from({ length }, (_, index) => start + index);
}

describe('card records', () => {
  it('lists IDs 0 to 77 in order', () => {
    expect(CARDS.map(card => card.id)).toEqual(createRange(0, 78));
  });

  it('assigns IDs 0 to 21 to the major arcana, with rank equal to ID', () => {
    const expected = createRange(0, 22).map(rank => ({ arcana: 'major', suit: 'major', rank }));

    expect(CARDS.slice(0, 22)).toMatchObject(expected);
  });

  it.each([
    { suit: 'wands', firstId: 22 },
    { suit: 'cups', firstId: 36 },
    { suit: 'swords', firstId: 50 },
    { suit: 'pentacles', firstId: 64 },
  ])('lists $suit with ranks 1 to 14 from ID $firstId', ({ suit, firstId }) => {
    const expected = createRange(1, 14).map(rank => ({ arcana: 'minor', suit, rank }));

    expect(CARDS.slice(firstId, firstId + 14)).toMatchObject(expected);
  });

  it('names each minor card by its rank and suit', () => {
    const minorCards = CARDS.filter(card => card.arcana === 'minor');
    const expected = minorCards.map(card =>
      `${RANK_NAMES[card.rank - 1]} of ${card.suit}`.toLowerCase(),
    );

    expect(minorCards.map(card => card.name.toLowerCase())).toEqual(expected);
  });

  it('uses the name in snake case as nameKey', () => {
    const expected = CARDS.map(card => card.name.toLowerCase().replaceAll(' ', '_'));

    expect(CARDS.map(card => card.nameKey)).toEqual(expected);
  });

  it.each(['full', 'thumbnails'])('has an image in %s/ for every nameKey', sizeDirectory => {
    const fileNames = CARDS.map(card => `${String(card.id).padStart(2, '0')}_${card.nameKey}.webp`);
    const missingFileNames = fileNames.filter(
      fileName => !existsSync(path.join(IMAGE_DIRECTORY, sizeDirectory, fileName)),
    );

    expect(missingFileNames).toEqual([]);
  });

  it.each(['name', 'depiction'] as const)('has a unique %s in every record', field => {
    const values = CARDS.map(card => card[field]);

    expect(values).toEqual([...new Set(values)]);
  });

  it('keeps every depiction between 60 and 150 characters', () => {
    const depictions = CARDS.map(card => card.depiction);

    expect(depictions.filter(text => text.length < 60 || text.length > 150)).toEqual([]);
  });
});
