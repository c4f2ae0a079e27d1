import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BRAND_COLORS } from '../theme/colors';
import { ThemeContext } from '../theme/useTheme';

/** A view on the brand background. Its children use the brand colours in both system themes. */
export function BrandView({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <ThemeContext value={BRAND_COLORS}>
      <View style={[styles.view, style]} {...viewProps} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: BRAND_COLORS.background, overflow: 'hidden' },
});
