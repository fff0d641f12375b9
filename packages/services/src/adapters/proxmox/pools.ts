import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Pool, PoolHealth } from '../../model/storage-host';
import { createPoolUsage, mapZfsHealth } from '../server/pool-mapping';
import { readIfAvailable } from '../server/read-if-available';
import type { ProxmoxApi } from './api';
import { type Storage, storageSchema, type ZfsPool, zfsPoolSchema, type ZfsStorage, zfsStorageSchema } from './schemas';

const LAYOUT_BY_STORAGE_TYPE: Record<string, string> = {
  zfspool: 'ZFS',
  btrfs: 'Btrfs',
  lvm: 'LVM',
  lvmthin: 'LVM-Thin',
  nfs: 'NFS',
  cifs: 'SMB',
  rbd: 'Ceph RBD',
  cephfs: 'CephFS',
  pbs: 'Proxmox Backup Server',
};

function getStorageHealth(storage: Storage, zfsPool: ZfsPool | undefined): PoolHealth {
  if (!storage.active) {
    return 'offline';
  }
  return zfsPool ? mapZfsHealth(zfsPool.health) : 'online';
}

function mapStorage(node: string, storage: Storage, zfsPool: ZfsPool | undefined): Pool {
  return {
    id: storage.shared ? storage.storage : `${node}/${storage.storage}`,
    name: storage.storage,
    hostName: storage.shared ? undefined : node,
    layout: LAYOUT_BY_STORAGE_TYPE[storage.type],
    health: getStorageHealth(storage, zfsPool),
    usage: createPoolUsage(storage.used, storage.total),
  };
}

function mapZfsPool(node: string, { name, health, alloc, size }: ZfsPool): Pool {
  return {
    id: `${node}/zfs/${name}`,
    name,
    hostName: node,
    layout: 'ZFS',
    health: mapZfsHealth(health),
    usage: createPoolUsage(alloc, size),
  };
}

/** A ZFS pool lends its health to the storages on it, and is listed itself only when there are none. */
async function listNodePools(api: ProxmoxApi, node: string, zfsStorages: ZfsStorage[]): Promise<Pool[]> {
  const [storages, zfsPools = []] = await Promise.all([
    api.listRows(storageSchema, { path: `/nodes/${node}/storage`, query: { enabled: 1 } }),
    readIfAvailable(api.listRows(zfsPoolSchema, { path: `/nodes/${node}/disks/zfs` })),
  ]);

  function findZfsPool({ storage }: Storage): ZfsPool | undefined {
    const poolName = zfsStorages.find((candidate) => candidate.storage === storage)?.pool.split('/')[0];
    return zfsPools.find(({ name }) => name === poolName);
  }

  const poolsWithStorage = storages.map(findZfsPool);
  return [
    ...storages.map((storage) => mapStorage(node, storage, findZfsPool(storage))),
    ...zfsPools.filter((pool) => !poolsWithStorage.includes(pool)).map((pool) => mapZfsPool(node, pool)),
  ];
}

export async function listPools(api: ProxmoxApi): Promise<Pool[]> {
  const [nodes, zfsStorages = []] = await Promise.all([
    api.listOnlineNodes(),
    readIfAvailable(api.listRows(zfsStorageSchema, { path: '/storage', query: { type: 'zfspool' } })),
  ]);
  const poolsByNode = await Promise.all(nodes.map(({ node }) => listNodePools(api, node, zfsStorages)));
  return uniqBy(poolsByNode.flat(), ({ id }) => id);
}
