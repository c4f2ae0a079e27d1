import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactWindow } from '../theme/windowSize';
import { Text } from './Text';

interface FigureProps {
  /** May contain a line break. */
  label: string;
  /** Null shows a dash. */
  value: number | string | null;
}

export function Figure({ label, value }: FigureProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label.replace('\n', ' ')}: ${value ?? 'none yet'}`}
      style={styles.figure}
    >
      <Text variant={isCompact ? 'subtitle' : 'title'} align="center">
        {value ?? '—'}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 60, paddingHorizontal: 2 },
});
