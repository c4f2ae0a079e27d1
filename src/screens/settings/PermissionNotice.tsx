import type { ComponentProps, ReactElement } from 'react';
import { Divider } from '../../components/Divider';
import { NoticeRow } from '../../components/Notice';
import { useReminderPermissions } from '../../hooks/useReminderPermissions';

/** Names the system permission that reminders lack, if any, and links to it. */
export function PermissionNotice(): ReactElement | null {
  const permissions = useReminderPermissions();

  function getNoticeProps(): ComponentProps<typeof NoticeRow> | null {
    if (permissions.permission === 'denied') {
      return {
        icon: 'bell-off-outline',
        message: 'Notifications are off in system settings',
        action: { label: 'Open system settings', onPress: permissions.openSystemSettings },
      };
    }
    // iOS lists an app's notifications in system settings only after the app has asked.
    if (permissions.permission === 'undetermined') {
      return {
        icon: 'bell-off-outline',
        message: 'Reminders need your permission',
        action: { label: 'Allow notifications', onPress: permissions.requestPermission },
      };
    }
    if (permissions.needsExactAlarms) {
      return {
        icon: 'clock-alert-outline',
        iconColor: 'accent',
        message: 'Reminders can arrive up to an hour late',
        action: { label: 'Allow on-time reminders', onPress: permissions.openExactAlarmSettings },
      };
    }
    return null;
  }

  const noticeProps = getNoticeProps();
  return (
    noticeProps && (
      <>
        <NoticeRow {...noticeProps} />
        <Divider />
      </>
    )
  );
}
