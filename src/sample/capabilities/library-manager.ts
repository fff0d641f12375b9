import type { LibraryManager, TitlePart } from '@media-control/services/model/library-manager';
import { isSameTitle } from '@media-control/services/model/title';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';

import type { Video } from '../catalog/catalog';
import {
  findTitleByIdentity,
  getTitleByIdentity,
  getTitleBySlug,
  searchCatalog,
  selectSeasonVideos,
} from '../catalog/catalog-queries';
import { createRejection, requireValue } from '../errors';
import { addDownload, blocklistDownload, deleteDownload, untrackDownload } from '../pipeline/downloads';
import { searchReleases } from '../pipeline/releases';
import { startSearch } from '../pipeline/searches';
import { deleteTitleFiles, deleteTitleRecord, monitorVideos } from '../pipeline/titles';
import type { Manager } from '../scene/managers';
import { findTitleRecord, getProfile, listTrackedDownloads } from '../state/selectors';
import type { GetState, SampleState, TitleRecord } from '../state/state';
import { createAlertPublisher } from './alert-publisher';
import { createCalendar } from './library-manager-calendar';
import {
  toLookupTitle,
  toManagedEpisodes,
  toManagedTitle,
  toManagedTitleDetail,
  toQueueItem,
  toRelease,
} from './library-manager-mapping';
import { createManagerMaintenance } from './manager-maintenance';

function selectPartVideos(part: TitlePart): Video[] {
  const title = getTitleBySlug(part.itemId);
  switch (part.kind) {
    case 'title':
      return title.videos;
    case 'season':
      return selectSeasonVideos(title, [part.seasonNumber]);
    case 'episode':
      return title.videos.filter((video) => video.id === part.episodeId);
  }
}

export function createLibraryManager(getState: GetState, manager: Manager): LibraryManager {
  function listRecords(state: SampleState): TitleRecord[] {
    return state.titleRecords.filter((record) => record.manager === manager);
  }

  function getRecord(state: SampleState, itemId: string): TitleRecord {
    return requireValue(findTitleRecord(state, manager, getTitleBySlug(itemId)), `Item "${itemId}"`);
  }

  return {
    ...createAlertPublisher(),
    ...createManagerMaintenance(getState, manager),

    async listTitles() {
      const state = getState();
      return listRecords(state).map((record) => omit(toManagedTitle(state, record), ['overview']));
    },

    async findTitle(identity) {
      const state = getState();
      const record = listRecords(state).find(({ title }) => isSameTitle(title.metadata, identity));
      return record ? toManagedTitleDetail(state, record) : null;
    },

    async listEpisodes({ itemId }) {
      const state = getState();
      return toManagedEpisodes(state, getRecord(state, itemId));
    },

    async listHistory({ itemId }) {
      return orderBy(getRecord(getState(), itemId).history, ['occurredAtMs'], ['desc']);
    },

    async listQueueItems() {
      return listTrackedDownloads(getState(), manager).map(toQueueItem);
    },

    async removeQueueItem({ queueItemId, shouldDeleteFiles, shouldBlocklist }) {
      const state = getState();
      const download = requireValue(
        listTrackedDownloads(state, manager).find(({ id }) => id === queueItemId),
        `Queue item ${queueItemId}`,
      );
      if (shouldBlocklist) {
        blocklistDownload(state, download);
      }
      if (shouldDeleteFiles) {
        deleteDownload(state, download);
      } else {
        untrackDownload(state, download);
      }
    },

    async listCalendarEntries(range) {
      const state = getState();
      return createCalendar(state, listRecords(state), range);
    },

    async listQualityProfiles() {
      return manager.profiles.map(({ id, name }) => ({ id, name }));
    },

    async listRootFolders() {
      return manager.rootFolders;
    },

    async searchTitles({ query }) {
      const state = getState();
      return searchCatalog(query)
        .filter((title) => title.metadata.mediaType === manager.mediaType)
        .map((title) => toLookupTitle(state, manager, title));
    },

    async lookUpTitle(identity) {
      const title = findTitleByIdentity(identity);
      return title?.metadata.mediaType === manager.mediaType ? toLookupTitle(getState(), manager, title) : null;
    },

    async addTitle({ rootFolderPath, qualityProfileId, seasons, shouldSearch, ...identity }) {
      const state = getState();
      const title = getTitleByIdentity({ ...identity, mediaType: manager.mediaType });
      if (findTitleRecord(state, manager, title)) {
        throw createRejection('alreadyAdded', `Item "${title.slug}" is already added`);
      }
      const profile = getProfile(manager, qualityProfileId);
      const videos = selectSeasonVideos(title, seasons ?? title.seasonNumbers);
      const record = monitorVideos(state, { manager, title, videos, rootFolderPath });
      record.profile = profile;
      if (shouldSearch) {
        startSearch(state, record, videos);
      }
      return toManagedTitleDetail(state, record);
    },

    async setMonitored({ part, isMonitored }) {
      const record = getRecord(getState(), part.itemId);
      if (part.kind === 'title') {
        record.isMonitored = isMonitored;
      } else if (isMonitored) {
        record.monitoredVideos = union(record.monitoredVideos, selectPartVideos(part));
      } else {
        record.monitoredVideos = difference(record.monitoredVideos, selectPartVideos(part));
      }
    },

    async setQualityProfile({ itemId, qualityProfileId }) {
      getRecord(getState(), itemId).profile = getProfile(manager, qualityProfileId);
    },

    async startAutomaticSearch(part) {
      const state = getState();
      const record = getRecord(state, part.itemId);
      startSearch(state, record, part.kind === 'title' ? record.monitoredVideos : selectPartVideos(part));
    },

    async listReleases(part) {
      const state = getState();
      const record = getRecord(state, part.itemId);
      const results = searchReleases(state, record.title, selectPartVideos(part));
      results.forEach((result) => record.releaseCache.set(result.name, result));
      const releases = results.map((result) => toRelease(state, record, result));
      return sortBy(releases, [(release) => release.rejections.length]);
    },

    async grabRelease({ guid }) {
      const state = getState();
      const record = listRecords(state).find(({ releaseCache }) => releaseCache.has(guid));
      const release = record?.releaseCache.get(guid);
      if (!record || !release) {
        throw createRejection('releaseExpired', `guid "${guid}" is not among the cached search results`);
      }
      const isInQueue = listTrackedDownloads(state, manager).some((download) => download.release.name === release.name);
      if (!isInQueue) {
        addDownload(state, record, release);
      }
    },

    async deleteTitle({ itemId, shouldDeleteFiles }) {
      const state = getState();
      const record = getRecord(state, itemId);
      deleteTitleRecord(state, record);
      if (shouldDeleteFiles) {
        deleteTitleFiles(state, record);
      }
    },
  };
}
