import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import { formatCount } from '../../domain/labels';
import { getCurrentStreak } from '../../domain/streaks';
import { useHistory } from '../../hooks/useHistory';
import type { DayKey } from '../../types/time';

interface StreakPillProps {
  todayKey: DayKey;
}

export function StreakPill({ todayKey }: StreakPillProps): ReactElement | null {
  const streaks = useHistory().data?.statistics.streaks ?? [];
  const currentStreak = getCurrentStreak(streaks, todayKey);
  if (currentStreak === 0) {
    return null;
  }
  const text = formatCount(currentStreak, 'day');
  return <Pill icon="fire" text={text} accessibleName={`${text} in a row`} />;
}
