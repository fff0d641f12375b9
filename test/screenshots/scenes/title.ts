import { defineScenes } from '../define-scenes';
import { pressControl, reopenOffline, revealText, setAvailability, waitForContent } from '../steps';

function getTitleUrl(mediaType: 'movie' | 'tv', tmdbId: number): string {
  return `/title?mediaType=${mediaType}&tmdbId=${tmdbId}`;
}

const downloadingFilmUrl = getTitleUrl('movie', 9000021);
const seriesUrl = getTitleUrl('tv', 9000029);
const fakeFilmUrl = getTitleUrl('movie', 900021);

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
  releases: {
    url: seriesUrl,
    steps: [
      pressControl(['title.partActions', { name: 'The Cape' }]),
      pressControl('manage.chooseRelease'),
      revealText(/AURORA/),
    ],
  },
  notFound: { url: getTitleUrl('movie', 9000100) },
  loading: { url: fakeFilmUrl, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url: fakeFilmUrl, seed: 'all', setup: [setAvailability('refusing')] },
  offline: { url: fakeFilmUrl, seed: 'all', steps: reopenOffline() },
});
