import { millisecondsInHour } from 'date-fns/constants';

import { createFakeSabnzbd } from '@test/fakes/fake-sabnzbd';

import { defineScenes } from '../define-scenes';
import { pressControl, revealText, setAvailability, updateFakeState } from '../steps';

const url = '/doctor';

const stallEveryTorrent = updateFakeState((state) => {
  const lastActivityAtMs = state.nowMs - millisecondsInHour;
  state.torrents = state.torrents.map((torrent) => ({ ...torrent, speedBps: 0, lastActivityAtMs }));
});

const rejectImportsAsSamples = updateFakeState((state) => {
  for (const download of state.queue.filter(({ importError }) => importError)) {
    download.importError = 'Sample';
  }
});

function createSabnzbdWithFailedJob() {
  const failedJob = {
    name: 'Mumblemoss.2019.1080p.BluRay',
    status: 'Failed',
    fail_message: 'Repair failed, not enough repair blocks (42 short)',
    bytes: 8.5e9,
    downloaded: 8.1e9,
    completed: Math.round((Date.now() - millisecondsInHour) / 1000),
  };
  return createFakeSabnzbd({ historySlots: [failedJob] });
}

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
  markFailedWarning: {
    url,
    seed: ['radarr', 'qbittorrent'],
    setup: [rejectImportsAsSamples],
    steps: [pressControl(/The Skerry Light$/), revealText(['doctor.step.blocklist.title', { manager: 'Radarr' }])],
  },
  redownloadWarning: {
    url,
    standaloneFake: { type: 'sabnzbd', createFake: createSabnzbdWithFailedJob },
    steps: [pressControl(/Mumblemoss/), revealText('doctor.step.redownload.title')],
  },
  sharedCause: { url, seed: ['qbittorrent'], setup: [stallEveryTorrent], steps: [pressControl(/qBittorrent$/)] },
  allClear: { url, seed: ['sonarr'] },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  offline: { url, seed: 'all', setup: [setAvailability('refusing')] },
  noService: { url, seed: ['jellyfin'] },
});
