#!/usr/bin/env -S node --optimize-for-size --max-opt=0 --v8-pool-size=1
// The server waits on I/O, so these flags trade speed for memory: a small heap, only the interpreter, one V8 worker.

import { DEFAULT_PERMISSIONS, PERMISSIONS } from '@media-control/companion-protocol/permissions';

import { runDevicesCommand, runPairCommand, runRevokeCommand } from './cli/device-commands';
import { runServeCommand } from './cli/serve-command';
import { type Config, readConfig } from './config';
import { type Database, openDatabase } from './database/database';
import { getErrorMessage } from './error-message';

const USAGE = `Usage: companion [command]

  serve                 Start the server (the default)
  pair [permission...]  Print a pairing code. Without arguments it grants: ${DEFAULT_PERMISSIONS.join(' ')}
  devices               List the paired devices
  revoke <device id>    Revoke a device

Permissions: ${PERMISSIONS.join(' ')}`;

async function runCommand(
  config: Config,
  database: Database,
  [command = 'serve', ...operands]: string[],
): Promise<void> {
  const [firstOperand] = operands;
  if (command === 'serve' && operands.length === 0) {
    await runServeCommand(config, database);
  } else if (command === 'pair') {
    console.log(await runPairCommand(config, database, operands));
  } else if (command === 'devices' && operands.length === 0) {
    console.log(await runDevicesCommand(database));
  } else if (command === 'revoke' && firstOperand !== undefined && operands.length === 1) {
    console.log(await runRevokeCommand(database, firstOperand));
  } else {
    throw new Error(USAGE);
  }
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const database = await openDatabase(config.databasePath);
  try {
    await runCommand(config, database, process.argv.slice(2));
  } finally {
    database.close();
  }
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
