import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { Divider } from '../../components/Divider';
import { OnLuckyColor } from '../../components/OnLuckyColor';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getCard } from '../../data/deck';
import { formatOrientation } from '../../domain/labels';
import { useCopyHex } from '../../hooks/useCopyHex';
import { layout, PANEL_PADDING } from '../../theme/layout';
import { formatRgb } from '../../theme/luckyColor';
import { useTheme } from '../../theme/useTheme';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { OrientationDef } from '../../types/deck';

interface ColorPanelProps {
  orientation: OrientationDef;
}

export function ColorPanel({ orientation }: ColorPanelProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  const colors = useTheme();
  const copyHex = useCopyHex();
  const hex = orientation.luckyColorHex;
  return (
    <Panel variant="card">
      <OnLuckyColor hex={hex}>
        <View style={[styles.swatch, { backgroundColor: hex, borderColor: colors.border }]}>
          <View style={styles.cardRow}>
            <Text variant="overline" style={layout.fill}>
              {`${getCard(orientation.cardId).name} · ${formatOrientation(orientation.reversed)}`}
            </Text>
            <CardImage card={orientation} width={isCompact ? 64 : 84} hasShadow />
          </View>
          <Text role="heading" variant={hasLargeText ? 'title' : 'display'}>
            {orientation.luckyColorName}
          </Text>
          <Text>{orientation.luckyColorDescription}</Text>
        </View>
      </OnLuckyColor>
      <View style={[layout.wrappingRow, styles.section]}>
        <View>
          <Text variant="monospaceLarge">{hex}</Text>
          <Text variant="monospace" color="textMuted">
            {formatRgb(hex)}
          </Text>
        </View>
        <Button
          label="Copy hex"
          icon="content-copy"
          variant="secondary"
          isCompact
          onPress={() => copyHex(hex)}
        />
      </View>
      <Divider />
      <Text style={styles.section}>{orientation.luckyColorNote}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  swatch: { gap: 2, padding: 20, borderBottomWidth: 1 },
  cardRow: { flexDirection: 'row', gap: 12, marginBottom: 10 },
  section: { paddingHorizontal: PANEL_PADDING, paddingVertical: 12 },
});
