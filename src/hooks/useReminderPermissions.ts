import { useQuery } from '@tanstack/react-query';
import { showToast } from '../components/toast';
import { PERMISSIONS_QUERY_KEY } from '../state/queryClient';
import { requestNotificationPermission } from '../state/settingsActions';
import type { NotificationPermission } from '../types/reminder';
import { useRuntime } from './useRuntime';

interface ReminderPermissions {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  needsExactAlarms: boolean;
  requestPermission: () => void;
  openSystemSettings: () => void;
  openExactAlarmSettings: () => void;
}

/** resumeApp invalidates both queries on each return to the foreground. */
export function useReminderPermissions(): ReminderPermissions {
  const runtime = useRuntime();
  const { logger, notifier } = runtime.services;
  const permissionQuery = useQuery({
    queryKey: [...PERMISSIONS_QUERY_KEY, 'notifications'],
    queryFn: () => notifier.getPermission(),
  });
  const exactAlarmsQuery = useQuery({
    queryKey: [...PERMISSIONS_QUERY_KEY, 'exactAlarms'],
    queryFn: () => notifier.canScheduleExactAlarms(),
  });

  function reportOpenFailure(error: unknown): void {
    logger.logError('Failed to open the system settings', error);
    showToast('error', "Couldn't open system settings");
  }

  return {
    permission: permissionQuery.data,
    needsExactAlarms: exactAlarmsQuery.data === false,
    requestPermission: () => requestNotificationPermission(runtime),
    openSystemSettings: () => notifier.openSystemSettings().catch(reportOpenFailure),
    openExactAlarmSettings: () => notifier.openExactAlarmSettings().catch(reportOpenFailure),
  };
}
