import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatColorLabel } from '../domain/labels';
import { layout, PANEL_PADDING } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { useHasLargeText } from '../theme/windowSize';
import type { DrawnCard, OrientationDef } from '../types/deck';
import { Icon } from './Icon';
import { LuckyItemBadge } from './LuckyItemBadge';
import { Swatch } from './Swatch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LuckyPairProps {
  orientation: OrientationDef;
  onPress: (card: DrawnCard) => void;
}

const SWATCH_SIZE = 40;
const SWATCH_COLUMN_WIDTH = SWATCH_SIZE + 12;
const COLUMN_GAP = 25;

function describePair(orientation: OrientationDef): string {
  const { luckyColorHex, luckyItem } = orientation;
  return `Lucky colour ${formatColorLabel(orientation)}, ${luckyColorHex}, and lucky item ${luckyItem}.`;
}

/** Shows the colour and the item side by side, or stacked when their text does not fit. */
export function LuckyPair({ orientation, onPress }: LuckyPairProps): ReactElement {
  const colors = useTheme();
  const hasLargeText = useHasLargeText();
  const leadingStyle = hasLargeText ? styles.leadingAboveText : styles.leading;
  const columnStyle = hasLargeText ? styles.fullWidthColumn : styles.column;
  // Selects only absolutely positioned decoration, so measuring never moves the layout.
  const [isStacked, setIsStacked] = useState(false);
  return (
    <Touchable
      aria-label={describePair(orientation)}
      accessibilityHint="Shows why these belong to the card"
      onPress={() => onPress(orientation)}
      style={[styles.pair, !hasLargeText && styles.indentedPair, { borderColor: colors.border }]}
    >
      <View style={columnStyle}>
        <View style={leadingStyle}>
          <Swatch orientation={orientation} size={SWATCH_SIZE} />
        </View>
        <Text variant="overline" color="textMuted">
          Lucky colour
        </Text>
        <Text variant="heading">{orientation.luckyColorName}</Text>
        <Text variant="monospace" color="textMuted">
          {orientation.luckyColorHex}
        </Text>
      </View>
      <View
        style={columnStyle}
        onLayout={({ nativeEvent }) => setIsStacked(nativeEvent.layout.y > SWATCH_SIZE)}
      >
        {isStacked || hasLargeText ? (
          <View style={leadingStyle}>
            <LuckyItemBadge orientation={orientation} size={SWATCH_SIZE} />
          </View>
        ) : (
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
        )}
        <Text variant="overline" color="textMuted">
          Lucky item
        </Text>
        <Text variant="heading">{orientation.luckyItem}</Text>
        <View style={styles.link}>
          <Text variant="captionStrong" color="accent" style={layout.shrink}>
            Why these?
          </Text>
          <Icon name="chevron-right" size={16} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: 12,
    paddingVertical: 12,
    paddingLeft: PANEL_PADDING,
    paddingRight: 12,
    borderTopWidth: 1,
  },
  indentedPair: { paddingLeft: PANEL_PADDING + SWATCH_COLUMN_WIDTH },
  fullWidthColumn: { width: '100%' },
  leadingAboveText: { alignSelf: 'flex-start', paddingVertical: 6 },
  column: { flexGrow: 1, maxWidth: '100%' },
  leading: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SWATCH_COLUMN_WIDTH,
    justifyContent: 'center',
  },
  divider: { position: 'absolute', top: 0, bottom: 0, left: -(COLUMN_GAP + 1) / 2, width: 1 },
  link: { flexDirection: 'row', alignItems: 'center' },
});
