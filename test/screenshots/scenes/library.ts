import { defineScenes } from '../define-scenes';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability } from '../steps';

const url = '/library';

defineScenes('library', {
  grid: { url },
  filtered: { url, steps: [pressControl('library.filter.tv')] },
  sortMenu: { url, steps: [pressControl('library.sort')] },
  noMatch: { url, steps: [enterQuery('dune'), revealText('library.noMatch.title')] },
  noMatchWithFilter: {
    url,
    steps: [pressControl('library.filter.tv'), enterQuery('dune'), revealText('library.clearFilters')],
  },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: 'all', setup: [setAvailability('refusing')] },
  oneServiceFailing: { url, seed: 'all', setup: [setAvailability('refusing', ['sonarr'])] },
  offline: { url, seed: 'all', steps: reopenOffline() },
  noService: { url, seed: ['qbittorrent'] },
});
