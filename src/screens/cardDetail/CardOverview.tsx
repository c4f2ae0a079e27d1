import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardImage } from '../../components/CardImage';
import { LuckyPair } from '../../components/LuckyPair';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getOrientation } from '../../data/deck';
import { formatArcana, formatOrientation } from '../../domain/labels';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { getMainCardWidth, layout, PANEL_PADDING } from '../../theme/layout';
import type { CardDef } from '../../types/deck';

interface CardOverviewProps {
  card: CardDef;
}

/** The part of Card detail that comes from the deck and needs no stored data. */
export function CardOverview({ card }: CardOverviewProps): ReactElement {
  const cardWidth = Math.round(getMainCardWidth(useWindowDimensions().height) * 1.15);
  const { openLuckyPair } = useScreenLinks();
  const upright = getOrientation({ cardId: card.id, reversed: false });
  const reversed = getOrientation({ cardId: card.id, reversed: true });
  return (
    <>
      <Panel variant="card" style={styles.imagePanel}>
        <View style={StyleSheet.absoluteFill}>
          <View style={[layout.fill, { backgroundColor: upright.luckyColorHex }]} />
          <View style={[layout.fill, { backgroundColor: reversed.luckyColorHex }]} />
        </View>
        <CardImage card={upright} width={cardWidth} hasShadow />
      </Panel>
      <View style={styles.depiction}>
        <Text variant="overline" color="accent">
          {formatArcana(card)}
        </Text>
        <Text color="textMuted">{card.depiction}</Text>
      </View>
      {[upright, reversed].map(orientation => (
        <Panel key={orientation.luckyColorHex} variant="rows">
          <View style={styles.meaning}>
            <Text role="heading" variant="overline" color="accent">
              {formatOrientation(orientation.reversed)}
            </Text>
            <Text variant="bodySerifSmall">{orientation.meaning}</Text>
          </View>
          <LuckyPair orientation={orientation} onPress={openLuckyPair} />
        </Panel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  imagePanel: { alignItems: 'center', paddingVertical: 22 },
  depiction: { gap: 2, paddingHorizontal: 6 },
  meaning: { gap: 4, paddingHorizontal: PANEL_PADDING, paddingVertical: 13 },
});
