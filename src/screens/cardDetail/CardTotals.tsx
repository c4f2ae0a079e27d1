import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { RatingIcon } from '../../components/RatingIcon';
import { Text } from '../../components/Text';
import { RATINGS } from '../../domain/dayRecord';
import { RATING_LABELS } from '../../domain/labels';
import { getRatingCount } from '../../domain/statistics';
import { layout } from '../../theme/layout';
import { RATING_COLOR_TOKENS } from '../../theme/symbols';
import { useTheme } from '../../theme/useTheme';
import { useHasLargeText } from '../../theme/windowSize';
import type { CardStatistics } from '../../types/statistics';

interface CardTotalsProps {
  cardStatistics: CardStatistics;
}

export function CardTotals({ cardStatistics }: CardTotalsProps): ReactElement {
  const colors = useTheme();
  const hasLargeText = useHasLargeText();
  const ratingCounts = RATINGS.map(rating => ({
    rating,
    count: getRatingCount(cardStatistics, rating),
  }));
  const barSegments = ratingCounts.filter(({ count }) => count > 0);
  return (
    <Panel>
      <View style={layout.wrappingRow}>
        <Figure label="Drawn" value={cardStatistics.count} />
        <Figure label="Upright" value={cardStatistics.uprightCount} />
        <Figure label="Reversed" value={cardStatistics.reversedCount} />
      </View>
      <View
        style={[styles.bar, barSegments.length === 0 && { backgroundColor: colors.surfaceMuted }]}
      >
        {barSegments.map(({ rating, count }) => (
          <View
            key={rating}
            style={{ flex: count, backgroundColor: colors[RATING_COLOR_TOKENS[rating]] }}
          />
        ))}
      </View>
      <View style={[layout.wrappingRow, styles.legend]}>
        {ratingCounts.map(({ rating, count }) => (
          <View
            key={rating}
            accessible
            role="group"
            aria-label={`${RATING_LABELS[rating]}: ${count}`}
            style={[styles.legendItem, hasLargeText && styles.fullWidthLegendItem]}
          >
            <RatingIcon rating={rating} size={hasLargeText ? 24 : 14} />
            <Text variant="caption">{RATING_LABELS[rating]}</Text>
            <Text variant="captionStrong">{count}</Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  fullWidthLegendItem: { width: '100%', gap: 8 },
  legend: { columnGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
