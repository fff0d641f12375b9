import type { PoolHealth, PoolUsage } from '../../model/storage-host';

const HEALTH_BY_ZFS_STATE: Record<string, PoolHealth> = {
  ONLINE: 'healthy',
  DEGRADED: 'degraded',
  FAULTED: 'failed',
  UNAVAIL: 'failed',
  SUSPENDED: 'failed',
  OFFLINE: 'offline',
  REMOVED: 'offline',
};

export function mapZfsHealth(state: string): PoolHealth {
  return HEALTH_BY_ZFS_STATE[state] ?? 'unknown';
}

/** Servers report a size of zero, or none, for a pool that is not mounted. */
export function createPoolUsage(usedBytes: number | undefined, totalBytes: number | undefined): PoolUsage | undefined {
  return usedBytes !== undefined && totalBytes ? { usedBytes, totalBytes } : undefined;
}
