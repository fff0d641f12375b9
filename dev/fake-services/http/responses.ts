import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { Title } from '../state/title';

/** A JSON response object. Serialisation omits its `undefined` properties. */
export type Resource = Record<string, unknown>;

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../assets/sample');

/** Hono sends the JSON response of the returned error when a handler throws it. */
export function createHttpError(status: ContentfulStatusCode, body: unknown): HTTPException {
  const headers = { 'Content-Type': 'application/json' };
  return new HTTPException(status, { res: new Response(JSON.stringify(body), { status, headers }) });
}

/** Returns `value`, or ends the request with 404 if it is undefined. */
export function requireFound<Value>(value: Value | undefined, message = 'NotFound'): Value {
  if (value === undefined) {
    throw createHttpError(404, { message });
  }
  return value;
}

export async function createImageResponse(title: Title, directory: 'posters' | 'backdrops'): Promise<Response> {
  const image = await readFile(path.join(SAMPLE_DIRECTORY, directory, `${title.artworkSlug}.webp`));
  const headers = { 'Content-Type': 'image/webp', 'Cache-Control': 'max-age=31536000' };
  return new Response(new Uint8Array(image), { headers });
}
