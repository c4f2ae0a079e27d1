import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { getPhaseProgress, type RevealTimeline } from '../../components/reveal/timeline';
import { GAP } from '../../theme/layout';
import { COLOR_PHASE, TEXT_PHASE } from './revealPhases';

interface ExpandingSectionProps {
  timeline: RevealTimeline;
  children: ReactNode;
}

/** Grows to its content's height during the reveal, so the card below it slides and does not jump. */
export function ExpandingSection({ timeline, children }: ExpandingSectionProps): ReactElement {
  const { elapsedMs, isComplete } = timeline;
  const isMotionReduced = useReducedMotion();
  const [contentHeight, setContentHeight] = useState(0);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), COLOR_PHASE);
    return {
      height: contentHeight * (isMotionReduced ? Math.ceil(progress) : progress),
      opacity: getPhaseProgress(elapsedMs.get(), TEXT_PHASE),
    };
  });

  if (isComplete) {
    return <View style={styles.content}>{children}</View>;
  }
  return (
    <Animated.View style={animatedStyle}>
      <View
        style={[styles.content, styles.measuredContent]}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: GAP },
  measuredContent: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
