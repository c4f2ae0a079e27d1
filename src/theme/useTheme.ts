import { createContext, useContext } from 'react';
import { LIGHT_COLORS, type ThemeColors } from './colors';

/** App provides the system theme's colours. A subtree on the brand background overrides them. */
export const ThemeContext = createContext<ThemeColors>(LIGHT_COLORS);

export function useTheme(): ThemeColors {
  return useContext(ThemeContext);
}
