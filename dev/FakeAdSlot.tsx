import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Text } from '../src/components/Text';
import { layout } from '../src/theme/layout';
import { useTheme } from '../src/theme/useTheme';

export type AdStatus = 'empty' | 'loading' | 'loaded' | 'failed';

interface FakeAdSlotProps {
  statusStore: StoreApi<AdStatus>;
}

const PENDING_AD_REQUEST = new Promise<never>(() => {});

export function FakeAdSlot({ statusStore }: FakeAdSlotProps): ReactElement | null {
  const colors = useTheme();
  switch (useStore(statusStore)) {
    case 'empty':
      return null;
    case 'loading':
      return use(PENDING_AD_REQUEST);
    case 'failed':
      throw new Error('Simulated ad failure');
    case 'loaded':
      return (
        <View style={[layout.center, styles.banner, { backgroundColor: colors.surfaceMuted }]}>
          <Text variant="overline" color="textMuted">
            Advertisement
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  banner: { flex: 1, marginHorizontal: 16, marginVertical: 5, borderRadius: 10 },
});
