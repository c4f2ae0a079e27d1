import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactElement } from 'react';
import iconGlyphs from '../../assets/iconGlyphs.json';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

// The font package's own component would add the names of all its glyphs, about 180 kB of bytecode.
const MaterialDesignIcons = createIconSet(iconGlyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/** Decorative: the text or the control around it carries the accessible name. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const colors = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
