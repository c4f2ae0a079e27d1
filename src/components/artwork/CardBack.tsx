import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors';
import { getCardFrame, getCardShadow } from '../../theme/layout';
import { buildRayPath, buildStarPath } from './paths';

interface CardBackProps {
  width: number;
}

const RAYS = buildRayPath({
  center: { x: 140, y: 240 },
  rayCount: 48,
  innerRadius: 49,
  outerRadii: [98, 68, 82, 68],
});
const ARCH = 'M34 172V150a106 106 0 0 1 212 0V172';
const MOON_AND_STARS = [
  'M118 84a23 23 0 1 0 44 0a24.5 24.5 0 0 1-44 0Z',
  buildStarPath(140, 76, 9),
  buildStarPath(38, 40, 9),
  buildStarPath(242, 40, 9),
  buildStarPath(82, 122, 6),
  buildStarPath(198, 122, 6),
  buildStarPath(34, 186, 6),
  buildStarPath(246, 186, 6),
].join('');

/** Symmetric under a half turn, so it does not indicate an orientation. */
export function CardBack({ width }: CardBackProps): ReactElement {
  const frame = getCardFrame(width);
  return (
    <View aria-hidden style={[styles.card, frame, getCardShadow(width)]}>
      <Svg width={frame.width} height={frame.height} viewBox="0 0 280 480">
        <G fill="none" stroke={BRAND_COLORS.accent} strokeLinecap="round">
          <Rect x={11} y={11} width={258} height={458} rx={7} strokeWidth={1.6} />
          <Rect x={17} y={17} width={246} height={446} rx={3} strokeWidth={0.6} />
          <Circle cx={140} cy={240} r={41} strokeWidth={1.6} />
          <Circle cx={140} cy={240} r={34} strokeWidth={0.6} />
          <Path d={RAYS} strokeWidth={1.1} />
        </G>
        <Path d={buildStarPath(140, 240, 27)} fill={BRAND_COLORS.accent} />
        {[0, 180].map(angle => (
          <G key={angle} transform={`rotate(${angle} 140 240)`}>
            <Path d={ARCH} fill="none" stroke={BRAND_COLORS.accent} />
            <Path d={MOON_AND_STARS} fill={BRAND_COLORS.accent} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: BRAND_COLORS.surface },
});
