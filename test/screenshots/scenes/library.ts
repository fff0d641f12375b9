import { defineScenes } from '../define-scenes';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability, waitForContent } from '../steps';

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
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: 'all', setup: [setAvailability('refusing')] },
  oneServiceFailing: { url, seed: 'all', setup: [setAvailability('refusing', ['sonarr'])] },
  offline: { url, seed: 'all', steps: reopenOffline() },
  noService: { url, seed: ['qbittorrent'] },
});
