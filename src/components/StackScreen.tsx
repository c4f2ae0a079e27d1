import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MIN_TOUCH_TARGET } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** Draws its own header, because the native one would add the top inset again below the ad slot. */
export function StackScreen({ title, onBack, children }: StackScreenProps): ReactElement {
  return (
    <View style={layout.fill} onAccessibilityEscape={onBack}>
      <View style={styles.header}>
        <IconButton icon="chevron-left" size={30} label="Back" onPress={onBack} />
        <Text role="heading" variant="navigationTitle" align="center" style={layout.fill}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 8 + MIN_TOUCH_TARGET,
  },
});
