import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors';
import { buildStarPath } from './paths';

interface BrandMarkProps {
  size: number;
  /** Draws the app icon's rounded background behind the line art. */
  hasBackground?: boolean;
}

const HORIZON = 'M297 626H727M410 696H614M466 762H558';
const SUN = 'M416 626a96 96 0 0 1 192 0Z';
const SUN_RAYS = 'M396 559L360 538M445 510L412 453M512 492V390M579 510L612 453M628 559L664 538';

export function BrandMark({ size, hasBackground = false }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        {hasBackground && <Rect width={1024} height={1024} rx={230} fill={BRAND_COLORS.surface} />}
        <G fill="none" stroke={BRAND_COLORS.accent} strokeLinecap="round" strokeWidth={22}>
          <Rect x={297} y={182} width={430} height={660} rx={52} />
          <Path d={HORIZON} />
          <Path d={SUN_RAYS} strokeWidth={18} />
        </G>
        <Path d={SUN + buildStarPath(512, 290, 48)} fill={BRAND_COLORS.accent} />
      </Svg>
    </View>
  );
}
