import { PAIRING_TOKEN_LIFETIME_MS } from '@media-control/companion-protocol/pairing';
import {
  addPrerequisites,
  DEFAULT_PERMISSIONS,
  type Permission,
  PERMISSIONS,
  permissionSchema,
} from '@media-control/companion-protocol/permissions';
import { renderUnicodeCompact } from 'uqr';

import type { Config } from '../config';
import type { Database } from '../database/database';
import { listDevices, revokeDevice } from '../pairing/devices';
import { issuePairingCode } from '../pairing/issue-pairing-code';
import { getOrCreateCertificate } from '../tls/certificate';

// Each command returns the text to print.

const WHITE_ON_BLACK = '\u001B[97;40m';
const RESET_COLOURS = '\u001B[0m';

function parsePermission(name: string): Permission {
  const { data: permission } = permissionSchema.safeParse(name);
  if (!permission) {
    throw new RangeError(`permission must be one of ${PERMISSIONS.join(', ')}; got ${name}`);
  }
  return permission;
}

/** The blocks are the light modules, so the colours are set explicitly: a light theme would invert the code. */
function renderQrCode(text: string): string[] {
  return renderUnicodeCompact(text, { border: 2 })
    .split('\n')
    .map((line) => WHITE_ON_BLACK + line + RESET_COLOURS);
}

export async function runPairCommand(config: Config, database: Database, permissionNames: string[]): Promise<string> {
  const permissions =
    permissionNames.length > 0 ? addPrerequisites(permissionNames.map(parsePermission)) : DEFAULT_PERMISSIONS;
  const certificate = config.tlsMode === 'self-signed' ? await getOrCreateCertificate(database) : undefined;
  const address = { url: config.publicUrl, fingerprint: certificate?.fingerprint };
  const code = await issuePairingCode(address, database, { permissions, issuedAtMs: Date.now() });
  return [
    ...renderQrCode(code),
    '',
    'Scan this code in the app, or paste this text:',
    '',
    code,
    '',
    `Address:     ${config.publicUrl}`,
    `Permissions: ${permissions.join(', ')}`,
    `The code works once and expires in ${PAIRING_TOKEN_LIFETIME_MS / 60_000} minutes.`,
  ].join('\n');
}

export async function runDevicesCommand(database: Database): Promise<string> {
  const devices = await listDevices(database);
  const lines = devices.map(
    ({ id, name, permissions, pairedAtMs }) =>
      `${id}  paired ${new Date(pairedAtMs).toISOString().slice(0, 10)}  ${name}  (${permissions.join(', ')})`,
  );
  return lines.length > 0 ? lines.join('\n') : 'No device is paired.';
}

export async function runRevokeCommand(database: Database, deviceId: string): Promise<string> {
  const device = await revokeDevice(database, deviceId);
  if (!device) {
    throw new RangeError(`No device has the id ${deviceId}. The "devices" command lists the ids.`);
  }
  return `Revoked ${device.name}.`;
}
