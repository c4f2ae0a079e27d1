import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StarField } from '../../components/artwork/StarField';
import { BrandView } from '../../components/BrandView';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { FlipCard } from '../../components/reveal/FlipCard';
import type { RevealTimeline } from '../../components/reveal/timeline';
import { Text } from '../../components/Text';
import { SPREAD_POSITION_LABELS } from '../../domain/labels';
import { getSpreadCard, SPREAD_POSITIONS } from '../../domain/spread';
import { useRevealSpread } from '../../hooks/useSpread';
import { CARD_PANEL_RADIUS, layout, PANEL_PADDING, SCREEN_PADDING } from '../../theme/layout';
import { DAY_PERIOD_ICONS } from '../../theme/symbols';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { SpreadRecord } from '../../types/journal';
import type { DayKey } from '../../types/time';

interface SpreadSlotsProps {
  dayKey: DayKey;
  /** Null while the cards are face down. */
  spread: SpreadRecord | null;
  timeline: RevealTimeline;
}

export const FLIP_INTERVAL_MS = 150;
const SLOT_GAP = 8;
const MAX_CARD_WIDTH = 140;

export function SpreadSlots({ dayKey, spread, timeline }: SpreadSlotsProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  const rowWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + PANEL_PADDING + SLOT_GAP);
  const cardWidth = Math.min(Math.floor(rowWidth / SPREAD_POSITIONS.length), MAX_CARD_WIDTH);
  const reveal = useRevealSpread(dayKey);
  return (
    <BrandView style={[layout.center, styles.panel, isCompact && styles.compactPanel]}>
      {!isCompact && !hasLargeText && <StarField />}
      <View style={styles.introduction}>
        <Text role="heading" variant={isCompact ? 'subtitle' : 'title'} align="center">
          Your day in three parts
        </Text>
        <Text color="textMuted" align="center">
          Drawn once a day. These cards don't count in your card records.
        </Text>
      </View>
      <View style={styles.slots}>
        {SPREAD_POSITIONS.map((position, index) => (
          <View key={position} style={styles.slot}>
            <FlipCard
              card={spread && getSpreadCard(spread, position)}
              width={cardWidth}
              timeline={timeline}
              startMs={index * FLIP_INTERVAL_MS}
            />
            <View style={layout.center}>
              <Icon name={DAY_PERIOD_ICONS[position]} size={22} />
              <Text variant="label">{SPREAD_POSITION_LABELS[position]}</Text>
            </View>
          </View>
        ))}
      </View>
      <Button
        label="Reveal"
        isBusy={reveal.isPending || spread !== null}
        onPress={reveal.mutate}
        style={[styles.button, spread && styles.hiddenButton]}
      />
    </BrandView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: 38,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 20,
    borderRadius: CARD_PANEL_RADIUS,
  },
  compactPanel: { gap: 18 },
  introduction: { gap: 6, width: '100%', maxWidth: 300 },
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: SLOT_GAP,
  },
  slot: { alignItems: 'center', gap: 12 },
  button: { width: 220 },
  hiddenButton: { opacity: 0 },
});
