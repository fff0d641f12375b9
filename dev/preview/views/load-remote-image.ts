import { get, set } from 'idb-keyval';
import { z } from 'zod';

import { bridgeHttpTransport } from '../platform/bridge-http-transport';

const DOWNLOAD_TIMEOUT_MS = 15_000;

export const remoteImageSchema = z.object({
  uri: z.url({ protocol: /^https?$/ }),
  headers: z.record(z.string(), z.string()).default({}),
  cacheKey: z.string().optional(),
});

export type RemoteImage = z.infer<typeof remoteImageSchema>;

const objectUrlsByCacheKey = new Map<string, string>();

async function downloadImage({ uri, headers, cacheKey = uri }: RemoteImage): Promise<Blob> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await bridgeHttpTransport({ url: uri, method: 'GET', headers, signal });
  if (response.status !== 200) {
    throw new Error(`Image request answered with status ${response.status}`);
  }
  const contentType = response.headers.get('Content-Type') ?? '';
  const blob = await new Response(response.body, { headers: { 'Content-Type': contentType } }).blob();
  await set(`image:${cacheKey}`, blob);
  return blob;
}

/** Resolves to an object URL. IndexedDB stands in for the phone's disk cache, so artwork also shows offline. */
export async function loadRemoteImage(image: RemoteImage): Promise<string> {
  const cacheKey = image.cacheKey ?? image.uri;
  const objectUrl =
    objectUrlsByCacheKey.get(cacheKey) ??
    URL.createObjectURL((await get<Blob>(`image:${cacheKey}`)) ?? (await downloadImage(image)));
  objectUrlsByCacheKey.set(cacheKey, objectUrl);
  return objectUrl;
}
