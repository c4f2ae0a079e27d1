import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDrawDailyCard } from '../../hooks/useToday';
import { PANEL_PADDING } from '../../theme/layout';
import { useIsCompactWindow } from '../../theme/windowSize';

export function DrawPrompt(): ReactElement {
  const isCompact = useIsCompactWindow();
  const draw = useDrawDailyCard();
  return (
    <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
      <Text variant={isCompact ? 'bodySerifSmall' : 'bodySerif'} align="center">
        Take a breath. One card for today.
      </Text>
      <Button label="Draw" isBusy={draw.isPending} onPress={draw.mutate} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: 14, paddingHorizontal: 8, paddingVertical: 25 },
  compactPrompt: { gap: 10, paddingVertical: PANEL_PADDING },
  button: { width: 220 },
});
