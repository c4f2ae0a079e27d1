import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { PLATFORMS } from '../project';
import { listRegisteredIosFonts, listUnpackagedFonts } from './fonts';

describe('fonts', () => {
  for (const platform of PLATFORMS) {
    it(`packages every text font on ${platform}`, () => {
      assert.deepEqual(listUnpackagedFonts(platform), []);
    });
  }

  it('registers the icon font, which its pod packages, on ios', () => {
    assert.ok(listRegisteredIosFonts().includes('MaterialDesignIcons.ttf'));
  });
});
