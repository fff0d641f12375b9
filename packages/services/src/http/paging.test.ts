import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import { type PagingOptions, readAllPages } from './paging';

const rowCountArbitrary = fc.nat({ max: 60 });
const pageSizeArbitrary = fc.integer({ min: 2, max: 12 });

function createPagingOptions(rows: number[], pageSize: number): PagingOptions<number> {
  return {
    pageSize,
    getRowId: (row) => row,
    readPage: jest.fn(async ({ startIndex }: { startIndex: number }) => ({
      rows: rows.slice(startIndex, startIndex + pageSize),
      totalRowCount: rows.length,
    })),
  };
}

test('returns every row in order', async () => {
  await fc.assert(
    fc.property(rowCountArbitrary, pageSizeArbitrary, async (rowCount, pageSize) => {
      expect(await readAllPages(createPagingOptions(range(rowCount), pageSize))).toEqual(range(rowCount));
    }),
  );
});

test('reads no page beyond the last row', async () => {
  await fc.assert(
    fc.property(rowCountArbitrary, pageSizeArbitrary, async (rowCount, pageSize) => {
      const options = createPagingOptions(range(rowCount), pageSize);

      await readAllPages(options);

      expect(options.readPage).toHaveBeenCalledTimes(Math.max(1, Math.ceil(rowCount / pageSize)));
    }),
  );
});

test('returns each row once when a row is inserted at the front after every page', async () => {
  await fc.assert(
    fc.property(rowCountArbitrary, pageSizeArbitrary, async (rowCount, pageSize) => {
      const rows = range(rowCount);
      const options = createPagingOptions(rows, pageSize);

      const result = await readAllPages({
        ...options,
        readPage: (position) => options.readPage(position).finally(() => rows.unshift(-position.pageNumber)),
      });

      expect(result).toEqual(range(rowCount));
    }),
  );
});

test('continues after a page from which a row was left out', async () => {
  const readPage = jest
    .fn()
    .mockResolvedValueOnce({ rows: [1], totalRowCount: 3 })
    .mockResolvedValueOnce({ rows: [3], totalRowCount: 3 });

  expect(await readAllPages<number>({ pageSize: 2, readPage, getRowId: (row) => row })).toEqual([1, 3]);
});

test('ends when the server ignores the position', async () => {
  const readPage = async () => ({ rows: [1, 2], totalRowCount: Infinity });

  expect(await readAllPages({ pageSize: 2, readPage, getRowId: (row) => row })).toEqual([1, 2]);
});
