import { compact } from 'es-toolkit';

import type { HttpClient } from '../../http/http-client';
import type { QueryParameters } from '../../http/query-string';
import type { IndexerManager, IndexerRelease, IndexerStatus } from '../../model/indexer-manager';
import { fetchConfiguredIndexers, fetchResults, type SearchReply } from './api';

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

export function createIndexerManager(client: HttpClient): IndexerManager {
  // The indexer list has no health, so it is remembered from the latest test or search.
  const statusesById = new Map<string, IndexerStatus>();

  async function runSearch(query: QueryParameters): Promise<SearchReply> {
    const reply = await fetchResults(client, query);
    for (const outcome of reply.Indexers) {
      statusesById.set(outcome.ID, outcome.Error === undefined ? 'healthy' : 'failing');
    }
    return reply;
  }

  return {
    async listIndexers() {
      const indexers = await fetchConfiguredIndexers(client);
      return indexers.map(({ id, name }) => ({
        id,
        name,
        protocol: 'torrent',
        status: statusesById.get(id) ?? 'untested',
      }));
    },

    async testIndexer({ indexerId }) {
      // An empty query asks for the newest releases.
      const reply = await runSearch({ Query: '', 'Tracker[]': indexerId });
      const outcome = reply.Indexers.find(({ ID }) => ID === indexerId);
      return {
        isPassed: outcome !== undefined && outcome.Error === undefined,
        message: extractMessage(outcome?.Error),
      };
    },

    async searchReleases({ query }) {
      const reply = await runSearch({ Query: query });
      return compact(reply.Results.map(mapRelease));
    },
  };
}
