import type { BookDetails, BookLibrary } from '@media-control/services/model/book-library';

import { CATALOG, type SampleTitle } from '../catalog/catalog';
import { requireValue } from '../errors';

/** Repeats along each library. */
const PROGRESS_FRACTIONS = [0, 1, 0, 0, 0.62, 0, 0.18, 0.87];
const AUDIOBOOK_SECONDS_PER_FILM_MINUTE = 310;
const COMIC_PAGES_PER_EPISODE = 22;

type BookKind = 'audiobooks' | 'comics';

const LIBRARIES = {
  audiobooks: { name: 'Audiobooks', mediaType: 'movie', publisher: 'Lantern Audio' },
  comics: { name: 'Comics', mediaType: 'tv', publisher: 'Inkwell Press' },
};

function createBook({ slug, metadata, credits, videos }: SampleTitle, kind: BookKind, progress = 0): BookDetails {
  const [author, narrator] = credits;
  return {
    id: slug,
    title: metadata.name,
    author: author?.name,
    cover: metadata.poster,
    description: metadata.overview,
    genres: metadata.genres,
    year: metadata.year,
    publisher: LIBRARIES[kind].publisher,
    progress,
    isFinished: progress === 1,
    ...(kind === 'audiobooks'
      ? { narrator: narrator?.name, durationSec: (metadata.runtimeMinutes ?? 0) * AUDIOBOOK_SECONDS_PER_FILM_MINUTE }
      : { pageCount: videos.length * COMIC_PAGES_PER_EPISODE }),
  };
}

/** The catalog's films are the audiobooks, and its series are the comics. */
export function createBookLibrary(kind: BookKind): BookLibrary {
  const { name, mediaType } = LIBRARIES[kind];
  let books = CATALOG.filter(({ metadata }) => metadata.mediaType === mediaType).map((title, index) =>
    createBook(title, kind, PROGRESS_FRACTIONS[index % PROGRESS_FRACTIONS.length]),
  );

  return {
    listLibraries: async () => [{ id: kind, name }],
    listBooks: async ({ query = '' }) => ({
      items: books.filter(({ title }) => title.toLowerCase().includes(query.toLowerCase())),
    }),
    listBooksInProgress: async () => books.filter(({ progress, isFinished }) => progress > 0 && !isFinished),
    async getBook({ bookId }) {
      const book = books.find(({ id }) => id === bookId);
      return requireValue(book, `Book ${bookId}`);
    },
    async setFinished({ bookId, isFinished }) {
      books = books.map((book) => (book.id === bookId ? { ...book, isFinished, progress: isFinished ? 1 : 0 } : book));
    },
  };
}
