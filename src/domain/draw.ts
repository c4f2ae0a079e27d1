import type { DrawnCard } from '../types/deck';
import { CARD_COUNT } from './deckStructure';

/** Returns a uniform number in [0, 1), like Math.random. */
export type RandomSource = () => number;

/**
 * Draws uniformly from the cards that are not in `excludedCardIds`. Calls `getRandom` for the
 * card and then, if `reversalsEnabled`, for the orientation.
 */
export function drawCard(
  getRandom: RandomSource,
  reversalsEnabled: boolean,
  excludedCardIds: readonly number[] = [],
): DrawnCard {
  const candidateIds = Array.from({ length: CARD_COUNT }, (_, id) => id).filter(
    id => !excludedCardIds.includes(id),
  );
  const randomValue = getRandom();
  const cardId = candidateIds[Math.floor(randomValue * candidateIds.length)];
  if (cardId === undefined) {
    throw new RangeError(`getRandom must return a number in [0, 1), received ${randomValue}`);
  }
  return { cardId, reversed: reversalsEnabled && getRandom() < 0.5 };
}
