import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout } from '../theme/layout';
import { DEFAULT_MAX_FONT_SCALE, FONT_FAMILIES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
}

export function TextField({ label, accessory, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={[layout.wrappingRow, styles.labelRow]}>
        <Text variant="caption" color="textMuted" style={layout.shrink}>
          {label}
        </Text>
        {accessory}
      </View>
      <TextInput
        aria-label={label}
        autoComplete="off"
        returnKeyType="done"
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        cursorColor={colors.primary}
        underlineColorAndroid="transparent"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: isFocused ? colors.primary : colors.outline,
            outlineColor: colors.primary,
          },
          isFocused && styles.focused,
        ]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { paddingHorizontal: 4, rowGap: 0 },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 14,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: 16,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
