import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_PADDING } from '../theme/layout';

interface ScrollContentProps {
  children: ReactNode;
}

/** Returns the padding of a screen's content. In a tab, the tab bar covers the bottom inset. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isInTab ? 0 : insets.bottom),
  };
}

/** The scrolling body of a screen: a column of panels. */
export function ScrollContent({ children }: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  return <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
});
