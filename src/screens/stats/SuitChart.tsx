import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { SUIT_LABELS } from '../../domain/labels';
import { findLeadingSuit } from '../../domain/suitStatistics';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { Suit } from '../../types/deck';
import type { SuitStatistics } from '../../types/statistics';
import { SuitBar } from './SuitBar';

interface SuitChartProps {
  suits: readonly SuitStatistics[];
}

/** In percent. It keeps the largest expected share, 28%, inside the track. */
const MIN_AXIS_MAXIMUM = 36;

function formatTitle(leadingSuit: Suit | null): string {
  if (leadingSuit === null) {
    return 'Suits';
  }
  return `More ${leadingSuit === 'major' ? 'Major cards' : SUIT_LABELS[leadingSuit]} than expected`;
}

export function SuitChart({ suits }: SuitChartProps): ReactElement {
  const colors = useTheme();
  const leadingSuit = findLeadingSuit(suits);
  const axisMaximum = Math.max(MIN_AXIS_MAXIMUM, ...suits.map(entry => entry.actualPercent));
  return (
    <Panel>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {formatTitle(leadingSuit)}
        </Text>
        <View aria-hidden style={styles.legend}>
          <View style={styles.legendItem}>
            <View style={[styles.barSymbol, { backgroundColor: colors.primary }]} />
            <Text variant="caption" color="textMuted">
              Your draws
            </Text>
          </View>
          <View style={styles.legendItem}>
            <View style={[styles.markerSymbol, { backgroundColor: colors.text }]} />
            <Text variant="caption" color="textMuted" style={layout.shrink}>
              Expected from the deck
            </Text>
          </View>
        </View>
      </View>
      {suits.map(entry => (
        <SuitBar key={entry.suit} entry={entry} axisMaximum={axisMaximum} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  barSymbol: { width: 14, height: 8, borderRadius: 4 },
  markerSymbol: { width: 2, height: 14 },
});
