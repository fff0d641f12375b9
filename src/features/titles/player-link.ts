import type { MediaType } from '@media-control/services/model/title';
import { z } from '@media-control/tree-shaken/zod';
import type { Href } from 'expo-router';

export interface PlayerLink {
  serviceId: string;
  itemId: string;
  /** `tv` if `itemId` names a whole series, whose episode the player first has to look up. */
  mediaType?: MediaType;
}

const playerLinkSchema = z.object({
  serviceId: z.string(),
  itemId: z.string(),
  mediaType: z.enum(['movie', 'tv']).optional(),
});

/** Any `PlayableItem` or `LibraryTitle` is a valid link. */
export function getPlayerHref({ serviceId, itemId, mediaType }: PlayerLink): Href {
  return { pathname: '/player', params: { serviceId, itemId, mediaType } };
}

/** Undefined for a malformed deep link. */
export function parsePlayerLink(routeParameters: unknown): PlayerLink | undefined {
  return playerLinkSchema.safeParse(routeParameters).data;
}
