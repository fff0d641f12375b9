export type VirtualMachineState = 'running' | 'paused' | 'stopped' | 'crashed' | 'unknown';

export type PowerAction = 'start' | 'resume' | 'shutDown' | 'reboot';

export interface VirtualMachine {
  /** Unique within the service. */
  id: string;
  name: string;
  /** A `container` is a system container, such as LXC. */
  kind: 'virtualMachine' | 'container';
  state: VirtualMachineState;
  /** Absent when the service manages a single host. */
  nodeName?: string;
  uptimeSec?: number;
  cpuCount?: number;
  /** From 0 to 1, over all of its cores. */
  cpuFraction?: number;
  memoryUsedBytes?: number;
  memoryTotalBytes?: number;
  /** Whether the credential may run power actions on it. */
  canControlPower: boolean;
  /** A task of the server, such as a backup, holds it, and power actions would be refused. */
  isLocked?: boolean;
  /** The actions that cut the power when the guest does not shut down in time, and how long each waits. */
  powerOffDelaysSec?: Partial<Record<PowerAction, number>>;
}

export interface MachineReference {
  machineId: string;
}

/** A power action resolves when its task has succeeded on the server, and rejects when it has failed. */
export interface Hypervisor {
  /** Leaves out templates. */
  listVirtualMachines(): Promise<VirtualMachine[]>;
  startVirtualMachine(machine: MachineReference): Promise<void>;
  resumeVirtualMachine(machine: MachineReference): Promise<void>;
  /** Asks the guest's operating system to shut down. */
  shutDownVirtualMachine(machine: MachineReference): Promise<void>;
  rebootVirtualMachine(machine: MachineReference): Promise<void>;
}
