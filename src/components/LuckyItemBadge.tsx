import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import type { OrientationDef } from '../types/deck';
import { Icon } from './Icon';
import { OnLuckyColor } from './OnLuckyColor';
import { Swatch } from './Swatch';

interface LuckyItemBadgeProps {
  orientation: OrientationDef;
  size: number;
}

/** The lucky item's icon on a disc of the lucky colour. */
export function LuckyItemBadge({ orientation, size }: LuckyItemBadgeProps): ReactElement {
  return (
    <View aria-hidden>
      <Swatch orientation={orientation} size={size} isRound />
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <OnLuckyColor hex={orientation.luckyColorHex}>
          <Icon name={orientation.luckyItemIcon} size={Math.round(size * 0.53)} color="text" />
        </OnLuckyColor>
      </View>
    </View>
  );
}
