import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  icon: IconName;
  text: string;
  accessibleName?: string;
}

export function Pill({ icon, text, accessibleName = text }: PillProps): ReactElement {
  const colors = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} size={16} />
      <Text variant="captionStrong">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 10,
    paddingRight: 12,
    paddingVertical: 6,
    borderRadius: 24,
  },
});
