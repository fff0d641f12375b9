import { type Album, isAlbumComplete } from '@media-control/services/model/album';
import type { Capabilities } from '@media-control/services/model/capabilities';
import type { QueueItem } from '@media-control/services/model/library-manager';
import type { Artist, MusicItem } from '@media-control/services/model/music-manager';
import { millisecondsInSecond } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit/math/sumBy';

import { requireValue } from '../errors';
import {
  ADD_CHOICES,
  createAlbums,
  createArtist,
  LIBRARY_ARTISTS,
  OTHER_ARTISTS,
  type SceneArtist,
} from './music-scene';

const TRACK_SIZE_BYTES = 31e6;
const DOWNLOAD_DURATION_MS = 45_000;

function isReleased({ releaseDate }: Album, nowMs: number): boolean {
  return releaseDate === undefined || parseISO(releaseDate).getTime() <= nowMs;
}

function mapArtist(artist: SceneArtist, allAlbums: Album[], nowMs: number): Artist {
  const albums = allAlbums.filter(({ artistId }) => artistId === artist.id);
  const fileCount = sumBy(albums, (album) => album.fileCount);
  const trackCount = sumBy(albums, (album) =>
    album.isMonitored && isReleased(album, nowMs) ? album.trackCount : album.fileCount,
  );
  return { ...artist, albumCount: albums.length, trackCount, fileCount, sizeBytes: fileCount * TRACK_SIZE_BYTES };
}

function mapQueueItem(album: Album, addedAtMs: number, nowMs: number): QueueItem {
  const elapsedMs = nowMs - addedAtMs;
  return {
    id: album.id,
    serviceId: album.serviceId,
    releaseName: `${album.artistId}-${album.id}-FLAC`,
    album: { ...album },
    episodes: [],
    quality: 'FLAC',
    sizeBytes: album.trackCount * TRACK_SIZE_BYTES,
    progress: elapsedMs / DOWNLOAD_DURATION_MS,
    etaSec: (DOWNLOAD_DURATION_MS - elapsedMs) / millisecondsInSecond,
    state: 'downloading',
    addedAtMs,
    problemMessages: [],
  };
}

export function createMusicManager(getNowMs: () => number): Pick<Capabilities, 'musicManager' | 'downloadTracker'> {
  const artists = LIBRARY_ARTISTS.map(createArtist);
  const albums = LIBRARY_ARTISTS.flatMap((row) => createAlbums(row, getNowMs()));
  const startTimesMs = new Map<Album, number>();

  function importFinishedDownloads(): void {
    startTimesMs.forEach((startedAtMs, album) => {
      if (getNowMs() - startedAtMs >= DOWNLOAD_DURATION_MS) {
        album.fileCount = album.trackCount;
        startTimesMs.delete(album);
      }
    });
  }

  function startDownloads({ kind, id }: MusicItem): void {
    albums
      .filter((album) => (kind === 'album' ? album.id === id : album.artistId === id && album.isMonitored))
      .filter((album) => isReleased(album, getNowMs()) && !isAlbumComplete(album) && !startTimesMs.has(album))
      .forEach((album) => startTimesMs.set(album, getNowMs()));
  }

  return {
    musicManager: {
      async listArtists() {
        importFinishedDownloads();
        return artists.map((artist) => mapArtist(artist, albums, getNowMs()));
      },
      lookUpArtists: async ({ query }) =>
        OTHER_ARTISTS.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())).map(createArtist),
      getAddChoices: async () => ADD_CHOICES,
      async addArtist({ artist: { name }, monitoredAlbums }) {
        const row = requireValue(
          OTHER_ARTISTS.find((candidate) => candidate.name === name),
          `The artist ${name}`,
        );
        const artist = createArtist(row);
        const monitoredCount = { all: row.albums.length, latest: 1, future: 0 }[monitoredAlbums];
        artists.push(artist);
        albums.push(
          ...createAlbums(row, getNowMs()).map((album, index) => ({ ...album, isMonitored: index < monitoredCount })),
        );
        startDownloads({ kind: 'artist', id: artist.id });
      },
      async listAlbums({ artistId }) {
        importFinishedDownloads();
        return albums.filter((album) => album.artistId === artistId).map((album) => ({ ...album }));
      },
      async listScheduledAlbums({ startDate, endDate }) {
        return albums
          .filter(
            ({ isMonitored, releaseDate = '' }) => isMonitored && startDate <= releaseDate && releaseDate <= endDate,
          )
          .map((album) => ({ ...album }));
      },
      async setMonitored({ item, isMonitored }) {
        const record = (item.kind === 'artist' ? artists : albums).find(({ id }) => id === item.id);
        requireValue(record, `The ${item.kind} ${item.id}`).isMonitored = isMonitored;
      },
      startAutomaticSearch: async (item) => startDownloads(item),
    },
    downloadTracker: {
      async listQueueItems() {
        importFinishedDownloads();
        return Array.from(startTimesMs, ([album, startedAtMs]) => mapQueueItem(album, startedAtMs, getNowMs()));
      },
      async removeQueueItem({ queueItemId }) {
        const album = albums.find(({ id }) => id === queueItemId);
        startTimesMs.delete(requireValue(album, `Queue item ${queueItemId}`));
      },
      listHealthIssues: async () => [],
      listDiskSpaces: async () => [],
      listConfiguredClients: async () => [],
    },
  };
}
