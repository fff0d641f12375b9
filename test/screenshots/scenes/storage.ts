import { createFakeUnraid } from '@test/fakes/fake-unraid';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { fillField, pressControl, revealText } from '../steps';

const nasUrl = '/storage?serviceId=sample-truenas';
const clusterUrl = '/storage?serviceId=sample-proxmox';
const unraid = { type: 'unraid', createServer: createFakeUnraid, url: '/storage' } as const;

defineScenes('storage', {
  pools: { url: nasUrl },
  wornDrive: { url: nasUrl, steps: [pressControl(/^Drive 3/)] },
  sleepingDrives: { url: clusterUrl, steps: [revealText('storage.sleep.action')] },
  unmeasuredDrive: { url: clusterUrl, steps: [pressControl(/^sda/)] },
  missingDrive: { url: '/storage/drive?serviceId=sample-truenas&driveId=removed' },
  tlsRequired: {
    url: '/services/add/truenas',
    steps: [fillField('serviceForm.address.local', 'http://127.0.0.1'), pressControl('serviceForm.test')],
  },
  degraded: createServerScene(unraid),
  loading: createServerScene({ ...unraid, availability: 'hanging' }),
  error: createServerScene({ ...unraid, availability: 'refusing' }),
  offline: createServerScene({ ...unraid, steps: [revealText(/^parity$/)], isReopenedOffline: true }),
  noService: { url: '/storage', seed: ['radarr'] },
});
