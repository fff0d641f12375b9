import { createFakeUnifi } from '@test/fakes/network/fake-unifi';

import { defineScenes } from '../define-scenes';
import {
  addStandaloneFake,
  overrideRoutes,
  reopenWithoutStandaloneFake,
  sendNoResponse,
  sendServerError,
} from '../standalone-fake-steps';
import { enterQuery, pressControl, revealText, type Step } from '../steps';

const url = '/network';

function addUnifi(sendSites: () => Response | Promise<Response>): Step[] {
  return addStandaloneFake(createFakeUnifi(), overrideRoutes(['/proxy/network/integration/v1/sites'], sendSites));
}

defineScenes('network', {
  list: { url },
  filtered: { url, steps: [pressControl('network.filter.offline')] },
  noMatch: { url, steps: [enterQuery('toaster')] },
  details: { url, steps: [enterQuery('doorbell'), pressControl(/^Doorbell/), revealText('network.fact.signal')] },
  overview: { url: '/command', steps: [revealText(/^UniFi/)] },
  fixedAddressForm: { url: '/services/add/tailscale' },
  empty: { url, seed: ['jellyfin'], steps: addUnifi(() => Response.json({ totalCount: 0, data: [] })) },
  loading: { url, seed: ['jellyfin'], steps: addUnifi(sendNoResponse), isLoading: true },
  error: { url, seed: ['jellyfin'], steps: addUnifi(sendServerError) },
  offline: {
    url,
    seed: ['jellyfin'],
    steps: [...addStandaloneFake(createFakeUnifi()), ...reopenWithoutStandaloneFake()],
  },
  noService: { url, seed: ['jellyfin'] },
});
