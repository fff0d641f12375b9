import type { QueryReader } from '../http/query-reader';
import type { Resource } from '../http/responses';

export interface PageRequest {
  page: number;
  pageSize: number;
  sortKey: string;
  sortDirection: 'ascending' | 'descending';
}

/** Every `sortKey` parameter falls back to `sortKey`, as an unknown one does on a real server. */
export function readPageRequest(query: QueryReader, sortKey: string): PageRequest {
  return {
    page: query.getNumber('page') ?? 1,
    pageSize: query.getNumber('pageSize') ?? 10,
    sortKey,
    sortDirection: query.getString('sortDirection') === 'ascending' ? 'ascending' : 'descending',
  };
}

export function serialisePage(ascendingRecords: Resource[], pageRequest: PageRequest): Resource {
  const { page, pageSize, sortDirection } = pageRequest;
  const records = sortDirection === 'ascending' ? ascendingRecords : [...ascendingRecords].reverse();
  return {
    ...pageRequest,
    totalRecords: records.length,
    records: records.slice((page - 1) * pageSize, page * pageSize),
  };
}
