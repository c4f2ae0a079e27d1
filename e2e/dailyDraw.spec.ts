import { expect, test } from '@playwright/test';
import { findControl, openScenario, pressControl, waitForIdle } from './support/appPage';

test('keeps the card, rating and note of a fresh install across a reload', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-23T09:00Z');
  await page.goto('/');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Get started');
  await pressControl(page, 'Draw');
  await pressControl(page, 'Log today');
  await pressControl(page, 'Ordinary');
  await page.getByRole('textbox').fill('Tea with Mum <b>&</b> 🍵');
  await pressControl(page, 'Save');
  await page.getByRole('button', { name: 'Edit' }).waitFor();
  const textBeforeReload = await page.locator('#root').textContent();

  await page.reload();

  await expect(page.getByText('Tea with Mum <b>&</b> 🍵')).toBeVisible();
  await expect(page.locator('#root')).toHaveText(textBeforeReload);
});

test('displays the bundled image of the drawn card', async ({ page }) => {
  await openScenario(page, 'empty');

  await pressControl(page, 'Draw');

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 720);
});

test('stays on Today when Draw is pressed twice', async ({ page }) => {
  await openScenario(page, 'empty');

  await (await findControl(page, 'Draw')).dblclick({ delay: 60 });
  await waitForIdle(page);

  await expect(await findControl(page, 'Log today')).toBeVisible();
});

test('reveals the card without rotating it under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, 'empty');

  await pressControl(page, 'Draw');

  const frontFace = page.getByRole('img', { name: /upright|reversed/ }).locator('..');
  await expect(frontFace).toHaveCSS('opacity', '1');
  await expect(frontFace).toHaveCSS('transform', 'none');
});

for (const adStatus of ['loading', 'loaded', 'failed']) {
  test(`does not move the layout when the advert is ${adStatus}`, async ({ page }) => {
    await openScenario(page, 'morning');
    await waitForIdle(page);
    const drawButton = await findControl(page, 'Draw');
    const expectedBounds = await drawButton.boundingBox();

    await page.evaluate(status => window.standIns.adStatus.setState(status), adStatus);
    await waitForIdle(page);

    expect(await drawButton.boundingBox()).toEqual(expectedBounds);
  });
}

test('offers a new draw after the control panel advances the clock', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=drawn');
  const app = page.frameLocator('iframe');
  await app.getByRole('heading', { name: 'The Star' }).waitFor();

  await pressControl(page, 'next morning');

  await expect(app.getByRole('button', { name: 'Draw', exact: true })).toBeVisible();
});
