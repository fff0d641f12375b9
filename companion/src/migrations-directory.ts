import { join } from 'node:path';

// This file and the bundle, dist/main.js, are at the same depth, so the path holds for both.
export const MIGRATIONS_DIRECTORY = join(__dirname, '../migrations');
