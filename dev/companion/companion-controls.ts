import type { Database } from '@media-control/companion/database/database';
import { listDevices, revokeDevice } from '@media-control/companion/pairing/devices';
import {
  type CompanionAddress,
  issuePairingCode,
  type PairingCodeOptions,
} from '@media-control/companion/pairing/issue-pairing-code';
import type { Device } from '@media-control/companion-protocol/pairing';
import { PERMISSIONS } from '@media-control/companion-protocol/permissions';
import { once } from 'es-toolkit/function/once';

/** What the owner does on the command line. */
export interface CompanionControls {
  url: string;
  /** Grants every permission by default. An `issuedAtMs` over five minutes ago gives an expired code. */
  createPairingCode: (options?: Partial<PairingCodeOptions>) => Promise<string>;
  listDevices: () => Promise<Device[]>;
  revokeDevice: (deviceId: string) => Promise<Device | undefined>;
  stop: () => Promise<void>;
}

export function createCompanionControls(
  address: CompanionAddress,
  database: Database,
  stopCompanion: () => Promise<void>,
): CompanionControls {
  return {
    url: address.url,
    createPairingCode: ({ permissions = [...PERMISSIONS], issuedAtMs = Date.now() } = {}) =>
      issuePairingCode(address, database, { permissions, issuedAtMs }),
    listDevices: () => listDevices(database),
    revokeDevice: (deviceId) => revokeDevice(database, deviceId),
    stop: once(async () => {
      await stopCompanion();
      database.close();
    }),
  };
}
