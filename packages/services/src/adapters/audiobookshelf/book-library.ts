import { keyBy } from 'es-toolkit/array/keyBy';

import type { HttpClient } from '../../http/http-client';
import type { Book, BookLibrary } from '../../model/book-library';
import { BOOK_PAGE_SIZE, getNextCursor, getPageIndex } from '../book-library/paging';
import { mapBook, mapBookDetails } from './mapping';
import {
  itemPageSchema,
  itemSchema,
  itemsInProgressSchema,
  type LibraryItem,
  libraryListSchema,
  searchResultSchema,
  userSchema,
} from './schemas';

export function createBookLibrary(http: HttpClient, serviceId: string): BookLibrary {
  /** A list's items carry no progress, which is part of the user. */
  async function attachProgress(items: LibraryItem[]): Promise<Book[]> {
    const { mediaProgress } = await http.requestJson(userSchema, { path: '/api/me' });
    const progressByItemId = keyBy(mediaProgress, ({ libraryItemId }) => libraryItemId);
    return items.map((item) => mapBook(serviceId, item, progressByItemId[item.id]));
  }

  return {
    async listLibraries() {
      const { libraries } = await http.requestJson(libraryListSchema, { path: '/api/libraries' });
      return libraries.map(({ id, name }) => ({ id, name }));
    },
    async listBooks({ libraryId, query, cursor }) {
      const libraryPath = `/api/libraries/${encodeURIComponent(libraryId)}`;
      if (query !== undefined) {
        const request = { path: `${libraryPath}/search`, query: { q: query, limit: BOOK_PAGE_SIZE } };
        return { items: await attachProgress(await http.requestJson(searchResultSchema, request)) };
      }
      const pageIndex = getPageIndex(cursor);
      const { results, total } = await http.requestJson(itemPageSchema, {
        path: `${libraryPath}/items`,
        query: { sort: 'addedAt', desc: 1, minified: 1, limit: BOOK_PAGE_SIZE, page: pageIndex },
      });
      return { items: await attachProgress(results), nextCursor: getNextCursor(pageIndex, total) };
    },
    async listBooksInProgress({ libraryId }) {
      const request = { path: '/api/me/items-in-progress', query: { limit: BOOK_PAGE_SIZE } };
      const { libraryItems } = await http.requestJson(itemsInProgressSchema, request);
      return attachProgress(libraryItems.filter((item) => item.libraryId === libraryId));
    },
    async getBook({ bookId }) {
      const request = { path: `/api/items/${encodeURIComponent(bookId)}`, query: { expanded: 1, include: 'progress' } };
      return mapBookDetails(serviceId, await http.requestJson(itemSchema, request));
    },
    async setFinished({ bookId, isFinished }) {
      const path = `/api/me/progress/${encodeURIComponent(bookId)}`;
      // Clearing `isFinished` resets `currentTime` on the server, but not `ebookProgress`.
      const json = isFinished ? { isFinished } : { isFinished, ebookProgress: 0 };
      await http.sendRequest({ method: 'PATCH', path, json });
    },
  };
}
