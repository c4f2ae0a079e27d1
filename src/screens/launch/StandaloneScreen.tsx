import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContent } from '../../components/ScrollContent';
import { layout, SCREEN_PADDING } from '../../theme/layout';

interface StandaloneScreenProps {
  children: ReactNode;
}

/** A screen outside the navigator, which applies the top inset itself. */
export function StandaloneScreen({ children }: StandaloneScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: insets.top + SCREEN_PADDING }]}>
      <ScrollContent>{children}</ScrollContent>
    </View>
  );
}
