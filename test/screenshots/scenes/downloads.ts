import { defineScenes } from '../define-scenes';
import {
  pressControl,
  revealText,
  setAvailability,
  swipeRow,
  updateFakeState,
  waitForContent,
  waitForDuration,
} from '../steps';

const url = '/downloads';
const openRowMenu = pressControl(['common.actionsFor', { name: 'The Long Burn' }]);

defineScenes('downloads', {
  active: { url, steps: [waitForContent, waitForDuration(15_000)] },
  seeding: { url, steps: [pressControl('downloads.filter.seeding')] },
  history: { url, steps: [pressControl('downloads.filter.history')] },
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
