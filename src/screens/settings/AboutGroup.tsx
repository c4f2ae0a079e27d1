import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SettingsGroup } from './SettingsGroup';

export function AboutGroup(): ReactElement {
  return (
    <SettingsGroup title="About Dawncard">
      <ListRow>
        <Text color="textMuted">
          Dawncard is for entertainment. For medical, legal or money decisions, consult a
          professional.
        </Text>
      </ListRow>
      <Divider />
      <ListRow>
        <Text color="textMuted">
          The card images are public-domain 1909 deck art by Pamela Colman Smith.
        </Text>
      </ListRow>
      <Divider />
      <ListRow trailing={<Text color="textMuted">{version}</Text>}>
        <Text color="textMuted">Version</Text>
      </ListRow>
    </SettingsGroup>
  );
}
