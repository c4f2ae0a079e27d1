import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { LuckyItemBadge } from '../../components/LuckyItemBadge';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { OrientationDef } from '../../types/deck';

interface ItemPanelProps {
  orientation: OrientationDef;
}

export function ItemPanel({ orientation }: ItemPanelProps): ReactElement {
  return (
    <Panel variant="rows">
      <ListRow leading={<LuckyItemBadge orientation={orientation} size={64} />} style={styles.row}>
        <Text variant="overline" color="textMuted">
          Lucky item
        </Text>
        <Text role="heading" variant="heading">
          {orientation.luckyItem}
        </Text>
        <Text color="textMuted">{orientation.luckyItemNote}</Text>
      </ListRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 14, paddingVertical: 15 },
});
