import { getStoredValue } from './stored';

describe('getStoredValue', () => {
  it('returns a valid value', () => {
    expect(getStoredValue({ status: 'valid', value: 0 })).toBe(0);
  });

  it.each([{ status: 'missing' }, { status: 'unreadable' }, undefined] as const)(
    'returns null for %j',
    stored => {
      expect(getStoredValue(stored)).toBeNull();
    },
  );
});
