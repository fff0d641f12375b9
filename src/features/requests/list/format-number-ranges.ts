import { zip } from 'es-toolkit/array/zip';

/** "1–3, 5" for the distinct integers 1, 2, 3 and 5, in any order. */
export function formatNumberRanges(numbers: number[]): string {
  const sortedNumbers = [...numbers].sort((first, second) => first - second);
  const starts = sortedNumbers.filter((number) => !numbers.includes(number - 1));
  const ends = sortedNumbers.filter((number) => !numbers.includes(number + 1));
  return zip(starts, ends)
    .map(([start, end]) => (start === end ? `${start}` : `${start}–${end}`))
    .join(', ');
}
