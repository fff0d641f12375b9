import { compact } from 'es-toolkit/array/compact';

import type { StorageHost } from '../../model/storage-host';
import { makeRowList } from '../../parsing/tolerant-schemas';
import { readIfAvailable } from '../server/read-if-available';
import type { TruenasApi } from './api';
import {
  alertSchema,
  datasetSchema,
  type Disk,
  diskSchema,
  poolSchema,
  type Temperatures,
  temperaturesSchema,
  type ZfsPool,
} from './schemas';
import { mapDisk, mapPool } from './storage-mapping';

/** An APM level up to this one lets the drive spin down by itself. */
const MAX_STANDBY_APM_LEVEL = 127;
const ROOT_DATASET_QUERY = [[], { extra: { retrieve_children: false, properties: ['used', 'available'] } }];

function canSpinDown({ type, hddstandby, advpowermgmt }: Disk): boolean {
  return type !== 'SSD' && (Number(hddstandby) > 0 || Number(advpowermgmt) <= MAX_STANDBY_APM_LEVEL);
}

export function createStorageHost(api: TruenasApi): StorageHost {
  let lastMeasurement: { temperatures?: Temperatures; measuredAtMs?: number } = {};

  const listZfsPools = (): Promise<ZfsPool[]> => api.callMethod(makeRowList(poolSchema), 'pool.query');
  const fetchTemperatures = (): Promise<Temperatures> => api.callMethod(temperaturesSchema, 'disk.temperatures');

  return {
    async listPools() {
      const [pools, rootDatasets] = await Promise.all([
        listZfsPools(),
        readIfAvailable(api.callMethod(makeRowList(datasetSchema), 'pool.dataset.query', ROOT_DATASET_QUERY)),
      ]);
      return pools.map((pool) =>
        mapPool(
          pool,
          rootDatasets?.find(({ id }) => id === pool.name),
        ),
      );
    },

    async listDrives() {
      const [disks, pools, bootPool, alerts] = await Promise.all([
        api.callMethod(makeRowList(diskSchema), 'disk.query'),
        listZfsPools(),
        readIfAvailable(api.callMethod(poolSchema, 'boot.get_state')),
        readIfAvailable(api.callMethod(makeRowList(alertSchema), 'alert.list')),
      ]);
      // disk.temperatures reads the sensor of every disk, whichever names it is given.
      const isMeasuredOnDemand = disks.some(canSpinDown);
      const measurement = isMeasuredOnDemand
        ? lastMeasurement
        : { temperatures: await readIfAvailable(fetchTemperatures()) };

      return disks.map((disk) => ({
        ...mapDisk(disk, compact([...pools, bootPool]), alerts),
        temperatureCelsius: measurement.temperatures?.[disk.name],
        measuredAtMs: measurement.measuredAtMs,
        isMeasuredOnDemand,
      }));
    },

    async measureSleepingDrives() {
      lastMeasurement = { temperatures: await fetchTemperatures(), measuredAtMs: Date.now() };
    },
  };
}
