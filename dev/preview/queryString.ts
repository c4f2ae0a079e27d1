/** The default: real storage and clock, and no sample journal. */
export const PERSISTENT_SCENARIO = 'persistent';
export const DECK_REVIEW_SCENARIO = 'deck-review';

type ParameterName = 'scenario' | 'card' | 'reversed' | 'fontScale' | 'suit';

export function getQueryParameter(name: ParameterName): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

/** Reloads the page. */
export function setQueryParameter(name: ParameterName, value: string): void {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set(name, value);
  window.location.search = parameters.toString();
}
