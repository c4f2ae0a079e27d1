import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The methods of an AsyncStorage database that the repositories call. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'getAllKeys' | 'setItem' | 'removeMany' | 'clear'
>;
