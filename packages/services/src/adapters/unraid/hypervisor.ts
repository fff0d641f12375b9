import { ServiceError } from '../../http/service-error';
import type { Hypervisor, VirtualMachine, VirtualMachineState } from '../../model/hypervisor';
import { createPowerMethods } from '../server/power-methods';
import type { UnraidApi } from './api';
import { machineListSchema } from './schemas';

/** How long the `stop` mutation waits for the guest before it destroys the domain. */
const POWER_OFF_DELAY_SEC = 10;

// In libvirt, IDLE is a guest that waits for a resource, and SHUTDOWN one that is still shutting down.
const STATES: Record<string, VirtualMachineState> = {
  RUNNING: 'running',
  IDLE: 'running',
  SHUTDOWN: 'running',
  PAUSED: 'paused',
  PMSUSPENDED: 'paused',
  SHUTOFF: 'stopped',
  CRASHED: 'crashed',
};

/** The query fails on the many servers whose VM manager is switched off. */
function ignoreDisabledManager(error: unknown): [] {
  if (error instanceof ServiceError && error.details.serverMessage?.includes('VMs are not available')) {
    return [];
  }
  throw error;
}

export function createHypervisor(api: UnraidApi): Hypervisor {
  return {
    async listVirtualMachines() {
      const [machines, canControlPower] = await Promise.all([
        api.runQuery(machineListSchema, 'machines').catch(ignoreDisabledManager),
        api.canUpdate('VMS'),
      ]);
      return machines.map(({ id, name, state }): VirtualMachine => ({
        id,
        name: name ?? id,
        kind: 'virtualMachine',
        state: STATES[state] ?? 'unknown',
        canControlPower,
        powerOffDelaysSec: { shutDown: POWER_OFF_DELAY_SEC },
      }));
    },
    ...createPowerMethods((machineId, action) => api.runMutation(`${action}Machine`, machineId)),
  };
}
