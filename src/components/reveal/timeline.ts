import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

export interface RevealTimeline {
  elapsedMs: SharedValue<number>;
  isComplete: boolean;
}

/** An interval of a timeline. */
export interface Phase {
  startMs: number;
  durationMs: number;
}

export const FLIP_DURATION_MS = 600;

/** Returns the eased progress of `phase` at `elapsedMs`: 0 before it and 1 after it. */
export function getPhaseProgress(elapsedMs: number, phase: Phase): number {
  'worklet';
  const linear = Math.min(Math.max((elapsedMs - phase.startMs) / phase.durationMs, 0), 1);
  return (1 - Math.cos(linear * Math.PI)) / 2;
}

/** Runs when `isRevealed` becomes true. If it is true on mount, the timeline starts complete. */
export function useRevealTimeline(isRevealed: boolean, durationMs: number): RevealTimeline {
  const elapsedMs = useSharedValue(isRevealed ? durationMs : 0);
  const [isComplete, setIsComplete] = useState(isRevealed);

  useEffect(() => {
    if (!isRevealed) {
      elapsedMs.set(0);
      setIsComplete(false);
      return;
    }
    if (isComplete) {
      return;
    }
    // The timeline also runs under reduced motion, where its consumers cross-fade.
    elapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timeout = setTimeout(() => setIsComplete(true), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, elapsedMs, isComplete, isRevealed]);

  return { elapsedMs, isComplete };
}
