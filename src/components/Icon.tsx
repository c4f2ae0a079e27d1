import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or the control around it carries the accessible name. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const colors = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
