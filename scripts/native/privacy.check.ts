import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readProjectFile, resolveProjectPath } from '../project';
import { listResourcePaths, readPlist } from './iosProject';
import { getElement, listElements, readXmlFile } from './xml';

const FORBIDDEN_PERMISSIONS = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

describe('Android privacy', () => {
  const mainManifest = readXmlFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readXmlFile('android/app/src/release/AndroidManifest.xml');
  const extractionRules = readXmlFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const application = getElement(mainManifest, 'application');

  for (const permission of FORBIDDEN_PERMISSIONS) {
    it(`removes ${permission} from the release`, () => {
      const declaration = listElements(releaseManifest, 'uses-permission').find(
        element => element.getAttribute('android:name') === `android.permission.${permission}`,
      );

      assert.equal(declaration?.getAttribute('tools:node'), 'remove');
    });
  }

  it('disables backup', () => {
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
  });

  it('applies the data extraction rules', () => {
    assert.equal(
      application.getAttribute('android:dataExtractionRules'),
      '@xml/data_extraction_rules',
    );
  });

  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    it(`excludes the app's storage from ${sectionName}`, () => {
      const excludedDomains = listElements(getElement(extractionRules, sectionName), 'exclude')
        .filter(element => element.getAttribute('path') === '.')
        .map(element => element.getAttribute('domain'));

      assert.deepEqual(excludedDomains, BACKUP_DOMAINS);
    });
  }
});

describe('iOS privacy', () => {
  const privacyManifest = readPlist('PrivacyInfo.xcprivacy');

  it('packages the privacy manifest', () => {
    assert.ok(
      listResourcePaths().includes(resolveProjectPath('ios/Dawncard/PrivacyInfo.xcprivacy')),
    );
  });

  it('declares no tracking', () => {
    assert.equal(privacyManifest.NSPrivacyTracking, false);
  });

  it('declares no collected data', () => {
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });

  it('has no permission usage description', () => {
    const keys = Object.keys(readPlist('Info.plist'));
    const usageDescriptionKeys = keys.filter(key => key.endsWith('UsageDescription'));

    assert.deepEqual(usageDescriptionKeys, []);
  });

  it('calls excludeStorageFromBackup from the app delegate', () => {
    assert.match(
      readProjectFile('ios/Dawncard/AppDelegate.swift'),
      /^\s*try excludeStorageFromBackup\(\)/m,
    );
  });
});
