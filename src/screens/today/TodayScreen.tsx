import type { ReactElement } from 'react';
import { FailurePanel } from '../../components/FailurePanel';
import { ScrollContent } from '../../components/ScrollContent';
import { getStoredValue } from '../../domain/stored';
import { useTodayDraw, useTodayKey } from '../../hooks/useToday';
import { DeleteDayButton } from '../common/DeleteDayButton';
import { LoadStatus } from '../common/LoadStatus';
import { StreakPill } from './StreakPill';
import { TodayContent } from './TodayContent';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const todayKey = useTodayKey();
  const draw = useTodayDraw();

  function renderBody(): ReactElement {
    switch (draw.status) {
      case 'loading':
      case 'failed':
        return <LoadStatus hasFailed={draw.status === 'failed'} />;
      case 'unreadable':
        return (
          <FailurePanel
            title="Couldn't read today's card"
            message="Your other days aren't affected. Delete this one to draw a new card for today."
          >
            <DeleteDayButton dayKey={todayKey} />
          </FailurePanel>
        );
      default:
        return <TodayContent day={getStoredValue(draw)} />;
    }
  }

  // The key resets the scroll position and the reveal when the day changes. The pill starts
  // loading the history, so it mounts only after today's record has been read.
  return (
    <ScrollContent key={todayKey}>
      <TodayHeader
        todayKey={todayKey}
        accessory={draw.status !== 'loading' && <StreakPill todayKey={todayKey} />}
      />
      {renderBody()}
    </ScrollContent>
  );
}
