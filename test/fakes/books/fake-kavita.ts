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

const SERIES_NAME_FIELD = 1;
const LIBRARIES_FIELD = 19;
const CREATED_DATE_SORT_FIELD = 2;

interface SeriesFilter {
  statements: { field: number; value: string }[];
  sortOptions: { sortField: number; isAscending: boolean };
}

function serialiseSeries({ id, libraryId, title, readPageCount }: FakeBook) {
  return { id, libraryId, name: title, pages: PAGE_COUNT, pagesRead: readPageCount };
}

export function createFakeKavita(books = createFakeBooks()) {
  const app = new Hono();
  app.get('/api/Health', (context) =>
    context.req.header('accept') === 'application/json' ? context.json('Ok') : context.text('Ok'),
  );
  app.use('/api/*', requireHeader('x-api-key', API_KEY));
  app.get('/api/Library/libraries', (context) => context.json(LIBRARIES));
  app.post('/api/Series/all-v2', async (context) => {
    const { statements, sortOptions } = await context.req.json<SeriesFilter>();
    const valuesByField = new Map(statements.map(({ field, value }) => [field, value]));
    const matches = searchBooks(books, valuesByField.get(LIBRARIES_FIELD), valuesByField.get(SERIES_NAME_FIELD));
    const currentPage = Number(context.req.query('PageNumber'));
    const size = Number(context.req.query('PageSize'));
    const isNewestFirst = sortOptions.sortField === CREATED_DATE_SORT_FIELD && !sortOptions.isAscending;
    context.header('Pagination', JSON.stringify({ currentPage, itemsPerPage: size, totalItems: matches.length }));
    return context.json(slicePage(matches, { index: currentPage - 1, size, isNewestFirst }).map(serialiseSeries));
  });
  app.post('/api/Series/on-deck', (context) =>
    context.json(searchBooks(books, context.req.query('libraryId')).filter(isInProgress).map(serialiseSeries)),
  );
  app.get('/api/Series/metadata', (context) =>
    context.json({
      seriesId: requireBook(books, context.req.query('seriesId')).id,
      summary: METADATA.summary,
      releaseYear: METADATA.year,
      genres: [{ id: 1, title: METADATA.genre }],
      writers: [{ id: 1, name: METADATA.author }],
      publishers: [],
    }),
  );
  app.get('/api/Series/:id', (context) => context.json(serialiseSeries(requireBook(books, context.req.param('id')))));
  app.on('POST', ['/api/Reader/mark-read', '/api/Reader/mark-unread'], async (context) => {
    const { seriesId } = await context.req.json<{ seriesId: number }>();
    requireBook(books, seriesId).readPageCount = context.req.path.endsWith('/mark-read') ? PAGE_COUNT : 0;
    return context.body(null);
  });
  return { type: 'kavita', app, credentials: { apiKey: API_KEY } };
}
