import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import { invariant } from 'es-toolkit/util/invariant';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_FLAGS = [
  // Only loopback names resolve, so the browser's own services reach no other host.
  '--host-resolver-rules=MAP *localhost 127.0.0.1, MAP * ~NOTFOUND',
  // The software compositor is faster than an emulated GPU.
  '--disable-gpu',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromiumOnPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return COMMAND_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  invariant(executablePath, `PATH has none of ${COMMAND_NAMES.join(', ')}, and CHROMIUM_PATH is not set`);

  return { executablePath, args: CHROMIUM_FLAGS };
}
