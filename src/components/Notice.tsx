import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../theme/colors';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** With an action, the whole row is its touch target. */
  action?: { label: string; onPress: () => void };
}

export function NoticeRow({
  message,
  icon = 'alert-circle-outline',
  iconColor = 'danger',
  action,
}: NoticeProps): ReactElement {
  const row = (
    <ListRow leading={<Icon name={icon} color={iconColor} />}>
      <Text>{message}</Text>
      {action && (
        <Text variant="label" color="primary" style={styles.link}>
          {action.label}
        </Text>
      )}
    </ListRow>
  );
  return action ? (
    <Touchable aria-label={`${action.label}. ${message}`} onPress={action.onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** A NoticeRow in a panel of its own. */
export function Notice(props: NoticeProps): ReactElement {
  return (
    <Panel variant="rows">
      <NoticeRow {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
