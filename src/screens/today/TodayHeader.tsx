import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { preventLineBreaks } from '../../components/lineBreaks';
import { Text } from '../../components/Text';
import { formatDayAndMonth, formatWeekday } from '../../domain/dateFormat';
import { layout } from '../../theme/layout';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { DayKey } from '../../types/time';

interface TodayHeaderProps {
  todayKey: DayKey;
  accessory: ReactNode;
}

/** Reserves the space of `accessory`, so nothing moves when it appears after the history loads. */
export function TodayHeader({ todayKey, accessory }: TodayHeaderProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, !hasLargeText && styles.row]}>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        style={!hasLargeText && layout.fill}
      >
        {`${formatWeekday(todayKey)} ${preventLineBreaks(formatDayAndMonth(todayKey))}`}
      </Text>
      <View style={hasLargeText ? styles.stackedAccessory : styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, marginTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  accessory: { minWidth: 102, minHeight: 32, alignItems: 'flex-end', justifyContent: 'center' },
  stackedAccessory: { minHeight: 48, alignItems: 'flex-start', justifyContent: 'center' },
});
