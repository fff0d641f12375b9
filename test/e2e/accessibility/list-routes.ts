import { globSync } from 'node:fs';
import path from 'node:path';

import { joinRoutePath } from '@/features/shell/route-access';

const APP_DIRECTORY = path.join(__dirname, '../../../src/app');

/** The path of every route file, without groups and with its dynamic segments in brackets. */
export function listRoutes(): string[] {
  return globSync('**/*.{ts,tsx}', { cwd: APP_DIRECTORY })
    .map((filePath) => path.parse(filePath))
    .filter(({ name }) => name !== '_layout' && name !== '+native-intent')
    .map(({ dir, name }) => joinRoutePath(dir, name));
}
