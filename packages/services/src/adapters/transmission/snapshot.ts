import type { DownloadItem } from '../../model/download-client';
import { reuseEqualDownload } from '../download-client/download-identity';
import { mapDownload } from './mapping';
import type { TorrentList } from './schemas';

/** The daemon's torrents by numeric id, which is all that a delta says of a removed torrent. */
export type Snapshot = ReadonlyMap<number, DownloadItem>;

export function applyFullList(snapshot: Snapshot, { torrents }: TorrentList, serviceId: string): Snapshot {
  // The numeric ids may have been reassigned, so previous items are found by info hash.
  const previousDownloads = new Map(Array.from(snapshot.values(), (download) => [download.id, download]));

  return new Map(
    torrents.map((torrent) => {
      const download = mapDownload(torrent, serviceId);
      return [torrent.id, reuseEqualDownload(previousDownloads.get(download.id), download)];
    }),
  );
}

export function applyDelta(snapshot: Snapshot, { torrents, removed }: TorrentList, serviceId: string): Snapshot {
  const nextSnapshot = new Map(snapshot);
  for (const torrentId of removed) {
    nextSnapshot.delete(torrentId);
  }
  for (const torrent of torrents) {
    nextSnapshot.set(torrent.id, reuseEqualDownload(snapshot.get(torrent.id), mapDownload(torrent, serviceId)));
  }
  return nextSnapshot;
}
