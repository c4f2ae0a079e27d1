import type { IconName } from '../types/icon';
import type { Rating, SpreadPosition } from '../types/journal';
import type { ReminderId } from '../types/reminder';
import type { ColorToken } from './colors';

export const RATING_COLOR_TOKENS: Record<Rating, ColorToken> = {
  good: 'ratingPositive',
  ok: 'ratingNeutral',
  meh: 'ratingNegative',
};

export const DAY_PERIOD_ICONS: Record<SpreadPosition | ReminderId, IconName> = {
  morning: 'weather-sunset-up',
  noon: 'white-balance-sunny',
  evening: 'weather-night',
  night: 'weather-night',
};
