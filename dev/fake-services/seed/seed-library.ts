import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { saveLibraryEntry, setVideosMonitored } from '../state/library';
import { grabRelease, importDownload } from '../state/pipeline';
import { selectReleases } from '../state/releases';
import { getTitleBySlug, type Release, type StackState } from '../state/stack-state';
import { listSeasonVideos } from '../state/title';
import { addTorrent, completeTorrent, removeTorrent } from '../state/torrents';

interface DownloadSeed {
  progress: number;
  speedBps: number;
  importError?: string;
}

interface LibrarySeed {
  slug: string;
  ageDays: number;
  /** Limits the series to one season, which leaves the others requestable. */
  seasonNumber?: number;
  /** Leaves the title's latest release in the queue. */
  download?: DownloadSeed;
}

const MATCHED_BY_ID_MESSAGE =
  'Found matching movie via grab history, but release was matched to movie by ID. Manual Import required.';

const LIBRARY_SEEDS: LibrarySeed[] = [
  { slug: 'the-aphelion-hour', ageDays: 1 },
  { slug: 'a-thousand-small-fires', ageDays: 2 },
  { slug: 'fathom-song', ageDays: 4 },
  { slug: 'what-the-pines-keep', ageDays: 6 },
  { slug: 'the-floor-above', ageDays: 9 },
  { slug: 'a-sword-for-the-mountain', ageDays: 14 },
  { slug: 'the-deep-end-of-august', ageDays: 23 },
  { slug: 'deux-parapluies', ageDays: 37 },
  { slug: 'rain-on-calder-street', ageDays: 58 },
  { slug: 'nine-miles-to-mercy', ageDays: 85 },
  { slug: 'five-after-midnight', ageDays: 120 },
  { slug: 'tinker-and-the-fallen-star', ageDays: 12 },
  { slug: 'rootcellar', ageDays: 7 },
  { slug: 'redline-midnight', ageDays: 1, download: { progress: 0.42, speedBps: 2_600_000 } },
  { slug: 'schwarzes-eis', ageDays: 1, download: { progress: 0.4, speedBps: 0 } },
  { slug: 'the-skerry-light', ageDays: 1, download: { progress: 1, speedBps: 0, importError: MATCHED_BY_ID_MESSAGE } },
  { slug: 'fox-of-the-thousand-gates', ageDays: 70 },
  { slug: 'ringfall', ageDays: 95, download: { progress: 0.68, speedBps: 1_100_000 } },
  { slug: 'whorl', ageDays: 45, download: { progress: 0.23, speedBps: 5_800_000 } },
  { slug: 'the-quiet-band', ageDays: 50, download: { progress: 0.11, speedBps: 740_000 } },
  { slug: 'wild-meridian', ageDays: 5 },
  { slug: 'the-gilt', ageDays: 30, seasonNumber: 1 },
  { slug: 'mildly-urgent', ageDays: 150 },
  { slug: 'captain-pickles-deep-sea-club', ageDays: 64 },
];

export function seedLibrary(state: StackState): void {
  for (const seed of LIBRARY_SEEDS) {
    seedTitle(state, seed);
  }
  seedUnmanagedTorrent(state);
}

function seedTitle(state: StackState, { slug, ageDays, seasonNumber, download }: LibrarySeed): void {
  const addedAtMs = state.nowMs - ageDays * millisecondsInDay;
  const title = saveLibraryEntry(state, getTitleBySlug(state, slug), { addedAtMs });
  const videos = seasonNumber === undefined ? title.videos : listSeasonVideos(title, seasonNumber);
  const releasedVideos = videos.filter((video) => video.releasedAtMs <= state.nowMs);
  const releases = selectReleases(title, releasedVideos, 1080);
  setVideosMonitored(videos, true);

  for (const release of releases) {
    if (download && release === releases.at(-1)) {
      seedQueuedRelease(state, release, download);
    } else {
      seedImportedRelease(state, release, addedAtMs);
    }
  }
}

function seedImportedRelease(state: StackState, release: Release, addedAtMs: number): void {
  const grabbedAtMs = Math.max(addedAtMs, ...release.videos.map((video) => video.releasedAtMs)) + millisecondsInMinute;
  const download = grabRelease(state, release, grabbedAtMs);
  importDownload(state, download, grabbedAtMs + 20 * millisecondsInMinute);
  removeTorrent(state, download.torrent);
}

function seedQueuedRelease(
  state: StackState,
  release: Release,
  { progress, speedBps, importError }: DownloadSeed,
): void {
  const lastActivityAtMs = speedBps > 0 ? state.nowMs : state.nowMs - 2 * millisecondsInHour;
  const download = grabRelease(state, release, lastActivityAtMs - 20 * millisecondsInMinute);
  download.importError = importError;
  download.torrent.speedBps = speedBps;
  download.torrent.downloadedBytes = Math.round(release.sizeBytes * progress);
  download.torrent.lastActivityAtMs = lastActivityAtMs;
  if (progress === 1) {
    completeTorrent(download.torrent, lastActivityAtMs);
  }
}

/** Adds a torrent without a category, which neither Radarr nor Sonarr lists. */
function seedUnmanagedTorrent(state: StackState): void {
  const torrent = addTorrent(state, {
    name: 'debian-13.2.0-amd64-DVD-1.iso',
    category: '',
    sizeBytes: 3_980_000_000,
    speedBps: 420_000,
    addedAtMs: state.nowMs - millisecondsInHour,
  });
  torrent.downloadedBytes = 1_512_000_000;
  torrent.lastActivityAtMs = state.nowMs;
}
