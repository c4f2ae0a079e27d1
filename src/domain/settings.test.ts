import { DEFAULT_SETTINGS, resolveSettings } from './settings';

describe('resolveSettings', () => {
  it('returns the defaults on a fresh install', () => {
    expect(resolveSettings({ status: 'missing' })).toEqual({
      reversalsEnabled: true,
      morningOn: true,
      morningTime: '07:00',
      eveningOn: true,
      eveningTime: '21:00',
      onboarded: false,
      dayBoundaryHour: 4,
    });
  });

  it('returns the defaults without repeating onboarding for an unreadable value', () => {
    expect(resolveSettings({ status: 'unreadable' })).toEqual({
      ...DEFAULT_SETTINGS,
      onboarded: true,
    });
  });

  it('returns a valid value unchanged', () => {
    const value = { ...DEFAULT_SETTINGS, eveningTime: '01:00' };

    expect(resolveSettings({ status: 'valid', value })).toEqual(value);
  });
});
