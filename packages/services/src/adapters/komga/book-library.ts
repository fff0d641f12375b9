import type { HttpClient } from '../../http/http-client';
import type { Book, BookLibrary, BookListOptions } from '../../model/book-library';
import type { CursorPage } from '../../model/cursor-page';
import { BOOK_PAGE_SIZE, getNextCursor, getPageIndex } from '../book-library/paging';
import { mapBook, mapBookDetails } from './mapping';
import { bookPageSchema, bookSchema, libraryListSchema } from './schemas';

const NOT_DELETED_CONDITION = { deleted: { operator: 'isFalse' } };
const IN_PROGRESS_CONDITION = { readStatus: { operator: 'is', value: 'IN_PROGRESS' } };

interface SearchOptions extends BookListOptions {
  /** Defaults to the relevance to `query`. */
  sort?: string;
  conditions?: object[];
}

function getBookPath(bookId: string): string {
  return `/api/v1/books/${encodeURIComponent(bookId)}`;
}

export function createBookLibrary(http: HttpClient, serviceId: string): BookLibrary {
  async function searchBooks(options: SearchOptions): Promise<CursorPage<Book>> {
    const { libraryId, query, cursor, sort, conditions = [] } = options;
    const pageIndex = getPageIndex(cursor);
    const allOf = [{ libraryId: { operator: 'is', value: libraryId } }, NOT_DELETED_CONDITION, ...conditions];
    const { content, totalElements } = await http.requestJson(bookPageSchema, {
      method: 'POST',
      path: '/api/v1/books/list',
      query: { page: pageIndex, size: BOOK_PAGE_SIZE, sort },
      json: { condition: { allOf }, fullTextSearch: query },
    });
    return {
      items: content.map((book) => mapBook(serviceId, book)),
      nextCursor: getNextCursor(pageIndex, totalElements),
    };
  }

  return {
    listLibraries: () => http.requestJson(libraryListSchema, { path: '/api/v1/libraries' }),
    listBooks: (options) =>
      searchBooks({ ...options, sort: options.query === undefined ? 'createdDate,desc' : undefined }),
    async listBooksInProgress({ libraryId }) {
      const sort = 'readProgress.readDate,desc';
      const { items } = await searchBooks({ libraryId, sort, conditions: [IN_PROGRESS_CONDITION] });
      return items;
    },
    getBook: async ({ bookId }) =>
      mapBookDetails(serviceId, await http.requestJson(bookSchema, { path: getBookPath(bookId) })),
    async setFinished({ bookId, isFinished }) {
      const path = `${getBookPath(bookId)}/read-progress`;
      await http.sendRequest(
        isFinished ? { method: 'PATCH', path, json: { completed: true } } : { method: 'DELETE', path },
      );
    },
  };
}
