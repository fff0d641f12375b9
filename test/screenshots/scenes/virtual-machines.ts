import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeUnraid } from '@test/fakes/fake-unraid';

import { defineScenes } from '../define-scenes';
import type { StandaloneFake } from '../standalone-fake';
import { pressControl, reopenOffline, revealText, setAvailability, waitForText } from '../steps';

const url = '/virtual-machines';
const standaloneFake: StandaloneFake = { type: 'proxmox', createFake: createFakeProxmox };

defineScenes('virtual-machines', {
  list: { url },
  shutDownDialog: {
    url,
    steps: [pressControl(['machines.menu', { name: 'nextcloud' }]), pressControl('machines.shutDown.label')],
  },
  powerOffWarning: {
    url,
    standaloneFake: { type: 'unraid', createFake: createFakeUnraid },
    steps: [pressControl(['machines.menu', { name: 'Windows' }]), pressControl('machines.shutDown.label')],
  },
  failedTask: {
    url,
    standaloneFake: {
      ...standaloneFake,
      createFake: () => createFakeProxmox({ taskExitStatus: "storage 'backups' is not online" }),
    },
    steps: [pressControl(/\bdns\b/), revealText('machines.start.failed')],
  },
  readOnly: {
    url,
    standaloneFake: {
      ...standaloneFake,
      createFake: () => createFakeProxmox({ permissions: { '/vms': { 'VM.Audit': 1 } } }),
    },
  },
  empty: {
    url,
    standaloneFake: {
      ...standaloneFake,
      overrides: { '/api2/json/cluster/resources': (context) => context.json({ data: [] }) },
    },
    steps: [waitForText('machines.empty.title')],
  },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake, setup: [setAvailability('refusing')] },
  offline: { url, standaloneFake, steps: [waitForText(/^pve-1/), ...reopenOffline()] },
  noService: { url, seed: ['radarr'] },
});
