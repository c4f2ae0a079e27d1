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

const ILLUSTRATION_SIZE = 124;

export function FailurePanel({ title, message, children }: FailurePanelProps): ReactElement {
  const colors = useTheme();
  const illustration = (
    <View style={[layout.center, styles.illustration]}>
      <Halo size={ILLUSTRATION_SIZE} color={colors.halo} />
      <Icon name="book-alert-outline" size={40} />
    </View>
  );
  return (
    <MessagePanel illustration={illustration} title={title} message={message}>
      {children}
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
});
