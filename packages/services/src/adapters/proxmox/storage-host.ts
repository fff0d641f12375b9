import { limitAsync } from 'es-toolkit/promise/limitAsync';

import type { Drive, StorageHost } from '../../model/storage-host';
import { readIfAvailable } from '../server/read-if-available';
import type { ProxmoxApi } from './api';
import { listPools } from './pools';
import { type Disk, diskSchema, smartReportSchema } from './schemas';
import { type DriveMeasurement, mapSmartReport } from './smart-report';

/** Each smartctl run occupies one of the API daemon's three workers. */
const MAX_CONCURRENT_MEASUREMENTS = 2;

const NO_MEASUREMENT: DriveMeasurement = { health: 'unknown', attributes: {} };

type NodeDisk = Disk & { node: string };

/** Includes the serial number, because a device path can pass to another drive at a reboot. */
function getDriveId({ node, serial, devpath }: NodeDisk): string {
  return `${node}:${devpath}:${serial ?? ''}`;
}

function isSolidState({ type }: Disk): boolean {
  return type === 'ssd' || type === 'nvme';
}

function mapDisk(disk: NodeDisk, measurement = NO_MEASUREMENT): Drive {
  return {
    id: getDriveId(disk),
    name: disk.devpath.replace('/dev/', ''),
    hostName: disk.node,
    model: disk.model?.replaceAll('_', ' '),
    serialNumber: disk.serial,
    sizeBytes: disk.size,
    isSolidState: isSolidState(disk),
    isMeasuredOnDemand: !isSolidState(disk),
    ...measurement,
  };
}

/** Proxmox runs smartctl without `--nocheck=standby`, so only solid-state drives are measured unprompted. */
export function createStorageHost(api: ProxmoxApi): StorageHost {
  const measurementsByDriveId = new Map<string, DriveMeasurement>();

  const measureDisk = limitAsync(async ({ node, devpath }: NodeDisk) => {
    const report = await readIfAvailable(
      api.requestData(smartReportSchema, { path: `/nodes/${node}/disks/smart`, query: { disk: devpath } }),
    );
    return report ? mapSmartReport(report) : NO_MEASUREMENT;
  }, MAX_CONCURRENT_MEASUREMENTS);

  async function listNodeDisks(node: string): Promise<NodeDisk[]> {
    const disks = await api.listRows(diskSchema, { path: `/nodes/${node}/disks/list`, query: { skipsmart: 1 } });
    return disks.map((disk) => ({ ...disk, node }));
  }

  async function listDisks(): Promise<NodeDisk[]> {
    const nodes = await api.listOnlineNodes();
    return (await Promise.all(nodes.map(({ node }) => listNodeDisks(node)))).flat();
  }

  async function readDrive(disk: NodeDisk): Promise<Drive> {
    return mapDisk(disk, isSolidState(disk) ? await measureDisk(disk) : measurementsByDriveId.get(getDriveId(disk)));
  }

  async function storeMeasurement(disk: NodeDisk): Promise<void> {
    measurementsByDriveId.set(getDriveId(disk), { ...(await measureDisk(disk)), measuredAtMs: Date.now() });
  }

  return {
    listPools: () => listPools(api),
    listDrives: async () => Promise.all((await listDisks()).map(readDrive)),
    async measureSleepingDrives() {
      const disks = await listDisks();
      await Promise.all(disks.filter((disk) => !isSolidState(disk)).map(storeMeasurement));
    },
  };
}
