import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCard } from '../data/deck';
import { formatOrientation } from '../domain/labels';
import { useIsCompactWindow } from '../theme/windowSize';
import type { OrientationDef } from '../types/deck';
import { OnLuckyColor } from './OnLuckyColor';
import { Text } from './Text';

interface CardCaptionProps {
  orientation: OrientationDef;
  /** The card's position in a spread. */
  positionLabel?: string;
}

/** The name and orientation below a card that is shown on its lucky colour. */
export function CardCaption({ orientation, positionLabel }: CardCaptionProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const orientationLabel = formatOrientation(orientation.reversed);
  return (
    <OnLuckyColor hex={orientation.luckyColorHex}>
      <View style={styles.caption}>
        <Text role="heading" variant={isCompact ? 'subtitle' : 'title'} align="center">
          {getCard(orientation.cardId).name}
        </Text>
        <Text variant="overline" align="center">
          {positionLabel ? `${positionLabel} · ${orientationLabel}` : orientationLabel}
        </Text>
      </View>
    </OnLuckyColor>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 8, paddingTop: 14, paddingBottom: 12 },
});
