import { expect, test } from '@playwright/test';
import orientations from '../src/data/orientations.json';
import {
  LARGE_TEXT_DEVICE,
  openScenario,
  pressControl,
  SMALL_DEVICE,
  waitForIdle,
} from './support/appPage';
import { findBrokenWords } from './support/layoutChecks';

function findMaximum(getLength) {
  return orientations.reduce((longest, record) =>
    getLength(record) > getLength(longest) ? record : longest,
  );
}

const LONGEST_RECORDS = new Set(
  ['luckyColorName', 'luckyItem'].flatMap(field => [
    findMaximum(record => record[field].length),
    findMaximum(record => Math.max(...record[field].split(/[ -]/).map(word => word.length))),
  ]),
);

for (const { cardId, reversed, luckyColorName, luckyItem } of LONGEST_RECORDS) {
  for (const device of [SMALL_DEVICE, LARGE_TEXT_DEVICE]) {
    test.describe(`${luckyColorName} and ${luckyItem} at ${device.name}`, () => {
      test.beforeEach(({ page }) =>
        openScenario(page, `empty&card=${cardId}${reversed ? '&reversed' : ''}`, device),
      );

      test('fit on Today', async ({ page }) => {
        await waitForIdle(page);

        expect(await findBrokenWords(page)).toEqual([]);
      });

      test('fit on their own screen', async ({ page }) => {
        await pressControl(page, 'Lucky colour');
        await waitForIdle(page);

        expect(await findBrokenWords(page)).toEqual([]);
      });
    });
  }
}
