/** The content of one storage key. `unreadable` is a value that exists but fails validation. */
export type Stored<T> =
  { status: 'valid'; value: T } | { status: 'missing' } | { status: 'unreadable' };
