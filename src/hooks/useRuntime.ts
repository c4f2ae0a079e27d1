import { useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/Services';
import type { AppState } from '../state/appStore';
import { RuntimeContext, type Runtime } from '../state/runtime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}
