import { z } from '@media-control/tree-shaken/zod';

import type { HttpRequest } from '../../http/http-request';
import { readAllPages } from '../../http/paging';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';

const PAGE_SIZE = 200;

export function listPagedRecords<Row extends { id: number }>(
  api: ServarrApi,
  recordSchema: z.ZodType<Row>,
  { path, query }: Pick<HttpRequest, 'path' | 'query'>,
): Promise<Row[]> {
  const pageSchema = z
    .object({ records: makeRowList(recordSchema), totalRecords: z.number() })
    .transform(({ records, totalRecords }) => ({ rows: records, totalRowCount: totalRecords }));

  return readAllPages({
    pageSize: PAGE_SIZE,
    readPage: ({ pageNumber }) =>
      api.requestJson(pageSchema, { path, query: { ...query, page: pageNumber, pageSize: PAGE_SIZE } }),
    getRowId: ({ id }) => id,
  });
}
