import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getDayKey } from '../../src/domain/dayKey';
import { systemClock } from '../../src/services/Clock';
import { consoleLogger } from '../../src/services/consoleLogger';
import type { Services } from '../../src/services/Services';
import type { DrawnCard } from '../../src/types/deck';
import { createStandIns, type StandIns } from '../createStandIns';
import { createFixedClock, FakeClock } from '../FakeClock';
import { MemoryStorage } from '../MemoryStorage';
import { buildDay, serializeJournal, serializeSettings } from '../sampleJournal';
import { SCENARIO_MORNING, type Scenario } from '../scenarios';
import { createSeededRandom } from '../seededRandom';

const BROWSER_SERVICES: Pick<Services, 'clipboard' | 'haptics' | 'logger'> = {
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  haptics: { triggerImpact: () => {}, triggerSelection: () => {} },
  logger: consoleLogger,
};

/** Uses the real storage library and clock, so its data survives a reload. */
export function createPersistentStandIns(): StandIns {
  return createStandIns({
    ...BROWSER_SERVICES,
    getRandom: Math.random,
    clock: new FakeClock(systemClock),
    openDatabase: createAsyncStorage,
  });
}

/** Is in memory and seeded. `todayCard`, if given, replaces the scenario's draw for today. */
export function createScenarioStandIns(scenario: Scenario, todayCard: DrawnCard | null): StandIns {
  const clock = createFixedClock(scenario.localTime ?? SCENARIO_MORNING);
  const replacedDays = todayCard ? [buildDay(getDayKey(clock.getNow()), todayCard)] : [];
  const contents = {
    journal: { ...scenario.createJournal?.(), ...serializeJournal(replacedDays) },
    settings: scenario.settings ?? serializeSettings(),
  };
  const standIns = createStandIns({
    ...BROWSER_SERVICES,
    getRandom: createSeededRandom(1),
    clock,
    openDatabase: name => new MemoryStorage(contents[name]),
  });
  scenario.configureStandIns?.(standIns);
  return standIns;
}
