import '../../__tests__/support/nativeLibraryMocks';
import '../../__tests__/support/notifeeDouble';
import Clipboard from '@react-native-clipboard/clipboard';
import { render, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createNativeServices } from './createNativeServices';

it('copies text to the system clipboard', async () => {
  await createNativeServices().clipboard.copyText('#F2B84B');

  expect(Clipboard.setString).toHaveBeenCalledWith('#F2B84B');
});

it.each([
  ['triggerImpact', 'impactLight'],
  ['triggerSelection', 'selection'],
] as const)('%s requests %s without overriding system settings', (method, expectedType) => {
  createNativeServices().haptics[method]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

it('renders nothing in the ad slot', () => {
  const { AdSlot } = createNativeServices();

  render(<AdSlot />);

  expect(screen.toJSON()).toBeNull();
});
