import { range } from 'es-toolkit/math/range';

import { createFakeSabnzbd } from '@test/fakes/fake-sabnzbd';

import { defineScenes } from '../define-scenes';
import {
  pressControl,
  revealText,
  setAvailability,
  type Step,
  swipeRow,
  updateFakeState,
  waitForContent,
  waitForDuration,
} from '../steps';

const url = '/downloads';
const openRowMenu = pressControl(['common.actionsFor', { name: 'The Long Burn' }]);

function createSabnzbdWithLongHistory() {
  const historySlots = range(70, 0, -1).map((episodeNumber) => ({
    name: `Ringfall.S01E${String(episodeNumber).padStart(2, '0')}.1080p.WEB`,
    bytes: 2.1e9,
    downloaded: 2.1e9,
  }));
  return createFakeSabnzbd({ historySlots });
}

// The list renders its last row only after scrolling.
const scrollToListEnd: Step = async ({ page }) => {
  await page
    .getByRole('button', { name: /^Ringfall/ })
    .first()
    .hover();
  await page.mouse.wheel(0, 20_000);
};

defineScenes('downloads', {
  active: { url, steps: [waitForContent, waitForDuration(15_000)] },
  seeding: { url, steps: [pressControl('downloads.filter.seeding')] },
  history: { url, steps: [pressControl('downloads.filter.history')] },
  historyLimit: {
    url,
    standaloneFake: { type: 'sabnzbd', createFake: createSabnzbdWithLongHistory },
    steps: [
      pressControl('downloads.filter.history'),
      scrollToListEnd,
      revealText(['downloads.historyLimit', { count: 60 }]),
    ],
  },
  swipeActions: { url, steps: [swipeRow(/^The Long Burn/)] },
  rowMenu: { url, steps: [openRowMenu] },
  removeDialog: { url, steps: [openRowMenu, pressControl('common.remove')] },
  details: { url, steps: [pressControl(/^The Long Burn/)] },
  speedLimit: {
    url,
    steps: [({ page, formatMessage }) => page.getByText(formatMessage('downloads.limit.none')).click()],
  },
  add: { url, steps: [pressControl('downloads.add.title')] },
  addError: {
    url,
    steps: [pressControl('downloads.add.title'), revealText('downloads.add.link'), pressControl('common.add')],
  },
  idle: { url, seed: ['qbittorrent'], setup: [updateFakeState((state) => state.torrents.splice(0))] },
  managerOnly: { url, seed: ['radarr'] },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  clientFailing: { url, seed: 'all', setup: [setAvailability('refusing', ['qbittorrent'])] },
  offline: {
    url,
    seed: ['qbittorrent', 'radarr', 'sonarr'],
    steps: [waitForContent, setAvailability('refusing', ['qbittorrent']), revealText('common.retry')],
  },
  noService: { url, seed: ['jellyfin'] },
});
