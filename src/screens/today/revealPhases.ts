import { FLIP_DURATION_MS, type Phase } from '../../components/reveal/timeline';

export const COLOR_PHASE: Phase = { startMs: FLIP_DURATION_MS - 50, durationMs: 500 };
export const TEXT_PHASE: Phase = { startMs: 950, durationMs: 350 };
export const REVEAL_DURATION_MS = TEXT_PHASE.startMs + TEXT_PHASE.durationMs;
