import { defineScenes } from '../define-scenes';
import {
  pressControl,
  relaunchApp,
  reopenOffline,
  revealText,
  setAvailability,
  updateFakeState,
  waitForContent,
} from '../steps';

defineScenes('home', {
  sample: {},
  connected: { seed: 'all' },
  lowerRows: { steps: [waitForContent, revealText('home.row.unwatched')] },
  viewerMenu: { seed: 'all', steps: [pressControl(['home.viewer', { name: 'Alex' }])] },
  rowGrid: { url: '/row/recentlyAdded' },
  backdropGrid: { url: '/row/continueWatching' },
  emptyRow: {
    url: '/row/nowPlaying',
    seed: ['jellyfin'],
    setup: [updateFakeState(({ playbackSessions }) => playbackSessions.splice(0))],
  },
  loading: { seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { seed: ['jellyfin'], setup: [setAvailability('refusing')] },
  oneServiceFailing: { seed: 'all', setup: [setAvailability('refusing', ['seerr'])] },
  offline: { seed: 'all', steps: reopenOffline() },
  empty: { seed: ['seerr'], setup: [updateFakeState(({ requests }) => requests.splice(0))] },
  trueBlack: {
    url: '/settings/appearance',
    steps: [pressControl('settings.theme.black'), relaunchApp('/')],
  },
  noMediaServer: { seed: ['qbittorrent'] },
});
