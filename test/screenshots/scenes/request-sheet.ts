import { createFakeStack } from '@dev/fake-services/fake-stack';

import { defineScenes } from '../define-scenes';
import { pressControl, setAvailability, waitForContent } from '../steps';

const filmUrl = '/title?mediaType=movie&tmdbId=900022';
const sheetUrl = '/title/request?mediaType=movie&tmdbId=900022';
const openSheet = [waitForContent, pressControl('title.action.request')];

defineScenes('request-sheet', {
  film: { url: filmUrl, seed: ['seerr'], steps: openSheet },
  series: { url: '/title?mediaType=tv&tmdbId=9000025', steps: [pressControl('title.action.requestSeasons')] },
  twoSeasons: {
    url: '/title?mediaType=tv&tmdbId=900031',
    seed: ['seerr'],
    steps: [pressControl('title.action.request4k')],
  },
  serverMenu: { url: filmUrl, seed: ['seerr'], steps: [...openSheet, pressControl('requestSheet.server')] },
  twoManagers: {
    url: filmUrl,
    seed: ['seerr'],
    standaloneFake: { type: 'jellyseerr', createFake: () => createFakeStack().services.seerr },
    steps: openSheet,
  },
  sendFailed: {
    url: filmUrl,
    seed: ['seerr'],
    steps: [...openSheet, waitForContent, setAvailability('refusing'), pressControl('requestSheet.request.movie')],
  },
  addToManager: { url: filmUrl, seed: ['radarr'], steps: [pressControl('title.action.add')] },
  loading: {
    url: filmUrl,
    seed: ['seerr'],
    steps: [waitForContent, setAvailability('hanging'), pressControl('title.action.request')],
    isLoading: true,
  },
  error: { url: sheetUrl, seed: ['seerr'], setup: [setAvailability('refusing')] },
  noService: { url: sheetUrl, seed: ['qbittorrent'] },
});
