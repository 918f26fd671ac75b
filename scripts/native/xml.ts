import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { readText } from './paths';

export function parseXmlFile(filePath: string): Document {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readText(filePath), 'text/xml');
  } catch (cause) {
    throw new Error(`filePath=${filePath} is not well-formed XML`, { cause });
  }
}
