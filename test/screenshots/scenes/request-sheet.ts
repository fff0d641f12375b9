import { defineScenes } from '../define-scenes';
import { pressControl, setAvailability } from '../steps';

const url = '/title/request?mediaType=movie&tmdbId=900022';

defineScenes('request-sheet', {
  film: { url, seed: ['seerr'] },
  series: { url: '/title/request?mediaType=tv&tmdbId=9000026' },
  twoSeasons: { url: '/title/request?mediaType=tv&tmdbId=900031&is4k=true', seed: ['seerr'] },
  serverMenu: { url, seed: ['seerr'], steps: [pressControl('requestSheet.server')] },
  addToManager: { url, seed: ['radarr'] },
  error: { url, seed: ['seerr'], setup: [setAvailability('refusing')] },
  noService: { url, seed: ['jellyfin'] },
});
