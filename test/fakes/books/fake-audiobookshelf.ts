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

const SECONDS_PER_PAGE = 120;

function serialiseItem({ id, libraryId, title }: FakeBook) {
  return {
    id: String(id),
    libraryId: String(libraryId),
    mediaType: 'book',
    media: {
      coverPath: `/metadata/items/${id}/cover.jpg`,
      duration: PAGE_COUNT * SECONDS_PER_PAGE,
      metadata: {
        title,
        authorName: METADATA.author,
        narratorName: '',
        seriesName: '',
        publisher: null,
        publishedYear: String(METADATA.year),
        description: METADATA.summary,
        genres: [METADATA.genre],
      },
    },
  };
}

function serialiseProgress({ id, readPageCount }: FakeBook) {
  return {
    libraryItemId: String(id),
    duration: PAGE_COUNT * SECONDS_PER_PAGE,
    currentTime: readPageCount * SECONDS_PER_PAGE,
    progress: 0,
    ebookProgress: null,
    isFinished: readPageCount === PAGE_COUNT,
  };
}

export function createFakeAudiobookshelf(books = createFakeBooks()) {
  const libraries = [
    ...LIBRARIES.map(({ id, name }) => ({ id: String(id), name, mediaType: 'book' })),
    { id: '3', name: 'Podcasts', mediaType: 'podcast' },
  ];

  const app = new Hono();
  app.get('/status', (context) => context.json({ app: 'audiobookshelf', serverVersion: '3.0.1', isInit: true }));
  app.use('/api/*', requireHeader('authorization', `Bearer ${API_KEY}`));
  app.get('/api/me', (context) =>
    context.json({ id: 'user', mediaProgress: books.filter((book) => book.readPageCount > 0).map(serialiseProgress) }),
  );
  app.get('/api/me/items-in-progress', (context) =>
    context.json({ libraryItems: books.filter(isInProgress).map(serialiseItem) }),
  );
  app.patch('/api/me/progress/:id', async (context) => {
    const { isFinished } = await context.req.json<{ isFinished: boolean }>();
    requireBook(books, context.req.param('id')).readPageCount = isFinished ? PAGE_COUNT : 0;
    return context.text('OK');
  });
  app.get('/api/libraries', (context) => context.json({ libraries }));
  app.get('/api/libraries/:id/items', (context) => {
    const { page, limit, sort, desc } = context.req.query();
    const matches = searchBooks(books, context.req.param('id'));
    const isNewestFirst = sort === 'addedAt' && desc === '1';
    const results = slicePage(matches, { index: Number(page), size: Number(limit), isNewestFirst }).map(serialiseItem);
    return context.json({ results, total: matches.length });
  });
  app.get('/api/libraries/:id/search', (context) => {
    const matches = searchBooks(books, context.req.param('id'), context.req.query('q'));
    return context.json({ book: matches.map((book) => ({ libraryItem: serialiseItem(book) })) });
  });
  app.get('/api/items/:id', (context) => {
    const book = requireBook(books, context.req.param('id'));
    const hasProgress = context.req.query('expanded') === '1' && context.req.query('include') === 'progress';
    return context.json({
      ...serialiseItem(book),
      userMediaProgress: hasProgress ? serialiseProgress(book) : undefined,
    });
  });
  return { app, credentials: { apiKey: API_KEY } };
}
