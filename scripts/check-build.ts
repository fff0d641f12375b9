/** Fails when a production bundle in `dist/` is too large or contains development or test code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findNonProductionSources } from './find-non-production-sources';

const OUTPUT_DIRECTORY = 'dist';
const MAX_SIZE_MEGABYTES = 9.8;

const bundleSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: bundleSchema, android: bundleSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  const sizeMegabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1_000_000;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of bytecode from ${sources.length} sources`);

  if (sizeMegabytes > MAX_SIZE_MEGABYTES) {
    console.error(`${platform}: the bytecode must be at most ${MAX_SIZE_MEGABYTES} MB; got ${sizeMegabytes} MB`);
    process.exitCode = 1;
  }
  for (const source of findNonProductionSources(sources, process.cwd())) {
    console.error(`${platform}: the production bundle contains ${source}`);
    process.exitCode = 1;
  }
}
