import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { useTheme } from '../../src/theme/useTheme';

interface ControlGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption?: string;
  onSelect: (option: Option) => void;
}

export function ControlGroup<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: ControlGroupProps<Option>): ReactElement {
  const colors = useTheme();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="overline" color="textMuted">
        {title}
      </Text>
      <View style={styles.options}>
        {options.map(option => (
          <Touchable
            key={option}
            onPress={() => onSelect(option)}
            style={[
              styles.option,
              { backgroundColor: option === selectedOption ? colors.primary : colors.surface },
            ]}
          >
            <Text variant="captionStrong" color={option === selectedOption ? 'onPrimary' : 'text'}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, maxWidth: '100%' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { paddingHorizontal: 11, paddingVertical: 6, borderRadius: 10 },
});
