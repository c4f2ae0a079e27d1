import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { findDayToLog } from '../state/lifecycleActions';
import type { RootStackParamList } from '../types/navigation';

/** Subscribes once `isEnabled` is true. The notifier holds any earlier press until then. */
export function useReminderPressNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isEnabled: boolean,
): void {
  const runtime = useRuntime();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    return runtime.services.notifier.subscribeToPress(async press => {
      const dayKey = await findDayToLog(runtime, press);
      if (dayKey === null) {
        navigation.navigate(
          'Main',
          { screen: 'Tabs', params: { screen: 'Today' }, pop: true },
          { pop: true },
        );
      } else {
        navigation.navigate('LogDay', { dayKey }, { pop: true });
      }
    });
  }, [isEnabled, navigation, runtime]);
}
