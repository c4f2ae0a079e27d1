import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandView } from '../../components/BrandView';
import { GAP, layout, SCREEN_PADDING } from '../../theme/layout';

interface OnboardingLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** The footer scrolls with the content, so its button always comes after the disclaimer. */
export function OnboardingLayout({ footer, children }: OnboardingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BrandView style={[layout.fill, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + GAP }]}
      >
        <View style={styles.content}>{children}</View>
        {footer}
      </ScrollView>
    </BrandView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_PADDING },
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: 4 },
});
