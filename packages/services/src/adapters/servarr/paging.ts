import { z } from 'zod';

import { makeRowList } from '../../parsing/tolerant-schemas';

export const PAGE_SIZE = 200;

export interface Page<Row> {
  records: Row[];
  totalRecords: number;
}

export function makePageSchema<Row>(recordSchema: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({ records: makeRowList(recordSchema), totalRecords: z.number() });
}

/**
 * Reads pages, from page 1, until it has `totalRecords` distinct records. That count is out of reach when a record is
 * malformed, and a page past the end repeats an earlier one, so it also stops at a page without a new record.
 */
export async function listAllRecords<Row extends { id: number }>(
  fetchPage: (pageNumber: number) => Promise<Page<Row>>,
): Promise<Row[]> {
  const recordsById = new Map<number, Row>();
  for (let pageNumber = 1; ; pageNumber += 1) {
    const previousCount = recordsById.size;
    const { records, totalRecords } = await fetchPage(pageNumber);
    for (const record of records) {
      recordsById.set(record.id, record);
    }
    if (recordsById.size >= totalRecords || recordsById.size === previousCount) {
      return [...recordsById.values()];
    }
  }
}
