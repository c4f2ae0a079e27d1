import { QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';
import type { Services } from '../../src/services/Services';
import type { AppState } from '../../src/state/appStore';
import { launchApp } from '../../src/state/lifecycleActions';
import {
  getDayQueryOptions,
  getHistoryQueryOptions,
  getRecordCountsQueryOptions,
  getSpreadQueryOptions,
} from '../../src/state/queries';
import { createRuntime, type Runtime } from '../../src/state/runtime';
import type { DayKey } from '../../src/types/time';
import { shiftDayKey } from './reference';

type ScreenName = 'today' | 'dayDetail' | 'eraseDialog';

function isLaunched(state: AppState): boolean {
  return state.settings.onboarded && state.todayDraw.status !== 'loading';
}

/** One launch without React: the runtime, its launch effects and the screens' query observers. */
export class AppProcess {
  readonly runtime: Runtime;
  private readonly unsubscribersByScreen = new Map<ScreenName, (() => void)[]>();

  constructor(private readonly services: Services) {
    this.runtime = createRuntime(services);
    this.runtime.store.subscribe((state, previousState) => {
      if (isLaunched(state) && !isLaunched(previousState)) {
        this.mountToday(state.todayKey);
        this.runtime.syncReminders();
      } else if (isLaunched(state) && state.todayKey !== previousState.todayKey) {
        this.mountToday(state.todayKey);
      }
    });
    launchApp(this.runtime);
  }

  mountDayDetail(dayKey: DayKey): void {
    const { journalRepository } = this.services;
    this.replaceObservers('dayDetail', [
      this.observeQuery(getDayQueryOptions(journalRepository, dayKey)),
      this.observeQuery(getSpreadQueryOptions(journalRepository, dayKey)),
    ]);
  }

  mountEraseDialog(): void {
    this.replaceObservers('eraseDialog', [
      this.observeQuery(getRecordCountsQueryOptions(this.services.journalRepository)),
    ]);
  }

  unmountScreen(screenName: ScreenName): void {
    this.replaceObservers(screenName, []);
  }

  private mountToday(todayKey: DayKey): void {
    const { journalRepository } = this.services;
    this.replaceObservers('today', [
      this.observeQuery(getHistoryQueryOptions(journalRepository)),
      this.observeQuery(getDayQueryOptions(journalRepository, shiftDayKey(todayKey, -1))),
    ]);
  }

  private observeQuery<T>(options: QueryObserverOptions<T>): () => void {
    return new QueryObserver(this.runtime.queryClient, options).subscribe(() => {});
  }

  private replaceObservers(screenName: ScreenName, unsubscribers: (() => void)[]): void {
    this.unsubscribersByScreen.get(screenName)?.forEach(unsubscribe => unsubscribe());
    this.unsubscribersByScreen.set(screenName, unsubscribers);
  }
}
