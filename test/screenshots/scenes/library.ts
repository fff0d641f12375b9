import { defineScenes } from '../define-scenes';
import {
  enterQuery,
  pressControl,
  reopenOffline,
  revealText,
  setAvailability,
  updateFakeState,
  waitForContent,
} from '../steps';

const url = '/library';
const filterSeries = [waitForContent, pressControl('mediaType.plural.tv')];

defineScenes('library', {
  grid: { url },
  filtered: { url, steps: filterSeries },
  sortMenu: { url, steps: [pressControl('library.sort')] },
  noMatch: { url, steps: [waitForContent, enterQuery('dune'), revealText('library.noMatch.title')] },
  noMatchWithFilter: {
    url,
    steps: [...filterSeries, waitForContent, enterQuery('dune'), revealText('library.clearFilters')],
  },
  empty: { url, seed: ['jellyfin'], setup: [updateFakeState(({ titles }) => titles.splice(0))] },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: 'all', setup: [setAvailability('refusing')] },
  oneServiceFailing: { url, seed: 'all', setup: [setAvailability('refusing', ['sonarr'])] },
  offline: { url, seed: 'all', steps: reopenOffline() },
  noService: { url, seed: ['qbittorrent'] },
});
