import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getCenteredSquare } from '../../theme/layout';
import { buildRayPath } from './paths';

interface HaloProps {
  size: number;
  color: string;
}

/** The size of a halo relative to the width of the card in front of it. */
export const HALO_SCALE = 1.9;

const RAYS = buildRayPath({
  center: { x: 180, y: 180 },
  rayCount: 72,
  innerRadius: 150,
  outerRadii: [176, 161, 161],
});

/** A disc with rays, centred on its parent without affecting the layout. */
export function Halo({ size, color }: HaloProps): ReactElement {
  return (
    <View aria-hidden style={getCenteredSquare(size)}>
      <Svg width={size} height={size} viewBox="0 0 360 360">
        <Circle cx={180} cy={180} r={134} fill={color} fillOpacity={0.32} />
        <Circle cx={180} cy={180} r={142} fill="none" stroke={color} strokeWidth={0.8} />
        <Path d={RAYS} stroke={color} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
