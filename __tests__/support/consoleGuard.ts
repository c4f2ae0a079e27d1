import { format } from 'node:util';

const unexpectedMessages: string[] = [];
let allowedPattern: RegExp | null = null;

/** For the current test, accepts the report that React prints for an error that a boundary catches. */
export function allowConsoleError(pattern: RegExp): void {
  allowedPattern = pattern;
}

/** Makes a test fail if it calls console.error or console.warn. */
export function installConsoleGuard(): void {
  for (const method of ['error', 'warn'] as const) {
    const printMessage = console[method];
    console[method] = (...args: unknown[]) => {
      const message = format(...args);
      if (!allowedPattern?.test(message)) {
        unexpectedMessages.push(`console.${method}: ${message}`);
        printMessage(...args);
      }
    };
  }

  afterEach(() => {
    allowedPattern = null;
    const messages = unexpectedMessages.splice(0);
    if (messages.length > 0) {
      throw new Error(`Expected no console output, received:\n${messages.join('\n')}`);
    }
  });
}
