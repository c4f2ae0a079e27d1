import { useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { REMINDER_LABELS } from '../../domain/labels';
import { formatTimeOfDay } from '../../domain/timeOfDay';
import { useServices } from '../../hooks/useRuntime';
import type { ReminderId } from '../../types/reminder';
import type { TimeOfDay } from '../../types/time';

interface ReminderTimeButtonProps {
  id: ReminderId;
  time: TimeOfDay;
  /** A time whose write failed. The picker reopens at it, so the input is not lost. */
  unsavedTime?: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the time picker for one reminder. */
export function ReminderTimeButton({
  id,
  time,
  unsavedTime,
  onChange,
  style,
  children,
}: ReminderTimeButtonProps): ReactElement {
  const { TimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = `${REMINDER_LABELS[id]} reminder`;

  function handleConfirm(selectedTime: TimeOfDay): void {
    // Hiding comes first: on Android, a render with a visible picker and a new time reopens it.
    setIsPickerVisible(false);
    onChange(selectedTime);
  }

  return (
    <>
      <Touchable
        aria-label={`${title} time, ${formatTimeOfDay(time)}`}
        onPress={() => setIsPickerVisible(true)}
        style={style}
      >
        {children}
      </Touchable>
      <TimePicker
        isVisible={isPickerVisible}
        title={title}
        time={unsavedTime ?? time}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
