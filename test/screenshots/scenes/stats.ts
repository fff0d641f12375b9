import { defineScenes } from '../define-scenes';
import { reopenOffline, revealText, setAvailability, updateFakeState, waitForContent } from '../steps';

const url = '/stats';

defineScenes('stats', {
  taste: { url },
  library: { url, steps: [waitForContent, revealText('stats.titlesByGenre')] },
  noHistory: {
    url,
    seed: ['jellyfin'],
    setup: [updateFakeState(({ users }) => users.alex.watchStatesByVideoId.clear())],
  },
  libraryOnly: { url, seed: ['radarr'] },
  loading: { url, seed: ['jellyfin'], setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: ['jellyfin'], setup: [setAvailability('refusing')] },
  offline: { url, seed: ['jellyfin'], steps: reopenOffline() },
  noService: { url, seed: ['qbittorrent'] },
});
