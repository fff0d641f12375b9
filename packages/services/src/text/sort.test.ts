import { identity } from 'es-toolkit/function/identity';

import { sortByKey, sortByName } from './sort';

test.each([
  ['case', ['alpha', 'Beta']],
  ['accents', ['Édith', 'Frank']],
  ['punctuation', ['Abba', '*NSYNC']],
])('sorts names without their %s', (_description, expectedNames) => {
  expect(sortByName([...expectedNames].reverse(), identity)).toEqual(expectedNames);
});

test.each([
  ['node-9', 'node-10'],
  ['192.168.1.200', '192.168.2.1'],
])('sorts %s before %s', (firstName, secondName) => {
  expect(sortByName([secondName, firstName], identity)).toEqual([firstName, secondName]);
});

test('keeps the order of items with equal keys', () => {
  expect(sortByKey(['b2', 'a', 'b1'], (item) => item.charAt(0))).toEqual(['a', 'b2', 'b1']);
});

test('computes each key once', () => {
  const getKey = jest.fn(identity<string>);

  sortByKey(['c', 'a', 'd', 'b'], getKey);

  expect(getKey).toHaveBeenCalledTimes(4);
});
