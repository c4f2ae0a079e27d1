import type { ReactElement } from 'react';
import { Platform, StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getStoredValue } from '../../domain/stored';
import { useDay } from '../../hooks/useDay';
import type { RootScreenProps } from '../../types/navigation';
import { LoadStatus } from '../common/LoadStatus';
import { LogDayForm } from './LogDayForm';
import { ModalLayout } from './ModalLayout';

/** Saves to the day key in its route, even if the day boundary passes while it is open. */
export function LogDayScreen({ navigation, route }: RootScreenProps<'LogDay'>): ReactElement {
  const dayQuery = useDay(route.params.dayKey);
  const day = getStoredValue(dayQuery.data);

  // An iOS sheet has its own insets and frame, and a dark backdrop behind the status bar.
  return (
    <SafeAreaProvider>
      {Platform.OS === 'ios' && <StatusBar barStyle="light-content" />}
      {day ? (
        <LogDayForm day={day} />
      ) : (
        <ModalLayout onCancel={navigation.goBack}>
          <LoadStatus hasFailed={!dayQuery.isPending} />
        </ModalLayout>
      )}
    </SafeAreaProvider>
  );
}
