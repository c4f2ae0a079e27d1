import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../src/components/Button';
import { Panel } from '../src/components/Panel';
import { Text } from '../src/components/Text';
import type { TimePickerProps } from '../src/services/Services';
import { GAP, layout } from '../src/theme/layout';
import { useTheme } from '../src/theme/useTheme';
import { TimeColumn } from './TimeColumn';

function TimeSheet({ title, time, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const [hour, setHour] = useState(time.slice(0, 2));
  const [minute, setMinute] = useState(time.slice(3));
  return (
    <Modal aria-label={title} transparent onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Panel style={[styles.sheet, { paddingBottom: insets.bottom + GAP }]}>
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <View style={[layout.row, layout.center]}>
            <TimeColumn label="Hour" optionCount={24} value={hour} onChange={setHour} />
            <Text variant="title">:</Text>
            <TimeColumn label="Minute" optionCount={60} value={minute} onChange={setMinute} />
          </View>
          <View style={layout.wrappingRow}>
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={layout.grow} />
            <Button
              label="Set time"
              onPress={() => onConfirm(`${hour}:${minute}`)}
              style={layout.grow}
            />
          </View>
        </Panel>
      </View>
    </Modal>
  );
}

export function FakeTimePicker(props: TimePickerProps): ReactElement | null {
  return props.isVisible ? <TimeSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { borderWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
