import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { CARD_COUNT } from '../../domain/deckStructure';
import { useHistory } from '../../hooks/useHistory';
import { GAP, SCREEN_PADDING } from '../../theme/layout';
import { LoadStatus } from '../common/LoadStatus';
import { SortedDeck } from './SortedDeck';

export function CardsScreen(): ReactElement {
  const history = useHistory();
  const statistics = history.data?.statistics;
  return (
    <>
      <View style={styles.header}>
        <ScreenTitle
          title="Cards"
          accessory={
            statistics && (
              <Pill icon="cards-outline" text={`Met ${statistics.metCount} / ${CARD_COUNT}`} />
            )
          }
        />
      </View>
      {statistics ? (
        <SortedDeck statistics={statistics} />
      ) : (
        <ScrollContent>
          <LoadStatus skeleton="list" hasFailed={history.isError} />
        </ScrollContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
});
