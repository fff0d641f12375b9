import { formatNumberRanges } from './format-number-ranges';

test.each([
  [[2], '2'],
  [[1, 2, 3, 5], '1–3, 5'],
  [[10, 2, 9], '2, 9–10'],
])('formats %j as "%s"', (numbers, expected) => {
  expect(formatNumberRanges(numbers)).toBe(expected);
});
