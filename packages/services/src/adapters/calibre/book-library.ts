import { sortBy } from 'es-toolkit/array/sortBy';

import type { BookLibrary } from '../../model/book-library';
import { BOOK_PAGE_SIZE, getNextCursor, getPageIndex } from '../book-library/paging';
import { type CalibreApi, LIBRARY_INFO_PATH } from './api';
import { formatBookSegments, mapBook, mapBookDetails } from './mapping';
import { booksByIdSchema, bookSchema, libraryInfoSchema, searchResultSchema } from './schemas';

/** Calibre parses a query as an expression, in which an unquoted bracket or "and" is an operator. */
function quoteWords(query: string): string {
  return query.replace(/["\\]/g, ' ').replace(/\S+/g, '"$&"');
}

export function createBookLibrary({ fetchJson }: CalibreApi, serviceId: string): BookLibrary {
  return {
    async listLibraries() {
      const info = await fetchJson(libraryInfoSchema, LIBRARY_INFO_PATH);
      const libraries = Object.entries(info.library_map).map(([id, name]) => ({ id, name }));
      return sortBy(libraries, [({ id }) => Number(id !== info.default_library)]);
    },
    async listBooks({ libraryId, query = '', cursor }) {
      const librarySegment = encodeURIComponent(libraryId);
      const pageIndex = getPageIndex(cursor);
      const result = await fetchJson(searchResultSchema, `/ajax/search/${librarySegment}`, {
        query: quoteWords(query),
        sort: 'timestamp,id',
        sort_order: 'desc',
        num: BOOK_PAGE_SIZE,
        offset: pageIndex * BOOK_PAGE_SIZE,
      });
      if (result.book_ids.length === 0) {
        return { items: [] };
      }
      const booksById = await fetchJson(booksByIdSchema, `/ajax/books/${librarySegment}`, {
        ids: result.book_ids.join(','),
        category_urls: false,
      });
      const items = result.book_ids.flatMap((bookId) => {
        const book = booksById[bookId];
        return book ? [mapBook(serviceId, { libraryId, bookId }, book)] : [];
      });
      return { items, nextCursor: getNextCursor(pageIndex, result.total_num) };
    },
    async getBook(reference) {
      const book = await fetchJson(bookSchema, `/ajax/book/${formatBookSegments(reference)}`, { category_urls: false });
      return mapBookDetails(serviceId, reference, book);
    },
  };
}
