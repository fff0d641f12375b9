import { defineScenes } from '../define-scenes';
import { enterQuery, reopenOffline, revealText, setAvailability } from '../steps';

const url = '/discover';

defineScenes('discover', {
  feeds: { url },
  feedGrid: { url: '/discover/trending' },
  results: { url: '/discover?query=the', steps: [revealText('mediaType.plural.movie')] },
  noMatch: { url, steps: [enterQuery('zzz'), revealText(['discover.noMatch.title', { query: 'zzz' }])] },
  searchOnly: { url, seed: ['radarr', 'sonarr'] },
  loading: { url, seed: ['seerr'], setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: ['seerr'], setup: [setAvailability('refusing')] },
  offline: { url, seed: ['seerr'], steps: reopenOffline() },
  noService: { url, seed: ['qbittorrent'] },
});
