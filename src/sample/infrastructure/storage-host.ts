import type { Drive, DriveAttributes, Pool, StorageHost } from '@media-control/services/model/storage-host';
import { assessDriveHealth } from '@media-control/services/rules/drive-health';
import { millisecondsInDay } from 'date-fns/constants';

import { getFluctuation } from './fluctuation';
import { ATLAS, type SceneHost } from './host-monitor';

const TERABYTE = 1e12;
const SCRUB_DURATION_MS = millisecondsInDay;
const TEMPERATURE_AMPLITUDE_CELSIUS = 1.5;

type SceneDrive = Omit<Drive, 'health'> & { temperatureCelsius: number };

interface StorageScene {
  pools: Pool[];
  drives: SceneDrive[];
}

function createHardDrive(bayNumber: number, temperatureCelsius: number, attributes?: DriveAttributes): SceneDrive {
  return {
    id: `bay-${bayNumber}`,
    name: `Drive ${bayNumber}`,
    poolName: 'tank',
    model: 'Meridian NAS 8000',
    serialNumber: `MN8K${41_207 + bayNumber * 613}`,
    sizeBytes: 8.1 * TERABYTE,
    temperatureCelsius,
    attributes: {
      reallocatedSectors: 0,
      pendingSectors: 0,
      uncorrectableErrors: 0,
      cableErrors: 0,
      powerOnHours: 21_400,
      ...attributes,
    },
  };
}

function createSolidStateDrive(hostName: string, temperatureCelsius: number, wearPercent: number): SceneDrive {
  return {
    id: `${hostName}-nvme0n1`,
    name: 'nvme0n1',
    hostName,
    model: 'Kestrel Pro NVMe',
    serialNumber: `KP2T${70_331 + wearPercent * 97}`,
    sizeBytes: 2 * TERABYTE,
    isSolidState: true,
    temperatureCelsius,
    attributes: { wearPercent, sparePercent: 100, uncorrectableErrors: 0, powerOnHours: wearPercent * 1_150 },
  };
}

export const NAS_HOST: SceneHost = {
  ...ATLAS,
  name: 'vault',
  uptimeDays: 63,
  cpuFraction: 0.11,
  memoryFraction: 0.34,
  temperatureCelsius: 42,
};

export const NAS_STORAGE: StorageScene = {
  pools: [
    {
      id: 'tank',
      name: 'tank',
      layout: 'RAIDZ2',
      health: 'healthy',
      usage: { usedBytes: 23 * TERABYTE, totalBytes: 32.4 * TERABYTE },
      scan: { kind: 'check', progress: 0.42 },
    },
  ],
  drives: [
    createHardDrive(1, 35),
    createHardDrive(2, 36),
    createHardDrive(3, 41, { reallocatedSectors: 12, powerOnHours: 41_300 }),
    createHardDrive(4, 37),
    createHardDrive(5, 36),
    createHardDrive(6, 34),
  ],
};

export const CLUSTER_STORAGE: StorageScene = {
  pools: [
    {
      id: 'pve-1',
      name: 'local-zfs',
      hostName: 'pve-1',
      layout: 'ZFS',
      health: 'healthy',
      usage: { usedBytes: 0.83 * TERABYTE, totalBytes: 1.93 * TERABYTE },
    },
    {
      id: 'pve-2',
      name: 'local-lvm',
      hostName: 'pve-2',
      layout: 'LVM-Thin',
      health: 'online',
      usage: { usedBytes: 0.41 * TERABYTE, totalBytes: 1.84 * TERABYTE },
    },
  ],
  drives: [
    createSolidStateDrive('pve-1', 44, 11),
    { ...createHardDrive(7, 29), name: 'sda', hostName: 'pve-1', poolName: undefined, isMeasuredOnDemand: true },
    createSolidStateDrive('pve-2', 39, 4),
  ],
};

function advanceScan({ scan, ...pool }: Pool, elapsedMs: number): Pool {
  const progress = (scan?.progress ?? 0) + elapsedMs / SCRUB_DURATION_MS;
  return scan && progress < 1 ? { ...pool, scan: { ...scan, progress } } : pool;
}

function measureDrive(drive: SceneDrive, timeMs: number): Drive {
  const { temperatureCelsius, attributes } = drive;
  return {
    ...drive,
    health: assessDriveHealth('healthy', attributes),
    temperatureCelsius: temperatureCelsius + TEMPERATURE_AMPLITUDE_CELSIUS * getFluctuation(timeMs, temperatureCelsius),
  };
}

export function createStorageHost(getNowMs: () => number, { pools, drives }: StorageScene): StorageHost {
  const startedAtMs = getNowMs();
  let measuredAtMs: number | undefined;

  function readDrive(drive: SceneDrive): Drive {
    if (!drive.isMeasuredOnDemand) {
      return measureDrive(drive, getNowMs());
    }
    return measuredAtMs === undefined
      ? { ...drive, health: 'unknown', temperatureCelsius: undefined, attributes: {} }
      : { ...measureDrive(drive, measuredAtMs), measuredAtMs };
  }

  return {
    listPools: async () => pools.map((pool) => advanceScan(pool, getNowMs() - startedAtMs)),
    listDrives: async () => drives.map(readDrive),
    async measureSleepingDrives() {
      measuredAtMs = getNowMs();
    },
  };
}
