import { randomBytes } from 'node:crypto';

import type { Device, PairingResult } from '@media-control/companion-protocol/pairing';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { devices } from '../database/schema';
import { generateToken, hashToken } from './tokens';

const DEVICE_COLUMNS = {
  id: devices.id,
  name: devices.name,
  permissions: devices.permissions,
  pairedAtMs: devices.pairedAtMs,
};

export async function addDevice(database: Database, properties: Omit<Device, 'id'>): Promise<PairingResult> {
  // The id is short because the owner types it to revoke the device.
  const device = { id: randomBytes(4).toString('hex'), ...properties };
  const deviceToken = generateToken();
  await database.insert(devices).values({ ...device, tokenHash: hashToken(deviceToken) });
  return { device, deviceToken };
}

export async function findDeviceByToken(database: Database, deviceToken: string): Promise<Device | undefined> {
  const [device] = await database
    .select(DEVICE_COLUMNS)
    .from(devices)
    .where(eq(devices.tokenHash, hashToken(deviceToken)));
  return device;
}

export async function listDevices(database: Database): Promise<Device[]> {
  return database.select(DEVICE_COLUMNS).from(devices).orderBy(devices.pairedAtMs);
}

/** Returns the revoked device, or undefined when none has `deviceId`. */
export async function revokeDevice(database: Database, deviceId: string): Promise<Device | undefined> {
  const [device] = await database.delete(devices).where(eq(devices.id, deviceId)).returning(DEVICE_COLUMNS);
  return device;
}
