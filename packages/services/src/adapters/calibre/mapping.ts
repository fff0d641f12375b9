import type { Book, BookDetails, BookReference } from '../../model/book-library';
import { joinNames } from '../book-library/text';
import type { CalibreBook } from './schemas';

const COVER_SIZE = '400x600';

export function formatBookSegments({ bookId, libraryId }: BookReference): string {
  return `${encodeURIComponent(bookId)}/${encodeURIComponent(libraryId)}`;
}

export function mapBook(serviceId: string, reference: BookReference, book: CalibreBook): Book {
  return {
    id: reference.bookId,
    title: book.title,
    author: joinNames(book.authors),
    seriesName: book.series,
    cover: { kind: 'service', serviceId, path: `/get/thumb/${formatBookSegments(reference)}?sz=${COVER_SIZE}` },
    progress: 0,
    isFinished: false,
  };
}

export function mapBookDetails(serviceId: string, reference: BookReference, book: CalibreBook): BookDetails {
  return {
    ...mapBook(serviceId, reference, book),
    description: book.comments,
    genres: book.tags,
    year: book.pubdate,
    publisher: book.publisher,
  };
}
