import { useMemo, type ReactElement, type ReactNode } from 'react';
import { getContrastingTextColor } from '../theme/luckyColor';
import { ThemeContext, useTheme } from '../theme/useTheme';

interface OnLuckyColorProps {
  hex: string;
  children: ReactNode;
}

/** Sets the `text` token of its children to black or white, whichever is legible on `hex`. */
export function OnLuckyColor({ hex, children }: OnLuckyColorProps): ReactElement {
  const colors = useTheme();
  const legibleColors = useMemo(
    () => ({ ...colors, text: getContrastingTextColor(hex) }),
    [colors, hex],
  );
  return <ThemeContext value={legibleColors}>{children}</ThemeContext>;
}
