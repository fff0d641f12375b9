import { defineScenes } from '../define-scenes';
import { enterQuery, pressControl, relaunchApp, revealText, setAvailability } from '../steps';

const url = '/containers';
const waitForUsage = revealText(/\d\s(GB|Go)/);

function getContainerUrl(route: 'details' | 'logs', name: string): string {
  return `/containers/${route}?serviceId=sample-companion&containerKey=atlas:${name}`;
}

defineScenes('containers', {
  list: { url, steps: [waitForUsage] },
  noMatch: { url, steps: [pressControl('common.search'), enterQuery('nginx')] },
  details: { url: getContainerUrl('details', 'jellyfin'), steps: [waitForUsage] },
  crashed: { url: getContainerUrl('details', 'immich-ml') },
  stopDialog: { url: getContainerUrl('details', 'sonarr'), steps: [pressControl('containers.action.stop')] },
  notFound: { url: getContainerUrl('details', 'removed') },
  log: { url: getContainerUrl('logs', 'jellyfin') },
  logSearch: {
    url: getContainerUrl('logs', 'jellyfin'),
    steps: [revealText(/INF/), enterQuery('api/'), pressControl('containers.log.pause')],
  },
  bareEngineUpdate: {
    url,
    seed: ['docker'],
    steps: [pressControl(/^jellyfin/), revealText(/Listening/)],
    isLoading: true,
  },
  empty: { url, seed: ['docker'], setup: [({ fakeServices }) => void fakeServices.dockerEngine.containers.splice(0)] },
  loading: { url, seed: ['docker'], setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: ['docker'], setup: [setAvailability('refusing')] },
  // On a tablet the log's stream stays open, and reopenOffline would wait for its end.
  offline: {
    url,
    seed: ['docker'],
    steps: [waitForUsage, setAvailability('refusing'), relaunchApp(), revealText('serviceState.offline')],
  },
  noService: { url, seed: ['radarr'] },
});
