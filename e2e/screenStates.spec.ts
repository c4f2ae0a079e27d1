import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { LARGE_TEXT_DEVICE, SMALL_DEVICE, waitForIdle } from './support/appPage';
import { findBrokenWords, findSmallControls } from './support/layoutChecks';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const stateName of Object.keys(SCREEN_STATES)) {
  test.describe(`${stateName} on a small phone`, () => {
    // These tests only inspect the page, so they run in one worker and share it.
    test.describe.configure({ mode: 'default' });
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await (await browser.newContext()).newPage();
      await openScreenState(page, stateName, SMALL_DEVICE);
    });

    test.afterAll(() => page.context().close());

    test('shows every word whole', async () => {
      expect(await findBrokenWords(page)).toEqual([]);
    });

    test('has touch targets of at least 44 pt', async () => {
      expect(await findSmallControls(page)).toEqual([]);
    });

    for (const colorScheme of ['light', 'dark'] as const) {
      test(`has no serious axe finding in the ${colorScheme} theme`, async () => {
        await page.emulateMedia({ colorScheme });
        await waitForIdle(page);

        expect(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });

  test(`${stateName} shows every word whole at 200% text`, async ({ page }) => {
    await openScreenState(page, stateName, LARGE_TEXT_DEVICE);

    expect(await findBrokenWords(page)).toEqual([]);
  });
}
