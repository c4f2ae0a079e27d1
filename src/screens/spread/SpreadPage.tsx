import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { Halo, HALO_SCALE } from '../../components/artwork/Halo';
import { CardCaption } from '../../components/CardCaption';
import { CardImage } from '../../components/CardImage';
import { LuckyPair } from '../../components/LuckyPair';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getOrientation } from '../../data/deck';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { getMainCardWidth, SCREEN_PADDING } from '../../theme/layout';
import { getHaloColor } from '../../theme/luckyColor';
import type { DrawnCard } from '../../types/deck';

interface SpreadPageProps {
  card: DrawnCard;
  label: string;
  index: number;
  width: number;
  /** The carousel's offset in pages: 0.5 is halfway between the first two. */
  scrollPosition: SharedValue<number>;
}

export function SpreadPage({
  card,
  label,
  index,
  width,
  scrollPosition,
}: SpreadPageProps): ReactElement {
  const cardWidth = getMainCardWidth(useWindowDimensions().height);
  const isMotionReduced = useReducedMotion();
  const { openLuckyPair } = useScreenLinks();
  const orientation = getOrientation(card);

  const cardStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(scrollPosition.get() - index), 1);
    return { transform: [{ scale: isMotionReduced ? 1 : 1 - 0.14 * distance }] };
  });

  return (
    <View role="group" aria-label={label} style={[styles.page, { width }]}>
      <Panel variant="card">
        <View style={[styles.stage, { backgroundColor: orientation.luckyColorHex }]}>
          <Animated.View style={[styles.card, { width: cardWidth }, cardStyle]}>
            <Halo size={cardWidth * HALO_SCALE} color={getHaloColor(orientation.luckyColorHex)} />
            <CardImage card={card} width={cardWidth} hasShadow />
          </Animated.View>
          <CardCaption orientation={orientation} positionLabel={label} />
        </View>
        <LuckyPair orientation={orientation} onPress={openLuckyPair} />
      </Panel>
      <Text variant="bodySerif" align="center" style={styles.meaning}>
        {orientation.meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: 14, paddingLeft: SCREEN_PADDING },
  stage: { paddingTop: 22, overflow: 'hidden' },
  card: { alignSelf: 'center' },
  meaning: { paddingHorizontal: SCREEN_PADDING },
});
