import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Panel } from './Panel';
import { Text } from './Text';

interface MessagePanelProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** An empty or failed state. It fills the free height of its parent. */
export function MessagePanel({
  illustration,
  title,
  message,
  children,
}: MessagePanelProps): ReactElement {
  return (
    <Panel style={[layout.center, styles.panel]}>
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 18, paddingVertical: 24 },
  text: { gap: 6, width: '100%', maxWidth: 300 },
});
