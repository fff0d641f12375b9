import { capitalize } from 'es-toolkit/string/capitalize';

import type { Drive, DriveHealth, Pool, PoolHealth, StorageHost } from '../../model/storage-host';
import { assessDriveHealth } from '../../rules/drive-health';
import { createPoolUsage } from '../server/pool-mapping';
import type { SynologyApi } from './api';
import { type Disk, storageSchema, type Volume } from './schemas';

const HEALTH_BY_VOLUME_STATUS: Record<string, PoolHealth> = {
  normal: 'healthy',
  background: 'online',
  background_scrubbing: 'online',
  attention: 'degraded',
  degrade: 'degraded',
  degraded: 'degraded',
  repairing: 'degraded',
  danger: 'failed',
  crashed: 'failed',
};

const FAILURE_STATUSES = ['crashed', 'failing', 'critical', 'damage'];
const WARNING_STATUSES = ['warning', 'abnormal', 'system_crashed'];

function mapVolume({ id, status, fs_type, size }: Volume): Pool {
  return {
    id,
    name: capitalize(id.replace('_', ' ')),
    layout: fs_type,
    health: HEALTH_BY_VOLUME_STATUS[status] ?? 'unknown',
    usage: createPoolUsage(size.used, size.total),
  };
}

function getReportedHealth(disk: Disk): DriveHealth {
  const hasStatus = (statuses: string[]): boolean =>
    statuses.includes(disk.status) || statuses.includes(disk.smart_status);
  if (hasStatus(FAILURE_STATUSES)) {
    return 'failing';
  }
  if (hasStatus(WARNING_STATUSES) || disk.exceed_bad_sector_thr || disk.below_remain_life_thr) {
    return 'warning';
  }
  return disk.smart_status === 'normal' ? 'healthy' : 'unknown';
}

function mapDisk(disk: Disk): Drive {
  const attributes = { uncorrectableErrors: disk.unc };
  return {
    id: disk.id,
    name: disk.longName ?? disk.name ?? disk.id,
    model: disk.model,
    serialNumber: disk.serial,
    sizeBytes: disk.size_total,
    isSolidState: disk.isSsd,
    health: assessDriveHealth(getReportedHealth(disk), attributes),
    temperatureCelsius: disk.temp,
    attributes,
  };
}

export function createStorageHost(api: SynologyApi): StorageHost {
  return {
    listPools: async () => (await api.readData(storageSchema, 'storage')).volumes.map(mapVolume),
    listDrives: async () => (await api.readData(storageSchema, 'storage')).disks.map(mapDisk),
  };
}
