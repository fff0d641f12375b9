import { listDecades, listLatestYears } from './periods';

function countEachOnce(years: number[]) {
  return new Map(years.map((year) => [year, 1]));
}

test('keeps a column for a decade without titles', () => {
  const decades = listDecades(countEachOnce([1990, 1999, 2020]));

  expect(decades.map(({ amount }) => amount)).toEqual([0, 0, 0, 0, 2, 0, 0, 1]);
});

test('adds earlier years to the first decade', () => {
  const [firstDecade] = listDecades(countEachOnce([1927, 1954, 2026]));

  expect(firstDecade).toEqual({ key: 1950, amount: 2, includesEarlier: true });
});

test('lists the eight years up to the latest one', () => {
  const years = listLatestYears(countEachOnce([1999, 2026]));

  expect(years.map(({ key }) => key)).toEqual([2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026]);
});

test('lists no decade when no title has a year', () => {
  expect(listDecades(countEachOnce([]))).toEqual([]);
});
