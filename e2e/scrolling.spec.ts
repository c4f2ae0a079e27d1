import { expect, test } from '@playwright/test';
import {
  DEFAULT_DEVICE,
  findControl,
  openScenario,
  pressControl,
  scrollDown,
} from './support/appPage';
import { openScreenState } from './support/screenStates';

test('scrolls the spread to the card of the pressed segment', async ({ page }) => {
  await openScreenState(page, 'spread-morning', DEFAULT_DEVICE);

  await pressControl(page, 'Night');

  await expect(page.getByRole('heading', { name: 'The Hermit' })).toBeInViewport({ ratio: 1 });
});

test('selects the segment of the card that the spread is swiped to', async ({ page }) => {
  await openScreenState(page, 'spread-morning', DEFAULT_DEVICE);

  await page.getByRole('heading', { name: 'The Sun' }).hover();
  await page.mouse.wheel(340, 0);

  await expect(await findControl(page, 'Noon')).toBeChecked();
});

test('opens Card detail at its history from This card before', async ({ page }) => {
  await openScenario(page, '3650-days');

  await pressControl(page, 'This card before');

  await expect(page.getByRole('heading', { name: 'Days with this card' })).toBeInViewport();
});

test('reaches the last card of the virtualised deck list', async ({ page }) => {
  await openScreenState(page, 'cards-empty', DEFAULT_DEVICE);

  await expect(async () => {
    await scrollDown(page);
    await expect(page.getByText('King of Pentacles')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
