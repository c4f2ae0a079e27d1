import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { ToastHost } from '../../components/toast';
import { GAP, layout, SCREEN_PADDING } from '../../theme/layout';
import { useHasLargeText } from '../../theme/windowSize';

interface ModalLayoutProps {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** True while a dialog covers the layout. */
  isCovered?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

export function ModalLayout({
  header,
  footer,
  isCovered = false,
  onCancel,
  children,
}: ModalLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  // An iOS sheet starts below the top of the window, and KeyboardAvoidingView does not measure that.
  const distanceFromWindowTop = Math.max(
    useWindowDimensions().height - useSafeAreaFrame().height,
    0,
  );
  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already includes.
      keyboardVerticalOffset={distanceFromWindowTop - insets.bottom}
      style={layout.fill}
    >
      <View style={layout.fill}>
        <FormScrollView style={{ marginTop: insets.top }} contentContainerStyle={layout.grow}>
          <View style={styles.header}>
            <View style={[layout.row, hasLargeText ? styles.fullWidth : layout.fill]}>
              {header}
            </View>
            <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
          </View>
          <View style={styles.content}>{children}</View>
        </FormScrollView>
        <ToastHost bottomOffset={4} />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + GAP }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%', paddingRight: SCREEN_PADDING },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingVertical: 8,
  },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
