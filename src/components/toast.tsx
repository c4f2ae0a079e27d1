import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TOAST_SHADOW } from '../theme/colors';
import { layout, SCREEN_PADDING } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToastBodyProps {
  icon: IconName;
  message: string | undefined;
}

interface ToastHostProps {
  /** The distance from the bottom edge of the host's parent. */
  bottomOffset: number;
}

function ToastBody({ icon, message }: ToastBodyProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      accessible
      role="alert"
      aria-label={message}
      style={[layout.row, styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon name={icon} size={22} color="background" />
      <Text variant="label" color="background" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) =>
    isVisible && <ToastBody icon="alert-circle-outline" message={text1} />,
  success: ({ text1, isVisible }) =>
    isVisible && <ToastBody icon="check-circle-outline" message={text1} />,
};

/** Toasts appear in the host that mounted last. A modal covers the root's, so it mounts its own. */
export function ToastHost({ bottomOffset }: ToastHostProps): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}

export function showToast(type: 'error' | 'success', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: 16,
    boxShadow: TOAST_SHADOW,
    // On a small screen the toast can cover the button that retries.
    pointerEvents: 'none',
  },
});
