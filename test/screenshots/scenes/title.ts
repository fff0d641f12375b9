import { createFakeStack } from '@dev/fake-services/fake-stack';

import { defineScenes } from '../define-scenes';
import { type StandaloneFake } from '../standalone-fake';
import { pressControl, relaunchApp, reopenOffline, revealText, setAvailability, waitForContent } from '../steps';

function getTitleUrl(mediaType: 'movie' | 'tv', tmdbId: number): string {
  return `/title?mediaType=${mediaType}&tmdbId=${tmdbId}`;
}

const downloadingFilmUrl = getTitleUrl('movie', 9000021);
const seriesUrl = getTitleUrl('tv', 9000029);
const fakeLibraryFilmUrl = getTitleUrl('movie', 900001);
const fakeFilmUrl = getTitleUrl('movie', 900021);

const openReleaseSearch = [pressControl('manage.open'), pressControl('manage.chooseRelease')];

const radarrWithoutReleases: StandaloneFake = {
  type: 'radarr',
  createFake: () => createFakeStack().services.radarr,
  overrides: { '/api/v3/release': (context) => context.json([]) },
};

defineScenes('title', {
  downloading: { url: downloadingFilmUrl },
  stalled: { url: getTitleUrl('movie', 9000017) },
  paused: { url: getTitleUrl('movie', 9000019) },
  pending: { url: getTitleUrl('movie', 9000006) },
  declined: { url: getTitleUrl('movie', 9000024) },
  ready: { url: getTitleUrl('movie', 9000001) },
  servers: { url: getTitleUrl('movie', 9000001), steps: [waitForContent, revealText('title.servers')] },
  inLibrary: { url: getTitleUrl('movie', 9000022) },
  importBlocked: { url: getTitleUrl('tv', 9000028) },
  partlyAvailable: { url: getTitleUrl('tv', 9000025) },
  requestable: { url: getTitleUrl('tv', 9000026) },
  episodes: { url: seriesUrl, steps: [waitForContent, revealText(/The Cape/)] },
  manage: { url: downloadingFilmUrl, steps: [pressControl('manage.open')] },
  deleteDialog: {
    url: downloadingFilmUrl,
    steps: [pressControl('manage.open'), pressControl(['manage.delete', { service: 'Radarr' }])],
  },
  deleteFilesDialog: {
    url: getTitleUrl('movie', 9000022),
    steps: [pressControl('manage.open'), pressControl(['manage.delete', { service: 'Radarr' }])],
  },
  releases: {
    url: seriesUrl,
    steps: [
      pressControl(['common.actionsFor', { name: 'The Cape' }]),
      pressControl('manage.chooseRelease'),
      revealText(/AURORA/),
    ],
  },
  releasesSlow: {
    url: fakeLibraryFilmUrl,
    seed: ['radarr'],
    steps: [waitForContent, setAvailability('hanging'), ...openReleaseSearch, revealText('releases.slow.title')],
    isLoading: true,
  },
  releasesEmpty: {
    url: fakeLibraryFilmUrl,
    standaloneFake: radarrWithoutReleases,
    steps: [...openReleaseSearch, revealText('releases.empty.title')],
  },
  progressUnknown: { url: getTitleUrl('movie', 900017), seed: ['radarr', 'jellyfin'], steps: reopenOffline() },
  trueBlack: {
    url: '/settings/appearance',
    steps: [pressControl('settings.theme.black'), relaunchApp(downloadingFilmUrl)],
  },
  notFound: { url: getTitleUrl('movie', 9000100) },
  loading: { url: fakeFilmUrl, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url: fakeFilmUrl, seed: 'all', setup: [setAvailability('refusing')] },
  offline: { url: fakeFilmUrl, seed: 'all', steps: reopenOffline() },
});
