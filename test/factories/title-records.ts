import type { HistoryEvent, ManagedEpisode, ManagedTitleDetail } from '@media-control/services/model/library-manager';
import type { LibraryTitleDetail } from '@media-control/services/model/media-server';
import type { CatalogTitleDetail, MediaRequest } from '@media-control/services/model/request-manager';

import type { TitleDownload } from '@/features/title-detail/records/title-downloads';
import type {
  CatalogRecord,
  LibraryRecord,
  ManagerRecord,
  TitleRecords,
} from '@/features/title-detail/records/title-records';

import { createQueueItem } from './downloads';
import { createLibraryTitle } from './media-server';
import { createService } from './services';

const SEERR = createService('seerr');
const RADARR = createService('radarr');
const JELLYFIN = createService('jellyfin');

export function createMediaRequest(overrides: Partial<MediaRequest> = {}): MediaRequest {
  return {
    id: '1',
    serviceId: SEERR.id,
    mediaType: 'movie',
    tmdbId: 1,
    seasons: [],
    is4k: false,
    status: 'approved',
    requestedBy: 'Sam',
    requestedByUserId: '2',
    createdAtMs: 0,
    ...overrides,
  };
}

export function createHistoryEvent(overrides: Partial<HistoryEvent> = {}): HistoryEvent {
  return {
    id: '1',
    kind: 'grabbed',
    occurredAtMs: 0,
    downloadId: 'a1',
    episodes: [],
    ...overrides,
  };
}

export function createManagedEpisode(overrides: Partial<ManagedEpisode> = {}): ManagedEpisode {
  return { episodeId: '1', seasonNumber: 1, episodeNumber: 1, name: 'Pilot', isMonitored: true, ...overrides };
}

export function createTitleDownload(overrides: Partial<TitleDownload> = {}): TitleDownload {
  return { ...createQueueItem(), entryKey: 'qbittorrent:a1', ...overrides };
}

export function createCatalogRecord(title: Partial<CatalogTitleDetail> = {}): CatalogRecord {
  return {
    service: SEERR,
    title: {
      mediaType: 'movie',
      tmdbId: 1,
      name: 'Fathom Song',
      genres: [],
      availability: 'notRequested',
      availability4k: 'notRequested',
      genreIds: [],
      keywordIds: [],
      credits: [],
      seasons: [],
      requests: [],
      ...title,
    },
  };
}

export function createManagerRecord({
  title,
  ...overrides
}: Partial<Omit<ManagerRecord, 'title'>> & { title?: Partial<ManagedTitleDetail> } = {}): ManagerRecord {
  return {
    service: RADARR,
    title: {
      serviceId: RADARR.id,
      itemId: '1',
      mediaType: 'movie',
      name: 'Fathom Song',
      genres: [],
      isMonitored: true,
      fileStatus: 'missing',
      sizeBytes: 0,
      seasons: [],
      ...title,
    },
    downloads: [],
    queueStatus: 'loaded',
    history: [],
    ...overrides,
  };
}

export function createLibraryRecord(title: Partial<LibraryTitleDetail> = {}): LibraryRecord {
  return { service: JELLYFIN, title: { ...createLibraryTitle(), credits: [], files: [], ...title } };
}

/** Seerr, Radarr and Jellyfin are connected, and none of them has reported the title. */
export function createTitleRecords(overrides: Partial<TitleRecords> = {}): TitleRecords {
  return {
    requestManager: SEERR,
    managers: [RADARR],
    managerRecords: [],
    mediaServers: [JELLYFIN],
    libraryRecords: [],
    ...overrides,
  };
}
