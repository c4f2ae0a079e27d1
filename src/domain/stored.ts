import type { Stored } from '../types/storage';

/** Returns the value, or null if it is missing, unreadable or not loaded yet. */
export function getStoredValue<T>(stored: Stored<T> | undefined): T | null {
  return stored?.status === 'valid' ? stored.value : null;
}
