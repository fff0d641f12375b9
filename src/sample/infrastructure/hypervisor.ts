import type { Hypervisor, MachineReference, VirtualMachine } from '@media-control/services/model/hypervisor';
import { BYTES_PER_GIBIBYTE } from '@media-control/services/parsing/byte-units';
import { millisecondsInDay } from 'date-fns/constants';
import { delay } from 'es-toolkit/promise/delay';

import { requireValue } from '../errors';
import { getFluctuation } from './fluctuation';
import { ATLAS, type SceneHost } from './host-monitor';

const TASK_DURATION_MS = 2_500;

export const CLUSTER_NODES: SceneHost[] = [
  {
    ...ATLAS,
    name: 'pve-1',
    uptimeDays: 26,
    cpuCount: 12,
    cpuFraction: 0.17,
    memoryFraction: 0.54,
    temperatureCelsius: undefined,
  },
  {
    ...ATLAS,
    name: 'pve-2',
    uptimeDays: 12,
    cpuCount: 8,
    cpuFraction: 0.06,
    memoryFraction: 0.19,
    temperatureCelsius: undefined,
  },
];

interface SceneGuest extends Pick<VirtualMachine, 'name' | 'kind' | 'nodeName' | 'cpuCount'> {
  memoryGibibytes: number;
  cpuFraction: number;
  memoryFraction: number;
  /** Absent for a guest that is stopped at first. */
  uptimeDays?: number;
}

export const NAS_GUESTS: SceneGuest[] = [
  {
    name: 'backup-server',
    kind: 'virtualMachine',
    cpuCount: 2,
    memoryGibibytes: 4,
    cpuFraction: 0.05,
    memoryFraction: 0.31,
    uptimeDays: 63,
  },
];

export const CLUSTER_GUESTS: SceneGuest[] = [
  {
    name: 'home-assistant',
    kind: 'virtualMachine',
    nodeName: 'pve-1',
    cpuCount: 2,
    memoryGibibytes: 4,
    cpuFraction: 0.09,
    memoryFraction: 0.58,
    uptimeDays: 26,
  },
  {
    name: 'nextcloud',
    kind: 'virtualMachine',
    nodeName: 'pve-1',
    cpuCount: 4,
    memoryGibibytes: 8,
    cpuFraction: 0.34,
    memoryFraction: 0.72,
    uptimeDays: 9,
  },
  {
    name: 'pihole',
    kind: 'container',
    nodeName: 'pve-1',
    cpuCount: 1,
    memoryGibibytes: 1,
    cpuFraction: 0.03,
    memoryFraction: 0.21,
    uptimeDays: 26,
  },
  {
    name: 'unifi',
    kind: 'container',
    nodeName: 'pve-2',
    cpuCount: 2,
    memoryGibibytes: 2,
    cpuFraction: 0.12,
    memoryFraction: 0.46,
    uptimeDays: 12,
  },
  {
    name: 'windows-11',
    kind: 'virtualMachine',
    nodeName: 'pve-2',
    cpuCount: 6,
    memoryGibibytes: 16,
    cpuFraction: 0.41,
    memoryFraction: 0.39,
  },
];

function mapGuest(guest: SceneGuest & { startedAtMs?: number }, nowMs: number): VirtualMachine {
  const { name, kind, nodeName, cpuCount, startedAtMs } = guest;
  const memoryTotalBytes = guest.memoryGibibytes * BYTES_PER_GIBIBYTE;
  const machine = { id: name, name, kind, nodeName, cpuCount, memoryTotalBytes, canControlPower: true };
  if (startedAtMs === undefined) {
    return { ...machine, state: 'stopped' };
  }

  const fluctuation = getFluctuation(nowMs, name.length);
  return {
    ...machine,
    state: 'running',
    uptimeSec: (nowMs - startedAtMs) / 1000,
    cpuFraction: guest.cpuFraction * (1 + 0.6 * fluctuation),
    memoryUsedBytes: memoryTotalBytes * guest.memoryFraction * (1 + 0.04 * fluctuation),
  };
}

export function createHypervisor(getNowMs: () => number, sceneGuests: SceneGuest[]): Hypervisor {
  const guests = sceneGuests.map((guest) => ({
    ...guest,
    startedAtMs: guest.uptimeDays && getNowMs() - guest.uptimeDays * millisecondsInDay,
  }));

  async function runTask({ machineId }: MachineReference, finalState: 'running' | 'stopped'): Promise<void> {
    const guest = requireValue(
      guests.find(({ name }) => name === machineId),
      `Guest ${machineId}`,
    );
    await delay(TASK_DURATION_MS);
    guest.startedAtMs = finalState === 'running' ? getNowMs() : undefined;
  }

  return {
    listVirtualMachines: async () => guests.map((guest) => mapGuest(guest, getNowMs())),
    startVirtualMachine: (machine) => runTask(machine, 'running'),
    resumeVirtualMachine: (machine) => runTask(machine, 'running'),
    rebootVirtualMachine: (machine) => runTask(machine, 'running'),
    shutDownVirtualMachine: (machine) => runTask(machine, 'stopped'),
  };
}
