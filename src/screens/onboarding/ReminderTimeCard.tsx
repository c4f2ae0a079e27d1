import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { REMINDER_LABELS } from '../../domain/labels';
import { REMINDER_BODIES } from '../../domain/reminders';
import { formatTimeOfDay } from '../../domain/timeOfDay';
import { layout } from '../../theme/layout';
import { DAY_PERIOD_ICONS } from '../../theme/symbols';
import type { ReminderId } from '../../types/reminder';
import type { TimeOfDay } from '../../types/time';
import { ReminderTimeButton } from '../common/ReminderTimeButton';

interface ReminderTimeCardProps {
  id: ReminderId;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeCard({ id, time, onChange }: ReminderTimeCardProps): ReactElement {
  return (
    <ReminderTimeButton id={id} time={time} onChange={onChange}>
      <Panel style={[layout.row, styles.card]}>
        <View style={styles.details}>
          <View style={styles.title}>
            <Icon name={DAY_PERIOD_ICONS[id]} size={20} />
            <Text variant="overline" color="accent">
              {REMINDER_LABELS[id]}
            </Text>
          </View>
          <Text variant="display">{formatTimeOfDay(time)}</Text>
          <Text color="textMuted">{REMINDER_BODIES[id]}</Text>
        </View>
        <Icon name="pencil-outline" size={22} color="textMuted" />
      </Panel>
    </ReminderTimeButton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 18 },
  details: { flex: 1, gap: 3 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
