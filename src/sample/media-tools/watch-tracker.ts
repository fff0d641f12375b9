import type { MediaServer } from '@media-control/services/model/media-server';
import type { Play, WatchTracker } from '@media-control/services/model/watch-tracker';
import { millisecondsInHour } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getTitleBySlug, selectVideos } from '../catalog/catalog-queries';
import { TAUTULLI } from '../sample-services';
import { ALEX, ROBIN, SAM } from '../scene/viewers';

const PLAYED_PROGRESS = 0.9;
const EPISODE_INTERVAL_HOURS = 47;

const SCENE_PLAYS = [
  { slug: 'last-train-to-umibe', viewer: ALEX, deviceName: 'Living Room TV', ageHours: 2, progress: 0.4 },
  { slug: 'tinker-and-the-fallen-star', viewer: ROBIN, deviceName: 'iPad', ageHours: 5 },
  { slug: 'ringfall', seasonNumber: 1, viewer: ALEX, deviceName: 'Living Room TV', ageHours: 16 },
  { slug: 'redline-midnight', viewer: SAM, deviceName: 'Laptop', ageHours: 27, progress: 0.72 },
  { slug: 'mildly-urgent', seasonNumber: 1, viewer: SAM, deviceName: 'Phone', ageHours: 40 },
  { slug: 'fathom-song', viewer: ROBIN, deviceName: 'Living Room TV', ageHours: 70 },
];

function createPlays(nowMs: number): Play[] {
  const plays = SCENE_PLAYS.flatMap(({ viewer, deviceName, ageHours, progress = 1, ...selector }) => {
    const { metadata } = getTitleBySlug(selector.slug);
    return selectVideos(selector).map(({ id, slug, episode, durationSec }, index, videos) => ({
      id,
      item: {
        serviceId: TAUTULLI.id,
        itemId: id,
        titleItemId: slug,
        titleName: metadata.name,
        episode,
        thumbnail: metadata.backdrop,
        durationSec,
        positionSec: durationSec * progress,
        isPlayed: progress >= PLAYED_PROGRESS,
      },
      viewerName: viewer.name,
      deviceName,
      endedAtMs: nowMs - (ageHours + (videos.length - 1 - index) * EPISODE_INTERVAL_HOURS) * millisecondsInHour,
      progress,
    }));
  });
  return orderBy(plays, ['endedAtMs'], ['desc']);
}

export function createWatchTracker(getNowMs: () => number, mediaServer: MediaServer): WatchTracker {
  const plays = createPlays(getNowMs());
  const totals = Object.entries(groupBy(plays, ({ viewerName }) => viewerName)).map(([viewerName, viewerPlays]) => ({
    viewerName,
    durationSec: sumBy(viewerPlays, ({ item }) => item.positionSec),
  }));

  return {
    listSessions: () => mediaServer.listSessions(),
    listRecentPlays: async () => ({ items: plays }),
    listViewerTotals: async () => orderBy(totals, ['durationSec'], ['desc']),
  };
}
