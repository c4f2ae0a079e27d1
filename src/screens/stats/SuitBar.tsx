import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatCount, SUIT_LABELS } from '../../domain/labels';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { useHasLargeText } from '../../theme/windowSize';
import type { SuitStatistics } from '../../types/statistics';

interface SuitBarProps {
  entry: SuitStatistics;
  /** The percentage at the right end of the track. */
  axisMaximum: number;
}

export function SuitBar({ entry, axisMaximum }: SuitBarProps): ReactElement {
  const colors = useTheme();
  const hasLargeText = useHasLargeText();
  const label = SUIT_LABELS[entry.suit];
  const actual = `${Math.round(entry.actualPercent)}%`;
  const expected = `${Math.round(entry.expectedPercent)}%`;
  const toTrackOffset = (percent: number): `${number}%` => `${(percent / axisMaximum) * 100}%`;

  const track = (
    <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View
        style={[
          styles.bar,
          { width: toTrackOffset(entry.actualPercent), backgroundColor: colors.primary },
        ]}
      />
      <View
        style={[
          styles.marker,
          {
            left: toTrackOffset(entry.expectedPercent),
            backgroundColor: colors.text,
            borderColor: colors.surface,
          },
        ]}
      />
    </View>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatCount(entry.count, 'draw')}, ${actual} of your draws, ${expected} expected`}
      style={styles.entry}
    >
      <View style={hasLargeText ? styles.stackedText : layout.wrappingRow}>
        <Text style={styles.label}>{label}</Text>
        {!hasLargeText && track}
        <Text variant="caption" color="textMuted" align="right" style={styles.values}>
          <Text variant="captionStrong">{actual}</Text>
          {` / ${expected}`}
        </Text>
      </View>
      {hasLargeText && track}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6 },
  stackedText: { alignItems: 'flex-start' },
  label: { minWidth: 70 },
  values: { minWidth: 72 },
  track: { flexGrow: 1, height: 12, borderRadius: 6 },
  bar: { height: 12, borderRadius: 6 },
  marker: {
    position: 'absolute',
    top: -5,
    width: 4,
    height: 22,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: 2,
  },
});
