import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  accessory?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 12 },
});
