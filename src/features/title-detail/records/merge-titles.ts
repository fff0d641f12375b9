import type { Title, TitleIdentity } from '@media-control/services/model/title';

import { findValue } from '@/connections/title-index/find-value';

/** Fills the ids that `identity` lacks from other records of the same title. */
export function completeIdentity(identity: TitleIdentity, otherIdentities: TitleIdentity[]): TitleIdentity {
  const identities = [identity, ...otherIdentities];
  return {
    mediaType: identity.mediaType,
    tmdbId: findValue(identities, 'tmdbId'),
    tvdbId: findValue(identities, 'tvdbId'),
    imdbId: findValue(identities, 'imdbId'),
  };
}

/** Takes each field from the first of `titles` that has it. The artwork of `preview` wins, as it is already on screen. */
export function mergeTitles(titles: Title[], preview?: Title): Title | undefined {
  const [firstTitle] = titles;
  return (
    firstTitle && {
      ...completeIdentity(firstTitle, titles),
      name: firstTitle.name,
      genres: titles.find(({ genres }) => genres.length > 0)?.genres ?? [],
      year: findValue(titles, 'year'),
      overview: findValue(titles, 'overview'),
      tagline: findValue(titles, 'tagline'),
      runtimeMinutes: findValue(titles, 'runtimeMinutes'),
      rating: findValue(titles, 'rating'),
      certification: findValue(titles, 'certification'),
      poster: preview?.poster ?? findValue(titles, 'poster'),
      backdrop: preview?.backdrop ?? findValue(titles, 'backdrop'),
    }
  );
}
