import type { CardDef, OrientationDef, Suit } from '../types/deck';
import type { Rating, SpreadPosition } from '../types/journal';
import type { ReminderId } from '../types/reminder';

export const RATING_LABELS: Record<Rating, string> = {
  good: 'Good',
  ok: 'Ordinary',
  meh: 'Not great',
};

export const SUIT_LABELS: Record<Suit, string> = {
  major: 'Major',
  wands: 'Wands',
  cups: 'Cups',
  swords: 'Swords',
  pentacles: 'Pentacles',
};

export const SPREAD_POSITION_LABELS: Record<SpreadPosition, string> = {
  morning: 'Morning',
  noon: 'Noon',
  night: 'Night',
};

export const REMINDER_LABELS: Record<ReminderId, string> = {
  morning: 'Morning',
  evening: 'Evening',
};

const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

export function formatRating(rating: Rating | null): string {
  return rating === null ? 'Not logged' : RATING_LABELS[rating];
}

export function formatOrientation(reversed: boolean): string {
  return reversed ? 'Reversed' : 'Upright';
}

/** "The Star, reversed" */
export function formatCardLabel(cardName: string, reversed: boolean): string {
  return `${cardName}, ${formatOrientation(reversed).toLowerCase()}`;
}

/** "Pale sky, light blue" */
export function formatColorLabel(orientation: OrientationDef): string {
  return `${orientation.luckyColorName}, ${orientation.luckyColorDescription.toLowerCase()}`;
}

/** "Major arcana · XVII" or "Minor arcana · Cups" */
export function formatArcana({ suit, rank }: Pick<CardDef, 'suit' | 'rank'>): string {
  if (suit !== 'major') {
    return `Minor arcana · ${SUIT_LABELS[suit]}`;
  }
  const numeral = rank === 0 ? '0' : 'X'.repeat(Math.floor(rank / 10)) + ROMAN_UNITS[rank % 10];
  return `Major arcana · ${numeral}`;
}

/** `noun` must have a regular plural. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 day", "12 days" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(count, noun)}`;
}
