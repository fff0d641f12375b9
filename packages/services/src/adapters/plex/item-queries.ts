import type { z } from '@media-control/tree-shaken/zod';
import { chunk } from 'es-toolkit/array/chunk';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { readAllPages, type RowPage } from '../../http/paging';
import type { QueryParameters } from '../../http/query-string';
import { ServiceError } from '../../http/service-error';
import { mapInSlices } from '../../parsing/map-in-slices';
import { itemPageSchema, type Section, sectionListSchema } from './schemas';

const PAGE_SIZE = 500;
const IDS_PER_REQUEST = 50;

/** The `type` parameter that lists a section's films or series, and the one that lists its films or episodes. */
export const TITLE_TYPES = { movie: 1, show: 2 };
export const VIDEO_TYPES = { movie: 1, show: 4 };

export function getItemPath(...itemIds: string[]): string {
  return `/library/metadata/${itemIds.map(encodeURIComponent).join(',')}`;
}

function createPageRequest(section: Section, query: QueryParameters, startIndex: number, size: number): HttpRequest {
  return {
    path: `/library/sections/${encodeURIComponent(section.key)}/all`,
    query: { ...query, 'X-Plex-Container-Start': startIndex, 'X-Plex-Container-Size': size },
  };
}

async function readItemPage<Row>(
  http: HttpClient,
  rowSchema: z.ZodType<Row>,
  request: HttpRequest,
): Promise<RowPage<Row>> {
  const { Metadata, totalSize } = await http.requestJson(itemPageSchema, request);
  // A server that ignores the paging parameters sends every row, and no totalSize.
  return { rows: await mapInSlices(Metadata, (item) => rowSchema.safeParse(item).data), totalRowCount: totalSize ?? 0 };
}

/** Sends one request, and leaves out the items that do not match `rowSchema`. */
export async function listItems<Row>(
  http: HttpClient,
  rowSchema: z.ZodType<Row>,
  request: HttpRequest,
): Promise<Row[]> {
  const { rows } = await readItemPage(http, rowSchema, request);
  return rows;
}

export async function readItem<Row>(
  http: HttpClient,
  schema: z.ZodType<Row>,
  itemId: string,
  query?: QueryParameters,
): Promise<Row> {
  const [item] = await listItems(http, schema, { path: getItemPath(itemId), query });
  if (item === undefined) {
    throw new ServiceError('invalidResponse', `Item ${itemId} does not match its schema`);
  }
  return item;
}

/** Unlike a section's rows, these have all their genres and credits. */
export async function listItemsById<Row>(
  http: HttpClient,
  rowSchema: z.ZodType<Row>,
  itemIds: string[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const ids of chunk(itemIds, IDS_PER_REQUEST)) {
    rows.push(...(await listItems(http, rowSchema, { path: getItemPath(...ids) })));
  }
  return rows;
}

/** The film and TV libraries. */
export async function listSections(http: HttpClient): Promise<Section[]> {
  const { Directory } = await http.requestJson(sectionListSchema, { path: '/library/sections/all' });
  return Directory;
}

export async function listAcrossSections<Row>(
  http: HttpClient,
  listRows: (section: Section) => Promise<Row[]>,
): Promise<Row[]> {
  const sections = await listSections(http);
  const rowsBySection = await Promise.all(sections.map(listRows));
  return rowsBySection.flat();
}

export function listFirstSectionItems<Row>(
  http: HttpClient,
  rowSchema: z.ZodType<Row>,
  section: Section,
  { limit, ...query }: QueryParameters & { limit: number },
): Promise<Row[]> {
  return listItems(http, rowSchema, createPageRequest(section, query, 0, limit));
}

/** Reads every page, oldest item first, so that an import during the paging moves no item to another page. */
export function listAllSectionItems<Row extends { itemId: string }>(
  http: HttpClient,
  rowSchema: z.ZodType<Row>,
  section: Section,
  query: QueryParameters,
): Promise<Row[]> {
  return readAllPages<Row>({
    pageSize: PAGE_SIZE,
    getRowId: (row) => row.itemId,
    readPage: ({ startIndex }) =>
      readItemPage(http, rowSchema, {
        ...createPageRequest(section, { ...query, sort: 'addedAt' }, startIndex, PAGE_SIZE),
        timeoutMs: LONG_TIMEOUT_MS,
      }),
  });
}
