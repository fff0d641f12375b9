import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, createRequestResource, PARTLY_AVAILABLE_SERIES } from '@test/adapters/seerr';

import type { ServiceDefinition } from '../../model/service-definition';
import { jellyseerrDefinition, overseerrDefinition, seerrDefinition } from './definition';

/** Reads a series that has one season. */
function readSeries(mediaInfo: Record<string, unknown>, definition?: ServiceDefinition) {
  const series = { id: 1, name: 'A Series', seasons: [{ seasonNumber: 1, episodeCount: 8 }], mediaInfo };
  const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/tv/1', series) }, definition);
  return requestManager.getTitle({ mediaType: 'tv', tmdbId: 1 });
}

describe('availability', () => {
  test.each([
    { definition: seerrDefinition, status: 6, availability: 'blocklisted' },
    { definition: jellyseerrDefinition, status: 6, availability: 'blocklisted' },
    { definition: overseerrDefinition, status: 6, availability: 'notRequested' },
    { definition: seerrDefinition, status: 7, availability: 'notRequested' },
  ])('media status $status is $availability on $definition.type', async ({ definition, status, availability }) => {
    expect(await readSeries({ status }, definition)).toMatchObject({ availability, seasons: [{ availability }] });
  });

  test('the 4K track has its own', async () => {
    const series = await readSeries({ status: 1, status4k: 4, seasons: [{ seasonNumber: 1, status: 1, status4k: 5 }] });

    expect(series).toMatchObject({
      availability: 'notRequested',
      availability4k: 'partlyAvailable',
      seasons: [{ availability: 'notRequested', availability4k: 'available' }],
    });
  });

  test('each season has its own', async () => {
    const { requestManager } = connectSeerr();

    expect(await requestManager.getTitle(PARTLY_AVAILABLE_SERIES)).toMatchObject({
      availability: 'partlyAvailable',
      seasons: [{ availability: 'available' }, { availability: 'notRequested' }],
    });
  });

  test.each([
    [1, 'pending'],
    [2, 'processing'],
    [3, 'notRequested'],
    [4, 'processing'],
    [5, 'notRequested'],
  ])('a request with status %i makes an unscanned season %s', async (status, availability) => {
    const requests = [createRequestResource({ status, seasons: [{ seasonNumber: 1, status }] })];

    expect(await readSeries({ requests })).toMatchObject({
      seasons: [{ availability, availability4k: 'notRequested' }],
    });
  });
});

describe('request status', () => {
  const availableMedia = { tmdbId: 10, status: 5, status4k: 3 };

  test.each([
    [{ status: 1 }, 'pending'],
    [{ status: 2 }, 'approved'],
    [{ status: 3 }, 'declined'],
    [{ status: 4 }, 'failed'],
    [{ status: 5 }, 'available'],
    [{ status: 99 }, 'approved'],
    [{ status: 2, media: availableMedia }, 'available'],
    [{ status: 2, media: availableMedia, is4k: true }, 'approved'],
    [{ status: 3, media: availableMedia }, 'declined'],
  ])('%j is %s', async (fields, status) => {
    const page = { pageInfo: { results: 1 }, results: [createRequestResource(fields)] };
    const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/request', page) });

    expect(await requestManager.listRequests()).toMatchObject([{ status }]);
  });

  test('a request for a new season of an available series stays approved', async () => {
    const requests = [createRequestResource({ status: 2, seasons: [{ seasonNumber: 2, status: 2 }] })];

    const series = await readSeries({ status: 5, seasons: [{ seasonNumber: 1, status: 5 }], requests });

    expect(series.requests).toMatchObject([{ status: 'approved' }]);
  });
});
