import type { z } from '@media-control/tree-shaken/zod';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { readAllPages, type RowPage } from '../../http/paging';
import type { QueryParameters } from '../../http/query-string';
import { mapInSlices } from '../../parsing/map-in-slices';
import type { ViewerClient } from './api';
import { itemPageSchema } from './schemas';

const PAGE_SIZE = 500;

export const TITLE_SUMMARY_FIELDS = 'DateCreated,Genres,ProviderIds';
export const TITLE_FIELDS = `${TITLE_SUMMARY_FIELDS},Overview,Taglines`;

const IMAGE_QUERY = { enableImageTypes: 'Primary,Backdrop,Thumb', imageTypeLimit: 1 };

// Depending on its settings, a server would replace films with their collection, and list episodes that have no file.
const LIBRARY_QUERY = { recursive: true, collapseBoxSetItems: false, excludeLocationTypes: 'Virtual' };

/** Returns a request for the items of all libraries that match `query`. */
export function createLibraryRequest(query: QueryParameters): HttpRequest {
  return { path: '/Items', query: { ...LIBRARY_QUERY, ...query } };
}

async function readItemPage<Row>(
  client: ViewerClient,
  rowSchema: z.ZodType<Row>,
  request: HttpRequest,
): Promise<RowPage<Row>> {
  const page = await client.requestJson(itemPageSchema, { ...request, query: { ...IMAGE_QUERY, ...request.query } });
  return {
    rows: await mapInSlices(page.Items, (item) => rowSchema.safeParse(item).data),
    totalRowCount: page.TotalRecordCount ?? Infinity,
  };
}

/** Sends one request, and leaves out the items that do not match `rowSchema`. */
export async function listItems<Row>(
  client: ViewerClient,
  rowSchema: z.ZodType<Row>,
  request: HttpRequest,
): Promise<Row[]> {
  const { rows } = await readItemPage(client, rowSchema, request);
  return rows;
}

/** Reads every page, oldest item first, so that an import during the paging moves no item to another page. */
export function listAllItems<Row extends { itemId: string }>(
  client: ViewerClient,
  rowSchema: z.ZodType<Row>,
  query: QueryParameters,
): Promise<Row[]> {
  return readAllPages<Row>({
    pageSize: PAGE_SIZE,
    getRowId: (row) => row.itemId,
    readPage: ({ startIndex }) =>
      readItemPage(client, rowSchema, {
        ...createLibraryRequest({ ...query, sortBy: 'DateCreated,SortName', startIndex, limit: PAGE_SIZE }),
        timeoutMs: LONG_TIMEOUT_MS,
      }),
  });
}
