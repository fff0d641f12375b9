/** One unknown field or one stopped subsystem fails a whole query, so each area and each newer field has its own. */
export const OPERATIONS = {
  identity: '{ isSSOEnabled }',
  versions: '{ info { versions { core { unraid api } } } }',
  account: '{ me { roles permissions { resource actions } } }',

  system: '{ info { os { hostname uptime } cpu { threads } } }',
  load: '{ metrics { cpu { percentTotal } memory { total available } } }',
  network: '{ metrics { network { name rxSec txSec } } }',
  cpuTemperature: '{ info { cpu { packages { temp } } } }',

  array: `
    {
      array {
        state
        capacity { kilobytes { used total } }
        parityCheckStatus { status progress }
        parities { ...Slot }
        disks { ...Slot }
        caches { ...Slot }
      }
    }
    fragment Slot on ArrayDisk {
      id name device size status rotational isSpinning temp numErrors fsType fsSize fsUsed
    }`,
  smart: '{ disks { device name serialNum smartStatus } }',

  machines: '{ vms { domains { id name state } } }',
  startMachine: 'mutation ($id: PrefixedID!) { vm { start(id: $id) } }',
  resumeMachine: 'mutation ($id: PrefixedID!) { vm { resume(id: $id) } }',
  shutDownMachine: 'mutation ($id: PrefixedID!) { vm { stop(id: $id) } }',
  rebootMachine: 'mutation ($id: PrefixedID!) { vm { reboot(id: $id) } }',

  containers: '{ docker { containers { id names image state status labels ports { privatePort publicPort type } } } }',
  containerUpdates: '{ docker { containers { id names isUpdateAvailable mounts hostConfig { networkMode } } } }',
  containerLogs:
    'query ($id: PrefixedID!, $tail: Int) { docker { logs(id: $id, tail: $tail) { lines { timestamp message } } } }',
  containerStats: 'subscription { dockerContainerStats { id cpuPercent memUsage } }',
  startContainer: 'mutation ($id: PrefixedID!) { docker { start(id: $id) { id } } }',
  unpauseContainer: 'mutation ($id: PrefixedID!) { docker { unpause(id: $id) { id } } }',
  stopContainer: 'mutation ($id: PrefixedID!) { docker { stop(id: $id) { id } } }',
  restartContainer: 'mutation ($id: PrefixedID!) { docker { restart(id: $id) { id } } }',
  updateContainer: 'mutation ($id: PrefixedID!) { docker { updateContainer(id: $id) { id } } }',
};

export type OperationName = keyof typeof OPERATIONS;
