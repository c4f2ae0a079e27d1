import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { PlatformColor, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { fromUtcDate, toUtcDate } from '../domain/timeOfDay';
import type { TimePickerProps } from '../services/Services';

/** The system's time picker: a sheet on iOS, and a dialog without `title` on Android. */
export function NativeTimePicker({
  isVisible,
  title,
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  // On Android, DateTimePickerModal keeps the callbacks that it had when it opened.
  const callbacksRef = useRef({ onConfirm, onCancel });
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  }, [onConfirm, onCancel]);

  const renderHeader = useCallback(
    () => (
      <Text accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  return (
    <DateTimePickerModal
      mode="time"
      isVisible={isVisible}
      // After the device's zone changes, Hermes and the picker can disagree on the local zone.
      timeZoneName="GMT"
      date={toUtcDate(time)}
      customHeaderIOS={renderHeader}
      onConfirm={date => callbacksRef.current.onConfirm(fromUtcDate(date))}
      onCancel={() => callbacksRef.current.onCancel()}
    />
  );
}

// The sheet has the system's appearance, so its title does not use the app's theme.
const styles = StyleSheet.create({
  title: {
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '600',
    paddingHorizontal: 16,
    paddingTop: 16,
    textAlign: 'center',
  },
});
