import type { Logger } from './Services';

export const consoleLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
