import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardFan } from '../../components/artwork/CardFan';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { PanelSegment } from '../../components/PanelSegment';
import { useContentPadding } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SORT_ORDERS, sortCards, type SortOrder } from '../../domain/sortCards';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useTodayKey } from '../../hooks/useToday';
import { GAP, SCREEN_PADDING } from '../../theme/layout';
import type { CardStatistics, Statistics } from '../../types/statistics';
import { CardRow } from './CardRow';

interface SortedDeckProps {
  statistics: Statistics;
}

const SORT_LABELS: Record<SortOrder, string> = {
  count: 'Count',
  good: 'Good',
  recent: 'Recent',
  deck: 'Deck order',
};

export function SortedDeck({ statistics }: SortedDeckProps): ReactElement {
  const todayKey = useTodayKey();
  const padding = useContentPadding();
  const { openCardDetail, openToday } = useScreenLinks();
  const listRef = useRef<FlatList<CardStatistics>>(null);
  const [chosenOrder, setChosenOrder] = useState<SortOrder | null>(null);
  const isEmpty = statistics.metCount === 0;
  const order = chosenOrder ?? (isEmpty ? 'deck' : 'count');
  const cards = useMemo(() => sortCards(statistics.cards, order), [statistics.cards, order]);

  function handleSelectOrder(selectedOrder: SortOrder): void {
    setChosenOrder(selectedOrder);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const emptyState = (
    <View style={styles.emptyState}>
      <MessagePanel
        illustration={<CardFan cardWidth={62} />}
        title="No cards met yet — draw today's card"
      >
        <Button label="Go to Today" onPress={openToday} />
      </MessagePanel>
    </View>
  );
  return (
    <>
      <View style={styles.sortControl}>
        <SegmentedControl
          accessibleName="Sort by"
          options={SORT_ORDERS}
          labels={SORT_LABELS}
          selectedOption={order}
          onSelect={handleSelectOrder}
        />
      </View>
      <FlatList
        ref={listRef}
        data={cards}
        keyExtractor={card => String(card.cardId)}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={padding}
        ListHeaderComponent={isEmpty ? emptyState : null}
        renderItem={({ item, index }) => (
          <PanelSegment index={index} rowCount={cards.length}>
            <CardRow cardStatistics={item} todayKey={todayKey} onPress={openCardDetail} />
          </PanelSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sortControl: { paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
  emptyState: { paddingBottom: GAP },
});
