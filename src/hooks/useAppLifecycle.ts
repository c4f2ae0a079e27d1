import { useEffect } from 'react';
import { AppState } from 'react-native';
import { launchApp, refreshToday, resumeApp, retryFailedReads } from '../state/lifecycleActions';
import { useAppStore, useRuntime } from './useRuntime';

/** Timers ignore clock and zone changes, so polling replaces one timer set for 04:00. */
const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Loads the launch state, then keeps it aligned with the clock and with the system. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();
  const isLaunched = useAppStore(
    state => state.settings.onboarded && state.todayDraw.status !== 'loading',
  );

  useEffect(() => {
    launchApp(runtime);
    const interval = setInterval(() => refreshToday(runtime), CLOCK_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        resumeApp(runtime);
      }
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [runtime]);

  // The sync reads the journal, so it starts only after today's card has rendered.
  useEffect(() => {
    if (isLaunched) {
      runtime.syncReminders();
    }
  }, [isLaunched, runtime]);
}

/** Returns a function that repeats every read that has failed. */
export function useRetryFailedReads(): () => void {
  const runtime = useRuntime();
  return () => retryFailedReads(runtime);
}
