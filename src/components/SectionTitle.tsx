import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PANEL_PADDING } from '../theme/layout';
import { Text } from './Text';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: PANEL_PADDING, paddingTop: 6, paddingBottom: 8 },
});
