import { z } from '@media-control/tree-shaken/zod';

import { pollTask } from '../../http/poll-task';
import { ServiceError } from '../../http/service-error';
import type { Hypervisor, VirtualMachine, VirtualMachineState } from '../../model/hypervisor';
import { BYTES_PER_MEBIBYTE } from '../../parsing/byte-units';
import { makeRowList } from '../../parsing/tolerant-schemas';
import { cacheResults } from '../server/cache-results';
import type { TruenasApi } from './api';
import { accountSchema, jobListSchema, type Machine, machineSchema } from './schemas';

const ACCOUNT_MAX_AGE_MS = 60_000;
const POWER_ROLES = ['FULL_ADMIN', 'VM_WRITE'];
const FINAL_JOB_STATES = ['SUCCESS', 'FAILED', 'ABORTED'];

const STATES: Record<string, VirtualMachineState> = { RUNNING: 'running', STOPPED: 'stopped', SUSPENDED: 'paused' };

/** `vm.query` reports what a guest is allotted, and not what it uses. */
function mapMachine(machine: Machine, canControlPower: boolean): VirtualMachine {
  return {
    id: String(machine.id),
    name: machine.name,
    kind: 'virtualMachine',
    state: STATES[machine.status.state] ?? 'unknown',
    cpuCount: machine.vcpus && machine.vcpus * machine.cores * machine.threads,
    memoryTotalBytes: machine.memory && machine.memory * BYTES_PER_MEBIBYTE,
    canControlPower,
    // vm.restart always stops the guest with force_after_timeout.
    powerOffDelaysSec: { reboot: machine.shutdown_timeout },
  };
}

async function runJob(api: TruenasApi, method: string, params: unknown[]): Promise<void> {
  const jobId = await api.callMethod(z.number(), method, params);
  const [{ state, error }] = await pollTask(
    () => api.callMethod(jobListSchema, 'core.get_jobs', [[['id', '=', jobId]]]),
    ([job]) => FINAL_JOB_STATES.includes(job.state),
  );
  if (state !== 'SUCCESS') {
    throw new ServiceError('rejected', `Job ${method} ended in state ${state}`, {
      reason: 'commandFailed',
      serverMessage: error,
    });
  }
}

export function createHypervisor(api: TruenasApi): Hypervisor {
  const getAccount = cacheResults(() => api.callMethod(accountSchema, 'auth.me'), ACCOUNT_MAX_AGE_MS);
  const listMachines = (): Promise<Machine[]> => api.callMethod(makeRowList(machineSchema), 'vm.query');

  return {
    async listVirtualMachines() {
      const [machines, { privilege }] = await Promise.all([listMachines(), getAccount()]);
      const canControlPower = privilege.roles.some((role) => POWER_ROLES.includes(role));
      return machines.map((machine) => mapMachine(machine, canControlPower));
    },
    async startVirtualMachine({ machineId }) {
      await api.callMethod(z.unknown(), 'vm.start', [Number(machineId)]);
    },
    async resumeVirtualMachine({ machineId }) {
      await api.callMethod(z.unknown(), 'vm.resume', [Number(machineId)]);
    },
    async shutDownVirtualMachine({ machineId }) {
      await runJob(api, 'vm.stop', [Number(machineId), { force: false, force_after_timeout: false }]);
      // The job also succeeds when the guest has ignored the request until its shutdown_timeout.
      const machine = (await listMachines()).find(({ id }) => String(id) === machineId);
      if (machine?.status.state === 'RUNNING') {
        throw new ServiceError('rejected', `Guest ${machineId} still runs after vm.stop`, {
          reason: 'shutdownIgnored',
        });
      }
    },
    rebootVirtualMachine: ({ machineId }) => runJob(api, 'vm.restart', [Number(machineId)]),
  };
}
