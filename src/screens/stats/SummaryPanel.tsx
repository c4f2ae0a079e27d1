import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Panel } from '../../components/Panel';
import { pluralizeNoun } from '../../domain/labels';
import { getCurrentStreak } from '../../domain/streaks';
import { useTodayKey } from '../../hooks/useToday';
import { useWrappingColumnStyle } from '../../theme/windowSize';
import type { Statistics } from '../../types/statistics';

interface SummaryPanelProps {
  statistics: Statistics;
}

export function SummaryPanel({ statistics }: SummaryPanelProps): ReactElement {
  const columnStyle = useWrappingColumnStyle(130);
  const todayKey = useTodayKey();
  const { drawCount, daysRecorded, streaks, longestStreak, goodRate } = statistics;
  const hasDraws = drawCount > 0;

  // The figures are in pairs so that large text wraps them two by two.
  return (
    <Panel style={styles.panel}>
      <View style={[styles.pair, columnStyle]}>
        <Figure
          label={`${pluralizeNoun(daysRecorded, 'Day')}\nrecorded`}
          value={hasDraws ? daysRecorded : null}
        />
        <Figure
          label={'Current\nstreak'}
          value={hasDraws ? getCurrentStreak(streaks, todayKey) : null}
        />
      </View>
      <View style={[styles.pair, columnStyle]}>
        <Figure label={'Longest\nstreak'} value={hasDraws ? longestStreak : null} />
        <Figure label={'Good\nrate'} value={goodRate === null ? null : `${goodRate}%`} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: 6,
    paddingVertical: 13,
  },
  pair: { flexDirection: 'row' },
});
