import type { Book, BookDetails } from '../../model/book-library';
import { joinNames } from '../book-library/text';
import type { KomgaBook } from './schemas';

export function mapBook(serviceId: string, book: KomgaBook): Book {
  const { id, metadata, media, readProgress } = book;
  return {
    id,
    title: metadata.title,
    author: joinNames(metadata.authors.filter(({ role }) => role === 'writer').map(({ name }) => name)),
    // A one-shot is the only book of a series with the same title.
    seriesName: book.oneshot ? undefined : book.seriesTitle,
    cover: { kind: 'service', serviceId, path: `/api/v1/books/${encodeURIComponent(id)}/thumbnail` },
    progress: readProgress && media.pagesCount !== undefined ? Math.min(readProgress.page / media.pagesCount, 1) : 0,
    isFinished: readProgress?.completed ?? false,
  };
}

export function mapBookDetails(serviceId: string, book: KomgaBook): BookDetails {
  return {
    ...mapBook(serviceId, book),
    description: book.metadata.summary,
    genres: book.metadata.tags,
    year: book.metadata.releaseDate,
    pageCount: book.media.pagesCount,
  };
}
