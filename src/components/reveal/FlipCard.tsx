import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { getCardFrame } from '../../theme/layout';
import type { DrawnCard } from '../../types/deck';
import { CardBack } from '../artwork/CardBack';
import { CardImage } from '../CardImage';
import { FLIP_DURATION_MS, getPhaseProgress, type RevealTimeline } from './timeline';

interface FlipCardProps {
  /** Null while the card is face down. */
  card: DrawnCard | null;
  width: number;
  timeline: RevealTimeline;
  startMs?: number;
}

interface CardFaceProps {
  isFront: boolean;
  elapsedMs: SharedValue<number>;
  startMs: number;
  children: ReactNode;
}

/**
 * Android ignores a parent's rotation for backfaceVisibility, so each face rotates itself and
 * switches its opacity at the midpoint.
 */
function CardFace({ isFront, elapsedMs, startMs, children }: CardFaceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), { startMs, durationMs: FLIP_DURATION_MS });
    if (isMotionReduced) {
      return { opacity: isFront ? progress : 1 };
    }
    const lift = Math.sin(progress * Math.PI);
    const isFrontVisible = progress >= 0.5;
    return {
      opacity: isFront === isFrontVisible ? 1 : 0,
      transform: [
        { perspective: 1000 },
        { translateY: -4 * lift },
        { scale: 1 + 0.04 * lift },
        { rotateY: `${(isFront ? progress - 1 : progress) * 180}deg` },
      ],
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

export function FlipCard({ card, width, timeline, startMs = 0 }: FlipCardProps): ReactElement {
  // If this view were flattened, the rotating faces would intersect the halo behind them on iOS.
  return (
    <View collapsable={false} style={getCardFrame(width)}>
      {!timeline.isComplete && (
        <CardFace isFront={false} elapsedMs={timeline.elapsedMs} startMs={startMs}>
          <CardBack width={width} />
        </CardFace>
      )}
      {card && (
        <CardFace isFront elapsedMs={timeline.elapsedMs} startMs={startMs}>
          <CardImage card={card} width={width} hasShadow />
        </CardFace>
      )}
    </View>
  );
}
