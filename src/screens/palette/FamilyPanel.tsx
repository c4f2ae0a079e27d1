import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { wasOrientationDrawn } from '../../domain/cardStatistics';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { layout, MIN_TOUCH_TARGET, PANEL_BORDER_WIDTH, SCREEN_PADDING } from '../../theme/layout';
import type { Statistics } from '../../types/statistics';
import type { FamilySection } from './colorFamilies';
import { PaletteCell } from './PaletteCell';

interface FamilyPanelProps {
  section: FamilySection;
  statistics: Statistics;
}

const MAX_COLUMN_COUNT = 7;
const GRID_PADDING = 10;

export function FamilyPanel({ section, statistics }: FamilyPanelProps): ReactElement {
  const { openLuckyPair } = useScreenLinks();
  const gridWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + PANEL_BORDER_WIDTH + GRID_PADDING);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / MIN_TOUCH_TARGET));
  const cellSize = Math.floor(gridWidth / columnCount);
  const { title, orientations } = section;
  const drawnOrientations = orientations.filter(orientation =>
    wasOrientationDrawn(statistics, orientation),
  );
  return (
    <Panel style={styles.panel}>
      <View style={[layout.wrappingRow, styles.header]}>
        <Text role="heading" variant="heading" style={layout.shrink}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${drawnOrientations.length} / ${orientations.length}`}</Text>
      </View>
      <View style={[styles.grid, { width: cellSize * columnCount }]}>
        {orientations.map(orientation => (
          <PaletteCell
            key={orientation.luckyColorHex}
            orientation={orientation}
            isDrawn={drawnOrientations.includes(orientation)}
            size={cellSize}
            onPress={openLuckyPair}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: GRID_PADDING, paddingTop: 14, paddingBottom: 12 },
  header: { paddingHorizontal: 6, rowGap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
});
