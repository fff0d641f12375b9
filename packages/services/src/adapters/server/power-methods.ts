import type { Hypervisor, PowerAction } from '../../model/hypervisor';

export function createPowerMethods(
  runPowerAction: (machineId: string, action: PowerAction) => Promise<void>,
): Omit<Hypervisor, 'listVirtualMachines'> {
  return {
    startVirtualMachine: ({ machineId }) => runPowerAction(machineId, 'start'),
    resumeVirtualMachine: ({ machineId }) => runPowerAction(machineId, 'resume'),
    shutDownVirtualMachine: ({ machineId }) => runPowerAction(machineId, 'shutDown'),
    rebootVirtualMachine: ({ machineId }) => runPowerAction(machineId, 'reboot'),
  };
}
