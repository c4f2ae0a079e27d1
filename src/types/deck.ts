import type { IconName } from './icon';

export type Suit = 'major' | 'wands' | 'cups' | 'swords' | 'pentacles';

export type ColorFamily = 'red' | 'orange' | 'yellow' | 'green' | 'blue' | 'purple' | 'neutral';

export interface CardImageAsset {
  full: number;
  thumbnail: number;
}

export interface CardDef {
  id: number;
  arcana: 'major' | 'minor';
  suit: Suit;
  rank: number;
  nameKey: string;
  name: string;
  depiction: string;
  imageAsset: CardImageAsset;
}

/** A card in one orientation. */
export interface DrawnCard {
  cardId: number;
  reversed: boolean;
}

export interface OrientationDef extends DrawnCard {
  meaning: string;
  luckyColorName: string;
  luckyColorHex: string;
  luckyColorFamily: ColorFamily;
  luckyColorDescription: string;
  luckyColorNote: string;
  luckyItem: string;
  luckyItemIcon: IconName;
  luckyItemNote: string;
}
