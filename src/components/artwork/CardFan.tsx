import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getCardFrame, layout } from '../../theme/layout';
import { CardImage } from '../CardImage';
import { CardBack } from './CardBack';

interface CardFanProps {
  cardWidth: number;
  /** The left and right cards. Without them, all three cards are face down. */
  sideCardIds?: readonly [number, number];
}

const DIRECTIONS = [-1, 1];

/** Three overlapping cards, as decoration. */
export function CardFan({ cardWidth, sideCardIds }: CardFanProps): ReactElement {
  const offset = cardWidth * 0.52;
  const getSideStyle = (direction: number): ViewStyle => ({
    transform: [{ translateX: direction * offset }, { rotate: `${direction * 12}deg` }],
  });
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        { width: cardWidth * 2.35, height: getCardFrame(cardWidth).height * 1.12 },
      ]}
    >
      {DIRECTIONS.map((direction, index) => {
        const cardId = sideCardIds?.[index];
        return (
          <View key={direction} style={[styles.side, getSideStyle(direction)]}>
            {cardId === undefined ? (
              <CardBack width={cardWidth} />
            ) : (
              <CardImage card={{ cardId, reversed: false }} width={cardWidth} hasShadow />
            )}
          </View>
        );
      })}
      <CardBack width={cardWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  side: { position: 'absolute' },
});
