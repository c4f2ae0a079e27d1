export type FaultMode = 'working' | 'failing' | 'paused';

/** Makes one kind of call to a stand-in succeed, reject, or wait until the mode changes. */
export class FaultSwitch {
  private currentMode: FaultMode = 'working';
  private readonly resumeCallbacks: (() => void)[] = [];

  constructor(private readonly operationName: string) {}

  get mode(): FaultMode {
    return this.currentMode;
  }

  setMode(mode: FaultMode): void {
    this.currentMode = mode;
    this.resumeCallbacks.splice(0).forEach(resumeCall => resumeCall());
  }

  /** A stand-in awaits this before it performs the call. */
  async applyMode(): Promise<void> {
    while (this.currentMode === 'paused') {
      await new Promise<void>(resolve => this.resumeCallbacks.push(resolve));
    }
    if (this.currentMode === 'failing') {
      throw new Error(`Simulated ${this.operationName} failure`);
    }
  }
}
