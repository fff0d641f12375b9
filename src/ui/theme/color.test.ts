import { addAlpha, blendColors } from './color';

test.each([
  { alpha: 0, expected: '#0000FF' },
  { alpha: 0.2, expected: '#3300CC' },
  { alpha: 1, expected: '#FF0000' },
])('blends red over blue at alpha $alpha', ({ alpha, expected }) => {
  expect(blendColors('#FF0000', '#0000FF', alpha)).toBe(expected);
});

test.each([
  { alpha: 0, expected: '#0D0E1200' },
  { alpha: 0.5, expected: '#0D0E1280' },
])('appends alpha $alpha as two hexadecimal digits', ({ alpha, expected }) => {
  expect(addAlpha('#0D0E12', alpha)).toBe(expected);
});
