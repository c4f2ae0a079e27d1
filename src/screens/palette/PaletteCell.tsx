import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '../../components/Swatch';
import { Touchable } from '../../components/Touchable';
import { formatColorLabel } from '../../domain/labels';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { DrawnCard, OrientationDef } from '../../types/deck';

interface PaletteCellProps {
  orientation: OrientationDef;
  isDrawn: boolean;
  /** The side of the touch target, which includes the gap between swatches. */
  size: number;
  onPress: (card: DrawnCard) => void;
}

const CELL_PADDING = 2;
const DOT_SIZE = 13;

export function PaletteCell({
  orientation,
  isDrawn,
  size,
  onPress,
}: PaletteCellProps): ReactElement {
  const colors = useTheme();
  return (
    <Touchable
      aria-label={`${formatColorLabel(orientation)}, ${isDrawn ? 'drawn' : 'not drawn yet'}`}
      onPress={() => onPress(orientation)}
      style={[styles.cell, { width: size, height: size }]}
    >
      {isDrawn ? (
        <Swatch orientation={orientation} size={size - 2 * CELL_PADDING} />
      ) : (
        <View style={[layout.center, styles.emptySlot, { backgroundColor: colors.background }]}>
          <Swatch orientation={orientation} size={DOT_SIZE} isRound />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  emptySlot: { flex: 1, borderRadius: 13 },
});
