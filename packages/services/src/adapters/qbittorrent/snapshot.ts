import type { DownloadItem } from '../../model/download-client';
import { reuseEqualDownload } from '../download-client/download-identity';
import { mapDownload } from './mapping';
import type { LogEntry, MainData, Torrent } from './schemas';

/** The server's torrents by info hash. `torrent` is kept because the next delta holds only its changed fields. */
export type Snapshot = ReadonlyMap<string, { torrent: Torrent; download: DownloadItem }>;

export function applyMainData(
  snapshot: Snapshot,
  mainData: MainData,
  serviceId: string,
  warnings: LogEntry[] = [],
): Snapshot {
  const nextSnapshot = new Map(mainData.full_update ? [] : snapshot);

  for (const [infoHash, changedFields] of Object.entries(mainData.torrents ?? {})) {
    if (changedFields) {
      const torrent = { ...nextSnapshot.get(infoHash)?.torrent, ...changedFields };
      const download = reuseEqualDownload(
        snapshot.get(infoHash)?.download,
        mapDownload(infoHash, torrent, serviceId, warnings),
      );
      nextSnapshot.set(infoHash, { torrent, download });
    }
  }
  for (const infoHash of mainData.torrents_removed) {
    nextSnapshot.delete(infoHash);
  }
  return nextSnapshot;
}
