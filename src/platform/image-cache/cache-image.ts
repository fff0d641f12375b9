import { readBodyChunks } from '@media-control/services/http/response-body';
import { concatBytes } from '@noble/hashes/utils.js';
import { memoize } from 'es-toolkit/function/memoize';
import { Semaphore } from 'es-toolkit/promise/semaphore';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { followRedirects, type RemoteResource } from '../http-transport/follow-redirects';
import { nativeHttpTransport } from '../http-transport/native-http-transport';
import { cachedImageKeys } from './cached-image-keys';

const DOWNLOAD_TIMEOUT_MS = 30_000;
// URLSession opens six connections to an origin, and the service's API calls share them.
const MAX_DOWNLOADS_PER_ORIGIN = 4;

const getOriginSemaphore = memoize<(origin: string) => Semaphore>(() => new Semaphore(MAX_DOWNLOADS_PER_ORIGIN));

async function downloadImage(resource: RemoteResource, signal: AbortSignal): Promise<Uint8Array> {
  const requestSignal = AbortSignal.any([signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]);
  const response = await followRedirects(nativeHttpTransport, resource, requestSignal);
  const contentType = response.headers.get('content-type') ?? '';
  // A proxy's sign-in page has status 200.
  if (response.status !== 200 || contentType.startsWith('text/')) {
    throw new Error(`Expected an image; got status ${response.status} and content type "${contentType}"`);
  }

  const chunks: Uint8Array[] = [];
  await readBodyChunks(response, (chunk) => chunks.push(chunk));
  return concatBytes(...chunks);
}

async function storeImage(cacheKey: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  try {
    await file.write(bytes);
    await Image.writeToCacheAsync(file.uri, cacheKey);
  } finally {
    file.delete();
  }
}

/** Downloads `resource` into expo-image's disk cache, unless that already has `cacheKey`. */
export async function cacheImage(cacheKey: string, resource: RemoteResource, signal: AbortSignal): Promise<void> {
  const cachePath = await Image.getCachePathAsync(cacheKey);
  if (!cachePath) {
    const semaphore = getOriginSemaphore(new URL(resource.uri).origin);
    await semaphore.acquire();
    const bytes = await downloadImage(resource, signal).finally(() => semaphore.release());
    await storeImage(cacheKey, bytes);
  }
  cachedImageKeys.add(cacheKey);
}
