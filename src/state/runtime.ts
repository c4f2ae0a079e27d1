import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Services } from '../services/Services';
import { createAppStore, type AppStore } from './appStore';
import { createQueryClient } from './queryClient';
import { createReminderSync } from './reminderSync';

/** The services and the in-memory state of one launch. Every action takes it first. */
export interface Runtime {
  services: Services;
  store: AppStore;
  queryClient: QueryClient;
  /** Never rejects. The UI does not await it. */
  syncReminders: () => Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createAppStore(services.clock.getNow());
  return {
    services,
    store,
    queryClient: createQueryClient(services.logger),
    syncReminders: createReminderSync(services, store),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);
