import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeUnraid } from '@test/fakes/fake-unraid';

import { defineScenes } from '../define-scenes';
import type { StandaloneFake } from '../standalone-fake';
import { fillField, pressControl, reopenOffline, revealText, setAvailability, waitForText } from '../steps';

const nasUrl = '/storage?serviceId=sample-truenas';
const clusterUrl = '/storage?serviceId=sample-proxmox';
const standaloneFake: StandaloneFake = { type: 'unraid', createFake: createFakeUnraid };

defineScenes('storage', {
  pools: { url: nasUrl },
  wornDrive: { url: nasUrl, steps: [pressControl(/^Drive 3/)] },
  sleepingDrives: { url: clusterUrl, steps: [revealText('storage.sleep.action')] },
  unmeasuredDrive: { url: clusterUrl, steps: [pressControl(/^sda/)] },
  missingDrive: { url: '/storage/drive?serviceId=removed&driveId=removed', seed: ['docker'] },
  tlsRequired: {
    url: '/services/add/truenas',
    seed: null,
    steps: [
      fillField('serviceForm.address.local', 'http://127.0.0.1'),
      fillField('serviceForm.credential.username', 'alex'),
      fillField('serviceForm.credential.apiKey', 'truenas-api-key'),
      pressControl('serviceForm.test'),
    ],
  },
  degraded: { url: '/storage', standaloneFake, steps: [waitForText(/^disk2/)] },
  empty: {
    url: '/storage',
    standaloneFake: {
      type: 'proxmox',
      createFake: createFakeProxmox,
      overrides: { '/api2/json/nodes': (context) => context.json({ data: [] }) },
    },
    steps: [waitForText('storage.empty.title')],
  },
  loading: { url: '/storage', standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url: '/storage', standaloneFake, setup: [setAvailability('refusing')] },
  offline: { url: '/storage', standaloneFake, steps: [waitForText(/^disk2/), ...reopenOffline()] },
  noService: { url: '/storage', seed: ['radarr'] },
});
