import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardImage } from '../../components/CardImage';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCard } from '../../data/deck';
import { formatCardLabel, formatOrientation, SPREAD_POSITION_LABELS } from '../../domain/labels';
import { getSpreadCard, SPREAD_POSITIONS } from '../../domain/spread';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { layout } from '../../theme/layout';
import { useHasLargeText } from '../../theme/windowSize';
import type { SpreadRecord } from '../../types/journal';

interface SpreadSummaryProps {
  spread: SpreadRecord;
}

export function SpreadSummary({ spread }: SpreadSummaryProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { openSpread } = useScreenLinks();
  const slots = SPREAD_POSITIONS.map(position => {
    const card = getSpreadCard(spread, position);
    return { label: SPREAD_POSITION_LABELS[position], card, name: getCard(card.cardId).name };
  });
  const descriptions = slots.map(
    ({ label, card, name }) => `${label}: ${formatCardLabel(name, card.reversed)}`,
  );
  return (
    <Touchable
      aria-label={['Three-card draw', ...descriptions].join('. ')}
      onPress={() => openSpread(spread.dayKey)}
    >
      <Panel style={!hasLargeText && styles.columns}>
        {slots.map(({ label, card, name }) => (
          <View key={label} style={[styles.slot, !hasLargeText && layout.fill]}>
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
            <CardImage card={card} width={62} isDecorative />
            <View>
              <Text variant="captionStrong" align="center">
                {name}
              </Text>
              <Text variant="caption" color="textMuted" align="center">
                {formatOrientation(card.reversed)}
              </Text>
            </View>
          </View>
        ))}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 4, paddingHorizontal: 14, paddingVertical: 14 },
  slot: { alignItems: 'center', gap: 7 },
});
