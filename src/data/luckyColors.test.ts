import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import lchPlugin from 'colord/plugins/lch';
import { getContrastingTextColor } from '../theme/luckyColor';
import type { ColorFamily } from '../types/deck';
import { CARDS, getOrientation, ORIENTATIONS } from './deck';

extend([a11yPlugin, labPlugin, lchPlugin]);

type HexPair = [string, string];

const FAMILIES: ColorFamily[] = ['red', 'orange', 'yellow', 'green', 'blue', 'purple', 'neutral'];
const HEX_CODES = ORIENTATIONS.map(record => record.luckyColorHex);

function getFamilyHexCodes(family: ColorFamily): string[] {
  return ORIENTATIONS.filter(record => record.luckyColorFamily === family).map(
    record => record.luckyColorHex,
  );
}

/**
 * Returns the pairs whose CIEDE2000 difference may be below `minDifference`. colord's delta() is
 * CIEDE2000 / 100 rounded to three decimals, so a result equal to the limit may have been rounded up.
 */
function findSimilarPairs(pairs: HexPair[], minDifference: number): HexPair[] {
  return pairs.filter(([first, second]) => colord(first).delta(second) <= minDifference / 100);
}

/** Tests an inclusive range of degrees, which wraps through 0 when `startHue` exceeds `endHue`. */
function isHueInRange(hue: number, startHue: number, endHue: number): boolean {
  return startHue <= endHue ? hue >= startHue && hue <= endHue : hue >= startHue || hue <= endHue;
}

describe('lucky colours', () => {
  it('formats every hex code as uppercase #RRGGBB', () => {
    expect(HEX_CODES.filter(hex => !/^#[0-9A-F]{6}$/.test(hex))).toEqual([]);
  });

  it('separates any two colours by a CIEDE2000 difference of at least 5', () => {
    const pairs = HEX_CODES.flatMap((first, index) =>
      HEX_CODES.slice(index + 1).map((second): HexPair => [first, second]),
    );

    expect(findSimilarPairs(pairs, 5)).toEqual([]);
  });

  it("separates a card's two colours by a CIEDE2000 difference of at least 15", () => {
    const pairs = CARDS.map((card): HexPair => [
      getOrientation({ cardId: card.id, reversed: false }).luckyColorHex,
      getOrientation({ cardId: card.id, reversed: true }).luckyColorHex,
    ]);

    expect(findSimilarPairs(pairs, 15)).toEqual([]);
  });

  it('has a text contrast of at least 4.5:1 on every colour', () => {
    const lowContrastHexCodes = HEX_CODES.filter(
      hex => colord(hex).contrast(getContrastingTextColor(hex)) < 4.5,
    );

    expect(lowContrastHexCodes).toEqual([]);
  });
});

describe('colour families', () => {
  it('uses exactly the seven families', () => {
    expect(new Set(ORIENTATIONS.map(record => record.luckyColorFamily))).toEqual(new Set(FAMILIES));
  });

  it.each(FAMILIES)('has 12 to 32 colours in the %s family', family => {
    const colorCount = getFamilyHexCodes(family).length;

    expect(colorCount).toBeGreaterThanOrEqual(12);
    expect(colorCount).toBeLessThanOrEqual(32);
  });

  it.each([
    ['red', 333, 11],
    ['orange', 12, 40],
    ['yellow', 40, 55],
    ['green', 56, 170],
    ['blue', 171, 239],
    ['purple', 240, 332],
  ] as const)(
    'keeps the HSL hue of every %s colour from %i to %i degrees',
    (family, startHue, endHue) => {
      const outliers = getFamilyHexCodes(family).filter(
        hex => !isHueInRange(colord(hex).hue(), startHue, endHue),
      );

      expect(outliers).toEqual([]);
    },
  );

  it('keeps the CIELCh chroma of every neutral colour at 15 or less', () => {
    expect(getFamilyHexCodes('neutral').filter(hex => colord(hex).toLch().c > 15)).toEqual([]);
  });
});
