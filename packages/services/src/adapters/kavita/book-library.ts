import type { HttpClient } from '../../http/http-client';
import type { BookLibrary, BookListOptions } from '../../model/book-library';
import { parseJson } from '../../parsing/parse-json';
import { BOOK_PAGE_SIZE, getNextCursor, getPageIndex } from '../book-library/paging';
import { mapBook, mapBookDetails } from './mapping';
import { libraryListSchema, paginationSchema, seriesListSchema, seriesMetadataSchema, seriesSchema } from './schemas';

const FILTER_FIELDS = { seriesName: 1, libraries: 19 };
const COMPARISONS = { equal: 0, matches: 7 };
const AND_COMBINATION = 1;
const CREATED_DATE_SORT_FIELD = 2;

function createFilter({ libraryId, query }: BookListOptions): object {
  const libraryStatement = { field: FILTER_FIELDS.libraries, comparison: COMPARISONS.equal, value: libraryId };
  const nameStatement = { field: FILTER_FIELDS.seriesName, comparison: COMPARISONS.matches, value: query };
  return {
    statements: query === undefined ? [libraryStatement] : [libraryStatement, nameStatement],
    combination: AND_COMBINATION,
    sortOptions: { sortField: CREATED_DATE_SORT_FIELD, isAscending: false },
  };
}

export function createBookLibrary(http: HttpClient, serviceId: string): BookLibrary {
  return {
    listLibraries: () => http.requestJson(libraryListSchema, { path: '/api/Library/libraries' }),
    async listBooks(options) {
      const pageIndex = getPageIndex(options.cursor);
      const response = await http.sendRequest({
        method: 'POST',
        path: '/api/Series/all-v2',
        query: { PageNumber: pageIndex + 1, PageSize: BOOK_PAGE_SIZE },
        json: createFilter(options),
      });
      const pagination = parseJson(paginationSchema, { ...response, text: response.headers.get('pagination') ?? '' });
      return {
        items: parseJson(seriesListSchema, response).map((series) => mapBook(serviceId, series)),
        nextCursor: getNextCursor(pageIndex, pagination.totalItems),
      };
    },
    async listBooksInProgress({ libraryId }) {
      const seriesList = await http.requestJson(seriesListSchema, {
        method: 'POST',
        path: '/api/Series/on-deck',
        query: { libraryId, PageNumber: 1, PageSize: BOOK_PAGE_SIZE },
      });
      return seriesList.map((series) => mapBook(serviceId, series));
    },
    async getBook({ bookId }) {
      const [series, metadata] = await Promise.all([
        http.requestJson(seriesSchema, { path: `/api/Series/${encodeURIComponent(bookId)}` }),
        http.requestJson(seriesMetadataSchema, { path: '/api/Series/metadata', query: { seriesId: bookId } }),
      ]);
      return mapBookDetails(serviceId, series, metadata);
    },
    async setFinished({ bookId, isFinished }) {
      const path = isFinished ? '/api/Reader/mark-read' : '/api/Reader/mark-unread';
      await http.sendRequest({ method: 'POST', path, json: { seriesId: Number(bookId) } });
    },
  };
}
