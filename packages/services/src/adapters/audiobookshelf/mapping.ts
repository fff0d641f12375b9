import type { Book, BookDetails } from '../../model/book-library';
import type { LibraryItem, MediaProgress } from './schemas';

/** The server's own `progress` stays 0 when a client reports only `currentTime`. */
function getProgressFraction({ currentTime, duration, ebookProgress = 0 }: MediaProgress): number {
  return currentTime === undefined || duration === undefined ? ebookProgress : Math.min(currentTime / duration, 1);
}

export function mapBook(serviceId: string, { id, media }: LibraryItem, progress?: MediaProgress): Book {
  const coverPath = `/api/items/${encodeURIComponent(id)}/cover`;
  return {
    id,
    title: media.metadata.title,
    author: media.metadata.authorName,
    seriesName: media.metadata.seriesName,
    cover: media.coverPath === undefined ? undefined : { kind: 'service', serviceId, path: coverPath },
    progress: progress ? getProgressFraction(progress) : 0,
    isFinished: progress?.isFinished ?? false,
  };
}

export function mapBookDetails(serviceId: string, item: LibraryItem): BookDetails {
  const { description, genres, publishedYear, publisher, narratorName } = item.media.metadata;
  return {
    ...mapBook(serviceId, item, item.userMediaProgress),
    description,
    genres,
    publisher,
    year: publishedYear,
    narrator: narratorName,
    durationSec: item.media.duration,
  };
}
