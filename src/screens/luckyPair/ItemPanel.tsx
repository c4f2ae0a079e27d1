import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LuckyItemBadge } from '../../components/LuckyItemBadge';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import type { OrientationDef } from '../../types/deck';

interface ItemPanelProps {
  orientation: OrientationDef;
}

export function ItemPanel({ orientation }: ItemPanelProps): ReactElement {
  return (
    <Panel style={layout.row}>
      <LuckyItemBadge orientation={orientation} size={64} />
      <View style={layout.fill}>
        <Text variant="overline" color="textMuted">
          Lucky item
        </Text>
        <Text role="heading" variant="heading">
          {orientation.luckyItem}
        </Text>
        <Text color="textMuted">{orientation.luckyItemNote}</Text>
      </View>
    </Panel>
  );
}
