import {
  createTestRuntime,
  flushPromises,
  launchTestRuntime,
} from '../../__tests__/fixtures/testRuntime';
import { buildDay, serializeJournal } from '../../dev/sampleJournal';
import { REMINDER_SYNC_TIMEOUT_MS } from './reminderSync';
import { updateSettings } from './settingsActions';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('syncReminders', () => {
  it('skips only the evening reminder of a rated day', async () => {
    const journal = serializeJournal([buildDay('2027-01-23', { rating: 'ok' })]);
    const { runtime, notifier } = await launchTestRuntime({ journal });

    await runtime.syncReminders();

    expect(Object.fromEntries(notifier.scheduled)).toEqual({
      morning: { time: '07:00', body: "Today's card is waiting.", skippedDayKeys: [] },
      evening: {
        time: '21:00',
        body: 'How was today? Log it in one tap.',
        skippedDayKeys: ['2027-01-23'],
      },
    });
  });

  it('schedules nothing before the settings are read', async () => {
    const { runtime, notifier } = createTestRuntime();

    await runtime.syncReminders();

    expect(notifier.scheduled.size).toBe(0);
  });

  it('logs a failure instead of rejecting', async () => {
    const { runtime, notifier, logError } = await launchTestRuntime();
    notifier.scheduleCalls.setMode('failing');

    await runtime.syncReminders();

    expect(logError).toHaveBeenCalledWith('Failed to sync the evening reminder', expect.any(Error));
  });

  it('continues after a call that never settles', async () => {
    const { runtime, notifier } = await launchTestRuntime();
    jest.spyOn(notifier, 'schedule').mockReturnValueOnce(new Promise(() => {}));

    runtime.syncReminders();
    await jest.advanceTimersByTimeAsync(REMINDER_SYNC_TIMEOUT_MS);

    expect(notifier.scheduled.has('evening')).toBe(true);
  });

  it('keeps a reminder off when a timed-out sync schedules it late', async () => {
    const { runtime, notifier, databases } = await launchTestRuntime();
    databases.journal.bulkReads.setMode('paused');
    runtime.syncReminders();
    await jest.advanceTimersByTimeAsync(REMINDER_SYNC_TIMEOUT_MS);
    await updateSettings(runtime, { eveningOn: false });
    await flushPromises();

    databases.journal.bulkReads.setMode('working');
    await flushPromises();

    expect(notifier.scheduled.has('evening')).toBe(false);
  });

  it('stops repeating when every call exceeds the timeout', async () => {
    const { runtime, notifier } = await launchTestRuntime();
    const callDurationMs = REMINDER_SYNC_TIMEOUT_MS * 1.5;
    jest
      .spyOn(notifier, 'schedule')
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, callDurationMs)));

    runtime.syncReminders();
    await flushPromises();
    runtime.syncReminders();
    await jest.advanceTimersByTimeAsync(callDurationMs * 10);

    expect(jest.getTimerCount()).toBe(0);
  });
});
