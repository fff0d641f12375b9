import type { CatalogTitleDetail } from '../model/request-manager';

/** Whether the film, or any season of the series, can still be requested in the given quality. */
export function isTitleRequestable(title: CatalogTitleDetail, { is4k }: { is4k: boolean }): boolean {
  const parts = title.mediaType === 'movie' ? [title] : title.seasons;
  return (
    title.availability !== 'blocklisted' &&
    parts.some((part) => (is4k ? part.availability4k : part.availability) === 'notRequested')
  );
}
