import { range } from 'es-toolkit/math/range';
import type { MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

export const API_KEY = 'book-key';
export const PAGE_COUNT = 200;
export const LIBRARIES = [
  { id: 1, name: 'Fiction' },
  { id: 2, name: 'Poetry' },
];
export const METADATA = { author: 'Ines Varga', summary: '<p>Salt &amp; smoke.</p>', genre: 'Mystery', year: 2019 };

export interface FakeBook {
  id: number;
  libraryId: number;
  title: string;
  readPageCount: number;
}

/** In the order of their addition. Book 1 is a quarter read, and only book 2 is in the second library. */
export function createFakeBooks(count = 4): FakeBook[] {
  return range(1, count + 1).map((id) => ({
    id,
    libraryId: id === 2 ? 2 : 1,
    title: `Volume ${id}`,
    readPageCount: id === 1 ? PAGE_COUNT / 4 : 0,
  }));
}

export function requireBook(books: FakeBook[], id: unknown): FakeBook {
  const book = books.find((candidate) => candidate.id === Number(id));
  if (!book) {
    throw new HTTPException(404);
  }
  return book;
}

export function searchBooks(books: FakeBook[], libraryId: unknown, text = ''): FakeBook[] {
  return books.filter((book) => book.libraryId === Number(libraryId) && book.title.includes(text));
}

export function isInProgress({ readPageCount }: FakeBook): boolean {
  return readPageCount > 0 && readPageCount < PAGE_COUNT;
}

export function slicePage(
  books: FakeBook[],
  page: { index: number; size: number; isNewestFirst: boolean },
): FakeBook[] {
  return (page.isNewestFirst ? [...books].reverse() : books).slice(
    page.index * page.size,
    (page.index + 1) * page.size,
  );
}

export function requireHeader(name: string, value: string, responseHeaders = {}): MiddlewareHandler {
  return async (context, next) =>
    context.req.header(name) === value ? next() : new Response(null, { status: 401, headers: responseHeaders });
}
