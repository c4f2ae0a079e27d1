import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardFan } from '../../components/artwork/CardFan';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/labels';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { PANEL_PADDING } from '../../theme/layout';
import { useIsCompactWindow } from '../../theme/windowSize';
import type { JournalHistory } from '../../types/statistics';
import { CollectionTiles } from './CollectionTiles';
import { MonthCalendar } from './MonthCalendar';
import { SuitChart } from './SuitChart';
import { SummaryPanel } from './SummaryPanel';

interface StatsContentProps {
  history: JournalHistory;
}

export function StatsContent({ history }: StatsContentProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const { openToday } = useScreenLinks();
  const { days, statistics, unreadableDayKeys } = history;
  return (
    <>
      {unreadableDayKeys.length > 0 && (
        <Notice
          message={`${formatCount(unreadableDayKeys.length, 'day')} couldn't be read. These figures cover your other days.`}
        />
      )}
      <SummaryPanel statistics={statistics} />
      {days.length === 0 ? (
        <MessagePanel
          illustration={<CardFan cardWidth={isCompact ? 40 : 96} />}
          title="Your days add up here"
          message="Every card adds its lucky colour to your calendar."
        >
          <Button label="Draw today's card" onPress={openToday} />
        </MessagePanel>
      ) : (
        <>
          <MonthCalendar days={days} />
          <CollectionTiles history={history} />
          <SuitChart suits={statistics.suits} />
          <Text variant="caption" color="textMuted" style={styles.footnote}>
            A streak counts days with a card. Days recorded and good rate count days you logged.
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: PANEL_PADDING },
});
