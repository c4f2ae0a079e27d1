import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MIN_TOUCH_TARGET } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  accessibleName: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  accessibleName,
  options,
  labels,
  selectedOption,
  onSelect,
}: SegmentedControlProps<Option>): ReactElement {
  const colors = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={styles.target}
          >
            <View
              style={[
                layout.center,
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {labels[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 15 },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: 7, borderRadius: 12, overflow: 'hidden' },
});
