import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCard } from '../data/deck';
import { formatCardLabel } from '../domain/labels';
import { CARD_PAPER_COLOR } from '../theme/colors';
import { getCardFrame, getCardShadow } from '../theme/layout';
import type { DrawnCard } from '../types/deck';

interface CardImageProps {
  card: DrawnCard;
  width: number;
  hasShadow?: boolean;
  /** Hides the image from screen readers, for a control whose own name includes the card's. */
  isDecorative?: boolean;
}

/** Android decodes a bundled image at its full size, so small cards use the thumbnail. */
const MAX_THUMBNAIL_WIDTH = 64;

export function CardImage({
  card,
  width,
  hasShadow = false,
  isDecorative = false,
}: CardImageProps): ReactElement {
  const { name, imageAsset } = getCard(card.cardId);
  const frame = getCardFrame(width);
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={formatCardLabel(name, card.reversed)}
      style={[styles.card, frame, hasShadow && getCardShadow(width)]}
    >
      <Image
        accessibilityLabel=""
        source={width > MAX_THUMBNAIL_WIDTH ? imageAsset.full : imageAsset.thumbnail}
        recyclingKey={String(card.cardId)}
        cachePolicy="memory"
        style={[frame, card.reversed && styles.reversed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: CARD_PAPER_COLOR },
  reversed: { transform: [{ rotate: '180deg' }] },
});
