import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import type { DownloadClient } from '@media-control/services/model/download-client';
import type { LibraryManager } from '@media-control/services/model/library-manager';
import type { RequestManager, TmdbReference } from '@media-control/services/model/request-manager';

import { getTitleBySlug } from '@/sample/catalog/catalog-queries';
import { requireValue } from '@/sample/errors';
import { createSampleAdapters } from '@/sample/sample-adapters';

/** Saturday 9 January 2027, 09:41 local time. */
export const SAMPLE_START_MS = new Date(2027, 0, 9, 9, 41).getTime();

/** The capability of each sample service, on a clock that moves only through `advanceClock`. */
export function createSampleStack() {
  let nowMs = SAMPLE_START_MS;
  const adapters = createSampleAdapters({ getNowMs: () => nowMs });

  function getCapability<Name extends CapabilityName>(serviceId: string, name: Name) {
    const capabilities: Partial<Capabilities> = adapters.get(serviceId) ?? {};
    return requireValue<Capabilities[Name]>(capabilities[name], `${name} of ${serviceId}`);
  }

  function advanceClock({ minutes = 0, seconds = 0 }) {
    nowMs += (minutes * 60 + seconds) * 1000;
  }

  return {
    advanceClock,
    jellyfin: getCapability('sample-jellyfin', 'mediaServer'),
    seerr: getCapability('sample-seerr', 'requestManager'),
    radarr: getCapability('sample-radarr', 'libraryManager'),
    radarr4k: getCapability('sample-radarr-4k', 'libraryManager'),
    sonarr: getCapability('sample-sonarr', 'libraryManager'),
    sonarrAnime: getCapability('sample-sonarr-anime', 'libraryManager'),
    qbittorrent: getCapability('sample-qbittorrent', 'downloadClient'),
    transmission: getCapability('sample-transmission', 'downloadClient'),
  };
}

export function getReference(slug: string): TmdbReference {
  const { mediaType, tmdbId } = getTitleBySlug(slug).metadata;
  return { mediaType, tmdbId };
}

export function getItemIds(items: { itemId: string }[]) {
  return items.map((item) => item.itemId);
}

export async function findDownload(client: DownloadClient, namePrefix: string) {
  return (await client.listDownloads()).find((download) => download.title.startsWith(namePrefix));
}

export async function getDownload(client: DownloadClient, namePrefix: string) {
  return requireValue(await findDownload(client, namePrefix), `Download "${namePrefix}"`);
}

export async function findQueueItem(manager: LibraryManager, slug: string) {
  return (await manager.listQueueItems()).find((item) => item.title?.itemId === slug);
}

export async function getQueueItem(manager: LibraryManager, slug: string) {
  return requireValue(await findQueueItem(manager, slug), `Queue item for "${slug}"`);
}

export async function getLatestRequest(seerr: RequestManager, slug: string) {
  const { requests } = await seerr.getTitle(getReference(slug));
  return requireValue(requests[0], `Request for "${slug}"`);
}
