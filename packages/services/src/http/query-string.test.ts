import * as fc from 'fast-check';

import { appendQuery, encodeParameters } from './query-string';

test('encodes spaces and sub-delimiters with percent signs', () => {
  expect(encodeParameters({ query: "Ocean's 8 (2018)!*" })).toBe('query=Ocean%27s%208%20%282018%29%21%2A');
});

test('repeats the parameter of an array', () => {
  expect(encodeParameters({ id: [1, 2] })).toBe('id=1&id=2');
});

test('appends nothing when every parameter is undefined', () => {
  expect(appendQuery('/items', { limit: undefined })).toBe('/items');
});

test('any text is decoded as the same single value', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      expect([...new URLSearchParams(encodeParameters({ query }))]).toEqual([['query', query]]);
    }),
  );
});

test('extends the query that a path already has', () => {
  expect(appendQuery('/photo?width=720', { token: 'a' })).toBe('/photo?width=720&token=a');
});
