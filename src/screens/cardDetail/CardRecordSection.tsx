import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardFan } from '../../components/artwork/CardFan';
import { MessagePanel } from '../../components/MessagePanel';
import { SectionTitle } from '../../components/SectionTitle';
import { GAP } from '../../theme/layout';
import type { CardStatistics } from '../../types/statistics';
import { CardTotals } from './CardTotals';

interface CardRecordSectionProps {
  cardStatistics: CardStatistics;
}

/** The totals and the title of the list of days that follows them. */
export function CardRecordSection({ cardStatistics }: CardRecordSectionProps): ReactElement {
  if (cardStatistics.count === 0) {
    return (
      <MessagePanel
        illustration={<CardFan cardWidth={40} />}
        title="Not drawn yet"
        message="The days you draw this card appear here."
      />
    );
  }
  return (
    <View style={styles.section}>
      <CardTotals cardStatistics={cardStatistics} />
      <SectionTitle>Days with this card</SectionTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP },
});
