import type { PowerAction, VirtualMachine, VirtualMachineState } from '@media-control/services/model/hypervisor';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Tone } from '@/ui/theme/themes';

export const STATE_TONES: Record<VirtualMachineState, Tone> = {
  running: 'success',
  paused: 'warning',
  crashed: 'danger',
  stopped: 'neutral',
  unknown: 'neutral',
};

const ACTIONS_BY_STATE: Record<VirtualMachineState, PowerAction[]> = {
  running: ['reboot', 'shutDown'],
  paused: ['resume'],
  crashed: ['start'],
  stopped: ['start'],
  unknown: [],
};

/** A node's heading with all of its machines, or the machines of one row of the grid. */
export interface MachineListRow {
  key: string;
  heading?: string;
  machines: VirtualMachine[];
}

export function listPowerActions({ state, canControlPower, isLocked }: VirtualMachine): PowerAction[] {
  return canControlPower && !isLocked ? ACTIONS_BY_STATE[state] : [];
}

export function hasUsage({ cpuFraction, memoryUsedBytes, memoryTotalBytes }: VirtualMachine): boolean {
  return cpuFraction !== undefined && memoryUsedBytes !== undefined && memoryTotalBytes !== undefined;
}

export function countMachines(machines: VirtualMachine[]): { runningCount: number; totalCount: number } {
  return { runningCount: machines.filter(({ state }) => state === 'running').length, totalCount: machines.length };
}

/** Sorts by name and not by state, so that a card stays where it is after a power action. */
export function createListRows(machines: VirtualMachine[], columnCount: number): MachineListRow[] {
  const sortedMachines = sortBy(machines, [({ nodeName = '' }) => nodeName, ({ name }) => name.toLowerCase()]);
  return Object.entries(groupBy(sortedMachines, ({ nodeName = '' }) => nodeName)).flatMap(([nodeName, group]) => [
    ...(nodeName === '' ? [] : [{ key: nodeName, heading: nodeName, machines: group }]),
    ...chunk(group, columnCount).map((rowMachines, index) => ({ key: `${nodeName}/${index}`, machines: rowMachines })),
  ]);
}
