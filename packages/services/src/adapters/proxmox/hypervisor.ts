import { z } from '@media-control/tree-shaken/zod';

import { pollTask } from '../../http/poll-task';
import { ServiceError } from '../../http/service-error';
import type { Hypervisor, PowerAction, VirtualMachine, VirtualMachineState } from '../../model/hypervisor';
import { cacheResults } from '../server/cache-results';
import { createPowerMethods } from '../server/power-methods';
import { readIfAvailable } from '../server/read-if-available';
import type { ProxmoxApi } from './api';
import { type Guest, guestSchema, guestStatusSchema, type Permissions, taskSchema } from './schemas';

const PERMISSIONS_MAX_AGE_MS = 60_000;
/** The cluster's resource list is refreshed every 10 s, so it can show the state from before a power action. */
const RESOURCE_LIST_LAG_MS = 15_000;
const POWER_PRIVILEGE = 'VM.PowerMgmt';
const SUCCESS_STATUS_PATTERN = /^(OK|WARNINGS: \d+)$/;

const COMMANDS: Record<PowerAction, string> = {
  start: 'start',
  resume: 'resume',
  shutDown: 'shutdown',
  reboot: 'reboot',
};

const STATES: Record<string, VirtualMachineState> = {
  running: 'running',
  stopped: 'stopped',
  paused: 'paused',
  suspended: 'paused',
  'io-error': 'paused',
};

function hasPowerPrivilege(permissions: Permissions, vmid: number): boolean {
  const ownPrivileges = permissions[`/vms/${vmid}`];
  const inheritedPrivileges = permissions['/vms'] ?? permissions['/'];
  return ownPrivileges ? POWER_PRIVILEGE in ownPrivileges : inheritedPrivileges?.[POWER_PRIVILEGE] === true;
}

function mapGuest(guest: Guest, permissions: Permissions): VirtualMachine {
  const state = STATES[guest.status] ?? 'unknown';
  return {
    id: String(guest.vmid),
    name: guest.name ?? String(guest.vmid),
    kind: guest.type === 'lxc' ? 'container' : 'virtualMachine',
    state,
    nodeName: guest.node,
    cpuCount: guest.maxcpu,
    memoryTotalBytes: guest.maxmem,
    ...(state === 'running' && { uptimeSec: guest.uptime, cpuFraction: guest.cpu, memoryUsedBytes: guest.mem }),
    canControlPower: hasPowerPrivilege(permissions, guest.vmid),
    // A hibernated guest has the lock "suspended", which starting it releases.
    isLocked: guest.lock !== undefined && guest.lock !== 'suspended',
  };
}

function getStatusPath({ node, type, vmid }: Guest, command: string): string {
  return `/nodes/${node}/${type}/${vmid}/status/${command}`;
}

async function followTask(api: ProxmoxApi, node: string, taskId: string): Promise<void> {
  const { exitstatus } = await pollTask(
    () => api.requestData(taskSchema, { path: `/nodes/${node}/tasks/${encodeURIComponent(taskId)}/status` }),
    ({ status }) => status === 'stopped',
  );
  if (!SUCCESS_STATUS_PATTERN.test(exitstatus ?? '')) {
    throw new ServiceError('rejected', `The task ended with exitstatus "${exitstatus}"`, {
      reason: 'commandFailed',
      serverMessage: exitstatus,
    });
  }
}

export function createHypervisor(api: ProxmoxApi): Hypervisor {
  const getPermissions = cacheResults(() => api.fetchPermissions(), PERMISSIONS_MAX_AGE_MS);
  const actionEndTimesMs = new Map<number, number>();

  async function listGuests(): Promise<Guest[]> {
    const guests = await api.listRows(guestSchema, { path: '/cluster/resources', query: { type: 'vm' } });
    return guests.filter(({ template }) => !template);
  }

  async function refreshAfterAction(guest: Guest): Promise<Guest> {
    if (Date.now() - (actionEndTimesMs.get(guest.vmid) ?? 0) > RESOURCE_LIST_LAG_MS) {
      return guest;
    }
    const status = await readIfAvailable(api.requestData(guestStatusSchema, { path: getStatusPath(guest, 'current') }));
    return { ...guest, ...status };
  }

  async function runPowerAction(machineId: string, action: PowerAction): Promise<void> {
    // A guest keeps its id when it migrates, so its node is looked up for every action.
    const guest = (await listGuests()).find(({ vmid }) => String(vmid) === machineId);
    if (!guest) {
      throw new ServiceError('rejected', `Guest ${machineId} was not found`, { reason: 'notFound' });
    }
    const taskId = await api.requestData(z.string(), { method: 'POST', path: getStatusPath(guest, COMMANDS[action]) });
    await followTask(api, guest.node, taskId);
    actionEndTimesMs.set(guest.vmid, Date.now());
  }

  return {
    async listVirtualMachines() {
      const [guests, permissions] = await Promise.all([listGuests(), getPermissions()]);
      return Promise.all(guests.map(async (guest) => mapGuest(await refreshAfterAction(guest), permissions)));
    },
    ...createPowerMethods(runPowerAction),
  };
}
