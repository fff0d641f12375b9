import { chunk, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { listAllRecords } from './paging';

const createRecords = (count: number) => range(count).map((id) => ({ id }));

/** Answers a page past the end with the first page. */
function createPageSource(pages: { id: number }[][], totalRecords: number) {
  return jest.fn(async (pageNumber: number) => ({ records: pages[pageNumber - 1] ?? pages[0] ?? [], totalRecords }));
}

const recordCountArbitrary = fc.nat(200);
const pageSizeArbitrary = fc.integer({ min: 1, max: 50 });

test('returns every record once, for any page size', async () => {
  await fc.assert(
    fc.asyncProperty(recordCountArbitrary, pageSizeArbitrary, async (recordCount, pageSize) => {
      const records = createRecords(recordCount);

      expect(await listAllRecords(createPageSource(chunk(records, pageSize), recordCount))).toEqual(records);
    }),
  );
});

test('requests no page past the end', async () => {
  await fc.assert(
    fc.asyncProperty(recordCountArbitrary, pageSizeArbitrary, async (recordCount, pageSize) => {
      const pages = chunk(createRecords(recordCount), pageSize);
      const fetchPage = createPageSource(pages, recordCount);

      await listAllRecords(fetchPage);

      expect(fetchPage).toHaveBeenCalledTimes(Math.max(pages.length, 1));
    }),
  );
});

test('ends when totalRecords is higher than the number of readable records', async () => {
  await fc.assert(
    fc.asyncProperty(recordCountArbitrary, pageSizeArbitrary, async (recordCount, pageSize) => {
      const records = createRecords(recordCount);

      expect(await listAllRecords(createPageSource(chunk(records, pageSize), 1_000_000))).toEqual(records);
    }),
  );
});

test('lists a record once when it moves to the next page between two requests', async () => {
  const fetchPage = createPageSource(
    [
      [{ id: 1 }, { id: 2 }],
      [{ id: 2 }, { id: 3 }],
    ],
    3,
  );

  expect(await listAllRecords(fetchPage)).toEqual([{ id: 1 }, { id: 2 }, { id: 3 }]);
});
