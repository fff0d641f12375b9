import type { Alert, AlertOf } from '@media-control/companion-protocol/alerts';
import { millisecondsInHour } from 'date-fns/constants';

import { getTitleBySlug, listEpisodeNumbers, selectVideos, type VideoSelector } from './catalog/catalog-queries';
import { NETDATA, RADARR, type SampleService, SEERR, SONARR } from './sample-services';

/** The sample alerts of the last three hours are unread. */
export const SAMPLE_UNREAD_AGE_MS = 3 * millisecondsInHour;

/** The alerts that the sample scene's requests, imports and faults would have raised. */
export function createSampleAlerts(nowMs: number): Alert[] {
  const getInstantMs = (ageHours: number): number => Math.round(nowMs - ageHours * millisecondsInHour);

  function createSubject(
    service: SampleService,
    ageHours: number,
    selector: VideoSelector,
  ): Omit<AlertOf<'import'>, 'event'> {
    const { name, mediaType, tmdbId, tvdbId } = getTitleBySlug(selector.slug).metadata;
    return {
      id: `${service.id}:${selector.slug}`,
      serviceId: service.id,
      title: name,
      media: { mediaType, tmdbId, tvdbId },
      episodes: selector.seasonNumber === undefined ? [] : listEpisodeNumbers(selectVideos(selector)),
      occurredAtMs: getInstantMs(ageHours),
    };
  }

  const pendingRequest = { event: 'request', requestedBy: 'Robin', isPending: true } as const;
  return [
    { ...createSubject(SEERR, 0.1, { slug: 'moth-parish' }), ...pendingRequest },
    { ...createSubject(RADARR, 1.4, { slug: 'the-aphelion-hour' }), event: 'import' },
    { ...createSubject(SEERR, 2.5, { slug: 'what-the-pines-keep' }), ...pendingRequest },
    {
      id: 'sample-temperature',
      event: 'threshold',
      serviceId: NETDATA.id,
      title: 'atlas',
      metric: 'temperature',
      readingKey: 'temperature:atlas',
      value: 82,
      observer: 'companion',
      occurredAtMs: getInstantMs(4),
    },
    { ...createSubject(RADARR, 6, { slug: 'nine-miles-to-mercy' }), event: 'import' },
    { ...createSubject(SONARR, 8, { slug: 'whorl', seasonNumber: 2 }), event: 'failure', cause: 'importBlocked' },
    { ...createSubject(RADARR, 19, { slug: 'tinker-and-the-fallen-star' }), event: 'import' },
    { ...createSubject(SONARR, 73, { slug: 'the-quiet-band', seasonNumber: 1, episodeNumbers: [3] }), event: 'import' },
  ];
}
