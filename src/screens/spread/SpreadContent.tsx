import type { ReactElement } from 'react';
import { FLIP_DURATION_MS, useRevealTimeline } from '../../components/reveal/timeline';
import type { SpreadRecord } from '../../types/journal';
import type { DayKey } from '../../types/time';
import { SpreadCarousel } from './SpreadCarousel';
import { FLIP_INTERVAL_MS, SpreadSlots } from './SpreadSlots';

interface SpreadContentProps {
  dayKey: DayKey;
  /** Null before the reveal. */
  spread: SpreadRecord | null;
}

/** How long all three cards stay face up before the carousel replaces them. */
const PAUSE_MS = 600;
const REVEAL_DURATION_MS = 2 * FLIP_INTERVAL_MS + FLIP_DURATION_MS + PAUSE_MS;

export function SpreadContent({ dayKey, spread }: SpreadContentProps): ReactElement {
  const timeline = useRevealTimeline(spread !== null, REVEAL_DURATION_MS);
  return spread && timeline.isComplete ? (
    <SpreadCarousel spread={spread} />
  ) : (
    <SpreadSlots dayKey={dayKey} spread={spread} timeline={timeline} />
  );
}
