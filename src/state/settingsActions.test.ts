import { flushPromises, launchTestRuntime } from '../../__tests__/fixtures/testRuntime';
import { completeOnboarding, updateSettings } from './settingsActions';

const TIMES = { morningTime: '06:15', eveningTime: '22:30' };

describe('updateSettings', () => {
  it('leaves the store unchanged when the write fails', async () => {
    const { runtime, databases } = await launchTestRuntime();
    databases.settings.writes.setMode('failing');

    await expect(updateSettings(runtime, { morningOn: false })).rejects.toThrow('write failure');

    expect(runtime.store.getState().settings.morningOn).toBe(true);
  });

  it('reschedules a reminder whose time changed', async () => {
    const { runtime, notifier } = await launchTestRuntime();

    await updateSettings(runtime, { morningTime: '06:15' });
    await flushPromises();

    expect(notifier.scheduled.get('morning')?.time).toBe('06:15');
  });
});

describe('completeOnboarding', () => {
  it.each(['paused', 'failing'] as const)(
    'completes while the permission request is %s',
    async mode => {
      const { runtime, notifier } = await launchTestRuntime({ settings: {} });
      notifier.permissionRequests.setMode(mode);

      await completeOnboarding(runtime, TIMES);

      expect(runtime.store.getState().settings).toMatchObject({ ...TIMES, onboarded: true });
    },
  );

  it('schedules both reminders once the permission is granted', async () => {
    const { runtime, notifier } = await launchTestRuntime({ settings: {} });
    notifier.permission = 'undetermined';
    notifier.permissionRequests.setMode('paused');
    await completeOnboarding(runtime, TIMES);
    await flushPromises();

    notifier.permissionRequests.setMode('working');
    await flushPromises();

    expect([...notifier.scheduled.keys()]).toEqual(['morning', 'evening']);
  });
});
