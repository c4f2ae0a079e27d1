import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { getOrientation } from '../../data/deck';
import { CARD_COUNT, LUCKY_COLOR_COUNT } from '../../domain/deckStructure';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { GAP } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { useWrappingColumnStyle } from '../../theme/windowSize';
import type { JournalHistory } from '../../types/statistics';
import { CollectionTile } from './CollectionTile';

interface CollectionTilesProps {
  history: JournalHistory;
}

const RECENT_COLOR_COUNT = 8;

export function CollectionTiles({ history }: CollectionTilesProps): ReactElement {
  const colors = useTheme();
  const columnStyle = useWrappingColumnStyle(136);
  const { openPalette } = useScreenLinks();
  const { metCount, luckyColorCount } = history.statistics;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`Cards met: ${metCount} of ${CARD_COUNT}`}
        style={columnStyle}
      >
        <CollectionTile title="Cards met" count={metCount} total={CARD_COUNT}>
          <View
            style={[
              styles.progress,
              { width: `${(metCount / CARD_COUNT) * 100}%`, backgroundColor: colors.primary },
            ]}
          />
        </CollectionTile>
      </View>
      <Touchable
        aria-label={`Your colours: ${luckyColorCount} of ${LUCKY_COLOR_COUNT}`}
        onPress={openPalette}
        style={columnStyle}
      >
        <CollectionTile
          title="Your colours"
          count={luckyColorCount}
          total={LUCKY_COLOR_COUNT}
          hasChevron
        >
          {history.days.slice(-RECENT_COLOR_COUNT).map(day => (
            <View
              key={day.dayKey}
              style={[styles.colorSegment, { backgroundColor: getOrientation(day).luckyColorHex }]}
            />
          ))}
        </CollectionTile>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  progress: { minWidth: 8, borderRadius: 4 },
  colorSegment: { width: `${100 / RECENT_COLOR_COUNT}%` },
});
