import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { readProjectFile, resolveProjectPath } from '../project';
import {
  listBuildSettingValues,
  listResourcePaths,
  listSourceNames,
  readPlist,
} from './iosProject';

const APP_ICON_PATH = 'ios/Dawncard/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

describe('Xcode project', () => {
  it('compiles every Swift file', () => {
    const sourceNames = listSourceNames();
    const uncompiledNames = readdirSync(resolveProjectPath('ios/Dawncard')).filter(
      fileName => fileName.endsWith('.swift') && !sourceNames.includes(fileName),
    );

    assert.deepEqual(uncompiledNames, []);
  });

  it('references only resources that exist', () => {
    const missingPaths = listResourcePaths().filter(filePath => !existsSync(filePath));

    assert.deepEqual(missingPaths, []);
  });

  it('has the deployment target of the Podfile', () => {
    const podfileTarget = readProjectFile('ios/Podfile').match(/platform :ios, '(.+)'/)?.[1];

    assert.deepEqual(listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET'), [podfileTarget]);
  });

  it('adopts the scene life cycle', () => {
    assert.deepEqual(readPlist('Info.plist').UIApplicationSceneManifest, {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    });
  });

  it('has an app icon without the alpha channel that the App Store rejects', () => {
    const icon = readFileSync(resolveProjectPath(APP_ICON_PATH));

    assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
  });
});
