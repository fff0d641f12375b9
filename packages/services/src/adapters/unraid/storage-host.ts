import type { StorageHost } from '../../model/storage-host';
import type { UnraidApi } from './api';
import { arraySchema, smartSchema } from './schemas';
import { mapDrives, mapPools, type SmartMeasurement } from './storage-mapping';

/** The server answers `array` from memory, whereas the top-level `disks` query contacts every drive. */
export function createStorageHost(api: UnraidApi): StorageHost {
  let lastMeasurement: SmartMeasurement | undefined;

  return {
    listPools: async () => mapPools(await api.runQuery(arraySchema, 'array')),
    listDrives: async () => mapDrives(await api.runQuery(arraySchema, 'array'), lastMeasurement),
    async measureSleepingDrives() {
      const { disks } = await api.runSlowOperation(smartSchema, 'smart');
      lastMeasurement = { disks, measuredAtMs: Date.now() };
    },
  };
}
