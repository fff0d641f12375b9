import { invariant } from 'es-toolkit/util/invariant';

import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeAudiobookshelf } from '@test/fakes/books/fake-audiobookshelf';
import { createFakeBooks } from '@test/fakes/books/fake-books';
import { createFakeKavita } from '@test/fakes/books/fake-kavita';
import { createFakeKomga } from '@test/fakes/books/fake-komga';

import { audiobookshelfDefinition } from '../audiobookshelf/definition';
import { kavitaDefinition } from '../kavita/definition';
import { komgaDefinition } from '../komga/definition';
import { BOOK_PAGE_SIZE } from './paging';

const libraryId = '1';
const reference = { libraryId, bookId: '1' };

describe.each([
  { definition: audiobookshelfDefinition, createServer: createFakeAudiobookshelf },
  { definition: komgaDefinition, createServer: createFakeKomga },
  { definition: kavitaDefinition, createServer: createFakeKavita },
])('$definition.displayName', ({ definition, createServer }) => {
  function connectLibrary({ bookCount, ...options }: ConnectionOptions & { bookCount?: number } = {}) {
    const { adapter, http } = connectFakeServer(definition, createServer(createFakeBooks(bookCount)), options);
    invariant(adapter.bookLibrary, 'The adapter lacks capability bookLibrary');
    return { adapter, http, library: adapter.bookLibrary };
  }

  test('is recognised without a credential', async () => {
    expect(await definition.probeIdentity(connectLibrary().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectLibrary({ overrides: overrideResponse('*', { status: 'OK' }) });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('accepts the right key', async () => {
    await expect(connectLibrary().adapter.testConnection()).resolves.toBeDefined();
  });

  test('reports a wrong key', async () => {
    const { adapter } = connectLibrary({ credentials: { apiKey: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('lists the libraries of books', async () => {
    expect(await connectLibrary().library.listLibraries()).toEqual([
      { id: '1', name: 'Fiction' },
      { id: '2', name: 'Poetry' },
    ]);
  });

  test("lists one library's books, newest first", async () => {
    const { items } = await connectLibrary().library.listBooks({ libraryId });

    expect(items.map(({ title }) => title)).toEqual(['Volume 4', 'Volume 3', 'Volume 1']);
  });

  test('continues from the cursor to the last page', async () => {
    const { library } = connectLibrary({ bookCount: BOOK_PAGE_SIZE + 2 });
    const { nextCursor: cursor } = await library.listBooks({ libraryId });

    expect(await library.listBooks({ libraryId, cursor })).toMatchObject({
      items: [{ title: 'Volume 1' }],
      nextCursor: undefined,
    });
  });

  test('searches by title', async () => {
    const { items } = await connectLibrary().library.listBooks({ libraryId, query: 'Volume 3' });

    expect(items).toMatchObject([{ id: '3' }]);
  });

  test.each([
    ['1', [{ id: '1', progress: 0.25, isFinished: false }]],
    ['2', []],
  ])('lists the books in progress of library %s', async (id, expectedBooks) => {
    expect(await connectLibrary().library.listBooksInProgress?.({ libraryId: id })).toMatchObject(expectedBooks);
  });

  test('reads the details, with the description as plain text', async () => {
    expect(await connectLibrary().library.getBook(reference)).toMatchObject({
      author: 'Ines Varga',
      description: 'Salt & smoke.',
      genres: ['Mystery'],
      year: 2019,
    });
  });

  test('marks a book as finished', async () => {
    const { library } = connectLibrary();

    await library.setFinished?.({ ...reference, isFinished: true });

    expect(await library.getBook(reference)).toMatchObject({ isFinished: true });
  });

  test('resets a finished book', async () => {
    const { library } = connectLibrary();
    await library.setFinished?.({ ...reference, isFinished: true });

    await library.setFinished?.({ ...reference, isFinished: false });

    expect(await library.getBook(reference)).toMatchObject({ isFinished: false, progress: 0 });
  });
});
