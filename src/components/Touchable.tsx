import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Receives no event, so a function with optional parameters can be passed directly. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed state. Its role defaults to `button`. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
