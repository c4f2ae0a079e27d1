import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Panel variant="rows">{children}</Panel>
    </View>
  );
}
