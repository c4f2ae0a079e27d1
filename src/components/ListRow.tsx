import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, PANEL_PADDING } from '../theme/layout';
import { useHasLargeText } from '../theme/windowSize';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
  accessibleName: string;
  onPress: () => void;
}

/** With large text, the content moves below `leading` and `trailing` to get the full width. */
export function ListRow({ leading, trailing, children, style }: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText && leading) {
    return (
      <View style={[styles.row, styles.stackedRow, style]}>
        <View style={layout.wrappingRow}>
          {leading}
          {trailing}
        </View>
        <View>{children}</View>
      </View>
    );
  }
  return (
    <View style={[layout.row, styles.row, style]}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

/** A ListRow that ends in a chevron and opens something. */
export function LinkRow({
  accessibleName,
  onPress,
  style,
  ...rowProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress}>
      <ListRow
        {...rowProps}
        style={[styles.linkRow, style]}
        trailing={<Icon name="chevron-right" size={22} color="textMuted" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: PANEL_PADDING, paddingVertical: 11 },
  stackedRow: { gap: 6 },
  linkRow: { paddingRight: 12 },
  content: { flex: 1, gap: 1 },
});
