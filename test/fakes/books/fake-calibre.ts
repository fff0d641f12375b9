import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import { NON_ASCII_PASSWORD } from '../non-ascii-password';
import { createFakeBooks, type FakeBook, LIBRARIES, METADATA, requireBook, searchBooks } from './fake-books';

const CREDENTIALS = { username: 'reader', password: NON_ASCII_PASSWORD };

function serialiseBook({ id, title }: FakeBook) {
  return { application_id: id, title, authors: [METADATA.author], comments: METADATA.summary, tags: [METADATA.genre] };
}

/** A content server that runs with `--auth-mode=basic`. A search finds every book of its library. */
export function createFakeCalibre(books = createFakeBooks()) {
  const libraryNamesById = Object.fromEntries(LIBRARIES.map(({ id, name }) => [id, name]));

  const app = new Hono();
  app.get('/ajax-setup', (context) => context.json({ ajax_timeout: 60 }));
  app.use(basicAuth({ ...CREDENTIALS, realm: 'calibre' }));
  app.get('/ajax/library-info', (context) => context.json({ library_map: libraryNamesById, default_library: '1' }));
  app.get('/ajax/search/:libraryId', (context) => {
    const bookIds = searchBooks(books, context.req.param('libraryId')).map(({ id }) => id);
    return context.json({ total_num: bookIds.length, book_ids: bookIds });
  });
  app.get('/ajax/books/:libraryId', (context) => {
    const bookIds = context.req.query('ids')?.split(',') ?? [];
    return context.json(Object.fromEntries(bookIds.map((id) => [id, serialiseBook(requireBook(books, id))])));
  });
  app.get('/ajax/book/:id/:libraryId', ({ req }) => Response.json(serialiseBook(requireBook(books, req.param('id')))));
  return { app, credentials: CREDENTIALS };
}
