import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';

import { defineScenes } from '../define-scenes';
import { sendServerError, type StandaloneFake } from '../standalone-fake';
import { enterQuery, reopenOffline, revealText, setAvailability, type Step } from '../steps';

const prowlarr: StandaloneFake = { type: 'prowlarr', createFake: createFakeProwlarr };
const lidarr: StandaloneFake = { type: 'lidarr', createFake: createFakeLidarr };

const sendEmptyList = () => Response.json([]);
const submitQuery: Step = ({ page }) => page.getByRole('searchbox').press('Enter');

defineScenes('media-tools', {
  indexers: { url: '/indexers' },
  indexerResults: { url: '/indexers', steps: [enterQuery('fathom'), submitQuery] },
  indexerNoResults: { url: '/indexers', steps: [enterQuery('toaster'), submitQuery] },
  indexerFailing: { url: '/indexers', standaloneFake: prowlarr },
  indexerFinding: { url: '/doctor', standaloneFake: prowlarr },
  indexersEmpty: { url: '/indexers', standaloneFake: { ...prowlarr, overrides: { '/api/v1/indexer': sendEmptyList } } },
  indexersError: {
    url: '/indexers',
    standaloneFake: { ...prowlarr, overrides: { '/api/v1/indexer': sendServerError } },
  },
  music: { url: '/music' },
  artist: { url: '/music/artist?artistId=amber-static' },
  musicEmpty: { url: '/music', standaloneFake: { ...lidarr, overrides: { '/api/v1/artist': sendEmptyList } } },
  musicLoading: { url: '/music', standaloneFake: lidarr, setup: [setAvailability('hanging')], isLoading: true },
  musicOffline: { url: '/music', standaloneFake: lidarr, steps: reopenOffline() },
  subtitles: { url: '/subtitles' },
  subtitlesNoService: { url: '/subtitles', seed: ['jellyfin'] },
  watchHistory: { url: '/watch-history' },
  overview: { url: '/command', steps: [revealText(/^Tautulli/)] },
});
