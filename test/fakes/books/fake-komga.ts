import { Hono } from 'hono';

import {
  API_KEY,
  createFakeBooks,
  type FakeBook,
  isInProgress,
  LIBRARIES,
  METADATA,
  PAGE_COUNT,
  requireBook,
  requireHeader,
  searchBooks,
  slicePage,
} from './fake-books';

interface BookSearch {
  condition: { allOf: Partial<Record<'libraryId' | 'readStatus', { value: string }>>[] };
  fullTextSearch?: string;
}

function serialiseBook({ id, libraryId, title, readPageCount }: FakeBook) {
  return {
    id: String(id),
    libraryId: String(libraryId),
    seriesTitle: 'Tidewater',
    oneshot: false,
    media: { pagesCount: PAGE_COUNT },
    metadata: {
      title,
      summary: METADATA.summary,
      releaseDate: `${METADATA.year}-05-01`,
      tags: [METADATA.genre],
      authors: [
        { name: METADATA.author, role: 'writer' },
        { name: 'Tomas Reed', role: 'letterer' },
      ],
    },
    readProgress: readPageCount === 0 ? null : { page: readPageCount, completed: readPageCount === PAGE_COUNT },
  };
}

export function createFakeKomga(books = createFakeBooks()) {
  const app = new Hono();
  app.get('/api/v1/claim', (context) => context.json({ isClaimed: true }));
  app.use('/api/*', requireHeader('x-api-key', API_KEY, { 'www-authenticate': 'Basic realm="Realm"' }));
  app.get('/api/v2/users/me', (context) => context.json({ id: 'user' }));
  app.get('/api/v1/libraries', (context) => context.json(LIBRARIES.map(({ id, name }) => ({ id: String(id), name }))));
  app.post('/api/v1/books/list', async (context) => {
    const { page, size, sort } = context.req.query();
    const { condition, fullTextSearch } = await context.req.json<BookSearch>();
    const libraryId = condition.allOf.find((part) => part.libraryId)?.libraryId?.value;
    const isProgressRequired = condition.allOf.some(({ readStatus }) => readStatus?.value === 'IN_PROGRESS');
    const matches = searchBooks(books, libraryId, fullTextSearch).filter(
      (book) => !isProgressRequired || isInProgress(book),
    );
    const isNewestFirst = sort === 'createdDate,desc';
    const content = slicePage(matches, { index: Number(page), size: Number(size), isNewestFirst }).map(serialiseBook);
    return context.json({ content, totalElements: matches.length });
  });
  app.get('/api/v1/books/:id', (context) => context.json(serialiseBook(requireBook(books, context.req.param('id')))));
  app.patch('/api/v1/books/:id/read-progress', async (context) => {
    const { completed, page = 1 } = await context.req.json<{ completed?: boolean; page?: number }>();
    requireBook(books, context.req.param('id')).readPageCount = completed ? PAGE_COUNT : page;
    return context.body(null, 204);
  });
  app.delete('/api/v1/books/:id/read-progress', (context) => {
    requireBook(books, context.req.param('id')).readPageCount = 0;
    return context.body(null, 204);
  });
  return { type: 'komga', app, credentials: { apiKey: API_KEY } };
}
