import type { Handler } from 'hono';

import { createFakeBazarr } from '@test/fakes/media-tools/fake-bazarr';
import { createFakeJackett } from '@test/fakes/media-tools/fake-jackett';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';
import { createFakeTautulli } from '@test/fakes/media-tools/fake-tautulli';

import { defineScenes } from '../define-scenes';
import { createArtworkHandler, sendServerError, type StandaloneFake } from '../standalone-fake';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability, type Step } from '../steps';

const prowlarr: StandaloneFake = { type: 'prowlarr', createFake: createFakeProwlarr };
const lidarr: StandaloneFake = { type: 'lidarr', createFake: createFakeLidarr };
const jackett: StandaloneFake = {
  type: 'jackett',
  createFake: () => createFakeJackett({ usedIndexerIds: ['lantern'] }),
};
const bazarr: StandaloneFake = { type: 'bazarr', createFake: createFakeBazarr };
const tautulli: StandaloneFake = { type: 'tautulli', createFake: createFakeTautulli };

const sendEmptyPage = () => Response.json({ data: [], total: 0 });
const sendEmptyList = () => Response.json([]);
const sendBackdrop = createArtworkHandler('backdrops');
const sendProxiedImage: Handler = (context, next) =>
  context.req.query('cmd') === 'pms_image_proxy' ? sendBackdrop(context) : next();
const submitQuery: Step = ({ page }) => page.getByRole('searchbox').press('Enter');

defineScenes('media-tools', {
  indexers: { url: '/indexers' },
  indexerResults: { url: '/indexers', steps: [enterQuery('fathom'), submitQuery] },
  indexerNoResults: { url: '/indexers', steps: [enterQuery('toaster'), submitQuery] },
  indexerFailing: { url: '/indexers', standaloneFake: prowlarr },
  indexerFinding: { url: '/doctor', standaloneFake: prowlarr },
  indexerAdvice: { url: '/doctor', standaloneFake: jackett, steps: [pressControl(/Jackett$/)] },
  indexersEmpty: { url: '/indexers', standaloneFake: { ...prowlarr, overrides: { '/api/v1/indexer': sendEmptyList } } },
  indexersError: {
    url: '/indexers',
    standaloneFake: { ...prowlarr, overrides: { '/api/v1/indexer': sendServerError } },
  },
  indexersLoading: { url: '/indexers', standaloneFake: prowlarr, setup: [setAvailability('hanging')], isLoading: true },
  music: { url: '/music' },
  artist: { url: '/music', steps: [pressControl(/^Amber Static/)] },
  artistLookup: { url: '/music', steps: [enterQuery('amber'), revealText(/^Amber Pines/)] },
  addArtist: { url: '/music', steps: [enterQuery('amber'), pressControl(/^Amber Pines/)] },
  musicNoMatch: { url: '/music', steps: [enterQuery('zebra'), revealText('music.noMatch.title')] },
  musicEmpty: { url: '/music', standaloneFake: { ...lidarr, overrides: { '/api/v1/artist': sendEmptyList } } },
  musicLoading: { url: '/music', standaloneFake: lidarr, setup: [setAvailability('hanging')], isLoading: true },
  musicOffline: {
    url: '/music',
    standaloneFake: { ...lidarr, overrides: { '/api/v1/mediacover/*': sendBackdrop } },
    steps: reopenOffline(),
  },
  subtitles: { url: '/subtitles' },
  subtitlesComplete: {
    url: '/subtitles',
    standaloneFake: {
      ...bazarr,
      overrides: { '/api/movies/wanted': sendEmptyPage, '/api/episodes/wanted': sendEmptyPage },
    },
  },
  subtitlesLoading: { url: '/subtitles', standaloneFake: bazarr, setup: [setAvailability('hanging')], isLoading: true },
  // The posters come from the library managers.
  subtitlesOffline: { url: '/subtitles', seed: ['radarr', 'sonarr'], standaloneFake: bazarr, steps: reopenOffline() },
  subtitlesNoService: { url: '/subtitles', seed: ['jellyfin'] },
  watchHistory: { url: '/watch-history' },
  watchHistoryLoading: {
    url: '/watch-history',
    standaloneFake: tautulli,
    setup: [setAvailability('hanging')],
    isLoading: true,
  },
  watchHistoryOffline: {
    url: '/watch-history',
    standaloneFake: { ...tautulli, overrides: { '/api/v2': sendProxiedImage } },
    steps: reopenOffline(),
  },
  overview: { url: '/command', steps: [revealText(/^Tautulli/)] },
});
