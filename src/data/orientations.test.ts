import glyphMap from '../../assets/iconGlyphs.json';
import { CARDS, getOrientation, ORIENTATIONS } from './deck';

const SAMPLE_RECORD = {
  cardId: 17,
  reversed: false,
  meaning: 'Quiet hope after strain; a clear view returns.',
  luckyColorName: 'Pale sky',
  luckyColorHex: '#A8C8E8',
  luckyColorFamily: 'blue',
  luckyColorDescription: 'Light blue',
  luckyColorNote: 'The open sky behind the eight stars, without a cloud in it.',
  luckyItem: 'Glass of water',
  luckyItemIcon: 'cup-water',
  luckyItemNote: 'She pours freely from both jugs. Pour one for yourself.',
};

describe('orientation records', () => {
  it('lists an upright and then a reversed record for each card in ID order', () => {
    const expected = CARDS.flatMap(card => [
      { cardId: card.id, reversed: false },
      { cardId: card.id, reversed: true },
    ]);

    expect(ORIENTATIONS).toMatchObject(expected);
  });

  it('matches the sample record for card 17 upright', () => {
    expect(getOrientation({ cardId: 17, reversed: false })).toEqual(SAMPLE_RECORD);
  });

  it('has exactly the fields of the sample record in every record', () => {
    const expectedFields = Object.keys(SAMPLE_RECORD).sort();

    for (const record of ORIENTATIONS) {
      expect(Object.keys(record).sort()).toEqual(expectedFields);
    }
  });

  it.each([
    'meaning',
    'luckyColorName',
    'luckyColorHex',
    'luckyColorNote',
    'luckyItem',
    'luckyItemIcon',
    'luckyItemNote',
  ] as const)('has a unique %s in every record', field => {
    const values = ORIENTATIONS.map(record => record[field].toLowerCase());

    expect(values).toEqual([...new Set(values)]);
  });

  it.each([
    ['meaning', 140],
    ['luckyColorName', 16],
    ['luckyColorDescription', 24],
    ['luckyColorNote', 100],
    ['luckyItem', 20],
    ['luckyItemNote', 100],
  ] as const)('keeps every %s between 1 and %i characters', (field, maxLength) => {
    const values = ORIENTATIONS.map(record => record[field]);

    expect(values.filter(value => value.length === 0 || value.length > maxLength)).toEqual([]);
  });

  it('uses only icon names that exist in the glyph map', () => {
    const iconNames = ORIENTATIONS.map(record => record.luckyItemIcon);

    expect(iconNames.filter(iconName => !(iconName in glyphMap))).toEqual([]);
  });
});
