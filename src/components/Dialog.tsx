import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { DialogContent, type DialogProps } from './DialogContent';
import { ToastHost } from './toast';

/** Covers the whole window while it is mounted. Android back cancels it. */
export function Dialog(props: DialogProps): ReactElement {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  // A reminder press can open another screen, which the modal would otherwise cover.
  useEffect(() => navigation.addListener('blur', props.onCancel), [navigation, props.onCancel]);

  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: colors.scrim }]}
      >
        <View style={layout.fill}>
          <DialogContent {...props} />
          <ToastHost bottomOffset={insets.bottom + GAP} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
