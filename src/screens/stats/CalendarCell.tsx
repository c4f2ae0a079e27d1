import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnLuckyColor } from '../../components/OnLuckyColor';
import { RatingIcon } from '../../components/RatingIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCard, getOrientation } from '../../data/deck';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { formatCardLabel, formatRating } from '../../domain/labels';
import { useTheme } from '../../theme/useTheme';
import type { DayRecord } from '../../types/journal';
import type { DayKey } from '../../types/time';

interface CalendarCellProps {
  /** Null for a day of another month. */
  dayKey: DayKey | null;
  day: DayRecord | undefined;
  firstRecordedKey: DayKey;
  todayKey: DayKey;
  onPress: (dayKey: DayKey) => void;
}

export function CalendarCell({
  dayKey,
  day,
  firstRecordedKey,
  todayKey,
  onPress,
}: CalendarCellProps): ReactElement {
  const colors = useTheme();
  if (dayKey === null) {
    return <View style={styles.cell} />;
  }

  const isToday = dayKey === todayKey;
  const dayOfMonth = new Date(dayKey).getUTCDate();
  const dateLabel = `${formatDayAndMonth(dayKey)}${isToday ? ', today' : ''}`;
  const todayOutline = isToday && (
    <View style={[styles.todayOutline, { borderColor: colors.primary }]} />
  );

  if (day === undefined) {
    const isMissed = dayKey > firstRecordedKey && dayKey <= todayKey;
    return (
      <View accessible role="group" aria-label={`${dateLabel}, no card`} style={styles.cell}>
        {todayOutline}
        <View style={[styles.tile, isMissed && { backgroundColor: colors.background }]}>
          <Text variant="caption" color="textMuted">
            {dayOfMonth}
          </Text>
        </View>
      </View>
    );
  }

  const { luckyColorHex, luckyColorName } = getOrientation(day);
  const cardLabel = formatCardLabel(getCard(day.cardId).name, day.reversed);
  return (
    <Touchable
      aria-label={[dateLabel, cardLabel, luckyColorName, formatRating(day.rating)].join(', ')}
      onPress={() => onPress(dayKey)}
      style={styles.cell}
    >
      {todayOutline}
      <View
        style={[
          styles.tile,
          styles.swatch,
          { backgroundColor: luckyColorHex, borderColor: colors.swatchOutline },
        ]}
      >
        <OnLuckyColor hex={luckyColorHex}>
          <Text variant="captionStrong">{dayOfMonth}</Text>
          <View style={styles.mark}>
            {day.rating !== null && <RatingIcon rating={day.rating} size={14} color="text" />}
          </View>
        </OnLuckyColor>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 45,
    paddingVertical: 4,
    borderRadius: 11,
  },
  swatch: { borderWidth: StyleSheet.hairlineWidth },
  mark: { height: 15 },
  todayOutline: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderWidth: 2,
    borderRadius: 14,
  },
});
