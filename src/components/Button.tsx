import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { BUTTON_HEIGHT, layout, MIN_TOUCH_TARGET } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without changing the appearance, so that a fast write does not flicker. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  background?: ColorToken;
  content: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceMuted', content: 'text' },
  danger: { background: 'danger', content: 'onPrimary' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
  disabled: { background: 'background', content: 'outline' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useTheme();
  const { background, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 24,
    paddingVertical: 6,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 16 },
});
