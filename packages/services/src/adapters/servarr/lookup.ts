import { ServiceError } from '../../http/service-error';
import type { LookupTitle } from '../../model/library-manager';
import type { TitleIdentity } from '../../model/title';

type IdSource = 'tmdb' | 'tvdb' | 'imdb';

/** Returns a search term such as "tmdb:603" for the first of `idSources` that `identity` has an id from. */
export function formatLookupTerm(identity: TitleIdentity, idSources: IdSource[]): string | undefined {
  for (const idSource of idSources) {
    const id = identity[`${idSource}Id`];
    if (id !== undefined) {
      return `${idSource}:${id}`;
    }
  }
  return undefined;
}

export function requireLookupTitle(title: LookupTitle | null): LookupTitle {
  if (title === null) {
    throw new ServiceError('rejected', 'The metadata source has no title with the given ids', { reason: 'notFound' });
  }
  return title;
}
