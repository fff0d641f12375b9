import { z } from '@media-control/tree-shaken/zod';
import { millisecondsInDay } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { Indexer, IndexerManager, IndexerRelease } from '../../model/indexer-manager';
import { parseJson } from '../../parsing/parse-json';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from '../servarr/api';
import { refineGrabError } from '../servarr/errors';
import {
  blockedIndexerListSchema,
  indexerListSchema,
  type ReleaseResource,
  releaseSchema,
  statisticsSchema,
  validationFailureListSchema,
} from './schemas';

/** Both URLs usually lead to Prowlarr's proxy and contain its API key, so a plain magnet link is preferred. */
function selectLink({ guid, downloadUrl, magnetUrl }: ReleaseResource): string | undefined {
  return [magnetUrl, guid].find((link) => link?.startsWith('magnet:')) ?? downloadUrl ?? magnetUrl;
}

function mapRelease(release: ReleaseResource): IndexerRelease | undefined {
  const link = selectLink(release);
  if (link === undefined) {
    return undefined;
  }
  return {
    guid: release.guid,
    indexerId: String(release.indexerId),
    indexerName: release.indexer,
    name: release.title,
    protocol: release.protocol,
    sizeBytes: release.size,
    seederCount: release.seeders,
    publishedAtMs: release.publishDate,
    link,
    isGrabbable: true,
  };
}

async function listIndexers(api: ServarrApi): Promise<Indexer[]> {
  const startDate = new Date(Date.now() - millisecondsInDay).toISOString();
  const [indexers, blockedIndexers, statistics] = await Promise.all([
    api.requestJson(indexerListSchema, { path: '/indexer' }),
    api.requestJson(blockedIndexerListSchema, { path: '/indexerstatus' }),
    api.requestJson(statisticsSchema, { path: '/indexerstats', query: { startDate } }),
  ]);

  return indexers.map(({ id, name, protocol, enable }) => {
    const health = blockedIndexers.some(({ indexerId }) => indexerId === id) ? 'failing' : 'healthy';
    const figures = statistics.indexers.find(({ indexerId }) => indexerId === id);
    const usage = figures && {
      queryCount: figures.numberOfQueries + figures.numberOfRssQueries,
      grabCount: figures.numberOfGrabs,
      responseTimeMs: figures.averageResponseTime,
    };
    return { id: String(id), name, protocol, status: enable ? health : 'disabled', usage };
  });
}

export function createIndexerManager(api: ServarrApi): IndexerManager {
  return {
    listIndexers: () => listIndexers(api),

    async testIndexer({ indexerId }) {
      // The test route takes the indexer's complete settings, not its id.
      const settings = await api.requestJson(z.looseObject({ id: z.number() }), {
        path: `/indexer/${encodeURIComponent(indexerId)}`,
      });
      const response = await api.sendRequest({
        method: 'POST',
        path: '/indexer/test',
        json: settings,
        timeoutMs: LONG_TIMEOUT_MS,
        isExpectedResponse: ({ status }) => status === 400,
      });
      if (response.status !== 400) {
        return { isPassed: true };
      }
      const [failure] = parseJson(validationFailureListSchema, response);
      return { isPassed: false, message: failure?.errorMessage };
    },

    async searchReleases({ query }) {
      const request = { path: '/search', query: { query, type: 'search' }, timeoutMs: LONG_TIMEOUT_MS };
      const releases = await api.requestJson(makeRowList(releaseSchema), request);
      return compact(releases.map(mapRelease));
    },

    async grabRelease({ guid, indexerId }) {
      await api.sendRequest({
        method: 'POST',
        path: '/search',
        json: { guid, indexerId: Number(indexerId) },
        requiresResponseBody: true,
        timeoutMs: LONG_TIMEOUT_MS,
        refineError: refineGrabError,
      });
    },
  };
}
