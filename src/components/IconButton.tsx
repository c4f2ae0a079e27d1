import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, MIN_TOUCH_TARGET } from '../theme/layout';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.button]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'border' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
