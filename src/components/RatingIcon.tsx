import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatRating } from '../domain/labels';
import type { ColorToken } from '../theme/colors';
import { RATING_COLOR_TOKENS } from '../theme/symbols';
import { useTheme } from '../theme/useTheme';
import type { Rating } from '../types/journal';

interface RatingIconProps {
  rating: Rating | null;
  size: number;
  color?: ColorToken;
}

/** Draws ◎, ○ or △, which the bundled fonts lack, or a dash for an unrated day. */
export function RatingIcon({ rating, size, color }: RatingIconProps): ReactElement {
  const colors = useTheme();
  const colorToken = color ?? (rating === null ? 'textMuted' : RATING_COLOR_TOKENS[rating]);
  return (
    <View role="img" aria-label={formatRating(rating)}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G
          fill="none"
          stroke={colors[colorToken]}
          strokeWidth={size < 20 ? 2.5 : 1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {(rating === 'good' || rating === 'ok') && <Circle cx={12} cy={12} r={10} />}
          {rating === 'good' && <Circle cx={12} cy={12} r={4.6} />}
          {rating === 'meh' && <Path d="M12 3L22 20.5H2Z" />}
          {rating === null && <Path d="M6 12H18" />}
        </G>
      </Svg>
    </View>
  );
}
