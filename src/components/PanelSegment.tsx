import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_BORDER_WIDTH, PANEL_RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Divider } from './Divider';

interface PanelSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list. Together the segments look like one Panel. */
export function PanelSegment({ index, rowCount, children }: PanelSegmentProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: PANEL_BORDER_WIDTH, borderRightWidth: PANEL_BORDER_WIDTH },
  first: {
    borderTopWidth: PANEL_BORDER_WIDTH,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  last: {
    borderBottomWidth: PANEL_BORDER_WIDTH,
    borderBottomLeftRadius: PANEL_RADIUS,
    borderBottomRightRadius: PANEL_RADIUS,
  },
});
