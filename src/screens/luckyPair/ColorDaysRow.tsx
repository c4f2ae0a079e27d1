import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { listOrientationDays } from '../../domain/cardStatistics';
import { formatShortDate } from '../../domain/dateFormat';
import { useHistory } from '../../hooks/useHistory';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useTodayKey } from '../../hooks/useToday';
import type { DrawnCard } from '../../types/deck';
import type { DayRecord } from '../../types/journal';
import type { DayKey } from '../../types/time';

interface ColorDaysRowProps {
  card: DrawnCard;
}

/** `days` must be newest first. */
function describeColorDays(days: readonly DayRecord[], todayKey: DayKey): string {
  const [latestDay] = days;
  if (latestDay === undefined) {
    return 'Not one of your colours yet';
  }
  const date = formatShortDate(latestDay.dayKey, todayKey);
  return days.length === 1
    ? `Your colour on ${date}`
    : `Your colour on ${days.length} days, last on ${date}`;
}

export function ColorDaysRow({ card }: ColorDaysRowProps): ReactElement {
  const history = useHistory();
  const todayKey = useTodayKey();
  const { openPalette } = useScreenLinks();
  const pendingSummary = history.isError ? "Couldn't count your days" : 'Counting your days…';
  const summary = history.data
    ? describeColorDays(listOrientationDays(history.data.statistics, card), todayKey)
    : pendingSummary;
  return (
    <LinkRow
      accessibleName={`Your colours. ${summary}`}
      leading={
        <View style={styles.icon}>
          <Icon name="palette-outline" size={28} />
        </View>
      }
      onPress={openPalette}
    >
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
      <Text variant="label">Your colours</Text>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, alignItems: 'center' },
});
