import { isSameLanguage } from './track-language';

test.each([
  ['eng', 'en', true],
  ['fre', 'fra', true],
  ['ger', 'de_AT', true],
  ['por', 'pt-BR', true],
  ['fil', 'fil', true],
  ['eng', 'fr', false],
  ['fil', 'yue', false],
  [undefined, undefined, false],
])('isSameLanguage(%s, %s) is %s', (first, second, expected) => {
  expect(isSameLanguage(first, second)).toBe(expected);
});
