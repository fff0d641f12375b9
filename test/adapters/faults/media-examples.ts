import type { AlertTarget } from '@media-control/services/model/alerts';
import type { DownloadTracker, TitlePart } from '@media-control/services/model/library-manager';

import { UNREQUESTED_MOVIE } from '../seerr';
import { type ExampleFactories, type Examples, getFirstItem } from './example-types';

const ALERT_TARGET: AlertTarget = { kind: 'webhook', url: 'http://companion.test', username: 'user', password: 'key' };
const DATE_RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

async function createTrackerExamples(tracker: DownloadTracker): Promise<Examples<DownloadTracker>> {
  return {
    listQueueItems: {},
    removeQueueItem: { queueItemId: getFirstItem(await tracker.listQueueItems()).id },
    listHealthIssues: {},
    listDiskSpaces: {},
    listConfiguredClients: {},
    listDownloadOutcomes: { sinceMs: Date.now() - 60_000 },
  };
}

export const MEDIA_EXAMPLES = {
  async mediaServer(server) {
    const item = getFirstItem(await server.listNextUp());
    const episode = { itemId: item.itemId };
    const series = { itemId: item.titleItemId };
    const source = await server.getPlaybackSource({ ...episode, target: 'ios', isTranscodeForced: true });
    return {
      listViewers: {},
      listSessions: {},
      listResumeItems: {},
      listNextUp: {},
      listRecentlyAdded: { limit: 2 },
      listUnwatched: { limit: 2 },
      listTitles: {},
      listWatchedTitles: {},
      getTitle: series,
      listEpisodes: series,
      setPlayed: { ...episode, isPlayed: true },
      getPlayableItem: series,
      getNextEpisode: { ...episode, titleItemId: series.itemId },
      getPlaybackSource: { ...episode, target: 'ios', selection: source.selection, isTranscodeForced: true },
      listMarkers: episode,
      reportProgress: { event: 'stop', source, positionSec: 300 },
      savePosition: { ...episode, positionSec: 300 },
    };
  },
  async requestManager(manager) {
    const pendingRequest = {
      requestId: getFirstItem(await manager.listRequests(), ({ status }) => status === 'pending').id,
    };
    return {
      listFeedTitles: { feed: 'trending' },
      searchTitles: { query: 'song' },
      getTitle: UNREQUESTED_MOVIE,
      getPermissions: {},
      listRequestTargets: { mediaType: 'movie' },
      listRequests: {},
      countPendingRequests: {},
      createRequest: UNREQUESTED_MOVIE,
      approveRequest: pendingRequest,
      declineRequest: pendingRequest,
      cancelRequest: pendingRequest,
      addAlertConnection: ALERT_TARGET,
    };
  },
  async memberAccounts(accounts) {
    const member = { memberId: 'member-1', name: 'Ines', password: 'member-password' };
    const account = await accounts.createAccount(member);
    return {
      createAccount: { ...member, memberId: 'member-2', name: 'Noor' },
      setPermissions: { ...account, requiresApproval: true, canSelectTarget: false },
      issueSignIn: { ...account, ...member },
      deleteAccount: account,
    };
  },
  async accessControl(accessControl) {
    return { listAccounts: {}, revokeAccess: { accountId: getFirstItem(await accessControl.listAccounts()).id } };
  },
  downloadTracker: createTrackerExamples,
  async libraryManager(manager) {
    const title = getFirstItem(await manager.listTitles());
    const { itemId } = title;
    const newTitle = getFirstItem(await manager.searchTitles({ query: 'e' }), ({ isAdded }) => !isAdded);
    const qualityProfileId = getFirstItem(await manager.listQualityProfiles()).id;
    const rootFolderPath = getFirstItem(await manager.listRootFolders()).path;
    const part: TitlePart =
      title.mediaType === 'tv' ? { kind: 'season', itemId, seasonNumber: 1 } : { kind: 'title', itemId };
    const queueItems = await manager.listQueueItems();
    const { downloadId = '' } = getFirstItem(queueItems, ({ state }) => state === 'importBlocked');
    const candidate = getFirstItem(await manager.listImportCandidates({ downloadId }));
    return {
      ...(await createTrackerExamples(manager)),
      listTitles: {},
      findTitle: title,
      listEpisodes: { itemId },
      listHistory: { itemId },
      listCalendarEntries: DATE_RANGE,
      listQualityProfiles: {},
      listRootFolders: {},
      searchTitles: { query: newTitle.name },
      lookUpTitle: newTitle,
      addTitle: { ...newTitle, qualityProfileId, rootFolderPath, shouldSearch: true },
      setMonitored: { part, isMonitored: false },
      setQualityProfile: { itemId, qualityProfileId },
      startAutomaticSearch: part,
      listReleases: part,
      grabRelease: getFirstItem(await manager.listReleases(part)),
      deleteTitle: { itemId },
      listImportCandidates: { downloadId },
      importFiles: { downloadId, files: [{ ...candidate, itemId: candidate.title?.itemId ?? itemId }] },
      addAlertConnection: ALERT_TARGET,
    };
  },
  async musicManager(manager) {
    const { id: artistId, musicBrainzId } = getFirstItem(await manager.listArtists());
    const search = { query: 'Harbour' };
    const { qualityProfiles, rootFolders } = await manager.getAddChoices();
    return {
      listArtists: {},
      lookUpArtists: search,
      getAddChoices: {},
      addArtist: {
        artist: getFirstItem(await manager.lookUpArtists(search), (artist) => artist.musicBrainzId !== musicBrainzId),
        rootFolderPath: getFirstItem(rootFolders).path,
        qualityProfileId: getFirstItem(qualityProfiles).id,
        monitoredAlbums: 'all',
      },
      listAlbums: { artistId },
      listScheduledAlbums: DATE_RANGE,
      setMonitored: { item: { kind: 'artist', id: artistId }, isMonitored: false },
      startAutomaticSearch: { kind: 'artist', id: artistId },
    };
  },
  async downloadClient(client) {
    const downloads = await client.listDownloads();
    const download = { downloadId: getFirstItem(downloads).id };
    const failedDownload = downloads.find(({ state }) => state === 'failed');
    return {
      listDownloads: {},
      getStatus: {},
      addDownload: { link: 'https://indexer.test/Ringfall.2026' },
      pauseDownload: download,
      resumeDownload: download,
      removeDownload: download,
      pauseAllDownloads: {},
      resumeAllDownloads: {},
      setSpeedLimit: { speedLimitBps: 1_000_000 },
      listCategories: {},
      setCategory: { ...download, category: 'radarr' },
      reannounceDownload: download,
      recheckDownload: download,
      retryDownload: failedDownload ? { downloadId: failedDownload.id } : download,
    };
  },
  async indexerManager(manager) {
    const search = { query: 'Rootcellar' };
    const release = getFirstItem(await manager.searchReleases(search));
    return { listIndexers: {}, testIndexer: release, searchReleases: search, grabRelease: release };
  },
  async subtitleManager(manager) {
    const subtitle = getFirstItem((await manager.listMissingSubtitles()).subtitles, ({ episode }) => !!episode);
    return {
      listMissingSubtitles: {},
      listMissingSubtitlesOfTitle: {
        identity: { mediaType: 'tv', tvdbId: 800 },
        name: subtitle.titleName,
        managerItemIds: [subtitle.titleItemId],
      },
      fetchSubtitle: subtitle,
    };
  },
  watchTracker: () => ({ listSessions: {}, listRecentPlays: {}, listViewerTotals: { dayCount: 30 } }),
  async bookLibrary(library) {
    const libraryId = getFirstItem(await library.listLibraries()).id;
    const bookId = getFirstItem((await library.listBooks({ libraryId })).items).id;
    return {
      listLibraries: {},
      listBooks: { libraryId },
      getBook: { libraryId, bookId },
      listBooksInProgress: { libraryId },
      setFinished: { bookId, isFinished: true },
    };
  },
  photoLibrary: () => ({ listPhotos: {}, listAlbums: {}, getStorage: {} }),
} satisfies Partial<ExampleFactories>;
