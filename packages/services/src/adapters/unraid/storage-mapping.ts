import type { Drive, DriveHealth, Pool, PoolHealth, PoolUsage } from '../../model/storage-host';
import { BYTES_PER_KIBIBYTE, BYTES_PER_KILOBYTE } from '../../parsing/byte-units';
import { assessDriveHealth } from '../../rules/drive-health';
import { createPoolUsage } from '../server/pool-mapping';
import type { DiskArray, Slot, SmartDisk } from './schemas';

/** Unraid's own name for its main storage, in every language. */
const ARRAY_NAME = 'Array';

const HEALTH_BY_SLOT_STATUS: Record<string, DriveHealth> = {
  DISK_OK: 'online',
  DISK_INVALID: 'warning',
  DISK_WRONG: 'warning',
  DISK_DSBL_NEW: 'warning',
  DISK_DSBL: 'failing',
  DISK_NP_DSBL: 'failing',
  DISK_NP_MISSING: 'failing',
};

export interface SmartMeasurement {
  disks: SmartDisk[];
  measuredAtMs: number;
}

function getSlotHealth({ status = '' }: Slot): DriveHealth {
  return HEALTH_BY_SLOT_STATUS[status] ?? 'unknown';
}

function isAssigned({ status }: Slot): boolean {
  return status !== 'DISK_NP';
}

/** An unused parity slot has the status DISK_NP_DSBL, which in a data slot means a missing drive. */
function listArraySlots({ parities, disks }: DiskArray): Slot[] {
  return [...parities.filter(({ status }) => status !== 'DISK_NP_DSBL'), ...disks].filter(isAssigned);
}

/** The slots of the pool "cache" are named "cache", "cache2" and so on. */
function getPoolName({ name }: Slot): string {
  return name.replace(/\d+$/, '');
}

function getPoolHealth({ state }: DiskArray, slots: Slot[]): PoolHealth {
  if (state !== 'STARTED') {
    return 'offline';
  }
  const healths = slots.map(getSlotHealth);
  if (healths.includes('failing') || healths.includes('warning')) {
    return 'degraded';
  }
  return healths.includes('unknown') ? 'online' : 'healthy';
}

// Capacities and file systems are counted in kilobytes, and a slot's size in kibibytes.
function mapUsage(usedKilobytes: number | undefined, totalKilobytes: number | undefined): PoolUsage | undefined {
  return createPoolUsage(
    usedKilobytes && usedKilobytes * BYTES_PER_KILOBYTE,
    totalKilobytes && totalKilobytes * BYTES_PER_KILOBYTE,
  );
}

function mapMainArray(array: DiskArray): Pool {
  const { capacity, parityCheckStatus } = array;
  const slots = listArraySlots(array);
  const isRebuilding = slots.some(({ status }) => status === 'DISK_INVALID');
  return {
    id: 'array',
    name: ARRAY_NAME,
    health: array.state === 'TOO_MANY_MISSING_DISKS' ? 'failed' : getPoolHealth(array, slots),
    usage: mapUsage(capacity.kilobytes.used, capacity.kilobytes.total),
    scan:
      parityCheckStatus?.status === 'RUNNING'
        ? { kind: isRebuilding ? 'rebuild' : 'check', progress: parityCheckStatus.progress / 100 }
        : undefined,
  };
}

/** The first slot of a pool carries the figures of its file system. */
function mapNamedPool(array: DiskArray, firstSlot: Slot): Pool {
  const slots = array.caches.filter((slot) => isAssigned(slot) && getPoolName(slot) === firstSlot.name);
  return {
    id: firstSlot.id,
    name: firstSlot.name,
    layout: firstSlot.fsType,
    health: getPoolHealth(array, slots),
    usage: mapUsage(firstSlot.fsUsed, firstSlot.fsSize),
  };
}

export function mapPools(array: DiskArray): Pool[] {
  const firstSlots = array.caches.filter((slot) => isAssigned(slot) && getPoolName(slot) === slot.name);
  const namedPools = firstSlots.map((slot) => mapNamedPool(array, slot));
  return listArraySlots(array).length > 0 ? [mapMainArray(array), ...namedPools] : namedPools;
}

function mapSlot(slot: Slot, poolName: string, measurement: SmartMeasurement | undefined): Drive {
  const smartDisk = measurement?.disks.find(({ device }) => device.replace('/dev/', '') === slot.device);
  const slotHealth = getSlotHealth(slot);
  const attributes = { ioErrors: slot.numErrors };
  const hasPassedSmart = slotHealth === 'online' && smartDisk?.smartStatus === 'OK';
  return {
    id: slot.name,
    name: slot.name,
    poolName,
    model: smartDisk?.name,
    serialNumber: smartDisk?.serialNum,
    sizeBytes: slot.size ? slot.size * BYTES_PER_KIBIBYTE : undefined,
    isSolidState: slot.rotational === false,
    health: assessDriveHealth(hasPassedSmart ? 'healthy' : slotHealth, attributes),
    temperatureCelsius: slot.temp,
    attributes,
    isAsleep: slot.isSpinning === false,
    isMeasuredOnDemand: true,
    measuredAtMs: measurement?.measuredAtMs,
  };
}

export function mapDrives(array: DiskArray, measurement: SmartMeasurement | undefined): Drive[] {
  return [
    ...listArraySlots(array).map((slot) => mapSlot(slot, ARRAY_NAME, measurement)),
    ...array.caches.filter(isAssigned).map((slot) => mapSlot(slot, getPoolName(slot), measurement)),
  ];
}
