import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeUnraid } from '@test/fakes/fake-unraid';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { pressControl, revealText } from '../steps';

const url = '/virtual-machines';
const proxmox = { type: 'proxmox', createServer: createFakeProxmox, url } as const;

defineScenes('virtual-machines', {
  list: { url },
  shutDownDialog: {
    url,
    steps: [pressControl(['machines.menu', { name: 'nextcloud' }]), pressControl('machines.shutDown.label')],
  },
  powerOffWarning: createServerScene({
    type: 'unraid',
    createServer: createFakeUnraid,
    url,
    steps: [pressControl(['machines.menu', { name: 'Windows' }]), pressControl('machines.shutDown.label')],
  }),
  failedTask: createServerScene({
    ...proxmox,
    createServer: () => createFakeProxmox({ taskExitStatus: "storage 'backups' is not online" }),
    steps: [pressControl(/\bdns\b/), revealText('machines.start.failed')],
  }),
  readOnly: createServerScene({
    ...proxmox,
    createServer: () => createFakeProxmox({ permissions: { '/vms': { 'VM.Audit': 1 } } }),
  }),
  loading: createServerScene({ ...proxmox, availability: 'hanging' }),
  error: createServerScene({ ...proxmox, availability: 'refusing' }),
  offline: createServerScene({ ...proxmox, steps: [revealText(/^web$/)], isReopenedOffline: true }),
  noService: { url, seed: ['radarr'] },
});
