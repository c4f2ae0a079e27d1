import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors';
import { buildStarPath } from './paths';

const STARS = [
  buildStarPath(31, 44, 6),
  buildStarPath(18, 84, 3),
  buildStarPath(298, 22, 3.5),
  buildStarPath(326, 52, 8),
].join('');

/** Four small stars in the top corners of its parent. */
export function StarField(): ReactElement {
  return (
    <View aria-hidden style={styles.field}>
      <Svg width="100%" height="100%" viewBox="0 0 358 100">
        <Path d={STARS} fill={BRAND_COLORS.accent} fillOpacity={0.7} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    aspectRatio: 3.58,
    pointerEvents: 'none',
  },
});
