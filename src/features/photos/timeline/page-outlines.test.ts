import { range } from 'es-toolkit/math/range';

import { listPagePhotos, listWindowPages, type PageOutline, replaceOutline } from './page-outlines';

const newYear = { id: 'a', takenOn: '2027-01-01' };
const newYearsEve = { id: 'b', takenOn: '2026-12-31' };
const newYearInTokyo = { id: 'c', takenOn: '2027-01-01' };

function createOutlines(pageCount: number): PageOutline[] {
  return range(pageCount).map((index) => ({ photoCountsByMonth: { '2027-01': 200 }, nextCursor: `page-${index + 1}` }));
}

describe('listPagePhotos', () => {
  test('keeps a month together when time zones interleave it with the next', () => {
    expect(listPagePhotos({ items: [newYear, newYearsEve, newYearInTokyo] })).toEqual([
      newYear,
      newYearInTokyo,
      newYearsEve,
    ]);
  });

  test('leaves out the photos that the previous page ended with', () => {
    const previousOutline = { photoCountsByMonth: {}, lastPhotoId: newYear.id };

    expect(listPagePhotos({ items: [newYear, newYearsEve] }, previousOutline)).toEqual([newYearsEve]);
  });
});

describe('replaceOutline', () => {
  test('counts the photos of each month', () => {
    expect(replaceOutline([], 0, { items: [newYear, newYearsEve, newYearInTokyo] })).toMatchObject([
      { photoCountsByMonth: { '2027-01': 2, '2026-12': 1 } },
    ]);
  });

  test('keeps the later pages when a page is read again', () => {
    expect(replaceOutline(createOutlines(3), 0, { items: [newYear], nextCursor: 'moved' })).toHaveLength(3);
  });

  test('drops the later pages when a page has become the last', () => {
    expect(replaceOutline(createOutlines(3), 0, { items: [newYear] })).toHaveLength(1);
  });

  test('ignores a page after the last', () => {
    expect(replaceOutline([{ photoCountsByMonth: {} }], 1, { items: [newYear] })).toHaveLength(1);
  });
});

describe('listWindowPages', () => {
  test.each([
    ['only the first page before any is read', 0, 0, [0]],
    ['only the first page at the top', 1, 0, [0]],
    ['the next page near the end', 1, 50, [0, 1]],
    ['three pages deep in the timeline', 500, 50_100, [249, 250, 251]],
    ['the end of a timeline that has shrunk', 2, 50_100, [1, 2]],
  ])('selects %s', (_, pageCount, visibleIndex, expectedIndexes) => {
    const positions = listWindowPages(createOutlines(pageCount), visibleIndex);

    expect(positions.map(({ pageIndex }) => pageIndex)).toEqual(expectedIndexes);
  });

  test("reads a page with the previous page's cursor", () => {
    expect(listWindowPages(createOutlines(5), 700)[0]).toEqual({ pageIndex: 2, startIndex: 400, cursor: 'page-2' });
  });

  test('continues after a page whose photos are all hidden', () => {
    expect(listWindowPages([{ photoCountsByMonth: {}, nextCursor: 'page-1' }], 0)).toHaveLength(2);
  });

  test('selects nothing after the last page', () => {
    expect(listWindowPages([{ photoCountsByMonth: { '2027-01': 5 } }], 4)).toHaveLength(1);
  });
});
