import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/useTheme';

interface CollectionTileProps {
  title: string;
  count: number;
  total: number;
  hasChevron?: boolean;
  /** The segments of the bar. */
  children: ReactNode;
}

export function CollectionTile({
  title,
  count,
  total,
  hasChevron = false,
  children,
}: CollectionTileProps): ReactElement {
  const colors = useTheme();
  return (
    <Panel style={styles.tile}>
      <Text variant="overline" color="textMuted">
        {title}
      </Text>
      <View style={styles.countRow}>
        <Text variant="title">
          {count}
          <Text variant="heading" color="textMuted">{` / ${total}`}</Text>
        </Text>
        {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2 },
  bar: { flexDirection: 'row', height: 8, marginTop: 4, borderRadius: 4, overflow: 'hidden' },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
  },
});
