import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { trigger as triggerHaptic, type HapticOptions } from 'react-native-haptic-feedback';
import { systemClock } from '../services/Clock';
import { consoleLogger } from '../services/consoleLogger';
import { createRepositories } from '../services/createRepositories';
import type { Services } from '../services/Services';
import { NativeTimePicker } from './NativeTimePicker';
import { NotifeeNotifier } from './NotifeeNotifier';

export interface NativeServices extends Services {
  notifier: NotifeeNotifier;
}

const HAPTIC_OPTIONS: HapticOptions = {
  enableVibrateFallback: false,
  ignoreAndroidSystemSettings: false,
};

function EmptyAdSlot(): null {
  return null;
}

/** Performs no I/O and registers no listener, so it is safe in a bundle that has no UI. */
export function createNativeServices(): NativeServices {
  return {
    ...createRepositories(createAsyncStorage),
    notifier: new NotifeeNotifier(systemClock, consoleLogger),
    clock: systemClock,
    getRandom: Math.random,
    clipboard: { copyText: async text => Clipboard.setString(text) },
    haptics: {
      triggerImpact: () => triggerHaptic('impactLight', HAPTIC_OPTIONS),
      triggerSelection: () => triggerHaptic('selection', HAPTIC_OPTIONS),
    },
    logger: consoleLogger,
    AdSlot: EmptyAdSlot,
    TimePicker: NativeTimePicker,
  };
}
