import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardImage } from '../../src/components/CardImage';
import { LuckyItemBadge } from '../../src/components/LuckyItemBadge';
import { OnLuckyColor } from '../../src/components/OnLuckyColor';
import { Panel } from '../../src/components/Panel';
import { Text } from '../../src/components/Text';
import { CARDS, getOrientation } from '../../src/data/deck';
import { SUIT_RANGES } from '../../src/domain/deckStructure';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { layout } from '../../src/theme/layout';
import type { OrientationDef } from '../../src/types/deck';
import { ControlGroup } from './ControlGroup';
import { getQueryParameter, setQueryParameter } from './queryString';

interface OrientationReviewProps {
  orientation: OrientationDef;
}

function OrientationReview({ orientation }: OrientationReviewProps): ReactElement {
  const hex = orientation.luckyColorHex;
  return (
    <Panel variant="card" style={[layout.fill, styles.row]}>
      <View style={[layout.center, styles.column, { backgroundColor: hex }]}>
        <CardImage card={orientation} width={170} hasShadow />
        <OnLuckyColor hex={hex}>
          <Text variant="subtitle">{orientation.luckyColorName}</Text>
        </OnLuckyColor>
      </View>
      <View style={styles.column}>
        <Text variant="bodySerif">{orientation.meaning}</Text>
        <Text
          variant="monospace"
          color="textMuted"
        >{`${hex} · ${orientation.luckyColorFamily}`}</Text>
        <Text variant="label">{orientation.luckyColorDescription}</Text>
        <Text>{orientation.luckyColorNote}</Text>
        <View style={layout.row}>
          <LuckyItemBadge orientation={orientation} size={56} />
          <Text variant="heading">{orientation.luckyItem}</Text>
        </View>
        <Text>{orientation.luckyItemNote}</Text>
      </View>
    </Panel>
  );
}

/** Shows each card of one suit on both of its colours, with every text field and icon. */
export function DeckReview(): ReactElement {
  const selectedSuit = getQueryParameter('suit') ?? 'major';
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <ControlGroup
        title="Suit"
        options={SUIT_RANGES.map(range => range.suit)}
        selectedOption={selectedSuit}
        onSelect={suit => setQueryParameter('suit', suit)}
      />
      {CARDS.filter(card => card.suit === selectedSuit).map(card => (
        <View key={card.id} role="article" style={styles.card}>
          <Text variant="subtitle">{`${card.id} · ${card.name}`}</Text>
          <Text>{card.depiction}</Text>
          <View style={[styles.row, styles.card]}>
            <OrientationReview orientation={getOrientation({ cardId: card.id, reversed: false })} />
            <OrientationReview orientation={getOrientation({ cardId: card.id, reversed: true })} />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT_COLORS.background },
  content: { gap: 20, padding: 20 },
  card: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: 10, padding: 16 },
});
