import type { ManagerDiagnostics, ManualImporter } from '@media-control/services/model/manager-maintenance';

import { getTitleBySlug } from '../catalog/catalog-queries';
import { requireValue } from '../errors';
import { importDownload } from '../pipeline/downloads';
import { formatReleaseName } from '../pipeline/releases';
import { DOWNLOAD_CATEGORIES, DOWNLOAD_FREE_BYTES } from '../scene/downloads';
import type { Manager } from '../scene/managers';
import { findTitleRecord, listTrackedDownloads } from '../state/selectors';
import type { DownloadRecord, GetState } from '../state/state';

export function createManagerMaintenance(getState: GetState, manager: Manager): ManagerDiagnostics & ManualImporter {
  function getDownload(downloadId: string): DownloadRecord {
    const download = listTrackedDownloads(getState(), manager).find(({ id }) => id === downloadId);
    return requireValue(download, `Download ${downloadId}`);
  }

  return {
    listHealthIssues: async () => [],

    listDiskSpaces: async () => [{ path: '/downloads', freeBytes: DOWNLOAD_FREE_BYTES }],

    listConfiguredClients: async () => [
      { serviceType: manager.downloadClient.type, category: DOWNLOAD_CATEGORIES[manager.mediaType] },
    ],

    async listImportCandidates({ downloadId }) {
      const { release, titleRecord } = getDownload(downloadId);
      return release.videos.map((video) => {
        const fileName = `${formatReleaseName(titleRecord.title, [video], release)}.mkv`;
        return {
          path: `/downloads/complete/${release.name}/${fileName}`,
          fileName,
          sizeBytes: Math.round(release.sizeBytes / release.videos.length),
          episodeIds: [],
          isSample: false,
        };
      });
    },

    async importFiles({ downloadId, files }) {
      const state = getState();
      const download = getDownload(downloadId);
      const title = getTitleBySlug(requireValue(files[0], 'The first of files').itemId);
      const episodeIds = files.flatMap((file) => file.episodeIds);
      const videos = title.videos.filter(({ id, episode }) => !episode || episodeIds.includes(id));
      download.titleRecord = requireValue(findTitleRecord(state, manager, title), `Item "${title.slug}"`);
      download.release = { ...download.release, videos };
      download.fault = undefined;
      importDownload(state, download);
    },
  };
}
