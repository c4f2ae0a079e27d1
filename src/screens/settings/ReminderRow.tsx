import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { REMINDER_LABELS } from '../../domain/labels';
import { formatTimeOfDay } from '../../domain/timeOfDay';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { layout, MIN_TOUCH_TARGET } from '../../theme/layout';
import { DAY_PERIOD_ICONS } from '../../theme/symbols';
import { useTheme } from '../../theme/useTheme';
import { useHasLargeText } from '../../theme/windowSize';
import type { ReminderId } from '../../types/reminder';
import { ReminderTimeButton } from '../common/ReminderTimeButton';
import { Toggle } from './Toggle';

interface ReminderRowProps {
  id: ReminderId;
}

export function ReminderRow({ id }: ReminderRowProps): ReactElement {
  const colors = useTheme();
  const hasLargeText = useHasLargeText();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const timeKey = `${id}Time` as const;
  const toggleKey = `${id}On` as const;
  return (
    <ListRow leading={<Icon name={DAY_PERIOD_ICONS[id]} />} style={styles.row}>
      <View style={[layout.wrappingRow, styles.content]}>
        <Text variant="label">{REMINDER_LABELS[id]}</Text>
        <View style={[layout.wrappingRow, styles.controls, hasLargeText && layout.grow]}>
          <ReminderTimeButton
            id={id}
            time={settings[timeKey]}
            unsavedTime={updateSettings.isError ? updateSettings.variables[timeKey] : undefined}
            onChange={time => updateSettings.mutate({ [timeKey]: time })}
            style={[layout.center, styles.time, { backgroundColor: colors.surfaceMuted }]}
          >
            <Text variant="label" color={settings[toggleKey] ? 'text' : 'textMuted'}>
              {formatTimeOfDay(settings[timeKey])}
            </Text>
          </ReminderTimeButton>
          <Toggle
            label={`${REMINDER_LABELS[id]} reminder`}
            isOn={settings[toggleKey]}
            onChange={isOn => updateSettings.mutate({ [toggleKey]: isOn })}
          />
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7 },
  content: { gap: 4 },
  controls: { maxWidth: '100%', columnGap: 10, rowGap: 0 },
  time: { minWidth: 68, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 12, borderRadius: 12 },
});
