import type { BookListOptions, BookReference } from '@media-control/services/model/book-library';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const bookQueryOptions = { capability: 'bookLibrary', staleTimeMs: STALE_TIME_MS.short, isPersisted: true } as const;

export const bookLibrariesQuery = defineServiceQuery({
  ...bookQueryOptions,
  name: 'bookLibraries',
  isKeptAfterWrite: true,
  read: (library) => library.listLibraries(),
});

export const booksQuery = defineServiceQuery({
  ...bookQueryOptions,
  name: 'books',
  read: (library, options: BookListOptions) => library.listBooks(options),
  isPersisted: ({ query, cursor }) => query === undefined && cursor === undefined,
});

export const booksInProgressQuery = defineServiceQuery({
  ...bookQueryOptions,
  name: 'booksInProgress',
  read: async (library, options: { libraryId: string }) => (await library.listBooksInProgress?.(options)) ?? [],
});

export const bookQuery = defineServiceQuery({
  ...bookQueryOptions,
  name: 'book',
  read: async (library, reference: BookReference) => ({
    book: await library.getBook(reference),
    canSetFinished: library.setFinished !== undefined,
  }),
});
