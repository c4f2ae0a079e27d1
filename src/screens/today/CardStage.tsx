import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { Halo, HALO_SCALE } from '../../components/artwork/Halo';
import { FlipCard } from '../../components/reveal/FlipCard';
import { RevealFade } from '../../components/reveal/RevealFade';
import { getPhaseProgress, type RevealTimeline } from '../../components/reveal/timeline';
import { BRAND_COLORS } from '../../theme/colors';
import { getCardFrame, getCenteredSquare, getMainCardWidth, layout } from '../../theme/layout';
import { getHaloColor } from '../../theme/luckyColor';
import type { OrientationDef } from '../../types/deck';
import { COLOR_PHASE, TEXT_PHASE } from './revealPhases';

interface CardStageProps {
  /** Null before the draw. */
  orientation: OrientationDef | null;
  timeline: RevealTimeline;
  isEvening: boolean;
}

/** Widths relative to the main card. The evening card leaves room for the section above it. */
const FACE_DOWN_SCALE = 1.08;
const EVENING_SCALE = 0.72;

/** The card, its halo and the disc of lucky colour that expands until it fills the panel. */
export function CardStage({ orientation, timeline, isEvening }: CardStageProps): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { elapsedMs } = timeline;
  const frame = getCardFrame(Math.round(getMainCardWidth(windowHeight) * FACE_DOWN_SCALE));
  const faceUpScale = (isEvening ? EVENING_SCALE : 1) / FACE_DOWN_SCALE;
  const discSize = Math.hypot(windowWidth, windowHeight) / faceUpScale;

  const colorProgress = useDerivedValue(() => getPhaseProgress(elapsedMs.get(), COLOR_PHASE));
  const cardScale = useDerivedValue(() => {
    const progress = isMotionReduced ? Math.ceil(colorProgress.get()) : colorProgress.get();
    return 1 + (faceUpScale - 1) * progress;
  });
  const stageStyle = useAnimatedStyle(() => ({
    height: Math.round(frame.height * cardScale.get()),
  }));
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ scale: cardScale.get() }] }));
  const discStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: colorProgress.get() }
      : { transform: [{ scale: colorProgress.get() }] },
  );

  return (
    <Animated.View style={[layout.center, styles.stage, stageStyle]}>
      <Animated.View style={[{ width: frame.width, height: frame.height }, cardStyle]}>
        {!timeline.isComplete && (
          <Halo size={(frame.width * HALO_SCALE) / FACE_DOWN_SCALE} color={BRAND_COLORS.halo} />
        )}
        {orientation && (
          <>
            <Animated.View
              style={[
                getCenteredSquare(discSize),
                { borderRadius: discSize / 2, backgroundColor: orientation.luckyColorHex },
                discStyle,
              ]}
            />
            <RevealFade timeline={timeline} phase={TEXT_PHASE} style={StyleSheet.absoluteFill}>
              <Halo
                size={frame.width * HALO_SCALE}
                color={getHaloColor(orientation.luckyColorHex)}
              />
            </RevealFade>
          </>
        )}
        <FlipCard card={orientation} width={frame.width} timeline={timeline} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { marginTop: 22 },
});
