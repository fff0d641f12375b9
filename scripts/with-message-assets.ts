import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { MetroConfig } from 'expo/metro-config';

import { getCatalogMessages } from '../src/i18n/catalog';
import { LOCALES } from '../src/i18n/locales';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/i18n/dist');

/** Writes each locale's messages as an ARB file, which is JSON, and has Metro ship those as assets instead of as code. */
export function withMessageAssets(config: MetroConfig): MetroConfig {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const locale of LOCALES) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${locale}.arb`), JSON.stringify(getCatalogMessages(locale)));
  }
  const assetExts = [...config.resolver.assetExts, 'arb'];
  return { ...config, resolver: { ...config.resolver, assetExts } };
}
