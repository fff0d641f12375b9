import { millisecondsInMinute } from 'date-fns/constants';
import { Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { grabRelease } from '../state/pipeline';
import type { Release, StackState } from '../state/stack-state';
import type { Resolution } from '../state/title';
import { getReleaseGuid, serialiseReleaseFields } from './activity-resources';
import { INDEXER } from './common-resources';
import type { ServarrProduct } from './servarr-product';

const RESOLUTIONS: Resolution[] = [1080, 2160, 720];
const CACHE_DURATION_MS = 30 * millisecondsInMinute;

const grabSchema = z.object({ guid: z.string(), indexerId: z.int() });

export function createReleaseRoutes(state: StackState, product: ServarrProduct): Hono {
  const routes = new Hono();
  const resultsByGuid = new Map<string, { release: Release; expiresAtMs: number }>();

  routes.get('/', (context) => {
    const releases = RESOLUTIONS.map((resolution) => product.findRelease(state, readQuery(context), resolution)).filter(
      ({ videos }) => videos.length > 0 && videos.every((video) => video.releasedAtMs <= state.nowMs),
    );
    for (const release of releases) {
      resultsByGuid.set(getReleaseGuid(release), { release, expiresAtMs: state.nowMs + CACHE_DURATION_MS });
    }
    return context.json(
      releases.map((release) => ({
        ...serialiseReleaseFields(state, release),
        ...product.serialiseReleaseMapping(release),
      })),
    );
  });

  routes.post('/', async (context) => {
    const body = grabSchema.parse(await context.req.json());
    const result = resultsByGuid.get(body.guid);
    if (!result || result.expiresAtMs <= state.nowMs || body.indexerId !== INDEXER.id) {
      return context.json({ message: "Couldn't find requested release in cache, try searching again" }, 404);
    }
    grabRelease(state, result.release, state.nowMs);
    return context.json(body);
  });

  return routes;
}
