import { DOMParser } from '@xmldom/xmldom';

import { readProjectFile } from '../project';

/** Parses an XML file. Throws on any problem, because the parser's default is to recover. */
export function readXmlFile(filePath: string): Document {
  const parser = new DOMParser({
    errorHandler: (_level, message) => {
      throw new Error(`${filePath} is not well-formed XML: ${message}`);
    },
  });
  return parser.parseFromString(readProjectFile(filePath), 'text/xml');
}

export function listElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the first tagName element inside parent. Throws if there is none. */
export function getElement(parent: Document | Element, tagName: string): Element {
  const [element] = listElements(parent, tagName);
  if (!element) {
    throw new Error(`Expected a <${tagName}> element inside ${parent.nodeName}`);
  }
  return element;
}
