import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PANEL_RADIUS, GAP } from '../theme/layout';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Panel } from './Panel';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The confirmation of a destructive action, centred in its parent. */
export function DialogContent({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FormScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + GAP }]}
    >
      <Panel style={styles.dialog} onAccessibilityEscape={onCancel}>
        <View style={styles.text}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
        {children}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant="danger"
            isDisabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Panel>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: GAP,
  },
  dialog: { width: '100%', maxWidth: 400, padding: 22, gap: 16, borderRadius: CARD_PANEL_RADIUS },
  text: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1, minWidth: '45%' },
});
