/** `online` means that the pool is in use and that the service does not assess its health. */
export type PoolHealth = 'healthy' | 'online' | 'degraded' | 'failed' | 'offline' | 'unknown';

export interface PoolUsage {
  usedBytes: number;
  /** Greater than zero. */
  totalBytes: number;
}

export interface Pool {
  /** Unique within the service. */
  id: string;
  name: string;
  /** Absent when the service manages a single host, or when its hosts share the pool. */
  hostName?: string;
  /** The RAID level or the file system, in the service's own words. */
  layout?: string;
  health: PoolHealth;
  usage?: PoolUsage;
  /** A running scrub or parity check, or the rebuild of a replaced drive. `progress` is from 0 to 1. */
  scan?: { kind: 'check' | 'rebuild'; progress: number };
}

/** `online` means that the drive works in its pool and that its SMART status is not known. */
export type DriveHealth = 'healthy' | 'online' | 'warning' | 'failing' | 'unknown';

/** The attributes that indicate a drive's health, the most serious first. */
export const DRIVE_ATTRIBUTES = [
  'failedSelfTests',
  'uncorrectableErrors',
  'pendingSectors',
  'reallocatedSectors',
  'ioErrors',
  'sparePercent',
  'wearPercent',
  'cableErrors',
] as const;

export type DriveAttribute = (typeof DRIVE_ATTRIBUTES)[number];

export type DriveAttributes = Partial<Record<DriveAttribute | 'powerOnHours', number>>;

export interface Drive {
  /** Unique within the service. */
  id: string;
  name: string;
  hostName?: string;
  poolName?: string;
  model?: string;
  serialNumber?: string;
  sizeBytes?: number;
  isSolidState?: boolean;
  health: DriveHealth;
  temperatureCelsius?: number;
  attributes: DriveAttributes;
  /** Absent when the service does not report it. */
  isAsleep?: boolean;
  /** Whether some of its values come only from `measureSleepingDrives`. */
  isMeasuredOnDemand?: boolean;
  /** Present when its values come from an earlier measurement. */
  measuredAtMs?: number;
}

export interface StorageHost {
  listPools(): Promise<Pool[]>;
  /** Leaves out the values that the server can read only by waking a drive. */
  listDrives(): Promise<Drive[]>;
  /** Reads those values once, which wakes the drives. `listDrives` includes them from then on. */
  measureSleepingDrives?(): Promise<void>;
}
