import { defineScenes } from '../define-scenes';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability } from '../steps';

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
  offline: { url, seed: ['docker'], steps: reopenOffline() },
  noService: { url, seed: ['radarr'] },
});
