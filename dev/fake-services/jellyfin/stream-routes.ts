import { Hono } from 'hono';

import { readSampleStream } from '../../sample-stream/sample-stream';
import { requireFound } from '../http/responses';
import { getDurationSec, getMediaFormat } from '../state/playback';
import type { StackState } from '../state/stack-state';
import type { JellyfinEnv } from './auth-routes';
import { getItem } from './items';

/** Every transcode is the sample clip, repeated for the length of the video. */
export function createStreamRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  routes.get('/videos/:id/:fileName', (context) => {
    const video = requireFound(getItem(state, context.req.param('id')).video);
    return readSampleStream(context.req.param('fileName'), {
      durationSec: getDurationSec(video),
      audioLanguage: getMediaFormat(video).tracks[Number(context.req.query('AudioStreamIndex'))]?.language,
      queryString: new URL(context.req.url).search,
    });
  });

  return routes;
}
