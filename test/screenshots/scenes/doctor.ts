import { millisecondsInHour } from 'date-fns/constants';

import { defineScenes } from '../define-scenes';
import { pressControl, revealText, setAvailability, updateFakeState } from '../steps';

const url = '/doctor';

const stallEveryTorrent = updateFakeState((state) => {
  const lastActivityAtMs = state.nowMs - millisecondsInHour;
  state.torrents = state.torrents.map((torrent) => ({ ...torrent, speedBps: 0, lastActivityAtMs }));
});

defineScenes('doctor', {
  findings: { url },
  review: { url, steps: [pressControl(/The Skerry Light$/)] },
  manualImport: {
    url,
    steps: [pressControl(/Whorl$/), revealText('doctor.review.steps'), pressControl('doctor.matchFiles')],
  },
  fixApplied: {
    url,
    steps: [pressControl(/The Skerry Light$/), revealText('doctor.review.steps'), pressControl('doctor.apply')],
  },
  sharedCause: { url, seed: ['qbittorrent'], setup: [stallEveryTorrent], steps: [pressControl(/qBittorrent$/)] },
  allClear: { url, seed: ['sonarr'] },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  offline: { url, seed: 'all', setup: [setAvailability('refusing')] },
  noService: { url, seed: ['jellyfin'] },
});
