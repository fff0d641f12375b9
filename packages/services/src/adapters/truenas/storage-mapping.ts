import type { Drive, DriveAttributes, DriveHealth, Pool } from '../../model/storage-host';
import { assessDriveHealth } from '../../rules/drive-health';
import { createPoolUsage, mapZfsHealth } from '../server/pool-mapping';
import type { Alert, Dataset, Disk, Vdev, ZfsPool } from './schemas';

const HEALTH_BY_VDEV_STATUS: Record<string, DriveHealth> = {
  ONLINE: 'healthy',
  DEGRADED: 'warning',
  FAULTED: 'failing',
  UNAVAIL: 'failing',
};

/** A pool's own figures include parity, so those of its root dataset are preferred. */
export function mapPool(pool: ZfsPool, rootDataset: Dataset | undefined): Pool {
  const { name, scan } = pool;
  const health = mapZfsHealth(pool.status);
  const vdevType = pool.topology?.data?.[0]?.type;
  return {
    id: name,
    name,
    layout: vdevType === 'DISK' ? 'ZFS' : vdevType,
    // A pool with corrupt data stays ONLINE.
    health: health === 'healthy' && pool.healthy === false ? 'degraded' : health,
    usage: rootDataset
      ? createPoolUsage(rootDataset.used, rootDataset.used + rootDataset.available)
      : createPoolUsage(pool.allocated, pool.size),
    scan:
      scan?.state === 'SCANNING'
        ? { kind: scan.function === 'RESILVER' ? 'rebuild' : 'check', progress: scan.percentage / 100 }
        : undefined,
  };
}

function listLeaves(vdev: Vdev): Vdev[] {
  return vdev.children.length === 0 ? [vdev] : vdev.children.flatMap(listLeaves);
}

function findPoolMember(disk: Disk, pools: ZfsPool[]): (Vdev & { poolName: string }) | undefined {
  const members = pools.flatMap(({ name, topology = {} }) =>
    Object.values(topology)
      .flat()
      .flatMap(listLeaves)
      .map((leaf) => ({ ...leaf, poolName: name })),
  );
  return members.find((member) => member.disk === disk.name);
}

function isSmartAlertFor({ name, serial }: Disk, { klass, formatted }: Alert): boolean {
  return klass.startsWith('SMART') && formatted.split(/[\s/(),]+/).some((word) => word === name || word === serial);
}

/** The counts exist only in the alerts' text, which comes from smartd up to release 25.04. */
function parseAlertAttributes(alerts: Alert[]): DriveAttributes {
  const text = alerts.map(({ formatted }) => formatted).join('\n');
  function findCount(pattern: RegExp): number | undefined {
    const digits = pattern.exec(text)?.[1];
    return digits === undefined ? undefined : Number(digits);
  }
  return {
    uncorrectableErrors: findCount(/(\d+) (?:Offline )?uncorrectable/),
    pendingSectors: findCount(/(\d+) Currently unreadable/),
    failedSelfTests: alerts.some(({ klass }) => klass === 'SMARTFailedSelfTest') ? 1 : undefined,
  };
}

/** The server reports SMART only through alerts, so without `alerts` a working drive is not known to be healthy. */
function getReportedHealth(member: Vdev | undefined, alerts: Alert[] | undefined): DriveHealth {
  const memberHealth = HEALTH_BY_VDEV_STATUS[member?.status ?? ''] ?? 'unknown';
  if (!alerts) {
    return memberHealth === 'healthy' ? 'online' : memberHealth;
  }
  return alerts.length > 0 && memberHealth !== 'failing' ? 'warning' : memberHealth;
}

export function mapDisk(disk: Disk, pools: ZfsPool[], alerts: Alert[] | undefined): Drive {
  const member = findPoolMember(disk, pools);
  const stats = member?.stats;
  const smartAlerts = alerts?.filter((alert) => isSmartAlertFor(disk, alert));
  const attributes = {
    ...parseAlertAttributes(smartAlerts ?? []),
    ioErrors: stats && stats.read_errors + stats.write_errors + stats.checksum_errors,
  };
  return {
    id: disk.identifier ?? disk.name,
    name: disk.name,
    poolName: member?.poolName,
    model: disk.model?.replaceAll('_', ' '),
    serialNumber: disk.serial,
    sizeBytes: disk.size,
    isSolidState: disk.type === 'SSD',
    health: assessDriveHealth(getReportedHealth(member, smartAlerts), attributes),
    attributes,
  };
}
