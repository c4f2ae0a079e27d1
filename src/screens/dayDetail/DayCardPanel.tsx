import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardImage } from '../../components/CardImage';
import { LuckyPair } from '../../components/LuckyPair';
import { OnLuckyColor } from '../../components/OnLuckyColor';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getCard, getOrientation } from '../../data/deck';
import { formatOrientation } from '../../domain/labels';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { DrawnCard } from '../../types/deck';

interface DayCardPanelProps {
  card: DrawnCard;
}

export function DayCardPanel({ card }: DayCardPanelProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  const { openLuckyPair } = useScreenLinks();
  const orientation = getOrientation(card);
  return (
    <Panel variant="card">
      <View
        style={[
          styles.stage,
          !hasLargeText && styles.sideBySide,
          { backgroundColor: orientation.luckyColorHex },
        ]}
      >
        <CardImage card={card} width={isCompact ? 84 : 104} hasShadow />
        <OnLuckyColor hex={orientation.luckyColorHex}>
          <View style={styles.reading}>
            <Text variant="overline">{formatOrientation(card.reversed)}</Text>
            <Text role="heading" variant={isCompact ? 'subtitle' : 'title'}>
              {getCard(card.cardId).name}
            </Text>
            <Text variant="bodySerifSmall">{orientation.meaning}</Text>
          </View>
        </OnLuckyColor>
      </View>
      <LuckyPair orientation={orientation} onPress={openLuckyPair} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 18, padding: 18 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  reading: { flexShrink: 1, gap: 3 },
});
