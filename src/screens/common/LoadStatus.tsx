import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FailurePanel } from '../../components/FailurePanel';
import { useRetryFailedReads } from '../../hooks/useAppLifecycle';
import { GAP, PANEL_RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface LoadStatusProps {
  hasFailed: boolean;
  skeleton?: keyof typeof SKELETONS;
}

/** The relative heights of the blocks. */
const SKELETONS = {
  card: [6, 1, 1],
  list: [1, 2, 2, 2, 2, 2],
  calendar: [1, 4, 1],
};

/** Replaces a screen's content until its data is loaded: a skeleton, or the read failure. */
export function LoadStatus({ hasFailed, skeleton = 'card' }: LoadStatusProps): ReactElement {
  const colors = useTheme();
  const retryFailedReads = useRetryFailedReads();
  if (hasFailed) {
    return (
      <FailurePanel
        title="Couldn't open your journal"
        message="Nothing has been changed or removed."
      >
        <Button label="Try again" onPress={retryFailedReads} />
      </FailurePanel>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.skeleton}>
      {SKELETONS[skeleton].map((flexGrow, index) => (
        <View
          key={index}
          style={[styles.block, { flexGrow, backgroundColor: colors.surfaceMuted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, minHeight: 240, gap: GAP, opacity: 0.6 },
  block: { borderRadius: PANEL_RADIUS },
});
