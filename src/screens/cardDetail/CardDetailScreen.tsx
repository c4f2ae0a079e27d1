import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DayRow } from '../../components/DayRow';
import { PanelSegment } from '../../components/PanelSegment';
import { useContentPadding } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { getCard } from '../../data/deck';
import { getCardStatistics } from '../../domain/cardStatistics';
import { useHistory } from '../../hooks/useHistory';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { GAP } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation';
import { LoadStatus } from '../common/LoadStatus';
import { CardOverview } from './CardOverview';
import { CardRecordSection } from './CardRecordSection';
import { useScrollToHistory } from './useScrollToHistory';

export function CardDetailScreen({
  navigation,
  route,
}: MainScreenProps<'CardDetail'>): ReactElement {
  const { cardId, startsAtHistory = false } = route.params;
  const history = useHistory();
  const padding = useContentPadding();
  const { openDayDetail } = useScreenLinks();
  const { listRef, handleHistoryLayout } = useScrollToHistory(startsAtHistory);
  const card = getCard(cardId);
  const cardStatistics = history.data && getCardStatistics(history.data.statistics, cardId);
  const days = cardStatistics?.days ?? [];

  const header = (
    <View style={styles.header}>
      <CardOverview card={card} />
      <View onLayout={handleHistoryLayout}>
        <SectionTitle>Your record</SectionTitle>
        {cardStatistics ? (
          <CardRecordSection cardStatistics={cardStatistics} />
        ) : (
          <LoadStatus hasFailed={history.isError} />
        )}
      </View>
    </View>
  );
  return (
    <StackScreen title={card.name} onBack={navigation.goBack}>
      <FlatList
        ref={listRef}
        data={days}
        keyExtractor={day => day.dayKey}
        initialNumToRender={startsAtHistory ? 10 : 3}
        windowSize={5}
        contentContainerStyle={padding}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <PanelSegment index={index} rowCount={days.length}>
            <DayRow day={item} onPress={openDayDetail} />
          </PanelSegment>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
});
