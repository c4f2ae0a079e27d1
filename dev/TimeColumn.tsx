import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { layout, MIN_TOUCH_TARGET } from '../src/theme/layout';
import { useTheme } from '../src/theme/useTheme';

interface TimeColumnProps {
  label: string;
  optionCount: number;
  /** Two digits. */
  value: string;
  onChange: (value: string) => void;
}

const ROW_HEIGHT = MIN_TOUCH_TARGET;

export function TimeColumn({ label, optionCount, value, onChange }: TimeColumnProps): ReactElement {
  const colors = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const options = Array.from({ length: optionCount }, (_, index) => String(index).padStart(2, '0'));

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Number(value) * ROW_HEIGHT, animated: false });
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      style={styles.column}
      contentContainerStyle={styles.options}
    >
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${label} ${option}`}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              layout.center,
              styles.option,
              isSelected && { backgroundColor: colors.surfaceMuted },
            ]}
          >
            <Text
              variant={isSelected ? 'title' : 'bodySerif'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, width: 84, height: 5 * ROW_HEIGHT },
  options: { paddingVertical: 2 * ROW_HEIGHT },
  option: { height: ROW_HEIGHT, borderRadius: 12 },
});
