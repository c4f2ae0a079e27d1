import { showToast } from '../components/toast';
import { useServices } from './useRuntime';

/** Returns a function that copies `hex` to the clipboard and shows the outcome. */
export function useCopyHex(): (hex: string) => Promise<void> {
  const { clipboard, logger } = useServices();
  return async hex => {
    try {
      await clipboard.copyText(hex);
      showToast('success', `Copied ${hex}`);
    } catch (error) {
      logger.logError(`Failed to copy ${hex} to the clipboard`, error);
      showToast('error', "Couldn't copy — try again");
    }
  };
}
