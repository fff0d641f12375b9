import { Hono } from 'hono';

const CREDENTIALS = { tokenId: 'root@pam!phone', tokenSecret: '0f8fad5b-d9cb-469f-a165-70867728950e' };
const GIBIBYTE = 2 ** 30;
const USAGE = { cpu: 0.25, maxcpu: 4, mem: 2 * GIBIBYTE, maxmem: 8 * GIBIBYTE, uptime: 7200 };

const DISKS = [
  { devpath: '/dev/nvme0n1', type: 'nvme', model: 'Fast_SSD_2TB', serial: 'N1', size: 2e12 },
  { devpath: '/dev/sda', type: 'hdd', model: 'Big_HDD_8TB', serial: 'unknown', size: 8e12 },
];

const NVME_REPORT = {
  type: 'text',
  text: [
    'Temperature:                        41 Celsius',
    'Available Spare:                    100%',
    'Available Spare Threshold:          10%',
    'Percentage Used:                    7%',
    'Power On Hours:                     12,034',
    'Media and Data Integrity Errors:    0',
  ].join('\n'),
};

const ATA_REPORT = {
  type: 'ata',
  attributes: [
    { id: '  5', name: 'Reallocated_Sector_Ct', normalized: 99, raw: '12' },
    { id: '194', name: 'Temperature_Celsius', normalized: 64, raw: '36 (Min/Max 20/45)' },
  ],
};

export interface FakeProxmoxOptions {
  permissions?: Record<string, Record<string, number>>;
  taskExitStatus?: string;
  smartHealth?: string;
}

/** A cluster of two online nodes and an offline one. A task is running at its first poll and stopped at its second. */
export function createFakeProxmox({
  permissions = { '/vms': { 'VM.Audit': 1, 'VM.PowerMgmt': 1 } },
  taskExitStatus = 'OK',
  smartHealth = 'PASSED',
}: FakeProxmoxOptions = {}) {
  const guests = [
    { ...USAGE, vmid: 100, type: 'qemu', node: 'pve-1', name: 'web', status: 'running', template: 0 },
    { ...USAGE, vmid: 101, type: 'lxc', node: 'pve-2', name: 'dns', status: 'stopped', template: 0 },
    { ...USAGE, vmid: 102, type: 'qemu', node: 'pve-1', name: 'mail', status: 'running', lock: 'backup' },
    { ...USAGE, vmid: 900, type: 'qemu', node: 'pve-1', name: 'base', status: 'stopped', template: 1 },
  ];
  const currentStatuses = new Map<string, string>();
  const polledTaskIds = new Set<string>();
  const state = { commands: [] as string[], isHardDriveAsleep: true };
  const app = new Hono();
  const api = app.basePath('/api2/json');

  function addRead(path: string, getData: (parameters: Record<string, string>) => unknown): void {
    api.get(path, (context) => context.json({ data: getData({ ...context.req.param(), ...context.req.query() }) }));
  }

  addRead('/access/domains', () => [{ realm: 'pam', type: 'pam' }]);
  api.use(async (context, next) =>
    context.req.header('authorization') === `PVEAPIToken=${CREDENTIALS.tokenId}=${CREDENTIALS.tokenSecret}`
      ? next()
      : context.body(null, 401),
  );

  addRead('/version', () => ({ version: '9.3.1', release: '9.3' }));
  addRead('/access/permissions', () => permissions);
  // As on a real cluster, this list does not show the result of a task at once.
  addRead('/cluster/resources', () => guests);
  addRead('/nodes', () => [
    { ...USAGE, node: 'pve-2', status: 'online' },
    { ...USAGE, node: 'pve-1', status: 'online' },
    { node: 'pve-3', status: 'offline' },
  ]);
  addRead('/nodes/:node/rrddata', () => {
    const time = Math.floor(Date.now() / 1000);
    const row = { cpu: 0.5, loadavg: 1.5, memused: 1, memtotal: 2, netin: 900, netout: 300 };
    return [{ ...row, time: time - 3000 }, { ...row, time: time - 60 }, { time }];
  });

  addRead('/storage', () => [{ storage: 'local-zfs', type: 'zfspool', pool: 'rpool/data' }]);
  addRead('/nodes/:node/storage', ({ node }) => [
    { storage: 'backups', type: 'nfs', active: 1, shared: 1, used: 300, total: 900, avail: 600 },
    ...(node === 'pve-1'
      ? [{ storage: 'local-zfs', type: 'zfspool', active: 1, shared: 0, used: 40, total: 100 }]
      : []),
  ]);
  addRead('/nodes/:node/disks/zfs', ({ node }) => (node === 'pve-1' ? [{ name: 'rpool', health: 'DEGRADED' }] : []));
  addRead('/nodes/:node/disks/list', ({ node, skipsmart }) => {
    state.isHardDriveAsleep &&= skipsmart === '1';
    return node === 'pve-1' ? DISKS : [];
  });
  addRead('/nodes/:node/disks/smart', ({ disk }) => {
    state.isHardDriveAsleep &&= disk !== '/dev/sda';
    return { health: smartHealth, ...(disk === '/dev/sda' ? ATA_REPORT : NVME_REPORT) };
  });

  addRead('/nodes/:node/:type/:vmid/status/current', ({ vmid = '' }) => ({ status: currentStatuses.get(vmid) }));
  addRead('/nodes/:node/tasks/:upid/status', ({ upid = '' }) => {
    const hasEnded = polledTaskIds.has(upid);
    polledTaskIds.add(upid);
    return hasEnded ? { status: 'stopped', exitstatus: taskExitStatus } : { status: 'running' };
  });
  api.post('/nodes/:node/:type/:vmid/status/:command', (context) => {
    const { node, type, vmid, command } = context.req.param();
    state.commands.push(`${node}/${type}/${vmid}/${command}`);
    currentStatuses.set(vmid, command === 'shutdown' ? 'stopped' : 'running');
    return context.json({ data: `UPID:${node}:0001:0002:${state.commands.length}:${command}:${vmid}:root@pam!phone:` });
  });

  return { app, credentials: CREDENTIALS, state, guests };
}
