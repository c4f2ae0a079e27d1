import { getByCardId } from '../domain/deckStructure';
import type { CardDef, DrawnCard, OrientationDef } from '../types/deck';
import { CARD_IMAGES } from './cardImages';
import cardRecords from './cards.json';
import orientationRecords from './orientations.json';

// JSON imports widen string literals. The tests in this directory verify both type assertions.

/** In deck order: the index is the card ID. */
export const CARDS = cardRecords.map(card => ({
  ...card,
  imageAsset: CARD_IMAGES[card.id],
})) as readonly CardDef[];

/** In deck order, each card's upright record before its reversed record. */
export const ORIENTATIONS = orientationRecords as readonly OrientationDef[];

const UPRIGHT_ORIENTATIONS = ORIENTATIONS.filter(orientation => !orientation.reversed);
const REVERSED_ORIENTATIONS = ORIENTATIONS.filter(orientation => orientation.reversed);

export function getCard(cardId: number): CardDef {
  return getByCardId(CARDS, cardId);
}

export function getOrientation({ cardId, reversed }: DrawnCard): OrientationDef {
  return getByCardId(reversed ? REVERSED_ORIENTATIONS : UPRIGHT_ORIENTATIONS, cardId);
}
