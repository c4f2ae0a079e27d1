import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { listFiles, readProjectFile } from '../project';
import { listElements, readXmlFile } from './xml';

// AppCompat defines the resources whose names start with abc_.
const RESOURCE_REFERENCE_PATTERN = /@(?:color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;

/** Returns the resources that a file under res/ defines, each as `@<type>/<name>`. */
function listDefinedResources(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(filePath).name}`];
  }
  return listElements(readXmlFile(filePath), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

describe('Android resources', () => {
  const xmlPaths = listFiles('android/app/src').filter(filePath => filePath.endsWith('.xml'));
  const definedResources = new Set(
    listFiles('android/app/src/main/res').flatMap(listDefinedResources),
  );

  it('contains only well-formed XML', () => {
    for (const xmlPath of xmlPaths) {
      assert.doesNotThrow(() => readXmlFile(xmlPath));
    }
  });

  it('defines every resource that an XML file references', () => {
    const undefinedResources = xmlPaths
      .flatMap(xmlPath => readProjectFile(xmlPath).match(RESOURCE_REFERENCE_PATTERN) ?? [])
      .filter(reference => !definedResources.has(reference));

    assert.deepEqual(undefinedResources, []);
  });

  it('defines the notification icon, which Notifee looks up by name', () => {
    assert.ok(definedResources.has('@drawable/ic_notification'));
  });
});
