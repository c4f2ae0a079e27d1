import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Notifier } from '../../src/services/Notifier';
import type { Random } from './Random';

export class InjectedError extends Error {}

export type CallName = keyof KeyValueStorage | keyof Notifier;

/**
 * Fails and delays native calls at random. A call can be delayed before its effect and again
 * before its result, and delayed calls resume in any order. A failed call has no effect.
 */
export class CallScheduler {
  failureRate = 0;
  delayRate = 0;
  private readonly resumeCallbacks: (() => void)[] = [];

  constructor(
    private readonly random: Random,
    private readonly onFailure: (callName: CallName) => void,
  ) {}

  get isIdle(): boolean {
    return this.resumeCallbacks.length === 0;
  }

  resumeRandomCall(): void {
    const index = this.random.getInteger(0, this.resumeCallbacks.length - 1);
    this.resumeCallbacks.splice(index, 1)[0]?.();
  }

  /** The delayed calls never settle, as when the process is killed. */
  discardCalls(): void {
    this.resumeCallbacks.length = 0;
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: key => this.runCall('getItem', () => storage.getItem(key)),
      getMany: keys => this.runCall('getMany', () => storage.getMany(keys)),
      getAllKeys: () => this.runCall('getAllKeys', () => storage.getAllKeys()),
      setItem: (key, value) => this.runCall('setItem', () => storage.setItem(key, value)),
      removeMany: keys => this.runCall('removeMany', () => storage.removeMany(keys)),
      clear: () => this.runCall('clear', () => storage.clear()),
    };
  }

  wrapNotifier(notifier: Notifier): Notifier {
    return {
      schedule: (...args) => this.runCall('schedule', () => notifier.schedule(...args)),
      cancel: id => this.runCall('cancel', () => notifier.cancel(id)),
      requestPermission: () =>
        this.runCall('requestPermission', () => notifier.requestPermission()),
      getPermission: () => notifier.getPermission(),
      openSystemSettings: () => notifier.openSystemSettings(),
      canScheduleExactAlarms: () => notifier.canScheduleExactAlarms(),
      openExactAlarmSettings: () => notifier.openExactAlarmSettings(),
      subscribeToPress: listener => notifier.subscribeToPress(listener),
    };
  }

  private async runCall<T>(callName: CallName, performCall: () => Promise<T>): Promise<T> {
    await this.applyRandomDelay();
    if (this.random.getBoolean(this.failureRate)) {
      this.onFailure(callName);
      throw new InjectedError(`Simulated ${callName} failure`);
    }
    const result = await performCall();
    await this.applyRandomDelay();
    return result;
  }

  private async applyRandomDelay(): Promise<void> {
    if (this.random.getBoolean(this.delayRate)) {
      await new Promise<void>(resolve => this.resumeCallbacks.push(resolve));
    }
  }
}
