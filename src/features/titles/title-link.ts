import { z } from '@media-control/tree-shaken/zod';
import type { Href } from 'expo-router';

const optionalIdSchema = z.coerce.number().int().positive().optional();

const titleLinkSchema = z.object({
  mediaType: z.enum(['movie', 'tv']),
  tmdbId: optionalIdSchema,
  tvdbId: optionalIdSchema,
  imdbId: z.string().optional(),
  serviceId: z.string().optional(),
  itemId: z.string().optional(),
});

/** Every id that is known where a title is tapped: its external ids, a service's own id for it, or both. */
export type TitleLink = z.output<typeof titleLinkSchema>;

/** Returns the route of Title Detail, or of the sheet at `pathname`. Any `Title` is a valid `link`. */
export function getTitleHref(
  link: TitleLink,
  pathname: '/title' | `/title/${string}` = '/title',
  otherParameters?: Record<string, string>,
): Href {
  const { mediaType, tmdbId, tvdbId, imdbId, serviceId, itemId } = link;
  return { pathname, params: { mediaType, tmdbId, tvdbId, imdbId, serviceId, itemId, ...otherParameters } };
}

/** Undefined for a malformed deep link. */
export function parseTitleLink(routeParameters: unknown): TitleLink | undefined {
  return titleLinkSchema.safeParse(routeParameters).data;
}
