import type { NewDownload } from '@media-control/services/model/download-client';
import type { HistoryEvent } from '@media-control/services/model/library-manager';
import { without } from 'es-toolkit/array/without';

import { listEpisodeNumbers } from '../catalog/catalog-queries';
import { DOWNLOAD_CATEGORIES } from '../scene/downloads';
import {
  allocateId,
  type DownloadRecord,
  type ReleaseRecord,
  type SampleState,
  type TitleRecord,
  type TransferRecord,
} from '../state/state';

/** A new download takes this long whatever its size, so that a request can be followed to its end. */
const TRANSFER_DURATION_SEC = 34;
const INFO_HASH_LENGTH = 40;
/** No link is fetched, so every linked release has this size and swarm. */
const LINKED_RELEASE = { sizeBytes: 7e8, seederCount: 60 };

function recordEvent(
  state: SampleState,
  { id, titleRecord, release }: DownloadRecord,
  kind: HistoryEvent['kind'],
): void {
  titleRecord.history.unshift({
    id: allocateId(state),
    kind,
    occurredAtMs: state.nowMs,
    quality: release.quality.name,
    indexerName: release.indexer.name,
    downloadClientName: titleRecord.manager.downloadClient.name,
    downloadId: id,
    episodes: listEpisodeNumbers(release.videos),
  });
}

export function addDownload(state: SampleState, titleRecord: TitleRecord, release: ReleaseRecord): DownloadRecord {
  const download: DownloadRecord = {
    id: allocateId(state).padStart(INFO_HASH_LENGTH, '0'),
    clientId: titleRecord.manager.downloadClient.id,
    category: DOWNLOAD_CATEGORIES[titleRecord.title.metadata.mediaType],
    titleRecord,
    release,
    isTracked: true,
    status: 'active',
    fault: release.seederCount === 0 ? 'noSeeders' : undefined,
    progress: 0,
    averageSpeedBps: release.sizeBytes / TRANSFER_DURATION_SEC,
    addedAtMs: state.nowMs,
    lastProgressAtMs: state.nowMs,
  };
  state.downloads.push(download);
  recordEvent(state, download, 'grabbed');
  return download;
}

export function addLinkedTransfer(state: SampleState, clientId: string, { link, category }: NewDownload): void {
  const { searchParams, pathname } = new URL(link);
  const name = searchParams.get('dn') ?? pathname.replace(/^.*\/|\.torrent$/g, '');
  state.linkedTransfers.push({
    id: allocateId(state).padStart(INFO_HASH_LENGTH, '0'),
    clientId,
    category,
    release: { ...LINKED_RELEASE, name: name === '' ? link : name },
    status: 'active',
    progress: 0,
    averageSpeedBps: LINKED_RELEASE.sizeBytes / TRANSFER_DURATION_SEC,
    addedAtMs: state.nowMs,
    lastProgressAtMs: state.nowMs,
  });
}

export function activateDownload(download: TransferRecord): void {
  download.status = 'active';
}

export function completeTransfer(state: SampleState, download: TransferRecord): void {
  download.progress = 1;
  download.lastProgressAtMs = state.nowMs;
  download.completedAtMs = state.nowMs;
}

/** Adds the download's videos to the library, replacing the files that its manager has for them. */
export function importDownload(state: SampleState, download: DownloadRecord): void {
  const { release } = download;
  const { manager } = download.titleRecord;
  const otherFiles = state.files.filter((file) => file.manager !== manager || !release.videos.includes(file.video));
  const importedFiles = release.videos.map((video) => ({
    manager,
    video,
    quality: release.quality,
    language: release.language,
    sizeBytes: Math.round(release.sizeBytes / release.videos.length),
    addedAtMs: state.nowMs,
  }));
  state.files = [...otherFiles, ...importedFiles];
  download.isTracked = false;
  recordEvent(state, download, 'imported');
}

/** Removes the download from its manager's queue. It continues in its client and is never imported. */
export function untrackDownload(state: SampleState, download: DownloadRecord): void {
  if (download.isTracked) {
    download.isTracked = false;
    recordEvent(state, download, 'ignored');
  }
}

export function blocklistDownload(state: SampleState, download: DownloadRecord): void {
  download.titleRecord.blocklistedReleaseNames.push(download.release.name);
  download.isTracked = false;
  recordEvent(state, download, 'failed');
}

export function deleteDownload(state: SampleState, download: DownloadRecord): void {
  untrackDownload(state, download);
  state.downloads = without(state.downloads, download);
}

export function deleteTransfer(state: SampleState, transfer: TransferRecord): void {
  const download = state.downloads.find((candidate) => candidate === transfer);
  if (download) {
    deleteDownload(state, download);
  } else {
    state.linkedTransfers = without(state.linkedTransfers, transfer);
  }
}
