import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';

import { defineScenes } from '../define-scenes';
import {
  addStandaloneFake,
  overrideRoutes,
  reopenWithoutStandaloneFake,
  sendNoResponse,
  sendServerError,
} from '../standalone-fake-steps';
import { enterQuery, revealText, type Step } from '../steps';

type SendResponse = () => Response | Promise<Response>;

const sendEmptyList: SendResponse = () => Response.json([]);
const submitQuery: Step = ({ page }) => page.getByRole('searchbox').press('Enter');

function addProwlarr(sendIndexers: SendResponse): Step[] {
  return addStandaloneFake(createFakeProwlarr(), overrideRoutes(['/api/v1/indexer'], sendIndexers));
}

function addLidarr(sendArtists: SendResponse): Step[] {
  return addStandaloneFake(createFakeLidarr(), overrideRoutes(['/api/v1/artist'], sendArtists));
}

defineScenes('media-tools', {
  indexers: { url: '/indexers' },
  indexerResults: { url: '/indexers', steps: [enterQuery('fathom'), submitQuery] },
  indexerNoResults: { url: '/indexers', steps: [enterQuery('toaster'), submitQuery] },
  indexerFailing: { url: '/indexers', seed: ['jellyfin'], steps: addStandaloneFake(createFakeProwlarr()) },
  indexerFinding: { url: '/doctor', seed: ['jellyfin'], steps: addStandaloneFake(createFakeProwlarr()) },
  indexersEmpty: { url: '/indexers', seed: ['jellyfin'], steps: addProwlarr(sendEmptyList) },
  indexersError: { url: '/indexers', seed: ['jellyfin'], steps: addProwlarr(sendServerError) },
  music: { url: '/music' },
  artist: { url: '/music/artist?artistId=amber-static' },
  musicEmpty: { url: '/music', seed: ['jellyfin'], steps: addLidarr(sendEmptyList) },
  musicLoading: { url: '/music', seed: ['jellyfin'], steps: addLidarr(sendNoResponse), isLoading: true },
  musicOffline: {
    url: '/music',
    seed: ['jellyfin'],
    steps: [...addStandaloneFake(createFakeLidarr()), ...reopenWithoutStandaloneFake()],
  },
  subtitles: { url: '/subtitles' },
  subtitlesNoService: { url: '/subtitles', seed: ['jellyfin'] },
  watchHistory: { url: '/watch-history' },
  overview: { url: '/command', steps: [revealText(/^Tautulli/)] },
});
