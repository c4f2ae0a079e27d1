import { useEffect, type ReactElement } from 'react';
import { DayLogPanel } from '../../components/DayLogPanel';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { formatLongDate, formatShortDate, formatWeekday } from '../../domain/dateFormat';
import { getStoredValue } from '../../domain/stored';
import { useDay } from '../../hooks/useDay';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useSpread } from '../../hooks/useSpread';
import { useIsCompactWindow } from '../../theme/windowSize';
import type { MainScreenProps } from '../../types/navigation';
import { LoadStatus } from '../common/LoadStatus';
import { DayCardPanel } from './DayCardPanel';
import { DeleteDayButton } from '../common/DeleteDayButton';
import { SpreadSummary } from './SpreadSummary';

export function DayDetailScreen({ navigation, route }: MainScreenProps<'DayDetail'>): ReactElement {
  const { dayKey } = route.params;
  const title = useIsCompactWindow()
    ? `${formatWeekday(dayKey)} ${formatShortDate(dayKey)}`
    : formatLongDate(dayKey);
  const dayQuery = useDay(dayKey);
  const spreadQuery = useSpread(dayKey);
  const { openLogDay } = useScreenLinks();
  const day = getStoredValue(dayQuery.data);
  const spread = spreadQuery.data;
  const isDeleted = dayQuery.data?.status === 'missing';
  const hasFailed =
    dayQuery.isError || spreadQuery.isError || dayQuery.data?.status === 'unreadable';

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <StackScreen title={title} onBack={navigation.goBack}>
      <ScrollContent>
        {day && spread ? (
          <>
            <DayCardPanel card={day} />
            <DayLogPanel
              day={day}
              prompt="Not logged"
              logLabel="Log this day"
              onLog={() => openLogDay(dayKey)}
            />
            {spread.status === 'valid' && <SpreadSummary spread={spread.value} />}
            {spread.status === 'unreadable' && (
              <Notice message="This day's three-card draw couldn't be read." />
            )}
            <DeleteDayButton dayKey={dayKey} />
          </>
        ) : (
          <LoadStatus hasFailed={hasFailed} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
