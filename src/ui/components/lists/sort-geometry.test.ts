import { clampScrollDistance, getEdgeProximity, getListHeight, getRowOffset, moveKeyToOffset } from './sort-geometry';

const layout = { keys: ['a', 'b', 'c'], heightsByKey: { a: 50, b: 150, c: 70 }, gap: 10 };
const viewport = { top: 100, bottom: 700 };

test('offsets a row by the heights and gaps of the rows before it', () => {
  expect(getRowOffset(layout, 2)).toBe(220);
});

test.each([
  { keys: ['a', 'b', 'c'], expected: 290 },
  { keys: ['a'], expected: 50 },
  { keys: [], expected: 0 },
])('counts gaps only between rows in the height of $keys', ({ keys, expected }) => {
  expect(getListHeight({ ...layout, keys })).toBe(expected);
});

test.each([
  { key: 'a', offset: 79, expected: ['a', 'b', 'c'] },
  { key: 'a', offset: 81, expected: ['b', 'a', 'c'] },
  { key: 'b', offset: 31, expected: ['a', 'b', 'c'] },
  { key: 'b', offset: 29, expected: ['b', 'a', 'c'] },
])('swaps rows halfway across the adjacent row: $key at $offset', ({ key, offset, expected }) => {
  expect(moveKeyToOffset(layout, key, offset)).toEqual(expected);
});

test.each([
  { key: 'c', offset: -500, expected: ['c', 'a', 'b'] },
  { key: 'a', offset: 500, expected: ['b', 'c', 'a'] },
])('moves $key to the nearest end from offset $offset, outside the list', ({ key, offset, expected }) => {
  expect(moveKeyToOffset(layout, key, offset)).toEqual(expected);
});

test('does not swap rows of differing heights back at the same offset', () => {
  const keys = moveKeyToOffset(layout, 'a', 81);

  expect(moveKeyToOffset({ ...layout, keys }, 'a', 81)).toEqual(keys);
});

test.each([
  { y: 0, expected: -1 },
  { y: 136, expected: -0.5 },
  { y: 400, expected: 0 },
  { y: 664, expected: 0.5 },
  { y: 800, expected: 1 },
])('reports an edge proximity of $expected at y=$y', ({ y, expected }) => {
  expect(getEdgeProximity(viewport, y)).toBe(expected);
});

test('keeps the middle half of a short viewport outside the edge zones', () => {
  expect(getEdgeProximity({ top: 0, bottom: 120 }, 30)).toBe(0);
});

test.each([
  { distance: -500, expected: -60 },
  { distance: 50, expected: 50 },
  { distance: 500, expected: 200 },
])('limits a scroll distance of $distance to the hidden part of the list', ({ distance, expected }) => {
  expect(clampScrollDistance(distance, { top: 40, bottom: 900 }, viewport)).toBe(expected);
});

test('does not scroll a list that is entirely visible', () => {
  expect(clampScrollDistance(50, { top: 200, bottom: 600 }, viewport)).toBe(0);
});
