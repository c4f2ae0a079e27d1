import type { DrawnCard } from '../types/deck';
import type { SpreadPosition, SpreadRecord } from '../types/journal';
import type { DayKey } from '../types/time';
import { drawCard, type RandomSource } from './draw';

export const SPREAD_POSITIONS: readonly SpreadPosition[] = ['morning', 'noon', 'night'];

/** Draws three cards uniformly without replacement. */
export function drawSpread(
  dayKey: DayKey,
  getRandom: RandomSource,
  reversalsEnabled: boolean,
  timestamp: number,
): SpreadRecord {
  const morning = drawCard(getRandom, reversalsEnabled);
  const noon = drawCard(getRandom, reversalsEnabled, [morning.cardId]);
  const night = drawCard(getRandom, reversalsEnabled, [morning.cardId, noon.cardId]);
  return {
    dayKey,
    morningCardId: morning.cardId,
    morningReversed: morning.reversed,
    noonCardId: noon.cardId,
    noonReversed: noon.reversed,
    nightCardId: night.cardId,
    nightReversed: night.reversed,
    drawnAt: new Date(timestamp).toISOString(),
  };
}

export function getSpreadCard(spread: SpreadRecord, position: SpreadPosition): DrawnCard {
  return { cardId: spread[`${position}CardId`], reversed: spread[`${position}Reversed`] };
}
