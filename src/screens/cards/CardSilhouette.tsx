import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { getCardFrame, layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface CardSilhouetteProps {
  width: number;
}

export function CardSilhouette({ width }: CardSilhouetteProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      style={[
        layout.center,
        getCardFrame(width),
        styles.silhouette,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon name="star-four-points-outline" size={18} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  silhouette: { borderRadius: 4 },
});
