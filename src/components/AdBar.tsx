import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AD_SLOT_HEIGHT } from '../theme/layout';
import { useTheme } from '../theme/useTheme';

interface AdBarProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Applies the top inset and reserves a fixed height, whether the advert loads, waits or throws. */
export function AdBar({ onError, children }: AdBarProps): ReactElement {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top, borderColor: colors.border }]}>
      <View testID="ad-slot" style={styles.slot}>
        <ErrorBoundary fallback={null} onError={onError}>
          <Suspense>{children}</Suspense>
        </ErrorBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  slot: { height: AD_SLOT_HEIGHT, overflow: 'hidden' },
});
