import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  CARD_PANEL_RADIUS,
  PANEL_BORDER_WIDTH,
  PANEL_PADDING,
  PANEL_RADIUS,
} from '../theme/layout';
import { useTheme } from '../theme/useTheme';

interface PanelProps extends ViewProps {
  /** `rows` has no padding of its own, and `card` has the larger radius used around a card. */
  variant?: 'padded' | 'rows' | 'card';
}

export function Panel({ variant = 'padded', style, ...viewProps }: PanelProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      style={[
        styles.panel,
        styles[variant],
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: PANEL_BORDER_WIDTH, overflow: 'hidden' },
  padded: { borderRadius: PANEL_RADIUS, padding: PANEL_PADDING, gap: 12 },
  rows: { borderRadius: PANEL_RADIUS },
  card: { borderRadius: CARD_PANEL_RADIUS },
});
