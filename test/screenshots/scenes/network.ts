import { createFakeUnifi } from '@test/fakes/network/fake-unifi';

import { defineScenes } from '../define-scenes';
import { sendServerError, type StandaloneFake } from '../standalone-fake';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability, waitForText } from '../steps';

const url = '/network';
const standaloneFake: StandaloneFake = { type: 'unifi', createFake: createFakeUnifi };
const SITES_PATH = '/proxy/network/integration/v1/sites';

defineScenes('network', {
  list: { url },
  filtered: { url, steps: [pressControl('network.filter.offline')] },
  noMatch: { url, steps: [enterQuery('toaster')] },
  details: { url, steps: [enterQuery('doorbell'), pressControl(/^Doorbell/), revealText('network.fact.signal')] },
  overview: { url: '/command', steps: [revealText(/^UniFi/)] },
  fixedAddressForm: { url: '/services/add/tailscale', seed: null },
  empty: {
    url,
    standaloneFake: {
      ...standaloneFake,
      overrides: { [SITES_PATH]: () => Response.json({ totalCount: 0, data: [] }) },
    },
    steps: [waitForText('network.empty.title')],
  },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake: { ...standaloneFake, overrides: { [SITES_PATH]: sendServerError } } },
  offline: { url, standaloneFake, steps: [waitForText(/^Garden AP/), ...reopenOffline()] },
  noService: { url, seed: ['jellyfin'] },
});
