import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatLongDate } from '../../domain/dateFormat';
import { layout } from '../../theme/layout';
import { useIsCompactWindow } from '../../theme/windowSize';
import type { DayKey } from '../../types/time';

interface TodayHeaderProps {
  todayKey: DayKey;
  accessory: ReactNode;
}

export function TodayHeader({ todayKey, accessory }: TodayHeaderProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View style={[layout.wrappingRow, styles.header]}>
      <Text role="heading" variant={isCompact ? 'heading' : 'subtitle'} style={layout.shrink}>
        {formatLongDate(todayKey, todayKey)}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the streak pill, which appears once the history has loaded.
  header: { minHeight: 32, marginTop: 12 },
});
