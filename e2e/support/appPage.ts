import type { Page } from '@playwright/test';

export interface Device {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const SMALL_DEVICE: Device = { ...SMALL_PHONE, name: '320x568', fontScale: 1 };
export const LARGE_TEXT_DEVICE: Device = { ...SMALL_PHONE, name: '320x568-text-200', fontScale: 2 };
export const DEFAULT_DEVICE: Device = {
  name: '390x844',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
export const LARGE_DEVICE: Device = {
  name: '430x932',
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  fontScale: 1,
};

/** `scenario` may be followed by more query parameters: `drawn&card=19`. */
export async function openScenario(page: Page, scenario: string, device = DEFAULT_DEVICE) {
  await page.setViewportSize(device.viewport);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.goto(`/?scenario=${scenario}&fontScale=${device.fontScale}`);
  await page.getByRole('heading').or(page.getByRole('progressbar')).first().waitFor();
}

/** Returns the first control whose accessible name starts with `namePrefix`, in the open dialog if any. */
export async function findControl(page: Page, namePrefix: string) {
  const dialog = page.locator('[aria-modal=true]');
  const scope = (await dialog.count()) > 0 ? dialog : page;
  const name = new RegExp(`^${namePrefix}`);
  return scope
    .getByRole('button', { name })
    .or(scope.getByRole('tab', { name }))
    .or(scope.getByRole('radio', { name }))
    .or(scope.getByRole('switch', { name }))
    .first();
}

export async function pressControl(page: Page, namePrefix: string) {
  await (await findControl(page, namePrefix)).click();
}

export async function failWrites(page: Page) {
  await page.evaluate(() => {
    Object.values(window.standIns.databases).forEach(database =>
      database.writes.setMode('failing'),
    );
  });
}

/** Waits until every image has loaded and the document has not changed for 400 ms. */
export async function waitForIdle(page: Page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        let timeout = setTimeout(resolve, 400);
        new MutationObserver(() => {
          clearTimeout(timeout);
          timeout = setTimeout(resolve, 400);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
  );
  await page.evaluate(() => [...document.images].forEach(image => (image.loading = 'eager')));
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
}

/** Scrolls every visible scroll view down by `distance`, or to its end. */
export async function scrollDown(page: Page, distance = 100_000) {
  await waitForIdle(page);
  await page.evaluate(top => {
    [...document.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .forEach(element => element.scrollBy({ top }));
  }, distance);
}
