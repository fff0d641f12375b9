import type { Indexer, IndexerManager, IndexerRelease } from '@media-control/services/model/indexer-manager';
import { millisecondsInDay } from 'date-fns/constants';

import type { SampleTitle } from '../catalog/catalog';
import { searchCatalog } from '../catalog/catalog-queries';
import { createRelease, groupByRelease } from '../pipeline/releases';
import { RELEASE_TEMPLATES } from '../scene/releases';

const INDEXERS: Indexer[] = [
  {
    id: '1',
    name: 'Harbour',
    protocol: 'torrent',
    status: 'healthy',
    usage: { queryCount: 214, grabCount: 6, responseTimeMs: 312 },
  },
  {
    id: '2',
    name: 'Lantern',
    protocol: 'torrent',
    status: 'healthy',
    usage: { queryCount: 208, grabCount: 4, responseTimeMs: 540 },
  },
  {
    id: '3',
    name: 'Open Reel',
    protocol: 'torrent',
    status: 'healthy',
    usage: { queryCount: 197, grabCount: 1, responseTimeMs: 884 },
  },
  {
    id: '4',
    name: 'Paper Boat',
    protocol: 'usenet',
    status: 'healthy',
    usage: { queryCount: 96, grabCount: 0, responseTimeMs: 176 },
  },
  { id: '5', name: 'Attic', protocol: 'torrent', status: 'disabled' },
];

function listReleases(title: SampleTitle, nowMs: number): IndexerRelease[] {
  return groupByRelease(title, title.videos)
    .flatMap((videos) => RELEASE_TEMPLATES.map((template) => createRelease(title, videos, template)))
    .map(({ name, indexer, sizeBytes, seederCount, ageDays }) => ({
      guid: name,
      indexerId: String(indexer.id),
      indexerName: indexer.name,
      name,
      protocol: 'torrent',
      sizeBytes,
      seederCount,
      publishedAtMs: nowMs - ageDays * millisecondsInDay,
      link: `https://indexer.example/download?dn=${encodeURIComponent(name)}`,
      isGrabbable: false,
    }));
}

export function createIndexerManager(getNowMs: () => number): IndexerManager {
  return {
    listIndexers: async () => INDEXERS,
    testIndexer: async () => ({ isPassed: true }),
    searchReleases: async ({ query }) => searchCatalog(query).flatMap((title) => listReleases(title, getNowMs())),
  };
}
