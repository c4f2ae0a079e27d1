import { test } from '@playwright/test';
import {
  DEFAULT_DEVICE,
  LARGE_DEVICE,
  LARGE_TEXT_DEVICE,
  SMALL_DEVICE,
  waitForIdle,
} from './support/appPage';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

for (const device of [SMALL_DEVICE, DEFAULT_DEVICE, LARGE_DEVICE, LARGE_TEXT_DEVICE]) {
  for (const stateName of Object.keys(SCREEN_STATES)) {
    test(`captures ${stateName} at ${device.name}`, async ({ page }) => {
      const pathPrefix = `screenshots/${device.name}/${stateName}`;
      await openScreenState(page, stateName, device);
      await page.screenshot({ path: `${pathPrefix}.light.png` });

      await page.emulateMedia({ colorScheme: 'dark' });
      await waitForIdle(page);
      await page.screenshot({ path: `${pathPrefix}.dark.png` });
    });
  }
}
