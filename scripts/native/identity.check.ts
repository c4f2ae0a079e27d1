import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { readProjectFile } from '../project';
import { listBuildSettingValues, readPlist } from './iosProject';
import { getElement, listElements, readXmlFile } from './xml';

const APP_ID = 'app.dawncard';

/** Returns the first double-quoted string that follows identifier on the same line. */
function readStringLiteral(filePath: string, identifier: string): string | undefined {
  return readProjectFile(filePath).match(new RegExp(`\\b${identifier}\\b.*?"(.*?)"`))?.[1];
}

describe('Android identity', () => {
  it(`has the application ID ${APP_ID}`, () => {
    assert.equal(readStringLiteral('android/app/build.gradle', 'applicationId'), APP_ID);
  });

  it('has the version of package.json', () => {
    assert.equal(readStringLiteral('android/app/build.gradle', 'versionName'), version);
  });

  it('has the display name of app.json', () => {
    const strings = listElements(
      readXmlFile('android/app/src/main/res/values/strings.xml'),
      'string',
    );
    const appName = strings.find(element => element.getAttribute('name') === 'app_name');

    assert.equal(appName?.textContent, displayName);
  });

  it('starts the component named in app.json', () => {
    const activityPath = 'android/app/src/main/java/app/dawncard/MainActivity.kt';

    assert.equal(readStringLiteral(activityPath, 'getMainComponentName'), componentName);
  });

  it('is portrait only', () => {
    const activity = getElement(
      readXmlFile('android/app/src/main/AndroidManifest.xml'),
      'activity',
    );

    assert.equal(activity.getAttribute('android:screenOrientation'), 'portrait');
  });
});

describe('iOS identity', () => {
  const infoPlist = readPlist('Info.plist');

  it(`has the bundle identifier ${APP_ID}`, () => {
    assert.deepEqual(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID]);
  });

  it('has the version of package.json', () => {
    assert.deepEqual(listBuildSettingValues('MARKETING_VERSION'), [version]);
  });

  it('has the display name of app.json', () => {
    assert.equal(infoPlist.CFBundleDisplayName, displayName);
  });

  it('starts the component named in app.json', () => {
    const delegatePath = 'ios/Dawncard/AppDelegate.swift';

    assert.equal(readStringLiteral(delegatePath, 'reactNativeFactoryModuleName'), componentName);
  });

  it('is portrait only', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });
});
