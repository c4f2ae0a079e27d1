import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_PADDING } from '../theme/layout';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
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
export function ScrollContent({ ref, children }: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  // A dialog is a React descendant of this view, which would otherwise consume the first press on
  // one of the dialog's buttons to dismiss the keyboard.
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
});
