import type { ManagedTitle, TitlePart } from '@media-control/services/model/library-manager';
import type { TitleIdentity } from '@media-control/services/model/title';
import { z } from '@media-control/tree-shaken/zod';
import type { Href } from 'expo-router';

import { getTitleHref } from '@/features/titles/title-link';

const itemId = z.string();

const titlePartSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('title'), itemId }),
  z.object({ kind: z.literal('season'), itemId, seasonNumber: z.coerce.number().int().nonnegative() }),
  z.object({ kind: z.literal('episode'), itemId, episodeId: z.string() }),
]);

const searchTargetSchema = z.object({ serviceId: z.string(), partName: z.string() });

export interface ReleaseSearchLink {
  serviceId: string;
  part: TitlePart;
  /** Names `part` for the user, such as "Ringfall · Season 2". */
  partName: string;
}

/** Keeps only the id by which managers filter, so that the cache key does not depend on which other ids are known. */
export function getManagerIdentity({ mediaType, tmdbId, tvdbId }: TitleIdentity): TitleIdentity | undefined {
  if (mediaType === 'movie') {
    return tmdbId === undefined ? undefined : { mediaType, tmdbId };
  }
  return tvdbId === undefined ? undefined : { mediaType, tvdbId };
}

export function getManageHref(title: ManagedTitle): Href {
  return getTitleHref(title, '/title/manage');
}

export function getReleaseSearchHref({ serviceId, part, partName }: ReleaseSearchLink): Href {
  return { pathname: '/title/releases', params: { serviceId, partName, ...part } };
}

/** Undefined for a malformed deep link. */
export function parseReleaseSearchLink(routeParameters: unknown): ReleaseSearchLink | undefined {
  const target = searchTargetSchema.safeParse(routeParameters).data;
  const part = titlePartSchema.safeParse(routeParameters).data;
  return target && part && { ...target, part };
}
