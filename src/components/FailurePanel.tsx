import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Halo } from './artwork/Halo';
import { Icon } from './Icon';
import { MessagePanel } from './MessagePanel';

interface FailurePanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function FailurePanel({ title, message, children }: FailurePanelProps): ReactElement {
  const colors = useTheme();
  const illustration = (
    <View style={[layout.center, styles.illustration]}>
      <Halo size={132} color={colors.outline} />
      <Icon name="book-alert-outline" size={44} color="text" />
    </View>
  );
  return (
    <MessagePanel illustration={illustration} title={title} message={message}>
      {children}
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 132, height: 132 },
});
