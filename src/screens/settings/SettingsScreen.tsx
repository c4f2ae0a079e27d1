import type { ReactElement } from 'react';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { AboutGroup } from './AboutGroup';
import { EraseRow } from './EraseRow';
import { PermissionNotice } from './PermissionNotice';
import { ReminderRow } from './ReminderRow';
import { SettingsGroup } from './SettingsGroup';
import { Toggle } from './Toggle';
import { UnreadableSettingsNotice } from '../common/UnreadableSettingsNotice';

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ScrollContent>
      <ScreenTitle title="Settings" />
      <UnreadableSettingsNotice />
      <SettingsGroup title="Draw">
        <ListRow
          leading={<Icon name="swap-vertical" />}
          trailing={
            <Toggle
              label="Reversed cards"
              isOn={settings.reversalsEnabled}
              onChange={reversalsEnabled => updateSettings.mutate({ reversalsEnabled })}
            />
          }
        >
          <Text variant="label">Reversed cards</Text>
          <Text variant="caption" color="textMuted">
            Past days stay as they were drawn
          </Text>
        </ListRow>
      </SettingsGroup>
      <SettingsGroup title="Reminders">
        <PermissionNotice />
        <ReminderRow id="morning" />
        <Divider />
        <ReminderRow id="evening" />
      </SettingsGroup>
      <SettingsGroup title="Your records">
        <ListRow leading={<Icon name="cellphone-lock" />}>
          <Text variant="label">Only on this phone</Text>
          <Text variant="caption" color="textMuted">
            No account and no backup, so a new phone starts a new journal
          </Text>
        </ListRow>
        <Divider />
        <EraseRow />
      </SettingsGroup>
      <AboutGroup />
    </ScrollContent>
  );
}
