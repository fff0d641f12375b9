import { compact } from 'es-toolkit/array/compact';

import type { HttpClient } from '../../http/http-client';
import type { Indexer, IndexerManager, IndexerRelease, IndexerStatus } from '../../model/indexer-manager';
import { fetchConfiguredIndexers, fetchIndexerIds, fetchResults, type SearchReply } from './api';

function mapRelease(result: SearchReply['Results'][number]): IndexerRelease | undefined {
  // `Link` leads to Jackett's proxy and contains its API key.
  const link = result.MagnetUri ?? result.Link;
  if (link === undefined) {
    return undefined;
  }
  return {
    guid: result.Guid ?? link,
    indexerId: result.TrackerId,
    indexerName: result.Tracker,
    name: result.Title,
    protocol: 'torrent',
    sizeBytes: result.Size,
    seederCount: result.Seeders,
    publishedAtMs: result.PublishDate,
    link,
    isGrabbable: false,
  };
}

/** `exceptionText` is a .NET exception: "Type: Exception (indexer): message", then a stack trace. */
function extractMessage(exceptionText: string | undefined): string | undefined {
  return exceptionText?.split(/\r?\n/)[0]?.replace(/^.*?Exception \([^)]*\): /, '');
}

async function listIndexers(client: HttpClient): Promise<Indexer[]> {
  const [indexers, healthyIds, failingIds] = await Promise.all([
    fetchConfiguredIndexers(client),
    fetchIndexerIds(client, 'healthy'),
    fetchIndexerIds(client, 'failing'),
  ]);

  function getStatus(id: string): IndexerStatus {
    if (failingIds.includes(id)) {
      return 'failing';
    }
    return healthyIds.includes(id) ? 'healthy' : 'untested';
  }

  return indexers.map(({ id, name }) => ({ id, name, protocol: 'torrent', status: getStatus(id) }));
}

export function createIndexerManager(client: HttpClient): IndexerManager {
  return {
    listIndexers: () => listIndexers(client),

    async testIndexer({ indexerId }) {
      // An empty query asks for the newest releases.
      const reply = await fetchResults(client, { Query: '', 'Tracker[]': indexerId });
      const outcome = reply.Indexers.find(({ ID }) => ID === indexerId);
      return {
        isPassed: outcome !== undefined && outcome.Error === undefined,
        message: extractMessage(outcome?.Error),
      };
    },

    async searchReleases({ query }) {
      const reply = await fetchResults(client, { Query: query });
      return compact(reply.Results.map(mapRelease));
    },
  };
}
