import { getContainerReference } from '@media-control/services/model/container-host';
import { noop } from 'es-toolkit/function/noop';

import { type ExampleFactories, getFirstItem } from './example-types';

export const SERVER_EXAMPLES = {
  async hostMonitor(monitor) {
    return { listHosts: {}, listHistory: { hostId: getFirstItem(await monitor.listHosts()).id, durationSec: 60 } };
  },
  uptimeMonitor: () => ({ listMonitors: {} }),
  async smartHome(home) {
    const entityId = getFirstItem((await home.getSnapshot()).entities).id;
    return {
      getSnapshot: {},
      streamChanges: { onSnapshot: noop, onChanges: noop },
      sendCommand: { entityId, command: { type: 'setPower', isOn: true } },
    };
  },
  async containerHost(host) {
    const { containers } = await host.listContainers();
    const container = getContainerReference(getFirstItem(containers, ({ state }) => state === 'running'));
    return {
      listContainers: {},
      listContainerStats: { containers: [container] },
      listContainerUpdates: {},
      streamLogs: { ...container, tailLineCount: 10, onOpen: noop, onLines: noop },
      startContainer: container,
      stopContainer: container,
      restartContainer: container,
      updateContainer: container,
      streamInventory: { onOpen: noop, onInventory: noop, onUpdates: noop },
    };
  },
  companion: () => ({
    listPermissions: {},
    discoverServices: {},
    listVolumes: {},
    listVolumeSizes: {},
    listUpdateJobs: {},
    streamEvents: { onOpen: noop, onEvent: noop },
    revokeDevice: {},
  }),
  syncStore: () => ({ getBlob: {}, putBlob: { text: 'blob' } }),
  async hypervisor(hypervisor) {
    const machine = { machineId: getFirstItem(await hypervisor.listVirtualMachines()).id };
    return {
      listVirtualMachines: {},
      startVirtualMachine: machine,
      resumeVirtualMachine: machine,
      shutDownVirtualMachine: machine,
      rebootVirtualMachine: machine,
    };
  },
  storageHost: () => ({ listPools: {}, listDrives: {}, measureSleepingDrives: {} }),
  dnsBlocker: () => ({
    getBlockingState: {},
    getQueryStats: {},
    getQueryBreakdown: {},
    setBlocking: { isEnabled: false },
    pauseBlocking: { durationMinutes: 5 },
  }),
  networkController: () => ({ listDevices: {} }),
  alertRelay: () => ({
    streamAlerts: { onOpen: noop, onDeliveries: noop },
    listAlerts: {},
    sendTestAlert: {},
    saveSubscription: { events: ['import'], thresholds: { cpu: 90, disk: 90, temperature: 60 }, services: [] },
    deleteSubscription: {},
  }),
  remoteShell: () => ({ openConnection: { onData: noop, onClose: noop } }),
} satisfies Partial<ExampleFactories>;
