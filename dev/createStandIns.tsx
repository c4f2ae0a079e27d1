import { createStore, type StoreApi } from 'zustand';
import { createRepositories, type DatabaseName } from '../src/services/createRepositories';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { Services } from '../src/services/Services';
import { FakeAdSlot, type AdStatus } from './FakeAdSlot';
import type { FakeClock } from './FakeClock';
import { FakeNotifier } from './FakeNotifier';
import { FakeTimePicker } from './FakeTimePicker';
import { FaultyStorage } from './FaultyStorage';

interface StandInOptions extends Pick<Services, 'getRandom' | 'clipboard' | 'haptics' | 'logger'> {
  clock: FakeClock;
  openDatabase: (name: DatabaseName) => KeyValueStorage;
}

/** The `services` prop of App and the handles that control its stand-ins. */
export interface StandIns {
  services: Services;
  clock: FakeClock;
  notifier: FakeNotifier;
  databases: Record<DatabaseName, FaultyStorage>;
  adStatus: StoreApi<AdStatus>;
}

export function createStandIns({ openDatabase, ...options }: StandInOptions): StandIns {
  const notifier = new FakeNotifier(options.clock);
  const adStatus = createStore<AdStatus>(() => 'empty');
  const databases = {
    journal: new FaultyStorage(openDatabase('journal')),
    settings: new FaultyStorage(openDatabase('settings')),
  };
  const services: Services = {
    ...options,
    ...createRepositories(name => databases[name]),
    notifier,
    AdSlot: () => <FakeAdSlot statusStore={adStatus} />,
    TimePicker: FakeTimePicker,
  };
  return { services, clock: options.clock, notifier, databases, adStatus };
}
