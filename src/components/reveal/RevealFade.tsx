import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getPhaseProgress, type Phase, type RevealTimeline } from './timeline';

interface RevealFadeProps {
  timeline: RevealTimeline;
  phase: Phase;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fades its children in during `phase`. They ignore touches until the timeline completes, so a
 * second press on Draw does not reach the invisible control that has replaced it.
 */
export function RevealFade({ timeline, phase, style, children }: RevealFadeProps): ReactElement {
  const { elapsedMs, isComplete } = timeline;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: getPhaseProgress(elapsedMs.get(), phase),
  }));
  return (
    <Animated.View style={[style, !isComplete && styles.inert, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
