import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Throws if the file is not well formed. Attributes come without their namespace. */
export function readXml(path) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  return new XMLParser(options).parse(readText(path), true);
}
