import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useSettingsStatus, useUpdateSettings } from '../../hooks/useSettings';

/** The unreadable value stays in storage until the user accepts the defaults or changes one. */
export function UnreadableSettingsNotice(): ReactElement | null {
  const isUnreadable = useSettingsStatus() === 'unreadable';
  const updateSettings = useUpdateSettings();
  if (!isUnreadable) {
    return null;
  }
  return (
    <Notice
      message="Your settings couldn't be read, so the defaults are in use. Your records aren't affected."
      action={{ label: 'Keep the defaults', onPress: () => updateSettings.mutate({}) }}
    />
  );
}
