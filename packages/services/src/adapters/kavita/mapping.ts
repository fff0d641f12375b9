import type { Book, BookDetails } from '../../model/book-library';
import { joinNames } from '../book-library/text';
import type { Series, SeriesMetadata } from './schemas';

/** Kavita files even a single book as a series, so a series is what the app lists. */
export function mapBook(serviceId: string, { id, name, pages, pagesRead }: Series): Book {
  const progress = pages === undefined ? 0 : Math.min(pagesRead / pages, 1);
  return {
    id,
    title: name,
    cover: { kind: 'service', serviceId, path: `/api/Image/series-cover?seriesId=${id}` },
    progress,
    isFinished: progress === 1,
  };
}

export function mapBookDetails(serviceId: string, series: Series, metadata: SeriesMetadata): BookDetails {
  return {
    ...mapBook(serviceId, series),
    author: joinNames(metadata.writers),
    publisher: joinNames(metadata.publishers),
    description: metadata.summary,
    genres: metadata.genres,
    year: metadata.releaseYear,
    pageCount: series.pages,
  };
}
