import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  isSelectElement,
  type MessageFormatElement,
  parse,
} from '@formatjs/icu-messageformat-parser';
import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';

import { catalog } from './catalog';

const messages = Object.values(catalog).flatMap((translations) => Object.values(translations));

function collectArgumentNames(element: MessageFormatElement): string[] {
  if (isLiteralElement(element) || isPoundElement(element)) {
    return [];
  }
  const branches = isPluralElement(element) || isSelectElement(element) ? Object.values(element.options) : [];
  return [element.value, ...branches.flatMap((branch) => branch.value.flatMap(collectArgumentNames))];
}

function parseArgumentNames(message: string): string[] {
  return uniq(parse(message, { ignoreTag: true }).flatMap(collectArgumentNames)).sort();
}

test.each(Object.entries(catalog))('%s is valid ICU with the same arguments in every locale', (_id, translations) => {
  const { en, fr, es, de } = mapValues(translations, parseArgumentNames);

  expect({ fr, es, de }).toEqual({ fr: en, es: en, de: en });
});

// In ICU an ASCII apostrophe before a brace starts quoted text, which hides the argument.
test('no message contains an ASCII apostrophe', () => {
  expect(messages.filter((message) => message.includes("'"))).toEqual([]);
});

test('no message has a breaking space between a number and a unit symbol', () => {
  const breakingUnitPattern = /[\d#}] (ms|s|min|Min\.|h|Std\.|Tg\.|[kMGT][Bo]|Mbps|Mbit|dBm|%)(?![\p{L}’])/u;

  expect(messages.filter((message) => breakingUnitPattern.test(message))).toEqual([]);
});
