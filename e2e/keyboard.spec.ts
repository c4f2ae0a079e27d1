import { expect, test, type Page } from '@playwright/test';
import {
  findControl,
  openScenario,
  pressControl,
  SMALL_DEVICE,
  waitForIdle,
} from './support/appPage';

const KEYBOARD_HEIGHT = 260;

/** A browser has no keyboard, so this removes a keyboard's height from the window. */
async function openKeyboard(page: Page) {
  await page.getByRole('textbox').focus();
  await waitForIdle(page);
  const { width, height } = SMALL_DEVICE.viewport;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

async function openLogDay(page: Page) {
  await openScenario(page, 'evening', SMALL_DEVICE);
  await pressControl(page, 'Log today');
}

test('keeps the note and Save above the keyboard on a small phone', async ({ page }) => {
  await openLogDay(page);

  await openKeyboard(page);

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(await findControl(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('keeps the confirmation word and Erase above the keyboard on a small phone', async ({
  page,
}) => {
  await openScenario(page, 'drawn', SMALL_DEVICE);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Erase all records');

  await openKeyboard(page);

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(await findControl(page, 'Erase')).toBeInViewport({ ratio: 1 });
});

test('stops typing at 60 characters', async ({ page }) => {
  await openLogDay(page);

  await page.getByRole('textbox').pressSequentially('0123456789'.repeat(7));

  await expect(page.getByRole('textbox')).toHaveValue('0123456789'.repeat(6));
});

test('cuts a paste of 70 emoji to 60 in the field', async ({ page }) => {
  await openLogDay(page);

  await page.getByRole('textbox').fill('👨‍👩‍👧‍👦'.repeat(70));

  await expect(page.getByRole('textbox')).toHaveValue('👨‍👩‍👧‍👦'.repeat(60));
});
