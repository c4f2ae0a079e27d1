import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContent } from '../../components/DialogContent';
import { useTheme } from '../../theme/useTheme';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

const TITLE = 'Discard your changes?';

/** An overlay and not a Modal: iOS cannot dismiss a sheet and the modal above it at the same time. */
export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={TITLE}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <DialogContent
        title={TITLE}
        message="What you changed here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onDiscard}
        onCancel={onKeepEditing}
      />
    </View>
  );
}
