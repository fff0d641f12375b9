import { type DockerApi, getContainerPath } from '@media-control/services/adapters/docker/api';
import { ServiceError } from '@media-control/services/http/service-error';
import { parseTar } from 'nanotar';

import { ignoreNotFound } from './engine-errors';

const MAX_ARCHIVE_BYTES = 1024 * 1024;
const READ_TIMEOUT_MS = 10_000;

/**
 * Reads a text file through the Engine, so the companion needs no mount of it and the image needs no shell.
 * Returns undefined when `path` is not a regular file.
 */
export async function readContainerFile(
  api: DockerApi,
  containerId: string,
  path: string,
): Promise<string | undefined> {
  const signal = AbortSignal.timeout(READ_TIMEOUT_MS);
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;

  function collectChunk(chunk: Uint8Array): void {
    sizeBytes += chunk.byteLength;
    if (sizeBytes > MAX_ARCHIVE_BYTES) {
      throw new ServiceError('responseTooLarge', `The archive of ${path} exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }

  await api
    .streamBody({ path: `${getContainerPath(containerId)}/archive`, query: { path }, signal, onChunk: collectChunk })
    .catch(ignoreNotFound);
  signal.throwIfAborted();
  // parseTar reads the whole underlying ArrayBuffer, which a small Buffer shares with others.
  const [entry] = parseTar(new Uint8Array(Buffer.concat(chunks)));
  return entry?.type === 'file' ? entry.text : undefined;
}
