import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatColorLabel } from '../domain/labels';
import { useTheme } from '../theme/useTheme';
import type { OrientationDef } from '../types/deck';

interface SwatchProps {
  orientation: OrientationDef;
  size: number;
  isRound?: boolean;
}

export function Swatch({ orientation, size, isRound = false }: SwatchProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      role="img"
      aria-label={formatColorLabel(orientation)}
      style={[
        styles.swatch,
        {
          width: size,
          height: size,
          borderRadius: size * (isRound ? 0.5 : 0.3),
          backgroundColor: orientation.luckyColorHex,
          borderColor: colors.swatchOutline,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { borderWidth: StyleSheet.hairlineWidth },
});
