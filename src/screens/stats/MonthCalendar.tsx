import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import {
  getFirstDayKey,
  listMonthWeeks,
  MONTHS_PER_YEAR,
  toMonthNumber,
} from '../../domain/calendar';
import { formatMonthAndYear, formatShortMonthAndYear } from '../../domain/dateFormat';
import { findDay } from '../../domain/history';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useTodayKey } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { IconName } from '../../types/icon';
import type { DayRecord } from '../../types/journal';
import { CalendarCell } from './CalendarCell';

interface MonthCalendarProps {
  /** Oldest first. */
  days: readonly DayRecord[];
}

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const PAGE_BUTTONS: readonly { label: string; icon: IconName; monthOffset: number }[] = [
  { label: 'Previous year', icon: 'chevron-double-left', monthOffset: -MONTHS_PER_YEAR },
  { label: 'Previous month', icon: 'chevron-left', monthOffset: -1 },
  { label: 'Next month', icon: 'chevron-right', monthOffset: 1 },
  { label: 'Next year', icon: 'chevron-double-right', monthOffset: MONTHS_PER_YEAR },
];

export function MonthCalendar({ days }: MonthCalendarProps): ReactElement {
  const todayKey = useTodayKey();
  const hasLargeText = useHasLargeText();
  const formatMonth = useIsCompactWindow() ? formatShortMonthAndYear : formatMonthAndYear;
  const { openDayDetail } = useScreenLinks();
  // Null follows the current month, also when that changes while the screen stays mounted.
  const [pastMonth, setPastMonth] = useState<number | null>(null);
  const currentMonth = toMonthNumber(todayKey);
  const firstRecordedKey = days[0]?.dayKey ?? todayKey;
  const firstMonth = toMonthNumber(firstRecordedKey);
  const clampMonth = (month: number): number => Math.min(Math.max(month, firstMonth), currentMonth);
  const shownMonth = clampMonth(pastMonth ?? currentMonth);

  function showMonth(month: number): void {
    setPastMonth(month === currentMonth ? null : month);
    AccessibilityInfo.announceForAccessibility(formatMonthAndYear(getFirstDayKey(month)));
  }

  return (
    <Panel style={styles.panel}>
      <View style={[layout.wrappingRow, styles.header]}>
        <Text
          role="heading"

          variant="heading"
          style={hasLargeText ? styles.fullWidthTitle : layout.fill}
        >
          {formatMonth(getFirstDayKey(shownMonth))}
        </Text>
        <View style={styles.row}>
          {PAGE_BUTTONS.map(({ label, icon, monthOffset }) => {
            const targetMonth = clampMonth(shownMonth + monthOffset);
            return (
              <IconButton
                key={label}
                label={label}
                icon={icon}
                isDisabled={targetMonth === shownMonth}
                onPress={() => showMonth(targetMonth)}
              />
            );
          })}
        </View>
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="overline" color="textMuted" align="center" style={layout.fill}>
            {initial}
          </Text>
        ))}
      </View>
      {listMonthWeeks(shownMonth).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((dayKey, weekdayIndex) => (
            <CalendarCell
              key={weekdayIndex}
              dayKey={dayKey}
              day={dayKey === null ? undefined : findDay(days, dayKey)}
              firstRecordedKey={firstRecordedKey}
              todayKey={todayKey}
              onPress={openDayDetail}
            />
          ))}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingHorizontal: 12, paddingTop: 6, paddingBottom: 12 },
  header: { gap: 0, paddingLeft: 4, marginRight: -10 },
  fullWidthTitle: { width: '100%' },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: 4 },
});
