import type { Title } from '@media-control/services/model/title';
import type { ParsedReleaseName } from '@media-control/services/rules/release-name';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Chooses among `titles`, which all have the release's name. Undefined when the release could be either of two. */
export function matchTitle({ year, seasonNumber }: ParsedReleaseName, titles: Title[]): Title | undefined {
  const mediaType = seasonNumber === undefined ? 'movie' : 'tv';
  const candidates = titles.filter(
    (title) => title.mediaType === mediaType && (year === undefined || title.year === year),
  );
  return uniqBy(candidates, (title) => title.year).length === 1 ? candidates[0] : undefined;
}
